import { withAccount } from "@/account/signInGate";
import { useHomePort } from "@/chart/ports";
import { useMapTime } from "@/layers/timeline";
import { currentTime } from "@/services";
import { forgetIfStale } from "@/trips/conversation";
import { SIGN_IN_TO_PLAN } from "@/trips/exchange";
import { usePlanner } from "@/trips/hooks/usePlanner";
import { Button } from "@/ui/Button";
import type { LatLon } from "@core/geo";
import { earliestDeparture } from "@core/planner";
import { localDay } from "@core/time";
import { router } from "expo-router";

/** Plans from the home port for the map's species, on the day that the time slider shows. */
export function PlanTripHereButton({ point: { lat, lon } }: { point: LatLon }) {
  const { usual, plan } = usePlanner();
  const port = useHomePort();
  const mapTime = useMapTime();

  function planHere() {
    const now = currentTime();
    const isLaterDay = mapTime >= localDay(now, port.timeZone).end;
    const departure = isLaterDay ? earliestDeparture(port, mapTime, now) : null;
    forgetIfStale();
    plan({ ...usual, place: { lat, lon, name: null }, departure });
    router.navigate("/plan");
  }

  return <Button label="Plan trip here" onPress={() => withAccount(SIGN_IN_TO_PLAN, planHere)} />;
}
