// SEAM: not built yet.
export function BreakLines() {
  return null;
}
