import type { StandIn } from "@dev/stack/standIn";
import { CACHE_COLLECTION } from "@functions/conditions/cache";
import { z } from "zod";
import { SCENARIOS } from "./scenario";
import { isLive, scenario } from "./services";

const switchSchema = z.object({ scenario: z.enum(SCENARIOS.map(({ value }) => value)) });

export const serveConditions: StandIn = async ({ server, platform: { db }, ocean }) => {
  isLive.set(ocean.live === true);
  server.get("/conditions", (_request, response) => response.json({ scenario: scenario.get() }));
  server.post("/conditions", async ({ body }, response) => {
    scenario.set(switchSchema.parse(body).scenario);
    // Otherwise the change would show only once the server's copies had aged.
    await db.recursiveDelete(db.collection(CACHE_COLLECTION));
    response.json(body);
  });
};
