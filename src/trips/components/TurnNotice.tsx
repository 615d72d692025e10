import { useIsOnReturnClock } from "@/trips/underWay";
import { type Action, Notice } from "@/ui/Notice";
import type { Trip } from "@core/records";
import { describeTurn } from "@core/trips/planner";
import { router } from "expo-router";

/** A trip's time to turn for home or, once the boat is at sea, the way to the return clock. */
export function TurnNotice({ trip, action }: { trip: Trip; action?: Action }) {
  const { lead, text } = describeTurn(trip);
  if (useIsOnReturnClock(trip) && trip.fishingMs > 0) return <ReturnClockNotice />;
  return (
    <Notice tone="caution" lead={lead} action={action}>
      {text}
      {trip.status === "charted" && trip.fishingMs > 0 && " That holds only at the planned stops."}
    </Notice>
  );
}

export function ReturnClockNotice() {
  const action = {
    label: "Open the return clock",
    onPress: () => router.navigate("/return-clock"),
  };
  return (
    <Notice tone="caution" lead="At sea, turn by the return clock." action={action}>
      It works out the time from where the boat is.
    </Notice>
  );
}
