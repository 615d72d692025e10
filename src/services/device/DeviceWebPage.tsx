// SEAM: not built yet.
export function DeviceWebPage() {
  return null;
}
