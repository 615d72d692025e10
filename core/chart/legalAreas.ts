import { uniq, uniqBy } from "es-toolkit/array";
import { once } from "es-toolkit/function";
import { type Bounds, boundsAround, boundsOverlap, centerOf, type LatLon } from "../geo";
import { SPECIES, type SpeciesId } from "../species";
import { BUNDLED_BORDERS, countryAt, countryBeside, nearestBorder } from "./borders";
import bundledData from "./data/legal.json";
import { type LineLimit, sideOf } from "./fathomLines";
import type {
  Country,
  FathomLine,
  LegalData,
  LegalEdition,
  LegalFeature,
  ProtectedArea,
} from "./legalSchemas";
import { maskShapes, type PixelCenters } from "./shapeMask";
import { nearestEdge, shapeContains } from "./shapes";
import { watersAt } from "./waters";

/** Beyond the named waters, how near a closure must be to count as one of this water's. */
const SAME_WATERS_NM = 100;
/** How far along the coast, and how far out, a fathom line may be to count as off a place. */
const OFF_NM = { along: 20, out: 60 };

/**
 * The closures, borders, fathom lines and reefs that the app holds: the bundled ones, with the
 * published ones over them. They are incomplete and know no seasons, so water outside them is not
 * known to be open. Where a species is left out, a closure for any species counts.
 */
export interface LegalAreas extends Omit<LegalData, "nonBindingIds"> {
  /** Names the content, for cache keys. Null while nothing is published. */
  version: string | null;
  publishedAt: number | null;
  closedAreaAt(point: LatLon, speciesId?: SpeciesId): ProtectedArea | undefined;
  /** An area with rules of its own, which the app does not hold. */
  restrictedAreaAt(point: LatLon): ProtectedArea | undefined;
  /** The closed areas within reach, nearest first. The distance is 0 inside one. */
  closedAreasNear(point: LatLon, withinNm: number): { area: ProtectedArea; distanceNm: number }[];
  /**
   * Whether no stop or spot may be suggested at a point, because it is within the clearance of an
   * area that is closed for one of the species, or restricted.
   */
  rulesOutStop(point: LatLon, speciesIds: readonly SpeciesId[], clearanceNm: number): boolean;
  /** One byte per pixel of a view: 1 in closed water. Null if there is none in view. */
  closedMask(view: PixelCenters, speciesId?: SpeciesId): Uint8Array | null;
  countryAt(point: LatLon): Country;
  /** The nearest waters within reach that are not the home country's. The distance is 0 in them. */
  nearestForeignWaters(
    point: LatLon,
    withinNm: number,
    home: Country,
  ): { country: Country; distanceNm: number } | null;
  /** Whether a point is on the given side of a fathom line. Past the line's ends it is on neither. */
  keepsToLine(point: LatLon, limit: LineLimit): boolean;
  /** The nearest stretch of each fathom line that runs off a place, shallowest first. */
  fathomLinesOff(point: LatLon): FathomLine[];
  /** The mapped rock at a point. Elsewhere the bottom is unknown, not soft. */
  reefAt(point: LatLon): LegalFeature | undefined;
  /** The name of a point's waters if no closure is held for them, as in "Canadian waters". */
  watersWithoutClosures(point: LatLon): string | null;
}

export const bundledLegalAreas = once(() => createLegalAreas(null));

