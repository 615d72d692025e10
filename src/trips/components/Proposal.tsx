import { useUnits } from "@/account/preferences";
import { explainError } from "@/services/api";
import { acceptProposal, declineProposal } from "@/trips/conversation";
import { usePlanner } from "@/trips/hooks/usePlanner";
import { showTrip } from "@/trips/shownTrip";
import { Button } from "@/ui/Button";
import { ListCard } from "@/ui/List";
import { ListRow } from "@/ui/ListRow";
import { type Action, Notice } from "@/ui/Notice";
import { layout, Row } from "@/ui/Row";
import { ASSUMED_HANDLING } from "@core/boat";
import { closerThan, knownPort } from "@core/planner";
import type { Trip } from "@core/records";
import { formatDayAndClock } from "@core/time";
import { formatMeasure } from "@core/units";
import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";
import { DayPlan } from "./DayPlan";
import { SmallPrint } from "./SmallPrint";
import { TripCard } from "./TripCard";

export function Proposal({ trip }: { trip: Trip }) {
  const { request, plan } = usePlanner();
  const { timeZone } = knownPort(trip.originPortId);
  const charting = useMutation({
    mutationFn: () => acceptProposal(trip),
    onSuccess(charted) {
      showTrip(charted);
      router.replace(`/report/${charted.id}`);
    },
  });

  function alternative(): Action | undefined {
    const departure = trip.betterDeparture;
    if (departure !== null) {
      const label = `Leave ${formatDayAndClock(departure, timeZone)} instead`;
      return { label, onPress: () => plan({ ...request, departure }) };
    }
    if (trip.fishingMs === 0)
      return {
        label: "Look closer in",
        onPress: () => plan(closerThan(request, trip.destination)),
      };
  }

  return (
    <>
      <TripCard title="Chart this trip?" trip={trip} alternative={alternative()}>
        {charting.isError && <Notice tone="error">{explainError(charting.error)}</Notice>}
        <Row>
          <Button
            kind="soft"
            label="No"
            style={layout.fill}
            disabled={charting.isPending}
            onPress={() => declineProposal(trip)}
          />
          <Button
            label="Yes"
            style={layout.fill}
            busy={charting.isPending}
            onPress={() => charting.mutate()}
          />
        </Row>
      </TripCard>
      <SmallPrint trip={trip} />
      {trip.fuelL === null && <AddBoatCard />}
      <DayPlan trip={trip} />
    </>
  );
}

function AddBoatCard() {
  const units = useUnits();
  const wind = formatMeasure("speedKt", ASSUMED_HANDLING.windLimitKt, units);
  const seas = formatMeasure("waveM", ASSUMED_HANDLING.seaLimitM, units);
  return (
    <ListCard>
      <ListRow
        icon="ferry"
        title="Add your boat for fuel"
        detail={`Until then, limits are ${wind} and ${seas}`}
        onPress={() => router.navigate("/boat")}
      />
    </ListCard>
  );
}
