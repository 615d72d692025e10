import { formatPosition } from "../navigationText";
import type { Plan, Run, TurnForHome } from "../records/trip";
import { SPECIES, type SpeciesId } from "../species";
import { formatClock, formatDayAndClock, MINUTE_MS } from "../time";
import { formatMeasure, type Units } from "../units";
import { SHORT_DAY_MS } from "./departures";
import { knownPort, type Place, type TripRequest } from "./request";

/** "a, b and c" */
export function listOf(items: readonly string[], conjunction: "and" | "or"): string {
  if (items.length < 2) return items.join("");
  return `${items.slice(0, -1).join(", ")} ${conjunction} ${items[items.length - 1]}`;
}

/** "Halibut and lingcod" */
export function speciesList(ids: readonly SpeciesId[], conjunction: "and" | "or" = "and"): string {
  const names = ids.map((id, index) => (index ? SPECIES[id].name.toLowerCase() : SPECIES[id].name));
  return listOf(names, conjunction);
}

/** "Albacore from Westport" */
export function tripTitle({ speciesIds, originPortId }: Plan): string {
  return `${speciesList(speciesIds)} from ${knownPort(originPortId).name}`;
}

/** "2:10", in hours and minutes. */
export function formatHours(ms: number): string {
  const minutes = Math.round(ms / MINUTE_MS);
  return `${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, "0")}`;
}

const LIMITS: Record<TurnForHome["limit"], (clock: string) => string> = {
  weather: (clock) => `wind or seas pass the boat’s limits at ${clock}`,
  ebb: (clock) => `the ebb starts at ${clock} (estimated from tide heights)`,
  sunset: (clock) => `the sun sets at ${clock}`,
  fuel: (clock) => `fuel reaches the one-third reserve at ${clock}`,
};

/** "the sun sets at 20:14" */
export function describeLimit({ turnForHome: { limit, limitTime }, originPortId }: Plan): string {
  return LIMITS[limit](formatClock(limitTime, knownPort(originPortId).timeZone));
}

/** When to turn and which limit binds. The text reads on from the lead. */
export function describeTurn(plan: Plan) {
  const { turnForHome, fishingMs, betterDeparture, originPortId } = plan;
  const { timeZone } = knownPort(originPortId);
  const limit = describeLimit(plan);
  if (fishingMs === 0) {
    const noBetter = betterDeparture === null ? " The forecast shows no better departure." : "";
    return { lead: "This departure leaves no time to fish:", text: `${limit}.${noBetter}` };
  }
  const little =
    fishingMs < SHORT_DAY_MS ? ` That leaves ${formatHours(fishingMs)} h to fish.` : "";
  return {
    lead: `Turn for home by ${formatClock(turnForHome.time, timeZone)},`,
    text: `to be in before ${limit}.${little}`,
  };
}

/** The new warnings and the moved time that a check has brought. Empty when there are none. */
export function describeNews(before: Plan, after: Plan): string {
  const warnings = after.cautions
    .filter(({ level, issued }) => level === "warning" || issued)
    .filter(({ lead }) => before.cautions.every((known) => known.lead !== lead))
    .map(({ lead }) => (lead.endsWith(".") ? lead : `${lead}.`));
  return [...warnings, ...describeMove(before, after)].join(" ");
}

function describeMove(before: Plan, after: Plan): string[] {
  const [was, is] = [before, after].map(({ turnForHome, fishingMs, originPortId }) =>
    fishingMs > 0 ? formatClock(turnForHome.time, knownPort(originPortId).timeZone) : null,
  );
  if (is === was) return [];
  if (!is) return [`No time is left to fish: ${describeLimit(after)}.`];
  return [`Turn for home by ${is}${was ? `, not ${was}` : ""}: ${describeLimit(after)}.`];
}

/** "wind 14 kt gusting 19, seas 5 ft at 9 s" */
export function describeWeather(hour: Run["worstHour"], units: Units): string {
  if (!hour) return "data unavailable";
  const { windSpeed, gust, waveHeight, wavePeriod } = hour;
  const gusts = gust === null ? "" : ` gusting ${Math.round(gust)}`;
  const period = wavePeriod === null ? "" : ` at ${formatMeasure("periodS", wavePeriod, units)}`;
  const wind = windSpeed === null ? null : formatMeasure("speedKt", windSpeed, units) + gusts;
  const seas = waveHeight === null ? null : formatMeasure("waveM", waveHeight, units) + period;
  return `wind ${wind ?? "data unavailable"}, seas ${seas ?? "data unavailable"}`;
}

export function placeName(place: Place): string {
  return place.name ?? formatPosition(place);
}

/** "Halibut from Newport at Chicken Ranch, Sat 05:00" */
export function describeRequest({ speciesIds, portId, place, range, departure }: TripRequest) {
  const port = knownPort(portId);
  const reach = range ? ` within ${Math.round(range.toNm)} nm` : "";
  const where = place ? ` at ${placeName(place)}` : reach;
  const when = departure === null ? "first light" : formatDayAndClock(departure, port.timeZone);
  return `${speciesList(speciesIds)} from ${port.name}${where}, ${when}`;
}
