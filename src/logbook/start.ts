// SEAM: not built yet.
export function startLogbook(): () => void {
  return () => {};
}
