import type { CameraHandle } from "@/services/map";
import { useStore } from "@/services/useStore";
import type { Bounds } from "@core/geo";
import type { Viewport } from "@core/viewport";
import { createRef } from "react";
import { proxy } from "valtio";

/** The viewport changes only when the map comes to rest. */
export const viewState = proxy<{ viewport: Viewport | null; isMoving: boolean }>({
  viewport: null,
  isMoving: false,
});

export const cameraRef = createRef<CameraHandle>();

export function useViewport(): Viewport | null {
  return useStore(viewState, ({ viewport }) => viewport);
}

export function useIsMapMoving(): boolean {
  return useStore(viewState, ({ isMoving }) => isMoving);
}

export function showBounds(bounds: Bounds): void {
  cameraRef.current?.showBounds(bounds);
}
