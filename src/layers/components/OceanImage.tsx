// SEAM: not built yet.
export function OceanImage() {
  return null;
}
