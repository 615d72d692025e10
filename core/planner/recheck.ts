import { carriedCautions, type MarineReport } from "../conditions";
import type { SurfaceField } from "../fishScore";
import { distanceNm } from "../geo";
import type { Trip } from "../records/trip";
import { tideAt } from "../tides";
import type { Units } from "../units";
import { exposedSpan, tripCautions } from "./cautions";
import { betterDeparture } from "./departures";
import { harborLeg, hasBar } from "./harbor";
import { knownPort } from "./request";
import { type Outing, timetableFor } from "./timetable";

interface Present extends Pick<Outing, "boat" | "tides" | "weather"> {
  marineReport: MarineReport;
  surface: SurfaceField;
  units: Units;
  now: number;
}

/** While the boat has yet to leave, or may still be out. */
export function canRecheck(trip: Trip, now: number): boolean {
  return trip.status === "charted" && now < exposedSpan(trip, knownPort(trip.originPortId)).end;
}

export function lastCheckedAt({ checkedAt, createdAt }: Trip): number {
  return checkedAt ?? createdAt;
}

/** The same stops, route and departure, with the times and cautions that the present data gives. */
export function recheckedTrip(trip: Trip, present: Present): Trip {
  const { marineReport, now } = present;
  const outing = outingOf(trip, present);
  const { port, boat, tides } = outing;
  const span = exposedSpan(trip, port);
  const hours = outing.weather(span);
  // A gap must never pass for an improvement, and the crew ashore has been told when to worry.
  const mayMoveLater =
    now < trip.departure &&
    hours.every((hour) => hour.windSpeed !== null && hour.waveHeight !== null && !hour.isPartial) &&
    (!hasBar(port) || [span.start, span.end].every((time) => tides && tideAt(tides, time))) &&
    (boat !== null || trip.fuelL === null);

  const held = mayMoveLater ? undefined : trip.turnForHome;
  const timetable = timetableFor(outing, trip.departure, held);
  const { arrivals, ...times } = timetable;
  const plan = {
    ...trip,
    ...times,
    runOut: now < trip.departure ? times.runOut : trip.runOut,
    stops: trip.stops.map((stop, index) => ({ ...stop, arrival: arrivals[index] })),
    betterDeparture: betterDeparture(outing, timetable, now),
  };

  const fresh = tripCautions({ ...present, plan, outing });
  const carried = carriedCautions(trip.cautions, {
    marineReport,
    hasWind: hours.every(({ windSpeed }) => windSpeed !== null),
    confirmedAt: lastCheckedAt(trip),
    now,
    zone: port.timeZone,
  }).filter(({ lead }) => fresh.every((caution) => caution.lead !== lead));
  return { ...plan, cautions: [...carried, ...fresh], checkedAt: now };
}

function outingOf(trip: Trip, { boat, tides, weather, now }: Present): Outing {
  const { stops, runOut, runHome } = trip;
  const port = knownPort(trip.originPortId);
  const harborNm = harborLeg(port, trip.cruiseKt).nm;
  return {
    port,
    boat,
    tides,
    // Hours that are over bind nothing, and a later forecast no longer covers them.
    weather: ({ start, end }) => weather({ start: Math.min(Math.max(start, now), end), end }),
    // A trip keeps only the first approach and the longest, which are all that its times depend on.
    approachesNm: stops.map((_, index) => (index === 0 ? runOut : runHome).distanceNm - harborNm),
    hopsNm: stagesNm(trip).slice(1),
  };
}

/** Along the route to each stop, from the stop before it or from the harbor entrance. */
function stagesNm({ route, stops }: Trip): number[] {
  const stages = [0];
  route.forEach((point, index) => {
    stages[stages.length - 1] += distanceNm(route[index - 1] ?? point, point);
    const stop = stops.at(stages.length - 1);
    if (point.lat === stop?.lat && point.lon === stop.lon) stages.push(0);
  });
  return stages.slice(0, stops.length);
}
