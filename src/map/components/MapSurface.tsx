import {
  clearViewport,
  lastView,
  moveState,
  setMapMoving,
  setViewport,
  useViewport,
} from "@/map/camera";
import { offerTap, pressAreaAt } from "@/map/taps";
import { getServices } from "@/services";
import type { CameraHandle } from "@/services/map";
import { useStore } from "@/services/useStore";
import { usePalette } from "@/ui/theme";
import type { Bounds, LatLon } from "@core/geo";
import { useIsFocused } from "expo-router";
import { type ReactNode, useEffect, useRef, useState } from "react";

interface Props {
  /** What to show if the map has never been opened. */
  firstView: Bounds;
  onLongPress(point: LatLon): void;
  children: ReactNode;
}

export function MapSurface({ firstView, onLongPress, children }: Props) {
  const { Surface } = getServices().map;
  const [initialBounds] = useState(() => lastView() ?? firstView);
  const camera = useCamera();
  return (
    <Surface
      ref={camera}
      initialBounds={initialBounds}
      colors={usePalette()}
      onMoveStart={setMapMoving}
      onSettle={setViewport}
      onPress={passTapOn}
      onLongPress={onLongPress}
    >
      {children}
    </Surface>
  );
}

function passTapOn(point: LatLon): void {
  if (!offerTap(point)) pressAreaAt(point);
}

function useCamera() {
  const camera = useRef<CameraHandle>(null);
  const { destination } = useStore(moveState);
  const viewport = useViewport();
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!destination || !viewport || !isFocused) return;
    moveState.destination = null;
    camera.current?.showBounds(destination(viewport));
  }, [destination, viewport, isFocused]);
  useEffect(() => clearViewport, []);
  return camera;
}
