import { z } from "zod";
import { codeSchema, emailSchema } from "../account/signIn";
import { userSchema } from "../account/user";
import { preferencesSchema } from "../records";
import { boatSchema } from "../records/boat";
import { instantSchema } from "../time";
import { defineEndpoint } from "./endpoint";

/** A link into the app. The server accepts only the schemes that it is configured with. */
const appLinkSchema = z.string().max(200);

/** A random secret of the phone, to which its codes are tied. The first release sends none. */
const phoneKeySchema = z.uuid().optional();

export const sendSignInCode = defineEndpoint({
  path: "/sign-in/code",
  access: "anyone",
  request: z.strictObject({ email: emailSchema, appLink: appLinkSchema, phoneKey: phoneKeySchema }),
  reply: z.object({}),
  maxRequestBytes: 1024,
  callsPerMinute: 60,
  timeoutMs: 30_000,
});

/** The page behind the mail's link. Mail programs drop a link that has an app's own scheme. */
export const openSignInLink = defineEndpoint({
  method: "GET",
  path: "/sign-in/open",
  access: "anyone",
  // Not strict: mail services add tracking parameters.
  request: z.object({ appLink: appLinkSchema }),
  reply: z.void(),
  maxRequestBytes: 2048,
});

export const redeemSignInCode = defineEndpoint({
  path: "/sign-in/token",
  access: "anyone",
  request: z.strictObject({ email: emailSchema, code: codeSchema, phoneKey: phoneKeySchema }),
  reply: z.object({ customToken: z.string() }),
  maxRequestBytes: 1024,
  callsPerMinute: 60,
});

/** Apple's or Google's page posts its reply here, and the browser is sent on to the app. */
export const relayProviderReply = defineEndpoint({
  path: "/sign-in/relay",
  access: "anyone",
  // Not strict: each provider adds fields of its own, which go no further.
  request: z.object({
    state: z.string().max(300),
    id_token: z.string().optional(),
    error: z.string().max(100).optional(),
    /** Apple's authorization code, which stays on the server. */
    code: z.string().max(500).optional(),
  }),
  reply: z.void(),
  callsPerMinute: 30,
});

/** How the first release syncs its settings and boat. Later apps sync the settings record instead. */
export const syncUser = defineEndpoint({
  path: "/user",
  access: "account",
  request: z.strictObject({
    /** This phone's settings. They fill only what the account does not have yet. */
    settings: preferencesSchema,
    /** The settings that the user has changed on this phone, which replace the account's. */
    changed: z.array(preferencesSchema.keyof()),
    /** A boat entered on this phone since the last call, which replaces the account's. */
    boat: boatSchema.nullable().default(null),
    disclaimerAcceptedAt: instantSchema.nullable(),
  }),
  reply: z.object({ user: userSchema }),
  maxRequestBytes: 2048,
  callsPerMinute: 60,
});

export const deleteAccount = defineEndpoint({
  path: "/account/delete",
  access: "account",
  request: z.strictObject({}),
  reply: z.object({
    /** The server had no token to revoke Sign in with Apple with, so the user must do it. */
    isAppleGrantLeft: z.boolean().default(false),
  }),
  maxRequestBytes: 1024,
  callsPerMinute: 10,
  timeoutMs: 120_000,
});

/**
 * Says whether an account has been deleted. Guests may call it, because a deleted account has no
 * token.
 */
export const checkDeletion = defineEndpoint({
  path: "/account/is-deleted",
  access: "anyone",
  request: z.strictObject({ accountId: z.string().regex(/^[a-z\d][\w-]{0,127}$/i) }),
  reply: z.object({ isDeleted: z.boolean() }),
  maxRequestBytes: 1024,
  callsPerMinute: 30,
});
