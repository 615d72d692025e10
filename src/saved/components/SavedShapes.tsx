// SEAM: not built yet.
export function SavedShapes() {
  return null;
}
