import { describeWarning, useBoundaryWarnings } from "@/chart/boundaryWarnings";
import { MapStatus } from "@/map/components/MapStatus";
import { positionState, useRecentFix } from "@/map/position";
import { useStore } from "@/services/useStore";
import { showLegalFeature } from "./ClosedAreaPanel";

/** The banners for a closed area or foreign waters that the boat is in or near. They never fold. */
export function BoundaryWarnings() {
  const warnings = useBoundaryWarnings();
  const isStale = useRecentFix() === null;
  if (!useStore(positionState, ({ fix }) => fix !== null)) return null;
  return warnings.map((warning) => {
    const { area, isInside } = warning;
    const { title, body } = describeWarning(warning);
    const name = area ? "Closed area warning" : "Border warning";
    return (
      <MapStatus
        key={name}
        isPinned
        name={name}
        icon={area ? "fish-off" : "flag-outline"}
        tone={isInside ? "danger" : "caution"}
        title={title}
        details={[isStale ? `${body}, at the last fix` : body]}
        press={
          area ? { onPress: () => showLegalFeature({ kind: "area", feature: area }) } : undefined
        }
      />
    );
  });
}
