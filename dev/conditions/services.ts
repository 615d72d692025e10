import { devClock } from "@dev/stack/platform";
import { sharedValue } from "@dev/stack/sharedValue";
import { realConditionsServices } from "@functions/conditions/production";
import type { ConditionsServices } from "@functions/conditions/services";
import { sampleConditions } from "./sample";
import type { Scenario } from "./scenario";

export const isLive = sharedValue("conditions-live", false);
export const scenario = sharedValue<Scenario>("conditions-scenario", "quiet");

const samples = sampleConditions(devClock, scenario.get);

// Chosen at each use, because the emulator loads the functions before the stand-in server starts.
export const devConditionsServices = new Proxy(samples, {
  get: (_samples, feed: keyof ConditionsServices) =>
    (isLive.get() ? realConditionsServices : samples)[feed],
});
