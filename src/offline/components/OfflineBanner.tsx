// SEAM: not built yet.
export function OfflineBanner() {
  return null;
}
