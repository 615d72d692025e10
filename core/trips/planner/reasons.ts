import { minBy } from "es-toolkit/array";
import { upperFirst } from "es-toolkit/string";
import { type Ground, GROUNDS, type LegalAreas } from "../../chart";
import { compassWord, formatRange } from "../../format/navigation";
import { bearingTo, type LatLon } from "../../geo";
import { type FieldId, FIELDS, LAYERS } from "../../ocean/layers";
import type { Sampler } from "../../ocean/sampling";
import type { FactorId } from "../../species";
import { flatDistanceNm } from "../routing";
import {
  isOnColorEdge,
  scoreSite,
  seabedShapeAt,
  sideOfBreak,
  type Site,
  waterValueAt,
} from "./surroundings";

const ON_GROUND_NM = 4;
const AT_GROUND_NM = 1;
const STRUCTURE_M = { highSpot: 4, hollow: 4, slope: 5, dropOff: 15, shelfEdge: 100 };
/** The fit at the ends of a preferred range. */
const GOOD_FIT = 0.8;

interface Trait {
  label: string;
  sentence: string;
}

/** What to say of the site with the least or the most of something, and the lead that it needs. */
interface Extremes {
  margin: number;
  least: Trait;
  most: Trait;
}

const ROCKY_REEF: Trait = {
  label: "Rocky reef",
  sentence: "Seabed surveys have mapped rock here.",
};
const DEPTH_EXTREMES: Extremes = {
  margin: 4,
  least: { label: "Shallowest spot", sentence: "Try it if the fish are holding shallower." },
  most: { label: "Deepest spot", sentence: "Try it if the fish are holding deeper." },
};
const WARMTH_EXTREMES: Extremes = {
  margin: 0.15,
  least: { label: "Coolest water", sentence: "It is the coolest of these spots." },
  most: { label: "Warmest water", sentence: "It is the warmest of these spots." },
};
const COLOR_EXTREMES: Extremes = {
  margin: 0.05,
  least: { label: "Bluest water", sentence: "It has the bluest color of these spots." },
  most: { label: "Greenest water", sentence: "It has the greenest color of these spots." },
};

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

/**
 * Gives each of several sites a label and a reason. No label is used twice, so each says what sets
 * its site apart from those before it.
 */
export function explainSites(
  sites: readonly Site[],
  legal: LegalAreas,
): { label: string; reason: string }[] {
  const usedLabels = new Set<string>();
  const isFresh = ({ label }: Trait) => !usedLabels.has(label);
  return sites.map((site) => {
    const traits = traitsOf(site, sites, legal);
    const leading = traits.find(isFresh) ?? placeAmong(site, sites);
    usedLabels.add(leading.label);
    const second = traits.find((trait) => trait !== leading);
    const reason = second ? `${leading.sentence} ${second.sentence}` : leading.sentence;
    return { label: leading.label, reason };
  });
}

/** What can be said for a site, strongest first. */
function traitsOf(site: Site, sites: readonly Site[], legal: LegalAreas): Trait[] {
  const isOnBottom = site.species.habitat === "seabed";
  const rivals = sites.filter((other) => other !== site && other.species === site.species);
  const traits = isOnBottom
    ? [
        legal.reefAt(site.point) && ROCKY_REEF,
        structure(site),
        nearGround(site),
        extreme(site, rivals, "depth", DEPTH_EXTREMES),
      ]
    : [
        temperatureBreak(site),
        colorEdge(site),
        structure(site),
        nearGround(site),
        extreme(site, rivals, site.water.surface, WARMTH_EXTREMES),
        extreme(site, rivals, "chlorophyll", COLOR_EXTREMES),
        extreme(site, rivals, "depth", DEPTH_EXTREMES),
      ];
  return [...traits.filter((trait) => trait !== undefined), ...goodFits(site)];
}

/** The last resort, for a site that is like the others in every way but where it lies. */
function placeAmong(site: Site, [first]: readonly Site[]): Trait {
  if (site === first) {
    const label = `Likely ${site.species.name.toLowerCase()} water`;
    return { label, sentence: "It is among the best scores nearby." };
  }
  const way = describeWay(first.point, site.point);
  return {
    label: `Same water, ${way}`,
    sentence: `It is more of the same water, ${way} of the first spot.`,
  };
}

function nearGround({ point }: Site): Trait | undefined {
  const ground = groundNear(point, ON_GROUND_NM);
  if (!ground) return;
  if (flatDistanceNm(ground, point) < AT_GROUND_NM)
    return { label: `At ${ground.name}`, sentence: `It is within a mile of ${ground.name}.` };
  return {
    label: `${upperFirst(compassWord(bearingTo(ground, point)))} of ${ground.name}`,
    sentence: `It lies ${describeWay(ground, point)} of ${ground.name}.`,
  };
}

/** The trait of a site whose value is clearly the least or the most among its rivals'. */
function extreme(site: Site, rivals: readonly Site[], field: FieldId, extremes: Extremes) {
  const value = waterValueAt(site, field);
  const others = rivals.flatMap((rival) => waterValueAt(rival, field) ?? []);
  if (value === null || others.length === 0 || others.length < rivals.length) return;
  if (value <= Math.min(...others) - extremes.margin) return extremes.least;
  if (value >= Math.max(...others) + extremes.margin) return extremes.most;
}

function describeWay(from: LatLon, to: LatLon): string {
  return `${formatRange(flatDistanceNm(from, to))} ${compassWord(bearingTo(from, to))}`;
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
  const shape = seabedShapeAt(site);
  if (!shape) return;
  const { spreadM, riseM, dipM } = shape;
  if (site.species.habitat === "surface") {
    if (spreadM < STRUCTURE_M.shelfEdge) return;
    return { label: "Over a steep slope", sentence: "The seabed falls away steeply below." };
  }
  if (riseM >= STRUCTURE_M.highSpot)
    return { label: "High spot", sentence: "The seabed stands above the bottom around it." };
  if (dipM >= STRUCTURE_M.hollow)
    return { label: "Hollow", sentence: "The seabed dips below the bottom around it." };

  const downhill = compassWord(shape.downhill);
  if (spreadM >= STRUCTURE_M.dropOff) {
    const sentence = `The bottom falls away to the ${downhill} within half a mile.`;
    return { label: `${upperFirst(downhill)} drop-off`, sentence };
  }
  if (spreadM >= STRUCTURE_M.slope) {
    const sentence = `The bottom slopes gently down to the ${downhill}.`;
    return { label: `${upperFirst(downhill)} slope`, sentence };
  }
}

function goodFits(site: Site): Trait[] {
  const { species } = site;
  const name = species.name.toLowerCase();
  const ground = species.habitat === "seabed" ? "bottom" : "depth";
  const traits: Partial<Record<FactorId, Trait>> = {
    temperature: {
      label: `${species.name} temperature`,
      sentence: `The water temperature suits ${name}.`,
    },
    chlorophyll: { label: "Good water color", sentence: `The water color suits ${name}.` },
    depth: { label: `Good ${name} ${ground}`, sentence: `The ${ground} suits ${name}.` },
    current: {
      label: `Easy ${species.method}`,
      sentence: "The current should be light when you arrive.",
    },
  };
  return scoreSite(site, "none")
    .factors.filter(({ fit }) => (fit ?? 0) >= GOOD_FIT)
    .sort((a, b) => b.weight - a.weight)
    .flatMap(({ id }) => traits[id] ?? []);
}
