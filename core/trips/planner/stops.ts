import { solunarPhaseAt } from "../../conditions/almanac";
import type { Stop } from "../../records/trip";
import { traitsOf, withoutPremium } from "./reasons";
import { type Water, waterValueAt } from "./surroundings";
import { judgeWater, type Spot } from "./survey";

/** Scores and explains each spot for its time of arrival. One that does not qualify by then is null. */
export function describeStops(
  spots: readonly Spot[],
  arrivals: readonly number[],
  water: Water,
  isPro: boolean,
): (Stop | null)[] {
  const visible = isPro ? water : { ...water, sampler: withoutPremium(water.sampler) };
  const usedLabels = new Set<string>();

  return spots.map(({ point, species }, index) => {
    const arrival = arrivals[index];
    const phase = solunarPhaseAt(point, arrival);
    const site = { water, species, point, time: arrival };
    const score = judgeWater(site, phase);
    if (typeof score !== "number") return null;

    const traits = traitsOf({ ...site, water: visible });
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
      depthM: waterValueAt(site, "depth"),
    };
  });
}
