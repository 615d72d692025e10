import { TRIAL_DAYS } from "@core/account/plans";
import { CHECKOUT_DONE, checkoutEvent } from "@core/api/billing";
import { URLS } from "@dev/stack/place";
import { plainPage } from "@dev/stack/plainPage";
import { devClock } from "@dev/stack/platform";
import { CHECKOUT_AUDIENCE, type CheckoutClaims } from "@functions/billing/checkout";
import axios from "axios";
import { type ErrorRequestHandler, type Request, Router } from "express";
import { JsonWebTokenError, verify } from "jsonwebtoken";
import { randomUUID } from "node:crypto";
import { Webhook } from "standardwebhooks";
import { type Sale, SAMPLE_PRICES, standingOf } from "./sale";
import { DEV_CHECKOUT } from "./services";

// In the browser preview the page is in a frame, with no web view around it.
const TELL_APP = `<script>
  if (window.ReactNativeWebView) ReactNativeWebView.postMessage("${CHECKOUT_DONE}");
  else parent.postMessage("${CHECKOUT_DONE}", "*");
</script>`;

const page = (body: string) => plainPage("Stand-in checkout", body);
const form = (text: string, button: string) =>
  page(`<p>${text}</p><form method="post"><button>${button}</button></form>`);

const claimsOf = ({ query }: Request) =>
  verify(String(query.token), DEV_CHECKOUT.tokenSecret, {
    algorithms: ["HS256"],
    audience: CHECKOUT_AUDIENCE,
  }) as CheckoutClaims;

const salesByBuyer = new Map<string, Sale>();

/** The pages of a web checkout that follows the contract and takes no money. */
export const checkoutPages = Router();

checkoutPages.get("/", (request, response) => {
  const { errand, withTrial } = claimsOf(request);
  if (errand === "manage") return response.send(form("Blueseam Pro", "Cancel subscription"));
  const trial = withTrial ? `, after ${TRIAL_DAYS} days free` : "";
  response.send(form(`Blueseam Pro: $${SAMPLE_PRICES[errand]} ${errand}${trial}`, "Pay"));
});

checkoutPages.post("/", async (request, response) => {
  const { sub: buyerId, errand, withTrial } = claimsOf(request);
  const now = devClock.now();
  const earlier = salesByBuyer.get(buyerId);
  const sale =
    errand === "manage"
      ? earlier && { canceledAt: now, ...earlier }
      : { plan: errand, buyerId, withTrial, soldAt: now };
  if (!sale) return response.status(404).send(page("<p>You have no subscription here.</p>"));

  salesByBuyer.set(buyerId, sale);
  const id = `${buyerId}-${sale.soldAt}`;
  const { body, headers } = signedEvent({ id, ...standingOf(sale, now) });
  await axios.post(URLS.api + checkoutEvent.path, body, { headers });
  response.send(page(`<p>Thank you.</p>${TELL_APP}`));
});

const refuseBadToken: ErrorRequestHandler = (error, _request, response, next) => {
  if (!(error instanceof JsonWebTokenError)) return next(error);
  response.status(403).send(page("<p>This link has ended. Close it and start again.</p>"));
};
checkoutPages.use(refuseBadToken);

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
