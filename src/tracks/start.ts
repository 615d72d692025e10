// SEAM: not built yet.
export function startTracks(): () => void {
  return () => {};
}
