import { scoringFields, type SurfaceField } from "../../scoring/fishScore";
import { WATER_VARIABLES, waterFields, type WaterVector } from "../../scoring/waterMatch";
import type { Species } from "../../species";
import { keysOf } from "../../util/collections";
import { type Color, mixColors, shadesOf } from "./colors";
import { FIRST_SHADE, MAX_SHADES } from "./indexedImage";
import type { LayerRenderer, Ramp, Shading, ValueRange } from "./layerRenderer";
import { matchView } from "./matchView";
import { SCORE_KINDS, scoreView } from "./scoreView";
import { bonusRuns } from "./solunarBonus";
import { oncePer } from "./table";

const PERCENT: ValueRange = { low: 0, high: 100 };
/**
 * How pale each kind of score is drawn. Cloud can raise a score by hiding a factor, so the less is
 * known, the paler the cell.
 */
const FADES = { whole: 0, partial: 0.35, doubtful: 0.78 };
const FADED: Color = [226, 230, 235, 1];
const KINDS = keysOf(SCORE_KINDS);
const SHADES_PER_KIND = Math.floor(MAX_SHADES / KINDS.length);

const percentShadesOf = oncePer((ramp: Ramp) =>
  KINDS.flatMap((kind) =>
    shadesOf(ramp, SHADES_PER_KIND).map((shade) => mixColors(shade, FADED, FADES[kind])),
  ),
);

const INDEX_OF_PERCENT_CODE = new Uint8Array(SCORE_KINDS.doubtful + 101);
KINDS.forEach((kind, place) => {
  for (let percent = 0; percent <= 100; percent++) {
    const shade = place * SHADES_PER_KIND + Math.round((percent / 100) * (SHADES_PER_KIND - 1));
    INDEX_OF_PERCENT_CODE[SCORE_KINDS[kind] + percent] = FIRST_SHADE + shade;
  }
});

export function heatmapRenderer(
  { species, surface, time }: { species: Species; surface: SurfaceField; time: number },
  ramp: Ramp,
): LayerRenderer {
  const fields = scoringFields(species, surface);
  return {
    requests: fields.map((field) => ({ field, time })),
    isHatched: true,
    shade(grids, view) {
      const byField = Object.fromEntries(fields.map((field, at) => [field, grids[at].codes]));
      return percentShading(scoreView(species, surface, byField, bonusRuns(view, time)), ramp);
    },
  };
}

export function matchRenderer(
  { vector, surface, time }: { vector: WaterVector; surface: SurfaceField; time: number },
  ramp: Ramp,
): LayerRenderer {
  return {
    requests: WATER_VARIABLES.map((id) => ({ field: waterFields(surface)[id], time })),
    isHatched: false,
    shade(grids) {
      const codes = grids.map((grid) => grid.codes);
      return percentShading(matchView(vector, codes), ramp);
    },
  };
}

function percentShading(codes: Uint16Array, ramp: Ramp): Shading {
  const shades = percentShadesOf(ramp);
  return { codes, indexOfCode: INDEX_OF_PERCENT_CODE, shades, range: PERCENT };
}
