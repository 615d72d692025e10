import { packState } from "@core/account/signIn";
import {
  openSignInLink,
  redeemSignInCode,
  relayProviderReply,
  sendSignInCode,
} from "@core/api/account";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@core/time";
import { devAuthServices } from "@dev/auth/services";
import { URLS } from "@dev/stack/place";
import { idTokenFor } from "@dev/stack/testAccounts";
import { authRoutes } from "@functions/auth/routes";
import { call, emptyPlatform, platform, serveRoutes, settableClock } from "@tests/support/stack";
import axios from "axios";
import { createHash, randomUUID } from "node:crypto";

jest.mock("firebase-functions/logger");

const APP_LINK = "blueseam-dev://sign-in";

const newEmail = () => `${randomUUID()}@blueseam.test`;
const otherThan = (code, step = 1) => String((Number(code) + step) % 1e6).padStart(6, "0");
const together = (count, make) =>
  Promise.all(Array.from({ length: count }, (_, index) => make(index)));
const granted = (replies) => replies.filter(({ status }) => status === 200);

/** The sign-in routes with a clock, a database and an outbox of their own. */
async function openServer() {
  const clock = settableClock(Date.UTC(2027, 7, 14));
  const own = emptyPlatform(clock);
  const sendMail = jest.fn(async (_mail) => {});
  const ask = await serveRoutes(authRoutes(own, { ...devAuthServices, sendMail }));
  const lastCode = () => sendMail.mock.lastCall[0].subject.slice(0, 6);

  function newPhone(network = "192.0.2.1", identity: object = { phoneKey: randomUUID() }) {
    const post = (endpoint, input) =>
      ask(endpoint, { ...input, ...identity }, null, { "X-Forwarded-For": network });
    const send = (email) => post(sendSignInCode, { email, appLink: APP_LINK });
    const codeFor = (email) => send(email).then(lastCode);
    const redeem = (email, code) => post(redeemSignInCode, { email, code });
    async function signIn(email) {
      const { data } = await redeem(email, await codeFor(email));
      return (await platform.auth.verifyIdToken(await idTokenFor(data.customToken), true)).uid;
    }
    return { send, codeFor, redeem, signIn };
  }
  return { clock, db: own.db, ask, sendMail, lastCode, newPhone, ...newPhone() };
}

async function askAuth(method, body) {
  const address = `${URLS.auth}/identitytoolkit.googleapis.com/v1/accounts:${method}?key=emulator`;
  return (await axios.post(address, { returnSecureToken: true, ...body }, { validateStatus: null }))
    .data;
}

function signInAt(providerId, email, isVerified = true) {
  const claims = JSON.stringify({ sub: email, email, email_verified: isVerified });
  const postBody = new URLSearchParams({ providerId, id_token: claims }).toString();
  return askAuth("signInWithIdp", { requestUri: URLS.app, postBody });
}

describe("an email code", () => {
  test("goes out by SMTP, with a link that keeps it out of request logs", async () => {
    const email = `tuna+${newEmail()}`;
    await call(sendSignInCode, { email, appLink: APP_LINK });

    const mail = (await axios(`${URLS.standIns}/mail`)).data.find(({ to }) => to === email);
    const [, code] = mail.subject.match(/^(\d{6}) is your Blueseam code$/);
    const [page, fragment] = mail.link.split("#");
    expect(Object.fromEntries(new URLSearchParams(fragment))).toEqual({ email, code });
    expect((await axios(page)).data).toContain(`href="${APP_LINK}"`);
    expect((await call(redeemSignInCode, { email, code })).status).toBe(200);
  });

  test("minds neither case nor stray spaces", async () => {
    const server = await openServer();
    const email = newEmail();
    expect(await server.signIn(`  ${email.toUpperCase()} `)).toBe(await server.signIn(email));
    const code = await server.codeFor(email);
    const reply = await server.redeem(email.toUpperCase(), ` ${code.slice(0, 3)} ${code.slice(3)}`);
    expect(reply.status).toBe(200);
  });

  test("is stored with neither itself, its address nor a plain hash of either", async () => {
    const { db, codeFor } = await openServer();
    const email = newEmail();
    const code = await codeFor(email);
    const collections = await Promise.all((await db.listCollections()).map((each) => each.get()));
    const stored = JSON.stringify(
      collections.flatMap(({ docs }) => docs.map((doc) => [doc.id, doc.data()])),
    );
    expect(stored).toContain("hash");
    expect(stored).not.toMatch(new RegExp(`\\b${code}\\b|${email}|192\\.0\\.2`));
    for (const text of [code, email])
      expect(stored).not.toContain(createHash("sha256").update(text).digest("hex"));
  });

  test("works once, also for callers who arrive together", async () => {
    const { codeFor, redeem } = await openServer();
    const email = newEmail();
    const code = await codeFor(email);
    expect(granted(await together(4, () => redeem(email, code)))).toHaveLength(1);
    expect((await redeem(email, code)).data.error.field).toBe("code");
  });

  test("is for its own address, and ends when a newer one is sent", async () => {
    const { codeFor, redeem } = await openServer();
    const email = newEmail();
    const [older, newer] = [await codeFor(email), await codeFor(email)];
    expect((await redeem(newEmail(), newer)).status).toBe(400);
    expect((await redeem(email, older)).status).toBe(400);
    expect((await redeem(email, newer)).status).toBe(200);
  });

  test.each([
    [10 * MINUTE_MS - 1, 200],
    [10 * MINUTE_MS, 400],
  ])("after %d ms gets a %d", async (age, status) => {
    const { clock, codeFor, redeem } = await openServer();
    const email = newEmail();
    const code = await codeFor(email);
    clock.time += age;
    expect((await redeem(email, code)).status).toBe(status);
  });

  test.each([
    [4, 200],
    [5, 400],
    [20, 400],
  ])("after %d wrong tries at once gets a %d", async (tries, status) => {
    const { codeFor, redeem } = await openServer();
    const email = newEmail();
    const code = await codeFor(email);
    const replies = await together(tries, (index) => redeem(email, otherThan(code, index + 1)));
    const judged = replies.filter(({ data }) => data.error.message.includes("not right"));
    expect(judged).toHaveLength(Math.min(tries, 5));
    expect((await redeem(email, code)).status).toBe(status);
  });
});

