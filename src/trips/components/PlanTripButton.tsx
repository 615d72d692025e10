// SEAM: not built yet.
export function PlanTripButton() {
  return null;
}
