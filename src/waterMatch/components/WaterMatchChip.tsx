// SEAM: not built yet.
export function WaterMatchChip() {
  return null;
}
