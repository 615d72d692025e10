import type { LegalAreas } from "../../chart";
import { solunarPhaseAt } from "../../conditions/almanac";
import type { Stop } from "../../records/trip";
import { explainSites, withoutPremium } from "./reasons";
import { type Water, waterValueAt } from "./surroundings";
import { judgeWater, type Spot } from "./survey";

/** Scores and explains each spot for its time of arrival. One that does not qualify by then is null. */
export function describeStops(
  spots: readonly Spot[],
  arrivals: readonly number[],
  { water, legal, isPro }: { water: Water; legal: LegalAreas; isPro: boolean },
): (Stop | null)[] {
  const visible = isPro ? water : { ...water, sampler: withoutPremium(water.sampler) };
  const sites = spots.map(({ point, species }, at) => ({
    water,
    species,
    point,
    time: arrivals[at],
  }));
  const explanations = explainSites(
    sites.map((site) => ({ ...site, water: visible })),
    legal,
  );

  return sites.map((site, at) => {
    const phase = solunarPhaseAt(site.point, site.time);
    const score = judgeWater(site, phase);
    if (typeof score !== "number") return null;
    const { label, reason } = explanations[at];
    return {
      ...site.point,
      label,
      reason: phase === "none" ? reason : `${reason} You arrive in a ${phase} feeding period.`,
      speciesId: site.species.id,
      score,
      arrival: site.time,
      depthM: waterValueAt(site, "depth"),
    };
  });
}
