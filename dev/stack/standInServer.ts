import { serveAuth } from "@dev/auth/serve";
import { serveBilling } from "@dev/billing/serve";
import { serveConditions } from "@dev/conditions/serve";
import { TEST_PLANS, testUid } from "@dev/logins";
import { serveModel } from "@dev/model/serve";
import { serveOcean } from "@dev/ocean/serve";
import type { Feed } from "@functions/feeds/feed";
import cors from "cors";
import express, { json, urlencoded } from "express";
import { listen } from "./listen";
import { PORTS } from "./place";
import { clockOffset, emulatedPlatform } from "./platform";
import type { OceanChoice, StandIn } from "./standIn";
import { createTestAccount } from "./testAccounts";

const serveSwitches: StandIn = async ({ server }) => {
  server.get("/clock", (_request, response) => response.json({ offsetMs: clockOffset.get() }));
  server.put("/clock", ({ body }, response) => {
    clockOffset.set(body.offsetMs);
    response.json(body);
  });
  server.use("/no-signal", (request) => request.socket.destroy());
};

const serveAccounts: StandIn = async ({ server, platform }) => {
  await Promise.all(TEST_PLANS.map((plan) => createTestAccount(platform, plan, testUid(plan))));
  server.post("/accounts", async ({ body }, response) =>
    response.json(await createTestAccount(platform, body.plan)),
  );
};

const STAND_INS = [
  serveSwitches,
  serveAuth,
  serveBilling,
  serveConditions,
  serveModel,
  serveAccounts,
  serveOcean,
];

export async function startStandIns(ocean: OceanChoice, feeds: Feed[]): Promise<void> {
  const server = express().use(
    cors({ origin: new RegExp(`^http://(localhost|127\\.0\\.0\\.1):${PORTS.app}$`) }),
    json({ limit: "1mb" }),
    urlencoded(),
  );
  const platform = emulatedPlatform();
  await listen(server, PORTS.standIns);
  for (const serve of STAND_INS) await serve({ server, platform, ocean, feeds });
}
