import { randomUUID } from "node:crypto";
import { Webhook } from "standardwebhooks";
import type { standingOf } from "./sale";
import { DEV_CHECKOUT } from "./services";

type Standing = ReturnType<typeof standingOf> & { id: string };

/** The checkout's webhook call, as docs/billing.md lays it down. */
export function signedEvent(standing: Standing, changedAt = Date.now(), sentAt = new Date()) {
  const body = {
    type: "subscription.updated",
    timestamp: new Date(changedAt).toISOString(),
    data: { ...standing, expiresAt: new Date(standing.expiresAt).toISOString() },
  };
  const id = randomUUID();
  const signature = new Webhook(DEV_CHECKOUT.webhookSecret).sign(id, sentAt, JSON.stringify(body));
  const headers = {
    "webhook-id": id,
    "webhook-timestamp": String(Math.floor(sentAt.getTime() / 1000)),
    "webhook-signature": signature,
  };
  return { body, headers };
}
