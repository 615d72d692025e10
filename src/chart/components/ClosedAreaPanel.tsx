// SEAM: not built yet.
export function ClosedAreaPanel() {
  return null;
}
