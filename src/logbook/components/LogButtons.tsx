import { useTodaysCatches } from "@/logbook/hooks/useTodaysCatches";
import { logCatch } from "@/logbook/logCatch";
import { logObservation } from "@/logbook/logObservation";
import { useUnplaced } from "@/logbook/unplaced";
import { Button, IconButton } from "@/ui/Button";
import { useIsNarrow } from "@/ui/theme";
import { countFish } from "@core/logbook";
import type { StyleProp, ViewStyle } from "react-native";

/** The button that saves a catch at once, with the count of the day's fish. */
export function LogCatchButton({ style }: { style?: StyleProp<ViewStyle> }) {
  const count = countFish(useTodaysCatches()) + useUnplaced().length;
  return (
    <Button
      kind="strong"
      icon={useIsNarrow() && count > 0 ? undefined : "hook"}
      label={count > 0 ? `Log catch · ${count}` : "Log catch"}
      aria-label="Log catch"
      accessibilityHint={`${count} fish today`}
      style={style}
      onPress={logCatch}
    />
  );
}

export function ObservationButton() {
  return (
    <IconButton kind="floating" icon="binoculars" label="Observation" onPress={logObservation} />
  );
}
