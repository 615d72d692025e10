// SEAM: not built yet.
export function FeedsSection() {
  return null;
}
