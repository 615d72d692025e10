// SEAM: not built yet.

export function SaveTripButton(_props: { tripId: string }) {
  return null;
}
