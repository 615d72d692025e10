import type { SurfaceProps } from "@/services/map";
import type { MapStyleElement } from "react-native-maps";

/** Bare land and water: ports label this chart, not towns. */
export function baseStyle({ sea, land }: SurfaceProps["colors"]): MapStyleElement[] {
  const hidden = [{ visibility: "off" }];
  return [
    { elementType: "labels", stylers: hidden },
    { elementType: "geometry", stylers: [{ color: land }] },
    { featureType: "water", elementType: "geometry", stylers: [{ color: sea }] },
    ...["administrative", "poi", "road", "transit"].map((featureType) => ({
      featureType,
      stylers: hidden,
    })),
  ];
}
