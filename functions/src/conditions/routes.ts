import { getMarineReport, getTides } from "@core/api/conditions";
import { portById } from "@core/chart";
import { callerOf, createCallerLimit } from "@functions/http/callerLimit";
import { route, type Route } from "@functions/http/route";
import type { Platform } from "@functions/platform";
import { marineReportFor } from "./marineReport";
import type { ConditionsServices } from "./services";
import { tidesFor } from "./tides";

/**
 * A caller's daily limit on positions. Each new one costs a write and a call to the Weather
 * Service.
 */
const MAX_POSITIONS_PER_DAY = 1000;

export function conditionsRoutes(
  platform: Platform,
  services: ConditionsServices,
  positionsPerDay = MAX_POSITIONS_PER_DAY,
): Route[] {
  const positions = createCallerLimit(positionsPerDay, "forecasts for a position");
  return [
    route(getTides, async ({ input }) => ({
      table: await tidesFor(platform, services, portById(input.portId)!),
    })),
    route(getMarineReport, async ({ input: { portId, point }, uid, request }) => {
      if (point) {
        const caller = callerOf(uid, request);
        positions.refuseIfReached(caller);
        positions.add(caller, 1);
      }
      return marineReportFor(platform, services, portById(portId)!, { point });
    }),
  ];
}
