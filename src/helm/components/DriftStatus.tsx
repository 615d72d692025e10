import { useDrift } from "@/helm/drift";
import { useTarget } from "@/helm/targets";
import { MapStatus } from "@/map/components/MapStatus";
import { useRecentFix } from "@/map/position";
import { useCompass } from "@/preferences/compass";
import { formatBearing, formatRangeAndBearing } from "@core/format/navigation";

/** The banner with the measured drift, and the way from the boat to the start of the next one. */
export function DriftStatus() {
  const drift = useDrift(useTarget());
  const fix = useRecentFix();
  const compass = useCompass();
  if (!drift || !fix) return null;
  const { isDrifting, speedKt, course, start } = drift;
  return (
    <MapStatus
      name="Drift"
      icon="waves-arrow-right"
      tone="plain"
      title={`${isDrifting ? "Drift" : "Last drift"} ${speedKt.toFixed(1)} kt · ${formatBearing(course, fix, compass)}`}
      details={start ? [`To the start: ${formatRangeAndBearing(fix, start, compass)}`] : []}
    />
  );
}
