import { type Caution, officialCautions } from "../conditions";
import { describeTurn, exposedSpan } from "../planner";
import type { Evidence } from "./evidence";

/** What stands above every report: official warnings and the time to turn for home. */
export function keyCautions({ trip, port, marineReport, now }: Evidence): Caution[] {
  return [
    ...trip.cautions.filter(({ isCarried }) => isCarried),
    ...officialCautions(marineReport, { span: exposedSpan(trip, port), now, zone: port.timeZone }),
    { level: "caution", ...describeTurn(trip) },
  ];
}

/** What Safety opens with: every caution and the time to turn for home. */
export function allCautions({ trip }: Evidence): Caution[] {
  return [...trip.cautions, { level: "caution", ...describeTurn(trip) }];
}
