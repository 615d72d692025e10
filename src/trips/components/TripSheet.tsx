import { BarCard } from "@/conditions/components/BarCard";
import { explainError } from "@/services/api";
import { useNow } from "@/services/useNow";
import { OnceLoaded } from "@/sync/components/OnceLoaded";
import { hideTrip, showTrip, useShownTrip } from "@/trips/shownTrip";
import { useTimedTrip } from "@/trips/timedTrips";
import { askToComplete, askToDelete } from "@/trips/tripActions";
import { Button } from "@/ui/Button";
import { EmptyState } from "@/ui/EmptyState";
import { ListCard } from "@/ui/List";
import { ListRow } from "@/ui/ListRow";
import { layout, Row } from "@/ui/Row";
import { Screen } from "@/ui/Screen";
import { Text } from "@/ui/Text";
import { showToast } from "@/ui/Toast";
import { isConfirmed, type Trip } from "@core/records";
import { formatDate, localDay, spanContains } from "@core/time";
import { isTripsDay, knownPort, tripTitle } from "@core/trips/planner";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { BoatRow } from "./BoatRow";
import { DayPlan } from "./DayPlan";
import { EditNotice } from "./EditNotice";
import { RoutePicture } from "./RoutePicture";
import { SmallPrint } from "./SmallPrint";
import { StopsCard } from "./StopsCard";
import { TripCard } from "./TripCard";

interface Props {
  id: string;
  /** The main action, for as long as the trip is charted. */
  footer: ReactNode;
  /** The rows that share or export the trip. */
  sharing(trip: Trip): ReactNode;
}

export function TripSheet({ id, footer, sharing }: Props) {
  const trip = useTimedTrip(id);
  const recap =
    trip?.status === "completed" ? (
      <Button label="See the day’s recap" onPress={() => router.navigate(`/recap/trip/${id}`)} />
    ) : undefined;
  return (
    <Screen kind="sheet" title="Trip" footer={trip?.status === "charted" ? footer : recap}>
      {trip && isConfirmed(trip) ? (
        <Details trip={trip} sharing={sharing(trip)} />
      ) : (
        <OnceLoaded>
          <EmptyState
            icon="map-marker-path"
            title="This trip is not in your Logbook"
            action={{ label: "Plan trip", onPress: () => router.replace("/plan") }}
          />
        </OnceLoaded>
      )}
    </Screen>
  );
}

function Details({ trip, sharing }: { trip: Trip; sharing: ReactNode }) {
  const port = knownPort(trip.originPortId);
  const now = useNow();
  const isToday =
    isTripsDay(trip, now) || spanContains(localDay(trip.departure, port.timeZone), now);
  const isCompleted = trip.status === "completed";
  const canHide = useShownTrip()?.id === trip.id && isCompleted;

  function openOnMap() {
    showTrip(trip);
    router.dismissTo("/");
  }

  return (
    <>
      <Text color="muted">
        {`${isCompleted ? "Completed" : "Charted"} · ${formatDate(trip.departure, port.timeZone)}`}
      </Text>
      <EditNotice trip={trip} />
      <TripCard title={trip.destinationName ?? tripTitle(trip)} trip={trip} />
      {!isCompleted && isToday && <BarCard port={port} />}
      <RoutePicture trip={trip} />
      <Row wrap>
        <Button
          kind="soft"
          label={canHide ? "Hide from map" : "Show on map"}
          style={layout.grow}
          onPress={canHide ? hideTrip : openOnMap}
        />
        <Button
          kind="soft"
          label="Report"
          style={layout.grow}
          onPress={() => router.navigate(`/report/${trip.id}`)}
        />
      </Row>
      <StopsCard trip={trip} />
      {!isCompleted && (
        <ListCard>
          <BoatRow />
        </ListCard>
      )}
      <DayPlan trip={trip} />
      <ListCard>{sharing}</ListCard>
      <TripActions trip={trip} />
      <SmallPrint trip={trip} />
    </>
  );
}

function TripActions({ trip }: { trip: Trip }) {
  const runs = (action: (trip: Trip) => Promise<void>) => ({
    trailing: null,
    onPress: () => action(trip).catch((error) => showToast(explainError(error))),
  });
  return (
    <ListCard>
      {trip.status !== "completed" && (
        <ListRow icon="flag-checkered" title="Complete trip" {...runs(askToComplete)} />
      )}
      <ListRow icon="delete-outline" title="Delete" color="danger" {...runs(askToDelete)} />
    </ListCard>
  );
}
