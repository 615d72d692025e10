// SEAM: not built yet.
export function PlanCard() {
  return null;
}
