import { minBy } from "es-toolkit/array";
import { type Ground, GROUNDS } from "../../chart";
import type { LatLon } from "../../geo";
import { FIELDS, LAYERS } from "../../ocean/layers";
import type { Sampler } from "../../ocean/sampling";
import { scorePoint } from "../../scoring/fishScore";
import type { FactorId } from "../../species";
import { flatDistanceNm } from "../routing";
import { isOnColorEdge, reliefAt, sideOfBreak, type Site } from "./surroundings";

const ON_GROUND_NM = 4;
const STRUCTURE_M = { highSpot: 4, dropOff: 15, shelfEdge: 100 };
const GOOD_FIT = 0.9;

export interface Trait {
  label: string;
  sentence: string;
}

/**
 * Wraps a sampler to read every premium layer as a gap, so that no text made from it gives one
 * away.
 */
export function withoutPremium(sampler: Sampler): Sampler {
  return {
    ...sampler,
    sample(field, point, time) {
      const sample = sampler.sample(field, point, time);
      const { isPremium } = LAYERS[FIELDS[field].layerId];
      return isPremium ? { ...sample, value: null, source: null, sourceTime: null } : sample;
    },
  };
}

export function groundNear(point: LatLon, withinNm: number): Ground | undefined {
  const nmTo = (ground: Ground) => flatDistanceNm(point, ground);
  return minBy(
    GROUNDS.filter((ground) => nmTo(ground) <= withinNm),
    nmTo,
  );
}

/** The reasons for a stop, strongest first. There is always at least one. */
export function traitsOf(site: Site): Trait[] {
  const edges = site.species.habitat === "seabed" ? [] : [temperatureBreak(site), colorEdge(site)];
  const ground = groundNear(site.point, ON_GROUND_NM);
  const traits = [
    ...edges,
    structure(site),
    ground && { label: `Near ${ground.name}`, sentence: `It is close to ${ground.name}.` },
    ...goodFits(site),
  ].filter((trait) => trait !== undefined);
  const name = site.species.name.toLowerCase();
  return traits.length > 0
    ? traits
    : [{ label: `Likely ${name} water`, sentence: "It is among the best scores nearby." }];
}

function temperatureBreak(site: Site): Trait | undefined {
  const side = sideOfBreak(site);
  if (!side) return;
  return {
    label: `${side} side of the break`,
    sentence: "Bait tends to gather along the temperature break here.",
  };
}

function colorEdge(site: Site): Trait | undefined {
  if (!isOnColorEdge(site)) return;
  return { label: "Color edge", sentence: "Greener water meets bluer water here." };
}

function structure(site: Site): Trait | undefined {
  const { spreadM, riseM } = reliefAt(site);
  if (site.species.habitat === "surface") {
    if (spreadM < STRUCTURE_M.shelfEdge) return;
    return { label: "Over a steep slope", sentence: "The seabed falls away steeply below." };
  }
  if (riseM >= STRUCTURE_M.highSpot)
    return { label: "High spot", sentence: "The seabed stands above the bottom around it." };
  if (spreadM >= STRUCTURE_M.dropOff)
    return { label: "Drop-off", sentence: "The bottom falls away within half a mile." };
}

function goodFits({ water: { sampler, surface }, species, point, time }: Site): Trait[] {
  const name = species.name.toLowerCase();
  const traits: Partial<Record<FactorId, Trait>> = {
    temperature: {
      label: `${species.name} temperature`,
      sentence: `The water temperature suits ${name}.`,
    },
    chlorophyll: { label: "Good water color", sentence: `The water color suits ${name}.` },
    depth: { label: `${species.name} depth`, sentence: `The depth suits ${name}.` },
    current: {
      label: `Easy ${species.method}`,
      sentence: "The current should be light when you arrive.",
    },
  };
  return scorePoint(sampler, { species, point, time, surface, solunarPhase: "none" })
    .factors.filter(({ fit }) => (fit ?? 0) >= GOOD_FIT)
    .sort((a, b) => b.weight - a.weight)
    .flatMap(({ id }) => traits[id] ?? []);
}
