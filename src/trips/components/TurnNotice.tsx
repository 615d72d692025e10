import { useIsOnReturnClock } from "@/trips/underWay";
import { Button } from "@/ui/Button";
import { type Action, Notice } from "@/ui/Notice";
import { Text } from "@/ui/Text";
import { SPACE } from "@/ui/theme";
import type { Trip } from "@core/records";
import { describeTurn } from "@core/trips/planner";
import { SHORT_DAY_MS } from "@core/trips/planner/departures";
import { upperFirst } from "es-toolkit/string";
import { router } from "expo-router";
import { StyleSheet, View } from "react-native";

/**
 * Why a trip turns for home when it does, in amber if that leaves a short day. Once the boat is
 * at sea, it is the way to the return clock.
 */
export function TurnNotice({ trip, action }: { trip: Trip; action?: Action }) {
  const { lead, text } = describeTurn(trip);
  if (useIsOnReturnClock(trip) && trip.fishingMs > 0) return <ReturnClockNotice />;
  const hasTime = trip.fishingMs > 0;
  return (
    <View>
      <Text variant="small" color={trip.fishingMs < SHORT_DAY_MS ? "caution" : "muted"}>
        {!hasTime && <Text variant="smallStrong" color="caution">{`${lead} `}</Text>}
        {hasTime ? upperFirst(text) : text}
        {trip.status === "charted" && hasTime && " That holds only at the planned stops."}
      </Text>
      {action && <Button kind="plain" style={styles.link} {...action} />}
    </View>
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

const styles = StyleSheet.create({
  link: { alignSelf: "flex-start", paddingHorizontal: 0, marginVertical: -SPACE.xs },
});
