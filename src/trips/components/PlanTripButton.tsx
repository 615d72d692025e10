import { forgetIfStale } from "@/trips/conversation";
import { Button } from "@/ui/Button";
import { useIsNarrow } from "@/ui/theme";
import { router } from "expo-router";

export function PlanTripButton() {
  return (
    <Button
      kind="floating"
      color="accent"
      icon={useIsNarrow() ? undefined : "map-marker-path"}
      label="Plan trip"
      onPress={() => {
        forgetIfStale();
        router.navigate("/plan");
      }}
    />
  );
}
