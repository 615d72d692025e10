import { homeView } from "@/chart/homeView";
import { MapSurface } from "@/map/components/MapSurface";
import { useHomePort } from "@/preferences/ports";
import type { LatLon } from "@core/geo";
import type { ReactNode } from "react";
import { useWindowDimensions } from "react-native";

interface Props {
  onLongPress(point: LatLon): void;
  children: ReactNode;
}

/** The map, which opens where it was left or else off the home port. */
export function HomeChart(props: Props) {
  return <MapSurface firstView={homeView(useHomePort(), useWindowDimensions())} {...props} />;
}
