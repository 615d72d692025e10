// SEAM: not built yet.
export function TrackButton() {
  return null;
}
