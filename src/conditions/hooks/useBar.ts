import { placeOfPort } from "@/conditions/place";
import { useUnits } from "@/preferences";
import { useBoat } from "@/preferences/boat";
import { useNow } from "@/services/useNow";
import type { Port } from "@core/chart";
import { ageReport, UNAVAILABLE } from "@core/conditions";
import { ASSUMED_HANDLING } from "@core/records/boat";
import { DAY_MS, localDay, type Span } from "@core/time";
import { buoyFigure, describeBarReport, readBarOutlook } from "@core/trips/planner/barOutlook";
import { weatherOfHours } from "@core/trips/planner/routeWeather";
import { useForecast, useMarineReport, useTides } from "./useConditions";

/** All that is known of a port's bar. Each part is undefined while it loads. */
export function useBar(port: Port, day?: Span) {
  const place = placeOfPort(port);
  const now = useNow();
  const units = useUnits();
  const boat = useBoat();
  const tides = useTides(place);
  const { start, end } = day ?? localDay(now, port.timeZone);
  // The curve, and the ebbs that touch it, run over into the days on either side.
  const span = { start: start - DAY_MS / 2, end: end + 1.5 * DAY_MS };
  const forecast = useForecast(place, { span, fields: ["waveHeight"] });
  const fetched = useMarineReport(place);

  const handling = boat ?? ASSUMED_HANDLING;
  const weather = weatherOfHours(forecast?.hours ?? []);
  const report = fetched && ageReport(fetched, now);
  const official = port.bar && report !== undefined ? (report?.bar ?? UNAVAILABLE) : undefined;
  return {
    outlook:
      tides === undefined
        ? undefined
        : readBarOutlook({ port, tides, handling, weather }, now, day),
    /** Whether the forecast has the seas for a span, on which the times to avoid rest. */
    hasSeas:
      forecast === undefined
        ? undefined
        : (span: Span) => weather(span).some(({ waveHeight }) => waveHeight !== null),
    official,
    restriction: official && describeBarReport(official, boat?.lengthM),
    buoy: report === undefined ? undefined : buoyFigure(report, port, units, now),
  };
}
