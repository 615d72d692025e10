import {
  AppStoreServerAPIClient,
  AutoRenewStatus,
  Environment,
  IntroductoryOfferEligibilitySignatureCreator,
  type JWSRenewalInfoDecodedPayload,
  type JWSTransactionDecodedPayload,
  OfferDiscountType,
  SignedDataVerifier,
  Status,
  VerificationException,
  VerificationStatus,
} from "@apple/app-store-server-library";
import type { Subscription } from "@core/account/entitlement";
import { periodOfProduct, PRODUCT_IDS } from "@core/account/plans";
import { ApiError } from "@core/api/errors";
import { tabulate } from "@core/util/collections";
import pTimeout from "p-timeout";
import { z } from "zod";
import { type AppleServer, STORE_TIMEOUT_MS } from "./services";

/**
 * The Apple environments that we accept. App Review and TestFlight buy in the sandbox, against the
 * production server. This is not a setting, because in its other two environments the library
 * checks no signature.
 */
const ENVIRONMENTS = [Environment.PRODUCTION, Environment.SANDBOX] as const;
const CHECKS_REVOCATION = true;

/** A subscription's environment and original transaction id, as in "Production/2000000123". */
const referenceSchema = z.tuple([z.enum(ENVIRONMENTS), z.string()]);

interface Settings {
  bundleId: string;
  appId: number;
  issuerId: string;
  keyId: string;
  privateKey: string;
  roots: Buffer[];
}

export function appStore(settings: Settings): AppleServer {
  const { bundleId, appId, issuerId, keyId, privateKey, roots } = settings;
  const key = [privateKey, keyId, issuerId, bundleId] as const;
  const sides = tabulate(ENVIRONMENTS, (environment) => ({
    client: new AppStoreServerAPIClient(...key, environment),
    verifier: new SignedDataVerifier(roots, CHECKS_REVOCATION, environment, bundleId, appId),
  }));

  /** Verifies and decodes a payload. Null unless Apple signed it for this app. */
  async function decode<Payload>(read: (verifier: SignedDataVerifier) => Promise<Payload>) {
    for (const environment of ENVIRONMENTS) {
      const payload = await read(sides[environment].verifier).catch(nullIfRejected);
      if (payload) return payload;
    }
    return null;
  }

  async function referenceInReceipt(receipt: string) {
    const sale = await decode((verifier) => verifier.verifyAndDecodeTransaction(receipt));
    return sale?.originalTransactionId ? `${sale.environment}/${sale.originalTransactionId}` : null;
  }

  return {
    referenceInReceipt,

    async referenceInNotice(payload) {
      const notice = await decode((verifier) => verifier.verifyAndDecodeNotification(payload));
      if (!notice) throw new ApiError("forbidden", "Apple did not sign this for Blueseam.");
      const receipt = notice.data?.signedTransactionInfo;
      return receipt ? referenceInReceipt(receipt) : null;
    },

    async lookUp(reference) {
      const [environment, id] = referenceSchema.parse(reference.split("/"));
      const { client, verifier } = sides[environment];
      const asOf = Date.now();
      const { data: groups = [] } = await pTimeout(client.getAllSubscriptionStatuses(id), {
        milliseconds: STORE_TIMEOUT_MS,
      });
      const latest = groups
        .flatMap(({ lastTransactions = [] }) => lastTransactions)
        .find(({ originalTransactionId }) => originalTransactionId === id);
      if (!latest?.signedTransactionInfo || !latest.signedRenewalInfo) return null;

      const sale = await verifier.verifyAndDecodeTransaction(latest.signedTransactionInfo);
      const renewal = await verifier.verifyAndDecodeRenewalInfo(latest.signedRenewalInfo);
      const subscription = toSubscription(latest.status, sale, renewal);
      const buyerId = sale.appAccountToken ?? null;
      const isSandbox = environment === Environment.SANDBOX;
      return subscription && { ...subscription, reference, buyerId, asOf, isSandbox };
    },

    signTrialWaiver: (plan, appTransactionId) =>
      new IntroductoryOfferEligibilitySignatureCreator(...key).createSignature(
        PRODUCT_IDS[plan],
        false,
        appTransactionId,
      ),
  };
}

function toSubscription(
  status: Status | undefined,
  { productId, expiresDate, revocationDate, offerDiscountType }: JWSTransactionDecodedPayload,
  { autoRenewStatus, gracePeriodExpiresDate }: JWSRenewalInfoDecodedPayload,
): Subscription | null {
  const plan = periodOfProduct(productId);
  if (!plan || !expiresDate) return null;
  const isInGrace = status === Status.BILLING_GRACE_PERIOD;
  const periodEnd = (isInGrace && gracePeriodExpiresDate) || expiresDate;
  return {
    seller: "apple",
    plan,
    isTrial: !isInGrace && offerDiscountType === OfferDiscountType.FREE_TRIAL,
    expiresAt: Math.min(periodEnd, revocationDate ?? Infinity),
    willRenew: (isInGrace || status === Status.ACTIVE) && autoRenewStatus === AutoRenewStatus.ON,
  };
}

/**
 * Turns a rejected signature into null. Other errors are thrown again: a revocation check that got
 * no answer says nothing about the signature.
 */
function nullIfRejected(error: unknown): null {
  const isRejected =
    error instanceof VerificationException &&
    error.status !== VerificationStatus.RETRYABLE_VERIFICATION_FAILURE;
  if (isRejected) return null;
  throw error;
}
