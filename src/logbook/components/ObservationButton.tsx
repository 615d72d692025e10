// SEAM: not built yet.
export function ObservationButton() {
  return null;
}
