// SEAM: not built yet.
export function SaveViewButton() {
  return null;
}
