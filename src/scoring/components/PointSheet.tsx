import { SharePositionButton } from "@/chart/components/SharePositionButton";
import { MapPanel } from "@/map/components/MapPanel";
import { useCompass } from "@/preferences/compass";
import { useVantageOn } from "@/preferences/vantage";
import { POINT_PANEL, useSelectedPoint } from "@/scoring/selectedPoint";
import { EmptyState } from "@/ui/EmptyState";
import { isAtSea } from "@core/chart";
import { formatPosition, formatRangeAndBearing } from "@core/format/navigation";
import type { LatLon } from "@core/geo";
import type { ReactNode } from "react";
import { SeaPoint } from "./SeaPoint";

/** The panel for the selected point. `actions` are other features' buttons for a point at sea. */
export function PointSheet({ actions }: { actions(point: LatLon): ReactNode }) {
  const point = useSelectedPoint();
  if (!point) return null;
  const isWater = isAtSea(point);
  return (
    <MapPanel
      key={`${point.lat} ${point.lon}`}
      name={POINT_PANEL}
      title={formatPosition(point)}
      subtitle={<Range to={point} />}
      action={<SharePositionButton point={point} />}
      footer={isWater ? actions(point) : undefined}
    >
      {isWater ? (
        <SeaPoint point={point} />
      ) : (
        <EmptyState
          icon="island"
          title="Tap on water"
          message="Press and hold a spot at sea to score it."
        />
      )}
    </MapPanel>
  );
}

function Range({ to }: { to: LatLon }) {
  const from = useVantageOn(to);
  const compass = useCompass();
  return `${formatRangeAndBearing(from, to, compass)} from ${from.name}`;
}
