// SEAM: not built yet.
export function LayersButton() {
  return null;
}
