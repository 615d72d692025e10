import { logObservation } from "@/logbook/logObservation";
import { IconButton } from "@/ui/Button";

export function ObservationButton() {
  return (
    <IconButton kind="floating" icon="binoculars" label="Observation" onPress={logObservation} />
  );
}
