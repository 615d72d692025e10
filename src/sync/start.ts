// SEAM: not built yet.
export function startSync(): () => void {
  return () => {};
}
