import { useUnits } from "@/account/preferences";
import { explainError } from "@/services/api";
import { acceptProposal, declineProposal } from "@/trips/conversation";
import { usePlanner } from "@/trips/hooks/usePlanner";
import { showTrip } from "@/trips/shownTrip";
import { Button } from "@/ui/Button";
import { ListRow } from "@/ui/ListRow";
import { Notice } from "@/ui/Notice";
import { layout, Row } from "@/ui/Row";
import { ASSUMED_HANDLING } from "@core/boat";
import { knownPort } from "@core/planner";
import type { Trip } from "@core/records";
import { formatDayAndClock } from "@core/time";
import { formatMeasure } from "@core/units";
import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";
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
  const leaveAt = (departure: number) => ({
    label: `Leave ${formatDayAndClock(departure, timeZone)} instead`,
    onPress: () => plan({ ...request, departure }),
  });

  return (
    <TripCard
      title="Chart this trip?"
      trip={trip}
      note={trip.fuelL === null && <AddBoatRow />}
      alternative={trip.betterDeparture === null ? undefined : leaveAt(trip.betterDeparture)}
    >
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
  );
}

function AddBoatRow() {
  const units = useUnits();
  const wind = formatMeasure("speedKt", ASSUMED_HANDLING.windLimitKt, units);
  const seas = formatMeasure("waveM", ASSUMED_HANDLING.seaLimitM, units);
  return (
    <ListRow
      title="Add your boat for fuel"
      detail={`Until then, limits are ${wind} and ${seas}`}
      color="accent"
      onPress={() => router.navigate("/boat")}
    />
  );
}
