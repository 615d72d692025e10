import type { Reply } from "@core/api/trips";
import { missingDataCaution } from "@core/conditions";
import { formatRange } from "@core/format/navigation";
import { counted, formatMeasure, type Quantity } from "@core/format/units";
import { boundsAround } from "@core/geo";
import { nearestRegion } from "@core/geo/regions";
import { type FieldId, FIELDS, LAYERS, NO_BREAK_NEAR_KM } from "@core/ocean/layers";
import { openWeekSampler } from "@core/ocean/sampling";
import type { Run, Stop, TripPlan } from "@core/records";
import { usableFuelL } from "@core/records/boat";
import { factorFields, scoringFields, weightedFactors } from "@core/scoring/fishScore";
import { type FactorId, MY_WATER, resolveSpecies } from "@core/species";
import { formatDuration } from "@core/time";
import { describeTurn, describeWeather, formatTripTime } from "@core/trips/planner";
import type { Question } from "@core/trips/planner/question";
import { spread } from "@core/trips/report/facts";
import { maxBy, partition } from "es-toolkit/array";
import { say } from "../replies";
import type { Answerer, AnswerSources } from "./sources";

const FACTOR_READINGS: Record<FactorId, { label: string; quantity: Quantity }> = {
  temperature: { label: "Temperature", quantity: "temperatureC" },
  breakDistance: { label: "Nearest temperature break", quantity: "shortDistanceKm" },
  chlorophyll: { label: "Chlorophyll", quantity: "chlorophyll" },
  depth: { label: "Depth", quantity: "depthM" },
  current: { label: "Current", quantity: "currentKt" },
};

/** Makes an answerer that needs a proposed trip, and offers to plan one if there is none. */
function aboutProposal(
  answer: (plan: TripPlan, sources: AnswerSources, question: Question) => Reply | Promise<Reply>,
): Answerer {
  return (question, sources) =>
    sources.proposal
      ? answer(sources.proposal, sources, question)
      : say("I can answer that once I have proposed a trip. A charted one is in your Logbook.", [
          { label: "Propose a trip", request: sources.request },
        ]);
}

/** The scores of some stops, as "FishScore 62–78". */
export function describeScores(stops: readonly Stop[]): string {
  const scores = stops.flatMap(({ score }) => score ?? []);
  if (scores.length === 0) return "FishScore unavailable";
  const [low, high] = [Math.min(...scores), Math.max(...scores)];
  const own = stops.some(({ isMyWater }) => isMyWater) ? ` (${MY_WATER})` : "";
  return `FishScore ${low === high ? low : `${low}–${high}`}${own}`;
}

/** "Why there?": the reason for one stop or the best one, and the water that was scored. */
export const answerWhy = aboutProposal(async ({ stops }, sources, { stop: number }) => {
  const stop = number === null ? maxBy(stops, ({ score }) => score ?? -1) : stops[number - 1];
  if (!stop) return say(`This trip has ${counted(stops.length, "stop")}. Which one do you mean?`);

  const alike =
    number === null ? stops.filter(({ speciesId }) => speciesId === stop.speciesId) : [stop];
  const { rows, cautions, hasLocked } = await readFactors(alike, sources);
  const standing = stop.isOwn ? "is your own, with" : number === null ? "leads, with" : "has";
  const locked = hasLocked ? " The score also counts layers that only Pro shows." : "";
  return {
    ...say(
      `Stop ${stops.indexOf(stop) + 1} ${standing} ${describeScores([stop])}. ${stop.reason}`.trim(),
    ),
    rows: [
      ...rows,
      { label: "How I choose", text: `By FishScore, less a charge for a longer run.${locked}` },
    ],
    cautions,
  };
});

