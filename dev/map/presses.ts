import type { SurfaceProps } from "@/services/map";
import type * as Leaflet from "leaflet";
import { fromLatLng } from "./coordinates";

const LONG_PRESS_MS = 500;

/**
 * Listens for taps and for long presses, which Leaflet lacks for a mouse. Returns the function that
 * stops it.
 */
export function listenForPresses(
  map: Leaflet.Map,
  { onPress, onLongPress }: Pick<SurfaceProps, "onPress" | "onLongPress">,
): () => void {
  const listening = new AbortController();
  const { signal } = listening;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let wasHeld = false;
  const cancel = () => clearTimeout(timer);

  function begin(event: PointerEvent) {
    cancel();
    wasHeld = false;
    const isOnMarker =
      event.target instanceof Element && event.target.closest(".leaflet-interactive");
    if (!event.isPrimary || isOnMarker) return;
    timer = setTimeout(() => {
      wasHeld = true;
      onLongPress(fromLatLng(map.mouseEventToLatLng(event).wrap()));
    }, LONG_PRESS_MS);
  }

  map.getContainer().addEventListener("pointerdown", begin, { signal });
  map.getContainer().addEventListener("contextmenu", (event) => event.preventDefault(), { signal });
  window.addEventListener("pointerup", cancel, { signal });
  window.addEventListener("pointercancel", cancel, { signal });
  map.on("dragstart", cancel);
  map.on("click", ({ latlng }) => wasHeld || onPress(fromLatLng(latlng.wrap())));
  return () => {
    cancel();
    listening.abort();
  };
}
