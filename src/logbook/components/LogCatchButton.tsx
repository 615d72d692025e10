// SEAM: not built yet.
export function LogCatchButton() {
  return null;
}
