import { usePressableArea } from "@/map/taps";
import { getServices } from "@/services";
import type { MapImageProps, MapLineProps, MapMarkerProps, MapPolygonProps } from "@/services/map";
import { useThemeName } from "@/ui/theme";

export function MapImage(props: MapImageProps) {
  const { Image } = getServices().map;
  return <Image {...props} />;
}

export function MapLine(props: MapLineProps) {
  const { Line } = getServices().map;
  return props.points.length < 2 ? null : <Line {...props} />;
}

export function MapPolygon({ onPress, ...props }: MapPolygonProps & { onPress?(): void }) {
  const { Polygon } = getServices().map;
  usePressableArea({ ...props, onPress });
  return props.points.length < 3 ? null : <Polygon {...props} />;
}

export function MapMarker(props: MapMarkerProps) {
  const { Marker } = getServices().map;
  // A phone redraws a marker only for new children, and would miss one that reads the theme itself.
  const theme = useThemeName();
  return <Marker key={theme} {...props} />;
}
