import { useIsOnReturnClock } from "@/trips/underWay";
import { type Action, Notice } from "@/ui/Notice";
import { Text } from "@/ui/Text";
import type { Trip } from "@core/records";
import { describeTurn } from "@core/trips/planner";
import { SHORT_DAY_MS } from "@core/trips/planner/departures";
import { upperFirst } from "es-toolkit/string";
import { router } from "expo-router";

/**
 * Why a trip turns for home when it does, as a caution if that leaves a short day. Once the boat is
 * at sea, it is the way to the return clock.
 */
export function TurnNotice({ trip, action }: { trip: Trip; action?: Action }) {
  const { lead, text } = describeTurn(trip);
  if (useIsOnReturnClock(trip) && trip.fishingMs > 0) return <ReturnClockNotice />;
  const holds = trip.status === "charted" && trip.fishingMs > 0;
  const why = holds ? `${text} That holds only at the planned stops.` : text;
  if (trip.fishingMs >= SHORT_DAY_MS) {
    return (
      <Text variant="small" color="muted">
        {upperFirst(why)}
      </Text>
    );
  }
  return (
    <Notice tone="caution" lead={lead} action={action}>
      {why}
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
