// SEAM: not built yet.
export function BoatRow() {
  return null;
}
