import { describeLineLimit } from "../../chart";
import { formatPosition } from "../../format/navigation";
import { formatMeasure, type Units } from "../../format/units";
import type { Trip, TripPlan } from "../../records/trip";
import type { Run } from "../../records/tripTiming";
import {
  defaultSpeciesId,
  FISH_WORDS,
  type Fishery,
  type SpeciesId,
  speciesName,
} from "../../species";
import { formatClock, formatDayAndClock, formatDuration, localDay, spanContains } from "../../time";
import { phraseCrossing } from "./barNames";
import { SHORT_DAY_MS } from "./departures";
import { phraseLimit, turnWord } from "./limitWording";
import {
  knownPort,
  type NamedPlace,
  portRegion,
  type RangeLimit,
  type TripRequest,
} from "./request";

/** Joins items as "a, b and c". */
export function listOf(items: readonly string[], conjunction: "and" | "or"): string {
  if (items.length < 2) return items.join("");
  return `${items.slice(0, -1).join(", ")} ${conjunction} ${items[items.length - 1]}`;
}

/** Names species as a region does, as in "Halibut and lingcod". */
export function speciesList(
  ids: readonly SpeciesId[],
  region: Fishery,
  conjunction: "and" | "or" = "and",
): string {
  const names = ids.map((id) => speciesName(id, region));
  return listOf(
    names.map((name, index) => (index ? name.toLowerCase() : name)),
    conjunction,
  );
}

/** A trip's title, such as "Albacore from Westport". */
export function tripTitle({ speciesIds, originPortId }: TripPlan): string {
  return `${speciesList(speciesIds, portRegion(originPortId))} from ${knownPort(originPortId).name}`;
}

/** A time in the port's zone: "14:00", or "Sun 14:00" on another day than the departure's. */
export function formatTripTime(
  plan: Pick<TripPlan, "departure" | "originPortId">,
  time: number,
): string {
  const { timeZone } = knownPort(plan.originPortId);
  const isSameDay = spanContains(localDay(plan.departure, timeZone), time);
  return (isSameDay ? formatClock : formatDayAndClock)(time, timeZone);
}

/** A plan's time to turn, as "by 12:40". */
export function formatPlannedTurn(plan: TripPlan): string {
  return `${turnWord(plan.turnForHome)} ${formatTripTime(plan, plan.turnForHome.time)}`;
}

/** Why the boat must turn, such as "the sun sets at 20:14". */
export function describeLimit(plan: TripPlan): string {
  const { turnForHome, timingInputs } = plan;
  const clock = formatTripTime(plan, turnForHome.limitTime);
  return phraseLimit(turnForHome, clock, timingInputs?.tides ?? null);
}

/** Describes when to turn for home and why, as a caution's lead and text. */
export function describeTurn(plan: TripPlan & Partial<Pick<Trip, "status">>) {
  const { turnForHome, fishingMs, betterDeparture, status = "proposed" } = plan;
  const limit = describeLimit(plan);
  if (fishingMs === 0) {
    // A charted trip may have been re-timed on the phone, which holds no other day's forecast.
    const hasNoBetter = betterDeparture === null && status === "proposed";
    const noBetter = hasNoBetter ? " The forecast shows no better departure." : "";
    return {
      lead: "This departure leaves no time to fish:",
      text: `${limit}.${offerToWait(plan)}${noBetter}`,
    };
  }
  const little =
    fishingMs < SHORT_DAY_MS
      ? ` That leaves ${formatDuration(fishingMs, "figure")} h to fish.`
      : "";
  const cross = phraseCrossing(knownPort(plan.originPortId));
  const aim = turnForHome.limit === "ebbEnd" ? `${cross} after` : "be in before";
  return {
    lead: `Turn for home ${formatPlannedTurn(plan)},`,
    text: `to ${aim} ${limit}.${little}`,
  };
}

/** The way out of a day that the ebb leaves no time in, as one long ebb does to a long run. */
function offerToWait({ ebbChoice }: TripPlan): string {
  if (!ebbChoice || ebbChoice.after.fishingMs === 0) return "";
  const { fishingMs, isDark } = ebbChoice.after;
  return ` Waiting out the ebb leaves ${formatDuration(fishingMs, "figure")} h${isDark ? ", but you come in after sunset" : ""}.`;
}

/** Describes an hour as "wind 14 kt gusting 19, seas 5 ft at 9 s". */
export function describeWeather(hour: Run["worstHour"], units: Units): string {
  if (!hour) return "data unavailable";
  const { windSpeed, gust, waveHeight, wavePeriod } = hour;
  const gusts = gust === null ? "" : ` gusting ${Math.round(gust)}`;
  const period = wavePeriod === null ? "" : ` at ${formatMeasure("periodS", wavePeriod, units)}`;
  const wind = windSpeed === null ? null : formatMeasure("speedKt", windSpeed, units) + gusts;
  const seas = waveHeight === null ? null : formatMeasure("waveM", waveHeight, units) + period;
  return `wind ${wind ?? "data unavailable"}, seas ${seas ?? "data unavailable"}`;
}

/** Something that a skipper at a port might ask for, such as "tuna out of Westport tomorrow at 5". */
export function exampleRequest(portId: string): string {
  const region = portRegion(portId);
  const id = defaultSpeciesId(region);
  const fish = FISH_WORDS.tuna.ids.includes(id) ? "tuna" : speciesName(id, region).toLowerCase();
  return `${fish} out of ${knownPort(portId).name} tomorrow at 5`;
}

export function placeName(place: NamedPlace): string {
  return place.name ?? formatPosition(place);
}

/** Describes a range as "within 30 nm" or "50 to 75 nm out". */
export function describeRange({ fromNm, toNm }: RangeLimit): string {
  const [from, to] = [fromNm, toNm].map(Math.round);
  return from > 0 ? `${from} to ${to} nm out` : `within ${to} nm`;
}

/** Describes a request as "Halibut from Newport at Chicken Ranch, Sat 05:00". */
export function describeRequest(request: TripRequest): string {
  const { speciesIds, portId, place, range, lineLimit, departure } = request;
  const port = knownPort(portId);
  const reach = range ? ` ${describeRange(range)}` : "";
  const where = place ? ` at ${placeName(place)}` : reach;
  const side = lineLimit ? `, ${describeLineLimit(lineLimit)}` : "";
  const when = departure === null ? "first light" : formatDayAndClock(departure, port.timeZone);
  return `${speciesList(speciesIds, portRegion(portId))} from ${port.name}${where}${side}, ${when}`;
}

/** The assistant's question about a departure that has passed, with the answers that one tap can give. */
export function askForNewDeparture(request: TripRequest, passed: number, now: number) {
  const when = formatDayAndClock(passed, knownPort(request.portId).timeZone);
  return {
    text: `${when} has passed. When do you want to leave?`,
    suggestions: [
      { label: "Next first light", request: { ...request, departure: null } },
      { label: "Leave now", request: { ...request, departure: now } },
    ],
  };
}
