import { useTodaysCatches } from "@/logbook/hooks/useTodaysCatches";
import { logCatch } from "@/logbook/logCatch";
import { logObservation } from "@/logbook/logObservation";
import { useUnplaced } from "@/logbook/unplaced";
import { Button, IconButton } from "@/ui/Button";
import { SPACE, useIsNarrow } from "@/ui/theme";
import { countFish } from "@core/logbook";
import type { StyleProp, ViewStyle } from "react-native";

/** The button that saves a catch at once, with the count of the day's fish. */
export function LogCatchButton({ style }: { style?: StyleProp<ViewStyle> }) {
  const count = countFish(useTodaysCatches()) + useUnplaced().length;
  const size = { minHeight: 60, paddingHorizontal: useIsNarrow() ? SPACE.lg : SPACE.xl };
  return (
    <Button
      kind="strong"
      icon="hook"
      label={count > 0 ? `Log catch · ${count}` : "Log catch"}
      aria-label="Log catch"
      accessibilityHint={`${count} fish today`}
      style={[size, style]}
      onPress={logCatch}
    />
  );
}

export function ObservationButton() {
  return (
    <IconButton kind="floating" icon="binoculars" label="Observation" onPress={logObservation} />
  );
}
