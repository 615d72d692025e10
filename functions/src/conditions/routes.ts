import { getMarineReport, getTides } from "@core/api/conditions";
import { portById } from "@core/chart";
import { route, type Route } from "@functions/http/route";
import type { Platform } from "@functions/platform";
import { marineReportFor } from "./marineReport";
import type { ConditionsServices } from "./services";
import { tidesFor } from "./tides";

export function conditionsRoutes(platform: Platform, services: ConditionsServices): Route[] {
  return [
    route(getTides, async ({ input }) => ({
      table: await tidesFor(platform, services, portById(input.portId)!),
    })),
    route(getMarineReport, ({ input }) =>
      marineReportFor(platform, services, portById(input.portId)!, { point: input.point }),
    ),
  ];
}
