import { showPoint } from "@/map/camera";
import { accountState } from "@/services/accountState";
import { useStore } from "@/services/useStore";
import type { LatLon } from "@core/geo";

/** The point that is read out. One that was found by search has a name. */
export interface ReadoutPoint extends LatLon {
  name?: string;
}

const readoutState = accountState<{ point: ReadoutPoint | null }>(() => ({ point: null }));

export function useReadoutPoint(): ReadoutPoint | null {
  return useStore(readoutState, ({ point }) => point);
}

export function openReadout({ lat, lon, name }: ReadoutPoint): void {
  readoutState.point = { lat, lon, name };
}

export function closeReadout(): void {
  readoutState.point = null;
}

/** Moves the map to a place, and reads it out. */
export function showPlace(place: ReadoutPoint): void {
  showPoint(place);
  openReadout(place);
}
