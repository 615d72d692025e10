import { type ColorScale, roundRange, SCALES } from "@/layers/scales";
import type { FieldLayer } from "@/layers/scene";
import { WATER_LAYER_IDS } from "@/ocean/layerSwitches";
import { displayUnit, formatFigure, type Units } from "@core/format/units";
import { FLOW_TINTS } from "@core/render/flow";
import {
  bandOf,
  type LayerFacts,
  type Ramp,
  rampScale,
  type ValueRange,
} from "@core/render/raster";
import { scaleLinear } from "d3-scale";

/** A legend's bar of colors, with the values at its ends and along it. */
export interface ColorKey {
  ramp: Ramp;
  /** Whether each color stands for a step of values, with no blend between them. */
  isStepped?: boolean;
  low: string;
  high: string;
  /** `place` runs from 0 to 1 along the bar. */
  ticks: { place: number; text: string }[];
}

const TICK_COUNT = 5;
/** The ticks of a scale that is not straight: 1, 2 and 5 in each power of ten. */
const UNEVEN_TICKS = [0.01, 0.1, 1, 10, 100, 1000, 10_000].flatMap((power) => [
  power,
  2 * power,
  5 * power,
]);
/** How near to an end of the bar a tick may be, as a share of its length. */
const END_MARGIN = 0.06;
/** How far from the middle of the bar its middle value may lie, for the ticks to be even. */
const MAX_BEND = 0.04;
const CROPPED_STOPS = 16;

export function percentKey(ramp: Ramp, high: string): ColorKey {
  const ticks = [25, 50, 75].map((percent) => ({ place: percent / 100, text: `${percent}` }));
  return { ramp, low: "0", high, ticks };
}

export function fieldKey(layer: FieldLayer, facts: LayerFacts, units: Units): ColorKey {
  const { ramp, quantity, endNames }: ColorScale = SCALES[layer.id];
  const unit = displayUnit(quantity, units);
  const { fromStored, toStored, symbol, decimals } = unit;
  const figureOf = (value: number) => {
    const figure = formatFigure(value, unit);
    return decimals > 0 ? figure.replace(/\.?0+$/, "") : figure;
  };
  const range = keyedRange(layer, facts, units);
  const placeOf = rampScale(layer.field, range);
  const endOf = (end: keyof ValueRange) =>
    (endNames ? `${endNames[end]} ` : "") + figureOf(range[end]);
  const ends = {
    low: endOf("low") + (quantity === "temperatureC" ? "°" : ""),
    high: `${endOf("high")} ${symbol}`,
  };
  const ticksAt = (values: number[]) =>
    values
      .map((value) => ({ place: placeOf(value), text: figureOf(value) }))
      .filter(({ place }) => place > END_MARGIN && place < 1 - END_MARGIN);

  if (layer.hasTintedMarks) {
    const steps = FLOW_TINTS.map((_, tint) => placeOf.invert(tint / FLOW_TINTS.length));
    return { ...ends, ramp: FLOW_TINTS, isStepped: true, ticks: ticksAt(steps) };
  }

  const isStraight = Math.abs(placeOf((range.low + range.high) / 2) - 0.5) < MAX_BEND;
  const uneven = isStraight ? [] : ticksAt(UNEVEN_TICKS.map(toStored));
  const even = scaleLinear([range.low, range.high].map(fromStored), [0, 1])
    .ticks(TICK_COUNT)
    .filter((value) => value === Number(value.toFixed(decimals)));
  return {
    ...ends,
    ramp: range === facts.range ? ramp : cropRamp(layer, facts.range, range),
    ticks: uneven.length > 2 ? uneven : ticksAt(even.map(toStored)),
  };
}

/**
 * The values that a legend spans. A water layer with fixed colors, in which blue water is always
 * blue, shows only the part of them that is in view.
 */
function keyedRange({ id, field }: FieldLayer, { range, inView }: LayerFacts, units: Units) {
  const scale: ColorScale = SCALES[id];
  if (!inView || !scale.range || scale.endNames || !WATER_LAYER_IDS.includes(id)) return range;
  const twoFigures = (value: number) => Number(value.toPrecision(2));
  const rounded =
    bandOf(field).scale === "log"
      ? { low: twoFigures(inView.low), high: twoFigures(inView.high) }
      : roundRange(inView, scale.quantity, units);
  return rounded.low < rounded.high ? rounded : range;
}

/** The colors that a layer's ramp, which spans `whole`, gives to the values of `part`. */
function cropRamp({ id, field }: FieldLayer, whole: ValueRange, part: ValueRange): Ramp {
  const { ramp } = SCALES[id];
  const colorAt = scaleLinear(
    ramp.map((_, stop) => stop / (ramp.length - 1)),
    ramp,
  );
  const [inWhole, inPart] = [rampScale(field, whole), rampScale(field, part)];
  return Array.from({ length: CROPPED_STOPS }, (_, stop) =>
    colorAt(inWhole(inPart.invert(stop / (CROPPED_STOPS - 1)))),
  );
}
