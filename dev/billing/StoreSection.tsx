// SEAM: not built yet.
export function StoreSection() {
  return null;
}
