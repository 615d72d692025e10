import { solunarPhaseAt } from "../almanac";
import type { Stop } from "../records/trip";
import { traitsOf, withoutPremium } from "./reasons";
import { judgeWater, type Spot, type Water } from "./survey";

/** Scores and explains each spot for its time of arrival. One that does not qualify by then is null. */
export function describeStops(
  spots: readonly Spot[],
  arrivals: readonly number[],
  water: Water,
  isPro: boolean,
): (Stop | null)[] {
  const visible = isPro ? water : { ...water, sampler: withoutPremium(water.sampler) };
  const usedLabels = new Set<string>();

  return spots.map((spot, index) => {
    const { point, species } = spot;
    const arrival = arrivals[index];
    const phase = solunarPhaseAt(point, arrival);
    const score = judgeWater(water, spot, arrival, phase);
    if (typeof score !== "number") return null;

    const traits = traitsOf({ water: visible, species, point, time: arrival });
    const leading = traits.find(({ label }) => !usedLabels.has(label)) ?? traits[0];
    usedLabels.add(leading.label);
    const sentences = [
      leading.sentence,
      traits.find((trait) => trait !== leading)?.sentence,
      phase !== "none" && `You arrive in a ${phase} feeding period.`,
    ];
    return {
      ...point,
      label: leading.label,
      reason: sentences.filter(Boolean).join(" "),
      speciesId: species.id,
      score,
      arrival,
      depthM: water.sampler.sample("depth", point, arrival).value,
    };
  });
}
