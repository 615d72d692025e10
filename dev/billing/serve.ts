import { appleNotice } from "@core/api/billing";
import { URLS } from "@dev/stack/place";
import type { StandIn } from "@dev/stack/standIn";
import { subscriptionsQuery } from "@functions/billing/purchases";
import axios from "axios";
import { randomUUID } from "node:crypto";
import { checkoutPages } from "./checkoutPage";
import { grantPlan } from "./grant";
import { type Sale, standingOf } from "./sale";
import { SIGNED } from "./services";

/** Plays an app store's server and the web checkout, and grants plans for the dev panel. */
export const serveBilling: StandIn = async ({ server, platform }) => {
  const { db, clock } = platform;
  const sales = new Map<string, Sale>();

  server.post("/store/sales", ({ body }, response) => {
    const receipt = randomUUID();
    sales.set(receipt, { buyerId: null, withTrial: false, ...body, soldAt: clock.now() });
    response.json({ receipt });
  });

  server.get("/store/sales/:receipt", ({ params }, response) => {
    const sale = sales.get(params.receipt);
    response.json(sale ? standingOf(sale, clock.now()) : null);
  });

  server.post("/store/sales/:receipt/cancel", async ({ params: { receipt } }, response) => {
    const sale = sales.get(receipt);
    if (sale) sale.canceledAt ??= clock.now();
    await axios.post(URLS.api + appleNotice.path, { signedPayload: SIGNED + receipt });
    response.json({});
  });

  server.use("/checkout", checkoutPages);

  server.post("/plan", async ({ body: { uid, plan } }, response) => {
    const { docs } = await subscriptionsQuery(db, uid).get();
    await Promise.all(docs.map(({ ref }) => ref.delete()));
    await grantPlan(platform, uid, plan);
    response.json({});
  });
};
