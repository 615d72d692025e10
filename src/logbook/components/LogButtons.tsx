import { logCatch } from "@/logbook/logCatch";
import { logObservation } from "@/logbook/logObservation";
import { Button, IconButton } from "@/ui/Button";
import { SPACE, useIsNarrow } from "@/ui/theme";

export function LogCatchButton() {
  const size = { minHeight: 60, paddingHorizontal: useIsNarrow() ? SPACE.lg : SPACE.xl };
  return <Button kind="strong" icon="hook" label="Log catch" style={size} onPress={logCatch} />;
}

export function ObservationButton() {
  return (
    <IconButton kind="floating" icon="binoculars" label="Observation" onPress={logObservation} />
  );
}
