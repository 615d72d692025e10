// SEAM: not built yet.
export function MyLocationButton() {
  return null;
}
