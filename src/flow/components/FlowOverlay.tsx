// SEAM: not built yet.
export function FlowOverlay() {
  return null;
}
