import type { Subscription } from "@core/account/entitlement";
import { periodOfProduct } from "@core/account/plans";
import { ApiError } from "@core/api/errors";
import { androidpublisher, type androidpublisher_v3, auth } from "@googleapis/androidpublisher";
import { z } from "zod";
import { STORE_TIMEOUT_MS, type StoreServer } from "./services";

/**
 * The states that give Pro. A canceled subscription runs to the end of its period; one on hold or
 * paused does not.
 */
const STATES_WITH_ACCESS = [
  "SUBSCRIPTION_STATE_ACTIVE",
  "SUBSCRIPTION_STATE_IN_GRACE_PERIOD",
  "SUBSCRIPTION_STATE_CANCELED",
];

/**
 * Google's error for a token that is malformed, another app's, or more than 60 days past its end.
 */
const unknownTokenSchema = z.object({ status: z.literal([400, 404, 410]) });

const tokenHolderSchema = z.object({ purchaseToken: z.string() }).optional();
const noticeSchema = z.object({
  subscriptionNotification: tokenHolderSchema,
  voidedPurchaseNotification: tokenHolderSchema,
});

interface Settings {
  packageName: string;
  /** The service account as which Pub/Sub signs its pushes, and the address that it signs them for. */
  pushAccount: string;
  pushAudience: string;
}

/** Creates Google API clients that sign in as the function's own service account. */
export function ownGoogleClients() {
  const scopes = ["https://www.googleapis.com/auth/androidpublisher"];
  return {
    publisher: androidpublisher({ version: "v3", auth: new auth.GoogleAuth({ scopes }) }),
    identity: new auth.OAuth2(),
  };
}

export function googlePlay(
  { packageName, pushAccount, pushAudience }: Settings,
  { publisher: { purchases }, identity }: ReturnType<typeof ownGoogleClients>,
): StoreServer {
  const patience = { timeout: STORE_TIMEOUT_MS, retry: false };

  async function isFromPubSub(authorization = "") {
    const idToken = authorization.replace(/^Bearer /, "");
    const sender = await identity.verifyIdToken({ idToken, audience: pushAudience }).then(
      (ticket) => ticket.getPayload(),
      () => null,
    );
    // Anyone can have Google sign a token for our address, so it matters whose token it is.
    return sender?.email === pushAccount && sender.email_verified === true;
  }

  return {
    // A token proves nothing until Google has been asked about it.
    referenceInReceipt: async (token) => token,

    async referenceInNotice(payload, authorization) {
      if (!(await isFromPubSub(authorization))) {
        throw new ApiError("forbidden", "Google did not sign this for Blueseam.");
      }
      const notice = noticeSchema.parse(JSON.parse(Buffer.from(payload, "base64").toString()));
      const subject = notice.subscriptionNotification ?? notice.voidedPurchaseNotification;
      return subject?.purchaseToken ?? null;
    },

    async lookUp(token) {
      const asOf = Date.now();
      const sale = await purchases.subscriptionsv2
        .get({ packageName, token }, patience)
        .then(({ data }) => data, nullIfUnknown);
      const subscription = sale && toSubscription(sale, asOf);
      if (!subscription) return null;

      // Subscribing again from the Play Store's own page names the buyer of the expired purchase.
      const buyer =
        sale.externalAccountIdentifiers ??
        sale.outOfAppPurchaseContext?.expiredExternalAccountIdentifiers;
      const subscriptionId = sale.lineItems?.[0].productId ?? undefined;
      const acknowledge = () =>
        purchases.subscriptions.acknowledge({ packageName, subscriptionId, token }, patience);
      return {
        ...subscription,
        reference: token,
        buyerId: buyer?.obfuscatedExternalAccountId ?? null,
        asOf,
        isSandbox: Boolean(sale.testPurchase),
        replaces: sale.linkedPurchaseToken,
        ...(sale.acknowledgementState === "ACKNOWLEDGEMENT_STATE_PENDING" && { acknowledge }),
      };
    },
  };
}

function toSubscription(
  { subscriptionState, startTime, lineItems }: androidpublisher_v3.Schema$SubscriptionPurchaseV2,
  now: number,
): Subscription | null {
  const { productId, expiryTime, offerPhase, autoRenewingPlan } = lineItems?.[0] ?? {};
  const plan = periodOfProduct(productId);
  // One that still awaits its first payment has no start.
  if (!plan || !startTime || !expiryTime) return null;
  const hasAccess = STATES_WITH_ACCESS.includes(subscriptionState ?? "");
  return {
    seller: "google",
    plan,
    isTrial: Boolean(offerPhase?.freeTrial),
    expiresAt: Math.min(Date.parse(expiryTime), hasAccess ? Infinity : now),
    willRenew: hasAccess && autoRenewingPlan?.autoRenewEnabled === true,
  };
}

function nullIfUnknown(error: unknown): null {
  if (unknownTokenSchema.safeParse(error).success) return null;
  throw error;
}
