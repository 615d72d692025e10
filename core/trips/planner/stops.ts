import { maxBy } from "es-toolkit/array";
import type { LegalAreas } from "../../chart";
import { type SolunarPhase, solunarPhaseAt } from "../../conditions/almanac";
import { forecastWindow } from "../../ocean/sampling";
import type { Stop, TripPlan } from "../../records/trip";
import type { Species } from "../../species";
import { explainSites, withoutPremium } from "./reasons";
import type { NamedPlace } from "./request";
import { scoreSite, type Water, waterValueAt } from "./surroundings";
import { judgeWater, type Spot } from "./survey";

/** How near a ground a trip's stops must be for the trip to take its name. */
export const NAMED_AFTER_GROUND_NM = 12;
const OWN_REASON = "You chose this spot.";

interface Judging {
  water: Water;
  /** The water that the spots were chosen on. Unless it is that of their day, they get no score. */
  surveyed: Water;
  legal: LegalAreas;
  isPro: boolean;
}

/** Scores and explains each spot for its time of arrival. One that does not qualify by then is null. */
export function describeStops(
  spots: readonly Spot[],
  arrivals: readonly number[],
  { water, surveyed, legal, isPro }: Judging,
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
    const score = judgeWater({ ...site, water: surveyed }, phase);
    if (typeof score !== "number") return null;
    const { label, reason } = explanations[at];
    return {
      ...site.point,
      label,
      reason: reason + feedingNote(phase),
      speciesId: site.species.id,
      score: surveyed === water ? score : null,
      ...(site.species.isMyWater && { isMyWater: true }),
      arrival: site.time,
      depthM: waterValueAt(site, "depth"),
    };
  });
}

const feedingNote = (phase: SolunarPhase) =>
  phase === "none" ? "" : ` You arrive in a ${phase} feeding period.`;

/** A stop with another time of arrival, which may lie in another feeding period. */
export function arrivingAt(stop: Stop, arrival: number): Stop {
  if (stop.isOwn || arrival === stop.arrival) return { ...stop, arrival };
  const reason = stop.reason.replace(feedingNote("major"), "").replace(feedingNote("minor"), "");
  return { ...stop, arrival, reason: reason + feedingNote(solunarPhaseAt(stop, arrival)) };
}

/** A stop that the skipper has placed. It is yet to be timed and scored. */
export function ownStopAt({ lat, lon, name }: NamedPlace, plan: TripPlan): Stop {
  return {
    lat,
    lon,
    label: name ?? "Your spot",
    reason: OWN_REASON,
    speciesId: plan.speciesIds[0],
    score: null,
    arrival: plan.departure,
    depthM: null,
    isOwn: true,
  };
}

/**
 * Scores the stops that have no score, wherever the data now gives one, however poor. The skipper's
 * own stop is for whichever of the trip's species scores best there.
 */
export function fillStopScores(
  stops: readonly Stop[],
  { water, targets, now }: { water: Water; targets: readonly Species[]; now: number },
): Stop[] {
  return stops.map((stop) => {
    if (stop.score !== null) return stop;
    const time = Math.max(stop.arrival, now);
    const phase = solunarPhaseAt(stop, time);
    const choices = targets
      .filter(({ id }) => stop.isOwn || id === stop.speciesId)
      .map((species) => {
        const site = { water, species, point: stop, time };
        const { lowScore, doubt } = scoreSite(site, phase);
        const isKnown = time <= forecastWindow(now).end && judgeWater(site, phase) !== "unknown";
        const ownReason = isKnown && doubt ? `${OWN_REASON} ${doubt}.` : OWN_REASON;
        return {
          ...stop,
          speciesId: species.id,
          score: isKnown ? lowScore : null,
          ...(isKnown && doubt && { doubt }),
          isMyWater: species.isMyWater ?? false,
          reason: stop.isOwn ? ownReason : stop.reason,
          depthM: waterValueAt(site, "depth") ?? stop.depthM,
        };
      });
    return maxBy(choices, ({ score }) => score ?? -1) ?? stop;
  });
}
