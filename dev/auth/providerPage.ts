import { relayProviderReply } from "@core/api/account";
import { URLS } from "@dev/stack/place";
import { plainPage } from "@dev/stack/plainPage";
import { Router } from "express";
import { z } from "zod";

/** What each provider demands of a request, and how it words a refusal by the user. */
const PROVIDERS = {
  apple: { name: "Apple", responseType: "code id_token", refusal: "user_cancelled_authorize" },
  google: { name: "Google", responseType: "id_token", refusal: "access_denied" },
};

const RELAY = URLS.api + relayProviderReply.path;

const requestSchema = (responseType: string) =>
  z.object({
    client_id: z.string().min(1),
    redirect_uri: z.enum([RELAY, RELAY.replace("127.0.0.1", "localhost")]),
    response_type: z.literal(responseType),
    response_mode: z.literal("form_post"),
    scope: z.string().includes("email"),
    state: z.string().regex(/^[\w.:/-]+$/),
    nonce: z.string().min(16),
  });

/** Makes an ID token. The Auth emulator reads an ID token's claims and checks no signature. */
function unsignedToken(claims: object): string {
  const encode = (part: object) => Buffer.from(JSON.stringify(part)).toString("base64url");
  return `${encode({ alg: "none", typ: "JWT" })}.${encode(claims)}.`;
}

/** Plays Apple's and Google's sign-in pages, and vouches for whatever address is typed. */
export function providerPages(issueAppleCode: (user: string) => string): Router {
  const pages = Router();
  for (const [id, { name, responseType, refusal }] of Object.entries(PROVIDERS)) {
    pages.get(`/${id}`, ({ query, url }, response) => {
      if (id === "apple" && url.includes("+")) throw new Error("Apple takes a space only as %20.");
      requestSchema(responseType).parse(query);
      const form = `<form method="post">
      <p><label>Email <input name="email" type="email" value="skipper@blueseam.test"></label>
      <p><button>Continue</button> <button name="cancel" value="yes">Cancel</button></form>`;
      response.send(plainPage(`Stand-in for ${name}`, form));
    });

    pages.post(`/${id}`, ({ query, body: { email, cancel } }, response) => {
      const {
        client_id: aud,
        redirect_uri,
        state,
        nonce,
      } = requestSchema(responseType).parse(query);
      const claims = { aud, sub: `${id}-${email}`, email, email_verified: true, nonce };
      const reply = cancel
        ? { state, error: refusal }
        : {
            state,
            id_token: unsignedToken(claims),
            ...(id === "apple" && { code: issueAppleCode(claims.sub) }),
          };
      const fields = Object.entries(reply).map(
        ([field, value]) => `<input type="hidden" name="${field}" value="${value}">`,
      );
      const form = `<form method="post" action="${redirect_uri}">${fields.join("")}</form>`;
      response.send(plainPage("Returning", `${form}<script>document.forms[0].submit()</script>`));
    });
  }
  return pages;
}
