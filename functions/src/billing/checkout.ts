import type { Errand } from "@core/api/billing";
import { ApiError } from "@core/api/errors";
import type { Request } from "express";
import type { Request as FunctionRequest } from "firebase-functions/https";
import type { CheckoutSettings } from "./services";

export const CHECKOUT_AUDIENCE = "blueseam-checkout";
const TOKEN_LIFE = "10m";

export interface CheckoutClaims {
  /** The buyer id. */
  sub: string;
  errand: Errand;
  withTrial: boolean;
}

export async function checkoutAddress(
  { url, tokenSecret }: CheckoutSettings,
  claims: CheckoutClaims,
): Promise<string> {
  const { sign } = await import("jsonwebtoken");
  const token = sign(claims, tokenSecret, { audience: CHECKOUT_AUDIENCE, expiresIn: TOKEN_LIFE });
  const address = new URL(url);
  address.searchParams.set("token", token);
  return address.href;
}

export async function requireCheckoutSignature(
  { webhookSecret }: CheckoutSettings,
  request: Request,
): Promise<void> {
  const { Webhook, WebhookVerificationError } = await import("standardwebhooks");
  const { rawBody, headers } = request as FunctionRequest;
  try {
    new Webhook(webhookSecret).verify(rawBody, headers as Record<string, string>);
  } catch (error) {
    if (!(error instanceof WebhookVerificationError)) throw error;
    throw new ApiError("forbidden", `webhook-signature: ${error.message}`, "webhook-signature");
  }
}
