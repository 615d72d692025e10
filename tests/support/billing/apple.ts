import { AppStoreServerAPIClient } from "@apple/app-store-server-library";
import { PRODUCT_IDS } from "@core/account/plans";
import { DAY_MS } from "@core/time";
import { listen } from "@dev/stack/listen";
import { appStore } from "@functions/billing/appStore";
import express from "express";
import { verify } from "jsonwebtoken";
import { newKeys, startAuthority } from "./certificates";

const [bundleId, appId] = ["app.blueseam", 1234];
const HOSTS = { Production: "api.storekit.apple.com", Sandbox: "api.storekit-sandbox.apple.com" };

/** The real verifier, and the App Store Server API on loopback. */
export async function startApple() {
  const authority = await startAuthority();
  const { publicKey, privateKey } = newKeys();
  const sales = new Map();

  const { url, close } = await listen(
    express().get("/:host/inApps/v1/subscriptions/:id", (request, response) => {
      const token = request.get("authorization").replace("Bearer ", "");
      verify(token, publicKey, { audience: "appstoreconnect-v1", issuer: "issuer" });
      const sale = sales.get(request.params.id);
      if (sale?.isDown) return response.status(500).json({ errorCode: 5000001 });
      if (HOSTS[sale?.transaction.environment] !== request.params.host)
        return response.status(404).json({ errorCode: 4040010 });
      response.json({ data: [{ lastTransactions: [sale.latest()] }] });
    }),
  );
  // The client has no setting for its address, and this is the one method in which it connects.
  Object.assign(AppStoreServerAPIClient.prototype, {
    makeFetchRequest(path, _query, method, body, headers) {
      return fetch(`${url}/${new URL(this.urlBase).host}${path}`, { method, body, headers });
    },
  });

  /** Change the sale's fields to change what Apple says of it. */
  function sell(fields = {}) {
    const originalTransactionId = String(2000 + sales.size);
    const transaction: any = {
      originalTransactionId,
      bundleId,
      environment: "Production",
      productId: PRODUCT_IDS.monthly,
      expiresDate: Date.now() + 30 * DAY_MS,
      ...fields,
    };
    const { environment } = transaction;
    const sale = {
      transaction,
      status: 1,
      isDown: false,
      renewal: { environment, autoRenewStatus: 1 } as any,
      receipt: () => ({ store: "apple", receipt: authority.sign(transaction) }),
      latest: () => ({
        originalTransactionId,
        status: sale.status,
        signedTransactionInfo: authority.sign(transaction),
        signedRenewalInfo: authority.sign(sale.renewal),
      }),
      notice(notificationType, signer = authority) {
        const appAppleId = environment === "Production" ? appId : undefined;
        const data = { bundleId, appAppleId, environment, ...sale.latest() };
        return { signedPayload: signer.sign({ notificationType, data }) };
      },
    };
    sales.set(originalTransactionId, sale);
    return sale;
  }

  const trusting = ({ root }) =>
    appStore({ bundleId, appId, issuerId: "issuer", keyId: "key", privateKey, roots: [root] });
  return {
    server: trusting(authority),
    trusting,
    authority,
    publicKey,
    sell,
    close: () => [close(), authority.close()],
  };
}
