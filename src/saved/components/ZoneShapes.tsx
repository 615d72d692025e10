import { MapLabel } from "@/map/components/MapLabel";
import { MapPolygon } from "@/map/components/shapes";
import { STACKING } from "@/map/stacking";
import { openMark } from "@/saved/navigation";
import { useRecords } from "@/sync";
import { useMarkColor } from "@/ui/markColors";
import { withOpacity } from "@/ui/palettes";
import { type Bounds, centerOf } from "@core/geo";
import type { Viewport } from "@core/geo/viewport";
import type { Zone } from "@core/records";
import { chartName, zonesIn } from "@core/saved";
import { memo, useMemo } from "react";

/** Light enough to read the water through. */
export const zoneLook = (color: string) => ({
  fill: withOpacity(color, 0.16),
  stroke: color,
  strokeWidth: 2.5,
  zIndex: STACKING.zones,
});

export function ZoneShapes({ viewport, editedId }: { viewport: Viewport; editedId?: string }) {
  const zones = useRecords("zones");
  const seen = useMemo(() => zonesIn(zones, viewport), [zones, viewport]);
  return seen.map(
    ({ zone, bounds, isNamed }) =>
      zone.id !== editedId && (
        <ZoneShape key={zone.id} zone={zone} bounds={bounds} isNamed={isNamed} />
      ),
  );
}

interface ShapeProps {
  zone: Zone;
  bounds: Bounds;
  isNamed: boolean;
}

const ZoneShape = memo(function ZoneShape({ zone, bounds, isNamed }: ShapeProps) {
  const look = zoneLook(useMarkColor(zone.color));
  return (
    <>
      <MapPolygon points={zone.polygon} {...look} onPress={() => openMark("zones", zone.id)} />
      {isNamed && <MapLabel point={centerOf(bounds)} text={chartName(zone.name)} size="medium" />}
    </>
  );
});
