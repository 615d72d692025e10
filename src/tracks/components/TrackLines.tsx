// SEAM: not built yet.
export function TrackLines() {
  return null;
}
