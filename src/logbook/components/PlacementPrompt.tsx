// SEAM: not built yet.
export function PlacementPrompt() {
  return null;
}