describe("a stranger", () => {
  async function pester(stranger, email) {
    await together(5, () => stranger.send(email));
    await together(6, (index) => stranger.redeem(email, `00000${index}`));
  }

  test.each([
    ["on the same network", [], []],
    ["when neither app sends a key", ["192.0.2.1", {}], ["192.0.2.9", {}]],
  ])("%s can neither end the owner's code nor stop a new one", async (_, owners, strangers) => {
    const { newPhone } = await openServer();
    const [owner, stranger, email] = [
      newPhone(...(owners as [])),
      newPhone(...(strangers as [])),
      newEmail(),
    ];
    const code = await owner.codeFor(email);
    await pester(stranger, email);
    expect((await owner.redeem(email, code)).status).toBe(200);
    expect(await owner.signIn(email)).toEqual(expect.any(String));
  });

  test("cannot use a code that another phone asked for", async () => {
    const { codeFor, newPhone } = await openServer();
    const email = newEmail();
    const { data } = await newPhone().redeem(email, await codeFor(email));
    expect(data.error.message).toContain("another phone asked for it");
  });

  test("with many phones sends 15 mails a day from a network and 40 in all, and the owner's phone still signs in", async () => {
    const { clock, signIn, newPhone } = await openServer();
    const email = newEmail();
    const uid = await signIn(email);
    clock.time += DAY_MS;
    const counts = [];
    for (const network of ["192.0.2.1", "192.0.2.2", "192.0.2.3"]) {
      let sent = 0;
      while ((await newPhone(network).send(email)).status === 200) sent++;
      counts.push(sent);
    }
    expect(counts).toEqual([15, 15, 10]);
    expect(await signIn(email)).toBe(uid);
  });
});

