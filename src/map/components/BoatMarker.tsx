// SEAM: not built yet.
export function BoatMarker() {
  return null;
}
