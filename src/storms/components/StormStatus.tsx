// SEAM: not built yet.
export function StormStatus() {
  return null;
}
