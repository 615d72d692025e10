import { ASSUMED_HANDLING, usableFuelL } from "../boat";
import { countryAt, type Port } from "../chart";
import { unique } from "../collections";
import {
  type Caution,
  CHECK_WEATHER,
  type MarineReport,
  missingDataCaution,
  officialCautions,
  weatherCautions,
} from "../conditions";
import type { SurfaceField } from "../fishScore";
import type { Plan } from "../records/trip";
import { SPECIES } from "../species";
import { formatClock, formatSpan, type Span } from "../time";
import { formatMeasure, METERS_PER_FOOT, type Units } from "../units";
import { barEbbs, hasBar, usableLight } from "./harbor";
import { firstHourPastLimits } from "./routeWeather";
import { type Outing, TURN_MARGIN_MS } from "./timetable";
import { describeWeather, speciesList } from "./wording";

interface Review {
  plan: Omit<Plan, "cautions">;
  outing: Pick<Outing, "port" | "boat" | "tides" | "weather">;
  marineReport: MarineReport | null;
  surface: SurfaceField;
  units: Units;
  now: number;
}

const WATERS_NAMES = { US: "US", CA: "Canadian", MX: "Mexican" };

const caution = (lead: string, text: string): Caution[] => [{ level: "caution", lead, text }];

/** The rest of the daylight counts too, because boats come home late. */
export function exposedSpan({ departure, runHome }: Review["plan"], port: Port): Span {
  const sunset = usableLight(port, departure).end;
  return { start: departure, end: Math.max(sunset, runHome.end + TURN_MARGIN_MS) };
}

/** The same for every user: the Weather Service's and the Coast Guard's first, then our own. */
export function tripCautions(review: Review): Caution[] {
  const { plan, outing, marineReport, units, now } = review;
  const zone = outing.port.timeZone;
  const span = exposedSpan(plan, outing.port);
  const hours = outing.weather(span);
  const rough = firstHourPastLimits(hours, outing.boat ?? ASSUMED_HANDLING);

  return [
    ...officialCautions(marineReport, { span, now, zone }),
    ...boatLength(review),
    ...weatherCautions(hours, { zone, units }),
    ...(hours.some(({ isPartial }) => isPartial)
      ? [missingDataCaution("Forecast for part of the route", CHECK_WEATHER)]
      : []),
    ...(rough && outing.boat
      ? caution(
          "The forecast passes your boat’s limits",
          `at ${formatClock(rough.time, zone)}: ${describeWeather(rough, units)}.`,
        )
      : []),
    ...[fuel, ebbs, missingTides, darkness, border, missingSpecies, estimate].flatMap((check) =>
      check(review),
    ),
  ];
}

// The Coast Guard words its restrictions freely, and in feet, so the skipper does the comparing.
function boatLength({ marineReport, outing: { boat } }: Review): Caution[] {
  const bar = marineReport?.bar;
  if (!boat || !bar || bar.status === "unavailable" || bar.data.status !== "restricted") return [];
  const feet = Math.round(boat.lengthM / METERS_PER_FOOT);
  return caution("Bar restrictions go by length.", `Your boat is ${feet} ft.`);
}

function fuel({ plan: { fuelL }, outing: { boat }, units }: Review): Caution[] {
  if (!boat || fuelL === null || fuelL <= usableFuelL(boat)) return [];
  const [needed, usable] = [fuelL, usableFuelL(boat)].map((l) => formatMeasure("fuelL", l, units));
  return caution(
    "Not enough fuel.",
    `The running alone takes ${needed}, and you have ${usable} above the reserve.`,
  );
}

function ebbs({ plan: { runOut, runHome }, outing: { port, tides } }: Review): Caution[] {
  const [out, home] = [runOut.crossing.time, runHome.crossing.time];
  return barEbbs(port, tides, { start: out, end: home }).flatMap((ebb) => {
    const when = `${formatSpan(ebb, port.timeZone)}, estimated from tide heights`;
    const ways = [ebb.start <= out && "outbound", ebb.end >= home && "inbound"].filter(Boolean);
    return ways.length > 0
      ? caution(`You cross the bar ${ways.join(" and ")} on the ebb`, `(${when}).`)
      : caution("Coming home early could put you on the ebb", `(${when}).`);
  });
}

function missingTides({ plan: { runOut, runHome }, outing: { port } }: Review): Caution[] {
  if (!hasBar(port) || (runOut.crossing.tide && runHome.crossing.tide)) return [];
  return [missingDataCaution("Tides", "The time to turn for home does not allow for the ebb.")];
}

function darkness({ plan: { runOut }, outing: { port } }: Review): Caution[] {
  const firstLight = usableLight(port, runOut.start).start;
  if (runOut.crossing.time >= firstLight) return [];
  return caution(
    `You ${hasBar(port) ? "cross the bar" : "leave"} in the dark.`,
    `First light is at ${formatClock(firstLight, port.timeZone)}.`,
  );
}

function border({ plan: { stops }, outing: { port } }: Review): Caution[] {
  return unique(stops.map(countryAt))
    .filter((country) => country !== port.country)
    .flatMap((country) =>
      caution(
        `This trip fishes ${WATERS_NAMES[country]} waters.`,
        "Their licenses, closures and reporting rules apply, and none is checked here.",
      ),
    );
}

function missingSpecies({ plan: { speciesIds, stops } }: Review): Caution[] {
  const missing = speciesIds.filter((id) => !stops.some(({ speciesId }) => speciesId === id));
  if (missing.length === 0) return [];
  const names = speciesList(missing, "or").toLowerCase();
  return caution(`No water qualifies for ${names}`, "on this trip.");
}

function estimate({ surface, plan: { stops } }: Review): Caution[] {
  const readsSurface = stops.some(({ speciesId }) => SPECIES[speciesId].habitat === "surface");
  if (surface === "sst" || !readsSurface) return [];
  return caution("Scores use the cloud-free estimate", "of sea temperature, not an observation.");
}
