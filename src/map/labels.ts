import { readStore, useStore } from "@/services/useStore";
import { useEffect, useId } from "react";
import { proxy, ref, subscribe } from "valtio";
import { viewState } from "./camera";
import { type Label, labelPlacer } from "./labelLayout";
import { positionState } from "./position";

// Every label on the chart, from all features, so that overlaps between them can be found.
const labels = proxy<Record<string, Label>>({});
const crowding = proxy({ hiddenIds: new Set<string>() });

function hideOverlapping(): void {
  const { viewport } = readStore(viewState);
  if (!viewport) return;
  const place = labelPlacer(viewport, positionState.fix);
  const hidden = Object.entries(readStore(labels))
    .sort(([, a], [, b]) => b.zIndex - a.zIndex)
    .filter(([, label]) => !place(label));
  crowding.hiddenIds = new Set(hidden.map(([id]) => id));
}

subscribe(labels, hideOverlapping);
subscribe(viewState, hideOverlapping);
subscribe(positionState, hideOverlapping);

/** Whether a label would overlap the boat, one stacked above it, or an equal that came before it. */
export function useIsCrowdedOut({
  point: { lat, lon },
  text,
  placement,
  size,
  zIndex,
}: Label): boolean {
  const id = useId();
  useEffect(() => {
    labels[id] = ref({ point: { lat, lon }, text, placement, size, zIndex });
    return () => void delete labels[id];
  }, [id, lat, lon, text, placement, size, zIndex]);
  return useStore(crowding, ({ hiddenIds }) => hiddenIds.has(id));
}
