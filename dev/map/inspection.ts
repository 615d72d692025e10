import type { Bounds } from "@core/geo";
import { keysOf, tabulate } from "@core/util/collections";
import { exposeToTests } from "@dev/testHooks";
import type * as Leaflet from "leaflet";
import { useEffect } from "react";
import { toLatLngBounds, viewportOf } from "./coordinates";

/**
 * How many still frames mean that the map is at rest: enough for React to follow a move or start a
 * pending one.
 */
const QUIET_FRAMES = 3;

const shapes = tabulate(["images", "lines", "polygons", "markers"], () => new Set<object>());
let restingMap: Leaflet.Map | null = null;

export function exposeMap(map: Leaflet.Map): void {
  map.on("moveend", () => (restingMap = map));
  map.on("movestart unload", () => (restingMap = null));
}

/** Lists a shape's props while it is drawn, because tests cannot see into a canvas. */
export function useListed(kind: keyof typeof shapes, props: object): void {
  useEffect(() => {
    shapes[kind].add(props);
    return () => void shapes[kind].delete(props);
  }, [kind, props]);
}

async function mapAtRest(): Promise<Leaflet.Map> {
  for (let quiet = 0; ;) {
    await new Promise(requestAnimationFrame);
    quiet = restingMap ? quiet + 1 : 0;
    if (restingMap && quiet === QUIET_FRAMES) return restingMap;
  }
}

exposeToTests({
  viewport: async () => viewportOf(await mapAtRest()),
  async showBounds(bounds: Bounds) {
    (await mapAtRest()).fitBounds(toLatLngBounds(bounds), { animate: false });
    await mapAtRest();
  },
  drawn: () => tabulate(keysOf(shapes), (kind) => [...shapes[kind]]),
});
