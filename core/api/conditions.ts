import { z } from "zod";
import { portById } from "../chart";
import { marineReportSchema } from "../conditions";
import { tideTableSchema } from "../conditions/tides";
import { latLonSchema } from "../geo";
import { defineEndpoint } from "./endpoint";

const portId = z.string().refine(portById, "There is no such port");

/** Gets a port's tide table with its currents, which is null where no source has its heights. */
export const getTides = defineEndpoint({
  method: "GET",
  path: "/tides",
  access: "anyone",
  request: z.strictObject({ portId }),
  reply: z.object({ table: tideTableSchema.nullable() }),
});

/**
 * Gets the alerts, forecasts, bar report and buoys. A POST keeps a boat's position out of request
 * logs.
 */
export const getMarineReport = defineEndpoint({
  path: "/marine-report",
  access: "anyone",
  request: z.strictObject({ portId, point: latLonSchema.strict().optional() }),
  reply: marineReportSchema,
  maxRequestBytes: 1024,
  callsPerMinute: 60,
});
