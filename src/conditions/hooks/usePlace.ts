import { type Place, placeOfPoint, placeOfPort } from "@/conditions/place";
import { useHomePort } from "@/preferences/ports";
import { portById } from "@core/chart";
import { type LatLon, latLonSchema } from "@core/geo";
import { router, useLocalSearchParams } from "expo-router";
import { useMemo } from "react";

/** The place to show: the route's `lat` and `lon`, or else its `port`, or else the home port. */
export function usePlace(): { place: Place; isBadLink: boolean } {
  const {
    port: id,
    lat,
    lon,
  } = useLocalSearchParams<Partial<Record<"port" | "lat" | "lon", string>>>();
  const home = useHomePort();
  return useMemo(() => {
    const { data: point } = latLonSchema.safeParse({
      lat: lat && Number(lat),
      lon: lon && Number(lon),
    });
    if (point) return { place: placeOfPoint(point, home), isBadLink: false };
    const port = id ? portById(id) : home;
    return { place: placeOfPort(port ?? home), isBadLink: Boolean(!port || lat || lon) };
  }, [id, lat, lon, home]);
}

export function choosePort(port: string): void {
  router.navigate({ pathname: "/conditions", params: { port } });
}

export function choosePoint({ lat, lon }: LatLon): void {
  router.navigate({
    pathname: "/conditions",
    params: { lat: lat.toFixed(4), lon: lon.toFixed(4) },
  });
}
