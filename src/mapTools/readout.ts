import { moveState } from "@/map/camera";
import { viewWith } from "@/map/framing";
import { accountState } from "@/services/accountState";
import { useStore } from "@/services/useStore";
import type { LatLon } from "@core/geo";

/**
 * The view that shows a place below the banners and the readout: its spot as shares of the map's
 * size, and the scale in degrees per point.
 */
const BELOW_CARD = { spot: { x: 0.43, y: 0.56 }, scale: 0.003 };

/** The point that is read out. One that was found by search has a name. */
export interface ReadoutPoint extends LatLon {
  name?: string;
  isModelLabelled?: boolean;
}

const readoutState = accountState<{ point: ReadoutPoint | null }>(() => ({ point: null }));

export function useReadoutPoint(): ReadoutPoint | null {
  return useStore(readoutState, ({ point }) => point);
}

export function openReadout({ lat, lon, name, isModelLabelled }: ReadoutPoint): void {
  readoutState.point = { lat, lon, name, isModelLabelled };
}

export function closeReadout(): void {
  readoutState.point = null;
}

/** Moves the map to a place, and reads it out. */
export function showPlace(place: ReadoutPoint): void {
  moveState.destination = (view) => viewWith(place, BELOW_CARD.spot, BELOW_CARD.scale, view);
  openReadout(place);
}
