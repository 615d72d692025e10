import { viewWith } from "@/map/framing";

export const PHONE = { width: 390, height: 786 };
export const TABLET = { width: 1024, height: 1300 };

/** The viewport that has a point in its middle. */
export function viewAt(point, zoom, size = PHONE) {
  return { bounds: viewWith(point, { x: 0.5, y: 0.5 }, 360 / 256 / 2 ** zoom, size), ...size };
}
