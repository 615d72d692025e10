import { usePressableArea } from "@/map/taps";
import { getServices } from "@/services";
import type { MapImageProps, MapLineProps, MapMarkerProps, MapPolygonProps } from "@/services/map";
import { useThemeName } from "@/ui/theme";
import { isSamePoint } from "@core/geo";
import { isEqual } from "es-toolkit/predicate";
import { memo } from "react";

type Outlined = Pick<MapLineProps, "points">;

export function MapImage(props: MapImageProps) {
  const { Image } = getServices().map;
  return <Image {...props} />;
}

export const MapLine = memo(function MapLine(props: MapLineProps) {
  const { Line } = getServices().map;
  return props.points.length < 2 ? null : <Line {...props} />;
}, isSameShape);

export const MapPolygon = memo(function MapPolygon({
  onPress,
  ...props
}: MapPolygonProps & { onPress?(): void }) {
  const { Polygon } = getServices().map;
  usePressableArea({ ...props, onPress });
  return props.points.length < 3 ? null : <Polygon {...props} />;
}, isSameShape);

/** Compares points by value. Each view lists its shapes afresh, and few need sending to the map again. */
function isSameShape({ points: before, ...was }: Outlined, { points, ...look }: Outlined): boolean {
  if (points.length !== before.length || !isEqual(look, was)) return false;
  return points === before || points.every((point, index) => isSamePoint(point, before[index]));
}

export function MapMarker(props: MapMarkerProps) {
  const { Marker } = getServices().map;
  // A phone redraws a marker only for new children, and would miss one that reads the theme itself.
  const theme = useThemeName();
  return <Marker key={theme} {...props} />;
}
