import { clearWaterMatch, useWaterMatchRef } from "@/layers/waterMatch/reference";
import { MapStatus } from "@/map/components/MapStatus";
import { useUnits } from "@/preferences";
import { CloseButton } from "@/ui/Button";
import { formatMeasure, type Quantity } from "@core/format/units";
import type { WaterVariable } from "@core/scoring/waterMatch";

/** The most telling first. Any three variables include two of these. */
const DESCRIBED: [WaterVariable, Quantity][] = [
  ["sst", "temperatureC"],
  ["depth", "depthM"],
  ["chl", "chlorophyll"],
  ["salinity", "salinity"],
];

/** A banner that describes the water being matched, with a button to end the match. */
export function WaterMatchChip() {
  const units = useUnits();
  const vector = useWaterMatchRef()?.vector;
  if (!vector) return null;
  const figures = DESCRIBED.filter(([id]) => vector[id] !== null)
    .slice(0, 2)
    .map(([id, quantity]) => formatMeasure(quantity, vector[id], units));
  return (
    <MapStatus
      name="Matching water"
      icon="water-check"
      tone="plain"
      title="Matching water"
      details={[figures.join(" · ")]}
      trailing={<CloseButton label="Clear WaterMatch" onPress={clearWaterMatch} />}
    />
  );
}
