// SEAM: not built yet.
export function LayersSheet() {
  return null;
}
