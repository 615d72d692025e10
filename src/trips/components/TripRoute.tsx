// SEAM: not built yet.
export function TripRoute() {
  return null;
}
