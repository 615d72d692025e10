import { useUnits } from "@/preferences";
import { useStore } from "@/services/useStore";
import { conversation, type OpenProposal } from "@/trips/conversation";
import { usePlanner } from "@/trips/hooks/usePlanner";
import { acceptProposal, declineProposal } from "@/trips/proposalAnswers";
import { useTimedTrip } from "@/trips/timedTrips";
import { Button } from "@/ui/Button";
import { ListCard } from "@/ui/List";
import { ListRow } from "@/ui/ListRow";
import type { Action } from "@/ui/Notice";
import { layout, Row } from "@/ui/Row";
import { formatMeasure } from "@core/format/units";
import { assumedHandling, type Handling } from "@core/records/boat";
import { formatDayAndClock } from "@core/time";
import { closerThan, knownPort } from "@core/trips/planner";
import { router } from "expo-router";
import type { ViewProps } from "react-native";
import { DayPlan } from "./DayPlan";
import { EditNotice } from "./EditNotice";
import { SmallPrint } from "./SmallPrint";
import { StopsCard } from "./StopsCard";
import { TripCard } from "./TripCard";

interface Props {
  proposal: OpenProposal;
  /** For the card that ends with Yes. */
  onCardLayout?: ViewProps["onLayout"];
}

export function Proposal({ proposal, onCardLayout }: Props) {
  const { request } = proposal;
  const trip = useTimedTrip(proposal.trip.id) ?? proposal.trip;
  const { plan } = usePlanner();
  const port = knownPort(trip.originPortId);
  const isCharting = useStore(conversation, (state) => state.isCharting);
  // The awaited answer may replace this trip.
  const isWaiting = useStore(conversation, (state) => state.awaiting !== null);

  function alternative(): Action | undefined {
    const departure = trip.betterDeparture;
    if (departure !== null) {
      const label = `Leave ${formatDayAndClock(departure, port.timeZone)} instead`;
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
      <TripCard
        title="Chart this trip?"
        trip={trip}
        alternative={alternative()}
        onLayout={onCardLayout}
      >
        <Row>
          <Button
            kind="soft"
            label="No"
            style={layout.fill}
            disabled={isCharting || isWaiting}
            onPress={() => declineProposal(proposal)}
          />
          <Button
            label="Yes"
            style={layout.fill}
            busy={isCharting}
            disabled={isWaiting}
            onPress={() => acceptProposal(proposal)}
          />
        </Row>
      </TripCard>
      <EditNotice trip={trip} />
      <StopsCard trip={trip} />
      <SmallPrint trip={trip} />
      {trip.fuelL === null && <AddBoatCard {...assumedHandling(port)} />}
      <DayPlan trip={trip} />
    </>
  );
}

function AddBoatCard({ windLimitKt, seaLimitM }: Handling) {
  const units = useUnits();
  const wind = formatMeasure("speedKt", windLimitKt, units);
  const seas = formatMeasure("waveM", seaLimitM, units);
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
