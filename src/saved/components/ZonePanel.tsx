// SEAM: not built yet.
export function ZonePanel() {
  return null;
}
