// SEAM: not built yet.
export function StrikeMarkers() {
  return null;
}