describe("sending", () => {
  test("answers alike whether or not the address has an account, and makes none", async () => {
    const { send, signIn, redeem, lastCode } = await openServer();
    const [known, unknown] = [newEmail(), newEmail()];
    await signIn(known);
    const answersTo = async (email) =>
      [await send(email), await redeem(email, otherThan(lastCode()))].map(({ status, data }) => ({
        status,
        data,
      }));
    expect(await answersTo(known)).toEqual(await answersTo(unknown));
    await expect(platform.auth.getUserByEmail(unknown)).rejects.toThrow("no user record");
  });

  test("stops at 5 an hour and 10 a day for an address on one phone", async () => {
    const { clock, send, sendMail } = await openServer();
    const email = newEmail();
    const burst = async () => granted(await together(7, () => send(email))).length;
    expect(await burst()).toBe(5);
    clock.time += HOUR_MS;
    expect(await burst()).toBe(5);
    clock.time += HOUR_MS;
    expect((await send(email)).data.error).toEqual({
      code: "too-many",
      message: "Too many codes were asked for. Try again in 22 hours.",
    });
    expect(sendMail).toHaveBeenCalledTimes(10);
    clock.time += DAY_MS;
    expect((await send(email)).status).toBe(200);
  });

  test.each([
    ["tags", (index) => `ann+${index}@blueseam.test`],
    [
      "dots at Gmail",
      (index) => `${"skipperann".replace(new RegExp(`.{${index + 1}}`), "$&.")}@gmail.com`,
    ],
  ])("counts an address's spellings with %s as one", async (_, spell) => {
    const { send } = await openServer();
    expect(granted(await together(7, (index) => send(spell(index))))).toHaveLength(5);
  });

  test("stops at 30 an hour for a caller, whatever it claims to be", async () => {
    const { send, newPhone } = await openServer();
    for (let sent = 0; sent < 30; sent++) expect((await send(newEmail())).status).toBe(200);
    expect((await newPhone("192.0.2.77, 192.0.2.1").send(newEmail())).status).toBe(429);
    expect((await newPhone("192.0.2.2").send(newEmail())).status).toBe(200);
  });

  test("that fails says so, costs the address nothing and leaves the earlier code in force", async () => {
    const { send, sendMail, codeFor, lastCode, redeem } = await openServer();
    const email = newEmail();
    const code = await codeFor(email);
    sendMail.mockRejectedValue(new Error("Connection refused"));
    for (let tries = 0; tries < 6; tries++) expect((await send(email)).status).toBe(503);
    expect((await redeem(email, lastCode())).status).toBe(400);
    expect((await redeem(email, code)).status).toBe(200);
  });

  test.each([
    ["email", { email: "skipper" }],
    ["email", { email: "a@blueseam.test\r\nBcc: b@blueseam.test" }],
    ["email", { email: "a@blueseam.test, b@blueseam.test" }],
    ["appLink", { appLink: "other-app://sign-in" }],
    ["appLink", { appLink: `${APP_LINK}"><script>` }],
  ])("refuses a bad %s: %j", async (field, input) => {
    const { ask, sendMail } = await openServer();
    const { data } = await ask(sendSignInCode, { email: newEmail(), appLink: APP_LINK, ...input });
    expect(data.error).toMatchObject({ code: "invalid", field });
    expect(sendMail).not.toHaveBeenCalled();
  });

  test("has a page that opens no other app", async () => {
    expect((await call(openSignInLink, { appLink: "other-app://sign-in" })).status).toBe(400);
  });
});

describe.each(["apple.com", "google.com"])("one address is one account with %s", (provider) => {
  test("when the email code came first", async () => {
    const email = newEmail();
    const uid = await (await openServer()).signIn(email);
    expect(await signInAt(provider, email)).toMatchObject({
      localId: uid,
      idToken: expect.any(String),
    });
  });

  test("when the provider came first, whose sign-in goes on working", async () => {
    const email = newEmail();
    const { localId, idToken } = await signInAt(provider, email);
    expect(await (await openServer()).signIn(email)).toBe(localId);
    expect((await platform.auth.verifyIdToken(idToken, true)).uid).toBe(localId);
    expect((await platform.auth.getUser(localId)).providerData).toMatchObject([
      { providerId: provider },
    ]);
  });
});

const withPassword = (method) => (email) => askAuth(method, { email, password: "not-the-owner" });
const unverifiedGoogle = (email) => signInAt("google.com", email, false);

test.each([
  ["a password", withPassword("signUp"), withPassword("signInWithPassword")],
  ["a provider", unverifiedGoogle, unverifiedGoogle],
])("an unverified account made with %s loses it, and its tokens", async (_, register, comeBack) => {
  const email = newEmail();
  const { idToken } = await register(email);

  const uid = await (await openServer()).signIn(email);

  expect(await platform.auth.getUser(uid)).toMatchObject({
    email,
    emailVerified: true,
    providerData: [],
  });
  await expect(platform.auth.verifyIdToken(idToken, true)).rejects.toThrow("revoked");
  expect((await comeBack(email)).idToken).toBeUndefined();
});

describe("the relay", () => {
  const post = (fields) => call(relayProviderReply, new URLSearchParams(fields));

  test("turns a provider's form into a link to the app, less what the app does not need", async () => {
    const state = packState("abc", "blueseam-dev://provider-reply");
    const { status, headers } = await post({ state, id_token: "a.b.c", code: "x", user: "{}" });
    expect(status).toBe(303);
    expect(headers.location).toBe(
      `blueseam-dev://provider-reply#${new URLSearchParams({ state, id_token: "a.b.c" })}`,
    );
  });

  test("leads to no other app", async () => {
    const { data } = await post({
      state: packState("abc", "other-app://provider-reply"),
      id_token: "a.b.c",
    });
    expect(data.error).toMatchObject({ code: "invalid", field: "state" });
  });
});
