// SEAM: not built yet.
export function AboardRow() {
  return null;
}
