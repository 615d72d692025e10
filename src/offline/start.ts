// SEAM: not built yet.
export function startOffline(): () => void {
  return () => {};
}
