// SEAM: not built yet.
export function LegendCard() {
  return null;
}
