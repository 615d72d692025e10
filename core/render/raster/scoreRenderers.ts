import type { LegalAreas } from "../../chart";
import { LAYERS } from "../../ocean/layers";
import { scoringFields, type SurfaceField } from "../../scoring/fishScore";
import { WATER_VARIABLES, waterFields, type WaterVector } from "../../scoring/waterMatch";
import { resolveSpecies, SPECIES, type SpeciesContext, type SpeciesId } from "../../species";
import { keysOf } from "../../util/collections";
import { type Color, mixColors, shadesOf } from "./colors";
import { FIRST_SHADE, MAX_SHADES } from "./indexedImage";
import type { LayerRenderer, Ramp, ValueRange } from "./layerRenderer";
import { matchView } from "./matchView";
import { middleRegionOf, scoreByRegion } from "./regionScores";
import { SCORE_KINDS, scoreView } from "./scoreView";
import { smoothingReach, smoothScores } from "./smoothScores";
import { bonusRuns } from "./solunarBonus";
import { oncePer } from "./table";

const PERCENT: ValueRange = { low: 0, high: 100 };
/** How pale each kind of score is drawn. */
const FADES = { trusted: 0, doubtful: 0.78 };
const FADED: Color = [226, 230, 235, 1];
const KINDS = keysOf(SCORE_KINDS);
const SHADES_PER_KIND = Math.floor((MAX_SHADES - 1) / KINDS.length);
/** Closed water has the last code and the last shade, a gray that is on no ramp. */
const CLOSED_CODE = SCORE_KINDS.doubtful + 101;
const CLOSED_COLOR: Color = [168, 170, 174, 1];

const percentShadesOf = oncePer((ramp: Ramp) =>
  KINDS.flatMap((kind) =>
    shadesOf(ramp, SHADES_PER_KIND).map((shade) => mixColors(shade, FADED, FADES[kind])),
  ).concat([CLOSED_COLOR]),
);

const INDEX_OF_PERCENT_CODE = new Uint8Array(CLOSED_CODE + 1);
INDEX_OF_PERCENT_CODE[CLOSED_CODE] = FIRST_SHADE + KINDS.length * SHADES_PER_KIND;
KINDS.forEach((kind, place) => {
  for (let percent = 0; percent <= 100; percent++) {
    const shade = place * SHADES_PER_KIND + Math.round((percent / 100) * (SHADES_PER_KIND - 1));
    INDEX_OF_PERCENT_CODE[SCORE_KINDS[kind] + percent] = FIRST_SHADE + shade;
  }
});

interface HeatmapQuery {
  surface: SurfaceField;
  time: number;
  /** The areas whose closures for the species are masked. */
  legal?: LegalAreas;
}

export function heatmapRenderer(
  {
    speciesId,
    myWater,
    surface,
    time,
    legal,
  }: HeatmapQuery & SpeciesContext & { speciesId: SpeciesId },
  ramp: Ramp,
): LayerRenderer {
  const species = SPECIES[speciesId];
  const fields = scoringFields(species, surface);
  const isOnBottom = species.habitat === "seabed";
  const cellKm = LAYERS[isOnBottom ? "depth" : "sst"].resolutionKm;
  return {
    // A fish of open water follows the shelf and its edge, and not each bump of the seabed.
    requests: fields.map((field) => ({ field, time, isRough: field === "depth" && !isOnBottom })),
    isHatched: true,
    merge: {
      keyIn: (view) => JSON.stringify([speciesId, myWater, time, middleRegionOf(view).id]),
      apply(grids, view) {
        const byField = Object.fromEntries(fields.map((field, at) => [field, grids[at]]));
        const runs = bonusRuns(view, time);
        return scoreByRegion(view, speciesId, (region) =>
          scoreView(resolveSpecies(speciesId, { region, myWater }), surface, byField, runs),
        );
      },
    },
    ...shownAsPercent(ramp, cellKm, legal, speciesId),
  };
}

export function matchRenderer(
  {
    vector,
    speciesId,
    surface,
    time,
    legal,
  }: HeatmapQuery & { vector: WaterVector; speciesId?: SpeciesId },
  ramp: Ramp,
): LayerRenderer {
  return {
    requests: WATER_VARIABLES.map((id) => ({ field: waterFields(surface)[id], time })),
    isHatched: false,
    merge: { keyIn: () => JSON.stringify(vector), apply: (grids) => matchView(vector, grids) },
    ...shownAsPercent(ramp, LAYERS.sst.resolutionKm, legal, speciesId),
  };
}

/** Scores are smoothed between cells of this size, and masked where the water is closed. */
function shownAsPercent(
  ramp: Ramp,
  cellKm: number,
  legal?: LegalAreas,
  speciesId?: SpeciesId,
): Pick<LayerRenderer, "retouch" | "shade"> {
  return {
    retouch: {
      key: JSON.stringify([legal && [legal.version, speciesId]]),
      reachIn: (view) => smoothingReach(view, cellKm),
      async apply(codes, view, reach, beforeStep) {
        await smoothScores(codes, view, reach, beforeStep);
        await beforeStep(0);
        const isClosed = legal?.closedMask(view, speciesId);
        await beforeStep(0);
        if (isClosed) markClosed(codes, isClosed);
      },
    },
    shade: () => ({
      indexOfCode: INDEX_OF_PERCENT_CODE,
      shades: percentShadesOf(ramp),
      range: PERCENT,
    }),
  };
}

function markClosed(codes: Uint16Array, isClosed: Uint8Array): void {
  for (let pixel = isClosed.indexOf(1), last = isClosed.lastIndexOf(1); pixel <= last; pixel++) {
    if (isClosed[pixel] && codes[pixel]) codes[pixel] = CLOSED_CODE;
  }
}
