import { withAccount } from "@/access/signInGate";
import { useMapTime } from "@/ocean/timeline";
import { useHomePort } from "@/preferences/ports";
import { currentTime } from "@/services";
import { SIGN_IN_TO_PLAN } from "@/trips/chatActions";
import { forgetIfStale } from "@/trips/conversation";
import { usePlanner } from "@/trips/hooks/usePlanner";
import { Button } from "@/ui/Button";
import { SPACE, useIsNarrow } from "@/ui/theme";
import type { LatLon } from "@core/geo";
import { localDay } from "@core/time";
import { earliestDeparture } from "@core/trips/planner";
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

/** Plans from the home port for the map's species, on the day that the time slider shows. */
export function PlanTripHereButton({ point: { lat, lon } }: { point: LatLon }) {
  const { usual, openPlan } = usePlanner();
  const port = useHomePort();
  const mapTime = useMapTime();
  const isNarrow = useIsNarrow();

  function planHere() {
    const now = currentTime();
    const isLaterDay = mapTime >= localDay(now, port.timeZone).end;
    const departure = isLaterDay ? earliestDeparture(port, mapTime, now) : null;
    return openPlan({ ...usual, place: { lat, lon, name: null }, departure });
  }

  return (
    <Button
      label={isNarrow ? "Plan trip" : "Plan trip here"}
      aria-label="Plan trip here"
      style={{ paddingHorizontal: SPACE.xs }}
      onPress={() => withAccount(SIGN_IN_TO_PLAN, planHere)}
    />
  );
}
