import { moveState, viewState } from "@/map/camera";
import { openPanel, useOpenPanel } from "@/map/panels";
import { accountState } from "@/services/accountState";
import { pointHintState } from "@/services/storedStates";
import { readStore, useStore } from "@/services/useStore";
import type { LatLon } from "@core/geo";
import { fromScreen, toScreen } from "@core/geo/viewport";

export const POINT_PANEL = "Point";

/** Shares of the map's height, from the top: where the sheet may begin, and where a point is moved to. */
const SHEET_EDGE = 0.29;
const CLEAR_OF_SHEET = 0.21;

const selectionState = accountState<{ point: LatLon | null }>(() => ({ point: null }));

export function selectPoint({ lat, lon }: LatLon): void {
  selectionState.point = { lat, lon };
  pointHintState.hasOpened = true;
  openPanel(POINT_PANEL);
  liftAboveSheet({ lat, lon });
}

export function useSelectedPoint(): LatLon | null {
  const { point } = useStore(selectionState);
  return useOpenPanel() === POINT_PANEL ? point : null;
}

function liftAboveSheet(point: LatLon): void {
  const { viewport } = readStore(viewState);
  if (!viewport || toScreen(viewport, point).y < SHEET_EDGE * viewport.height) return;
  moveState.destination = (view) => {
    const rise = toScreen(view, point).y - CLEAR_OF_SHEET * view.height;
    const latAt = (y: number) => fromScreen(view, { x: 0, y: y + rise }).lat;
    return { ...view.bounds, north: latAt(0), south: latAt(view.height) };
  };
}
