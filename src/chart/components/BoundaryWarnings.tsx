import { describeWarning, useBoundaryWarnings } from "@/chart/boundaryWarnings";
import { MapStatus } from "@/map/components/MapStatus";
import { positionState, useRecentFix } from "@/map/position";
import { useStore } from "@/services/useStore";
import type { BoundaryWarning } from "@core/trips/helm/boundaries";
import { uniqBy } from "es-toolkit/array";
import { showLegalFeature } from "./ClosedAreaPanel";

const kindOf = ({ area, isInside }: BoundaryWarning) =>
  !area ? "border" : isInside ? "inside" : "near";

/** The banners for a closed area or foreign waters that the boat is in or near. They never fold. */
export function BoundaryWarnings() {
  const warnings = useBoundaryWarnings();
  const isStale = useRecentFix() === null;
  if (!useStore(positionState, ({ fix }) => fix !== null)) return null;
  // Of the closures that the boat is in, and of those that it nears, only the nearest has a banner.
  return uniqBy(warnings, kindOf).map((warning, index) => {
    const { area, isInside } = warning;
    const { title, body } = describeWarning(warning);
    const name = `${!area ? "Border" : index === 0 ? "Closed area" : "Next closed area"} warning`;
    return (
      <MapStatus
        key={name}
        isPinned
        name={name}
        icon={area ? "fish-off" : "flag-outline"}
        tone={isInside ? "danger" : "caution"}
        title={title}
        details={[isStale ? `${body}, at the last position` : body]}
        press={
          area ? { onPress: () => showLegalFeature({ kind: "area", feature: area }) } : undefined
        }
      />
    );
  });
}
