// SEAM: not built yet.
export function ChartOverlay() {
  return null;
}
