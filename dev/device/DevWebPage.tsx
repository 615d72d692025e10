// SEAM: not built yet.
export function DevWebPage() {
  return null;
}
