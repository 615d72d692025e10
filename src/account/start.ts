// SEAM: not built yet.
export function startAccount(): () => void {
  return () => {};
}
