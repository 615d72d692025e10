import type { LatLon } from "@core/geo";
import { useEffect } from "react";

type TapHandler = (point: LatLon) => void;

let handlers: TapHandler[] = [];

/** Takes the taps on the chart for as long as a handler is given. The latest to ask gets them. */
export function useMapTaps(handler: TapHandler | null): void {
  useEffect(() => {
    if (!handler) return;
    handlers = [handler, ...handlers];
    return () => {
      handlers = handlers.filter((other) => other !== handler);
    };
  }, [handler]);
}

/** Returns whether a feature took the tap. */
export function offerTap(point: LatLon): boolean {
  const [handler] = handlers;
  handler?.(point);
  return handler !== undefined;
}