/** Each factor of FishScore over stops for one species. Without Pro, no premium layer is even opened. */
async function readFactors(stops: readonly Stop[], sources: AnswerSources) {
  const { ocean, surface, units, isPro, myWater, now } = sources;
  const region = nearestRegion(stops[0]);
  const species = resolveSpecies(stops[0].speciesId, { region, ...(isPro && { myWater }) });
  const isShown = (field: FieldId) => isPro || !LAYERS[FIELDS[field].layerId].isPremium;
  const fieldAt = (stop: Stop, id: FactorId) => factorFields(species, surface, stop.depthM)[id];
  const [shown, locked] = partition(weightedFactors(species), (id) =>
    isShown(fieldAt(stops[0], id)),
  );
  const fields = scoringFields(species, surface).filter(isShown);
  const sampler = await openWeekSampler(ocean, { fields, area: boundsAround(stops), now });
  const readings = shown.map((id) => ({
    id,
    ...FACTOR_READINGS[id],
    values: stops.flatMap(
      (stop) => sampler.sample(fieldAt(stop, id), stop, stop.arrival).value ?? [],
    ),
  }));

  function describe({ id, quantity, values }: (typeof readings)[number]): string {
    if (id === "breakDistance") {
      const nearestKm = Math.min(...values, NO_BREAK_NEAR_KM);
      const distance = formatMeasure(quantity, nearestKm, units);
      return nearestKm < NO_BREAK_NEAR_KM ? distance : `None within ${distance}`;
    }
    const figures = spread(quantity, values, units)!;
    if (id !== "temperature") return figures;
    const levels = {
      surface: surface === "sst" ? "at the surface" : "at the surface (estimated)",
      midwater: "at their depth",
      seabed: "at the seabed",
    };
    const band = spread(quantity, [species.prefTempMinC, species.prefTempMaxC], units);
    const whose = species.isMyWater ? `${MY_WATER} is` : `${species.name} favor`;
    return `${figures} ${levels[species.habitat]}. ${whose} ${band}.`;
  }

  return {
    rows: readings
      .filter(({ values }) => values.length > 0)
      .map((reading) => ({ label: reading.label, text: describe(reading) })),
    cautions: readings
      .filter(({ values }) => values.length < stops.length)
      .map(({ label, values }) =>
        missingDataCaution(
          values.length > 0 ? `${label} at some stops` : label,
          "A missing factor earns no points.",
        ),
      ),
    hasLocked: locked.length > 0,
  };
}

/** "When do we turn for home?" The card under the answer has the trip's cautions. */
export const answerTimes = aboutProposal((plan) => {
  const { departure, runOut, runHome, fishingMs } = plan;
  const at = (time: number) => formatTripTime(plan, time);
  const { lead, text } = describeTurn(plan);
  return {
    ...say(`${lead} ${text}`),
    rows: [
      { label: "Out", text: `Leave at ${at(departure)}, first stop at ${at(runOut.end)}` },
      { label: "Fishing", text: formatDuration(fishingMs) },
      {
        label: "Home",
        text: `Entrance at ${at(runHome.crossing.time)}, dock at ${at(runHome.end)}`,
      },
    ],
  };
});

/** "How far is it, and how much fuel?" */
export const answerRun = aboutProposal(({ runOut, runHome, fuelL, cruiseKt }, { boat, units }) => {
  const fuel = (liters: number) => formatMeasure("fuelL", liters, units);
  const describe = ({ distanceNm, start, end, worstHour }: Run) =>
    `${formatRange(distanceNm)} in ${formatDuration(end - start)}. Forecast: ${describeWeather(worstHour, units)}.`;
  const run = `The first stop is ${formatRange(runOut.distanceNm)} from the dock, timed at ${formatMeasure("speedKt", cruiseKt, units)}.`;
  const burn =
    boat && fuelL !== null
      ? `The whole trip takes about ${fuel(fuelL)}. A full tank has ${fuel(usableFuelL(boat))} above the reserve.`
      : "Add your boat, and I can work out the fuel.";
  return {
    ...say(`${run} ${burn}`),
    rows: [
      { label: "Run out", text: describe(runOut) },
      { label: "Run home", text: describe(runHome) },
    ],
  };
});
