// SEAM: not built yet.
export function LogMarkers() {
  return null;
}
