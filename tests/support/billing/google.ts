import "@tests/support/feeds/loopbackOnly";

import { PRODUCT_IDS } from "@core/account/plans";
import { DAY_MS } from "@core/time";
import { LOOPBACK } from "@dev/addresses";
import { listen } from "@dev/stack/listen";
import { googlePlay } from "@functions/billing/googlePlay";
import { androidpublisher, auth } from "@googleapis/androidpublisher";
import express from "express";
import { sign } from "jsonwebtoken";
import { generateKeyPairSync, randomUUID } from "node:crypto";

const SETTINGS = {
  packageName: "app.blueseam",
  pushAccount: "push@blueseam.test",
  pushAudience: "blueseam-webhook",
};
const PURCHASES = `/androidpublisher/v3/applications/${SETTINGS.packageName}/purchases`;

/** The real verifier, with the Play Developer API and Google's signing keys on loopback. */
export async function startGoogle() {
  const { publicKey, privateKey } = generateKeyPairSync("rsa", { modulusLength: 2048 });
  const sales = new Map();

  const { url, close } = await listen(
    express()
      .get("/certs", (_request, response) =>
        response.json({ key: publicKey.export({ type: "spki", format: "pem" }) }),
      )
      .get(`${PURCHASES}/subscriptionsv2/tokens/:token`, ({ params, headers }, response) => {
        const sale = sales.get(params.token);
        const code = headers.authorization === "Bearer ours" ? (sale?.httpStatus ?? 400) : 401;
        response.status(code).json(code === 200 ? sale.purchase : { error: { code } });
      })
      .post(
        `${PURCHASES}/subscriptions/:id/tokens/:token\\:acknowledge`,
        ({ params }, response) => {
          sales.get(params["token"]).purchase.acknowledgementState =
            "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED";
          response.json({});
        },
      ),
  );

  // With a fixed access token and nothing to refresh it with, the client looks for no credentials.
  const client = new auth.OAuth2({
    credentials: { access_token: "ours" },
    endpoints: { oauth2FederatedSignonPemCertsUrl: `${url}/certs`, oauth2TokenUrl: `${url}/token` },
    transporterOptions: { fetchImplementation: fetch, noProxy: [LOOPBACK] },
  });
  const publisher = androidpublisher({ version: "v3", auth: client, rootUrl: url });

  /** Change the sale's fields to change what Google says of it. */
  function sell(buyerId, fields = {}) {
    const purchaseToken = `${randomUUID()}.AO-J1Ox_y`;
    const item: any = {
      productId: PRODUCT_IDS.yearly,
      expiryTime: new Date(Date.now() + 365 * DAY_MS).toISOString(),
      autoRenewingPlan: { autoRenewEnabled: true },
    };
    const sale = {
      purchaseToken,
      item,
      httpStatus: 200,
      purchase: {
        startTime: new Date().toISOString(),
        subscriptionState: "SUBSCRIPTION_STATE_ACTIVE",
        acknowledgementState: "ACKNOWLEDGEMENT_STATE_PENDING",
        externalAccountIdentifiers: buyerId && { obfuscatedExternalAccountId: buyerId },
        lineItems: [item],
        ...fields,
      },
      receipt: () => ({ store: "google", receipt: purchaseToken }),
      notice: (kind = "subscriptionNotification") => ({
        message: { data: btoa(JSON.stringify({ [kind]: { purchaseToken } })), messageId: "1" },
        subscription: "projects/blueseam/subscriptions/play",
      }),
    };
    sales.set(purchaseToken, sale);
    return sale;
  }

  function pushHeaders(claims = {}) {
    const { pushAccount: email, pushAudience: aud } = SETTINGS;
    const payload = { iss: "accounts.google.com", aud, email, email_verified: true, ...claims };
    const token = sign(payload, privateKey, { algorithm: "RS256", keyid: "key", expiresIn: "1h" });
    return { Authorization: `Bearer ${token}` };
  }

  return {
    server: googlePlay(SETTINGS, { publisher, identity: client }),
    sell,
    pushHeaders,
    close,
  };
}
