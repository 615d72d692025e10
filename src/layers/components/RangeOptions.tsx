import { useMapImage } from "@/layers/mapImage";
import { setSurfaceRange } from "@/ocean/layerSettings";
import { useUnits } from "@/preferences";
import { layersState } from "@/services/storedStates";
import { useStore } from "@/services/useStore";
import { Chips } from "@/ui/Chips";
import { displayUnit } from "@core/format/units";
import type { ValueRange } from "@core/render/raster";
import { Stepper } from "./Stepper";

const MODES = [
  { value: false, label: "Fit to view" },
  { value: true, label: "Set range" },
];
const ENDS = [
  { end: "low", caption: "Coldest color" },
  { end: "high", caption: "Warmest color" },
] as const;
const LIMITS_C: ValueRange = { low: 0, high: 35 };
/** The starting range when the map has no fitted range to start from. */
const USUAL_C: ValueRange = { low: 10, high: 20 };

/** Controls for SST's color range: fitted to the view, or set by hand in whole degrees. */
export function RangeOptions() {
  const range = useStore(layersState, (state) => state.surfaceRange);
  const unit = displayUnit("temperatureC", useUnits());
  const image = useMapImage();
  const drawn = image?.facts[image.scene.layers.findIndex(({ id }) => id === "sst")];
  const start = drawn?.origins.length ? drawn.range : USUAL_C;
  const degreesOf = (celsius: number) => Math.round(unit.fromStored(celsius));

  function step(from: ValueRange, end: keyof ValueRange, by: number) {
    const to = { ...from, [end]: unit.toStored(degreesOf(from[end]) + by) };
    const isInOrder = degreesOf(to.low) < degreesOf(to.high);
    const isPastLimit = by < 0 ? to[end] < LIMITS_C.low : to[end] > LIMITS_C.high;
    return { disabled: !isInOrder || isPastLimit, onPress: () => setSurfaceRange(to) };
  }

  return (
    <>
      <Chips
        label="Color range"
        choices={MODES}
        value={range !== null}
        onChange={(isByHand) => setSurfaceRange(isByHand ? (range ?? start) : null)}
      />
      {range &&
        ENDS.map(({ end, caption }) => (
          <Stepper
            key={end}
            value={`${degreesOf(range[end])} ${unit.symbol}`}
            caption={caption}
            down={{ label: `${caption} down`, icon: "minus", ...step(range, end, -1) }}
            up={{ label: `${caption} up`, icon: "plus", ...step(range, end, 1) }}
          />
        ))}
    </>
  );
}
