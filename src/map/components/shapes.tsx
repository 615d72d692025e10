import { usePressableArea } from "@/map/areas";
import { getServices } from "@/services";
import type { MapImageProps, MapLineProps, MapMarkerProps, MapPolygonProps } from "@/services/map";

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
  return <Marker {...props} />;
}