/** Joins a published edition to the bundled data. Nothing is decoded until a question needs it. */
export function createLegalAreas(edition: LegalEdition | null): LegalAreas {
  const bundled = bundledData as LegalData;
  const areas = overlay(bundled.areas, edition?.areas, edition?.nonBindingIds);
  const fathomLines = overlay(bundled.fathomLines, edition?.fathomLines);
  const borders = overlay(BUNDLED_BORDERS, edition?.borders);
  const reefs = edition?.reefs ?? [];

  const areasIn = indexByLatitude(areas);
  const areasNear = (point: LatLon, nm = 0) => areasIn(boundsAround([point], nm));
  const countryOf = (point: LatLon) =>
    (edition && countryBeside(borders, point)) ?? countryAt(point);
  const watersOf = (point: LatLon) => watersAt(point, countryOf(point));
  const watersWithClosures = once(() =>
    uniq(areas.filter(isClosedFor()).map(({ shape }) => watersOf(centerOf(shape.bounds))?.name)),
  );

  return {
    version: edition?.version ?? null,
    publishedAt: edition?.publishedAt ?? null,
    areas,
    fathomLines,
    borders,
    reefs,
    countryAt: countryOf,

    closedAreaAt: (point, speciesId) =>
      areasNear(point).filter(isClosedFor(speciesId)).find(contains(point)),

    restrictedAreaAt: (point) =>
      areasNear(point)
        .filter(({ status }) => status === "restricted")
        .find(contains(point)),

    closedAreasNear: (point, withinNm) =>
      areasNear(point, withinNm)
        .filter(isClosedFor())
        .map((area) => ({ area, distanceNm: distanceToArea(area, point, withinNm) }))
        .filter(({ distanceNm }) => distanceNm <= withinNm)
        .sort((a, b) => a.distanceNm - b.distanceNm),

    rulesOutStop: (point, speciesIds, clearanceNm) =>
      areasNear(point, clearanceNm).some(
        (area) =>
          speciesIds.some((id) => appliesTo(area, id)) &&
          distanceToArea(area, point, clearanceNm) <= clearanceNm,
      ),

    closedMask: (view, speciesId) =>
      maskShapes(
        areas.filter(isClosedFor(speciesId)).map(({ shape }) => shape),
        view,
      ),

    nearestForeignWaters(point, withinNm, home) {
      const country = countryOf(point);
      if (country !== home) return { country, distanceNm: 0 };
      const nearest = nearestBorder(borders, point, withinNm);
      if (!nearest) return null;
      const { border, distanceNm } = nearest;
      return { country: home === "US" ? border.neighbor : "US", distanceNm };
    },

    keepsToLine(point, { fathoms, side }) {
      const stretches = fathomLines.filter((line) => line.fathoms === fathoms);
      return sideOf(stretches, point) === side && watersOf(point)?.isOuterCoast === true;
    },

    fathomLinesOff(point) {
      const abreast = { ...boundsAround([point], OFF_NM.along), west: -180, east: 180 };
      const near = fathomLines
        .filter(({ shape }) => boundsOverlap(shape.bounds, abreast))
        .flatMap((line) => {
          const edge = nearestEdge(line.shape, point, OFF_NM.out);
          return edge ? { line, nm: edge.distanceNm } : [];
        })
        .sort((a, b) => a.line.fathoms - b.line.fathoms || a.nm - b.nm);
      return uniqBy(near, ({ line }) => line.fathoms).map(({ line }) => line);
    },

    reefAt: (point) => reefs.find(contains(point)),

    watersWithoutClosures(point) {
      const waters = watersOf(point);
      if (waters) return watersWithClosures().includes(waters.name) ? null : waters.name;
      return areasNear(point, SAME_WATERS_NM).some(isClosedFor()) ? null : "these waters";
    },
  };
}

function overlay<Feature extends LegalFeature>(
  bundled: Feature[],
  published: Feature[] = [],
  liftedIds: string[] = [],
): Feature[] {
  const replaced = new Set([...published.map(({ id }) => id), ...liftedIds]);
  return [...published, ...bundled.filter(({ id }) => !replaced.has(id))];
}

/** Makes a search for the areas whose box overlaps another. It looks only in that box's degrees of latitude. */
function indexByLatitude(areas: readonly ProtectedArea[]) {
  const bands = new Map<number, ProtectedArea[]>();
  return (box: Bounds): ProtectedArea[] => {
    const [south, north] = [Math.floor(box.south), Math.floor(box.north) + 1];
    const key = south * 360 + north;
    let band = bands.get(key);
    if (!band) {
      band = areas.filter(
        ({ shape: { bounds } }) => bounds.north >= south && bounds.south <= north,
      );
      bands.set(key, band);
    }
    return band.filter(({ shape }) => boundsOverlap(shape.bounds, box));
  };
}

function isClosedFor(speciesId?: SpeciesId) {
  return (area: ProtectedArea) =>
    area.status === "closed" && (!speciesId || appliesTo(area, speciesId));
}

/** Whether an area's rule covers a species, which the law may count as another. */
export function appliesTo({ speciesIds }: ProtectedArea, id: SpeciesId): boolean {
  return speciesIds.includes(SPECIES[id].regulatedAs ?? id);
}

function contains(point: LatLon) {
  return ({ shape }: LegalFeature) => shapeContains(shape, point);
}

/** 0 inside the area, and Infinity beyond reach. */
function distanceToArea({ shape }: ProtectedArea, point: LatLon, withinNm: number): number {
  if (shapeContains(shape, point)) return 0;
  return nearestEdge(shape, point, withinNm)?.distanceNm ?? Infinity;
}
