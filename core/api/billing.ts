import { z } from "zod";
import { entitlementSchema } from "../account/entitlement";
import { billingPeriodSchema, storeSchema } from "../account/plans";
import { instantSchema } from "../time";
import { defineEndpoint } from "./endpoint";

export const getEntitlement = defineEndpoint({
  method: "GET",
  path: "/entitlement",
  access: "account",
  request: z.strictObject({}),
  reply: z.object({ entitlement: entitlementSchema.nullable() }),
  callsPerMinute: 30,
});

export const preparePurchase = defineEndpoint({
  path: "/purchases/prepare",
  access: "account",
  request: z.strictObject({
    plan: billingPeriodSchema,
    /** Sent by an iPhone whose account has had its trial, to get Apple's waiver signed. */
    appTransactionId: z.string().min(1).max(64).nullable(),
  }),
  reply: z.object({ buyerId: z.uuid(), trialWaiver: z.string().nullable() }),
  maxRequestBytes: 1024,
  callsPerMinute: 20,
});

export const verifyPurchase = defineEndpoint({
  path: "/purchases/verify",
  access: "account",
  request: z.strictObject({
    store: storeSchema,
    /** Apple's signed transaction, or Google's purchase token. */
    receipt: z.string().regex(/^\w[\w.-]+$/, "This is not a receipt"),
  }),
  reply: z.object({}),
  callsPerMinute: 30,
  timeoutMs: 30_000,
});

/** What the checkout page posts to the app when the user has finished there. */
export const CHECKOUT_DONE = "done";

export const errandSchema = z.enum([...billingPeriodSchema.options, "manage"]);
/** The plan to buy on the web, or "manage" for one that was bought there. */
export type Errand = z.infer<typeof errandSchema>;

export const openCheckout = defineEndpoint({
  path: "/checkout",
  access: "account",
  request: z.strictObject({ errand: errandSchema }),
  reply: z.object({ url: z.string() }),
  maxRequestBytes: 1024,
  callsPerMinute: 20,
});

/**
 * What the sellers' webhooks share. Their requests are not strict, because a seller may add fields
 * at any time.
 */
const WEBHOOK = { access: "service", reply: z.object({}), callsPerMinute: 600 } as const;

/** App Store Server Notifications, version 2. Each nests three certificate chains. */
export const appleNotice = defineEndpoint({
  ...WEBHOOK,
  path: "/webhooks/apple",
  request: z.object({ signedPayload: z.string() }),
  maxRequestBytes: 65_536,
});

/** Google Play's real-time developer notifications, pushed by Pub/Sub. */
export const googleNotice = defineEndpoint({
  ...WEBHOOK,
  path: "/webhooks/google",
  request: z.object({ message: z.object({ data: z.base64() }) }),
});

const isoTimeSchema = z.iso.datetime({ offset: true }).transform(Date.parse).pipe(instantSchema);

export const checkoutEvent = defineEndpoint({
  ...WEBHOOK,
  path: "/webhooks/checkout",
  request: z.object({
    type: z.literal("subscription.updated"),
    timestamp: isoTimeSchema,
    data: z.object({
      id: z.string().min(1).max(200),
      buyerId: z.uuid(),
      plan: billingPeriodSchema,
      isTrial: z.boolean(),
      expiresAt: isoTimeSchema,
      willRenew: z.boolean(),
    }),
  }),
});
