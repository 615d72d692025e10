// SEAM: not built yet.
export function SpeciesPicker() {
  return null;
}
