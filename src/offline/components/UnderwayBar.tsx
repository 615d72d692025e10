// SEAM: not built yet.
export function UnderwayBar() {
  return null;
}
