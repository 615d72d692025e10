// SEAM: not built yet.
export function PointMarker() {
  return null;
}
