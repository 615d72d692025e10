import { scaleLinear, scaleLog, scaleSqrt } from "d3-scale";
import { codeCount, dequantize, type FieldId, quantize } from "../../ocean/layers";
import { clamp } from "../../util/math";
import { bandOf } from "./cells";
import { shadesOf } from "./colors";
import { FIRST_SHADE, MAX_SHADES } from "./indexedImage";
import type { LayerRenderer, Ramp, ValueRange } from "./layerRenderer";
import { openWaterRange } from "./openWater";
import { oncePer } from "./table";
import type { GridRequest } from "./viewGrid";

const fineShadesOf = oncePer((ramp: Ramp) => shadesOf(ramp, MAX_SHADES));

/**
 * The scale that places a field's values along a ramp, from 0 to 1. Depth goes by its square root:
 * a log would spend half the colors on the surf, and a straight line all of them on the deep.
 */
export function rampScale(field: FieldId, { low, high }: ValueRange) {
  const scaleOf =
    field === "depth" ? scaleSqrt : bandOf(field).scale === "log" ? scaleLog : scaleLinear;
  return scaleOf([low, high], [0, 1]).clamp(true);
}

/**
 * Creates the renderer of one field. `range` is fixed, or is chosen from the range of the open
 * water in view.
 */
export function fieldRenderer(
  request: Pick<GridRequest, "field" | "time" | "passTime">,
  ramp: Ramp,
  range: ValueRange | ((inView: ValueRange) => ValueRange),
): LayerRenderer {
  return {
    requests: [{ ...request, isSmooth: true }],
    isHatched: true,
    shade(layer, view) {
      const band = bandOf(request.field);
      const inView = openWaterRange({ ...layer, band }, view) ?? { low: band.min, high: band.max };
      const ends = typeof range === "function" ? range(inView) : range;
      const [low, high] = [ends.low, ends.high].map((value) =>
        quantize(band, clamp(value, band.min, band.max)),
      );
      const placeOf = rampScale(request.field, ends);
      const indexOfCode = new Uint8Array(codeCount(band))
        .fill(FIRST_SHADE)
        .fill(FIRST_SHADE + MAX_SHADES - 1, high);
      for (let code = low + 1; code < high; code++) {
        indexOfCode[code] += Math.round(placeOf(dequantize(band, code)) * (MAX_SHADES - 1));
      }
      return { indexOfCode, shades: fineShadesOf(ramp), range: ends, inView };
    },
  };
}
