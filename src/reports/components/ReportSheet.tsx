import { OnceLoaded } from "@/sync/components/OnceLoaded";
import { RoutePicture } from "@/trips/components/RoutePicture";
import { SmallPrint } from "@/trips/components/SmallPrint";
import { showTrip } from "@/trips/shownTrip";
import { useTimedTrip } from "@/trips/timedTrips";
import { Button } from "@/ui/Button";
import { EmptyState } from "@/ui/EmptyState";
import { layout, Row } from "@/ui/Row";
import { Screen } from "@/ui/Screen";
import { Text } from "@/ui/Text";
import type { Trip } from "@core/records";
import { isConfirmed } from "@core/records";
import { formatDate } from "@core/time";
import { knownPort, tripTitle } from "@core/trips/planner";
import { router } from "expo-router";
import { type ReactNode, useRef } from "react";
import type { ScrollView } from "react-native";
import { View } from "react-native";
import { TripReports } from "./TripReports";

interface Props {
  tripId: string;
  /** The main action, for as long as the trip is charted. */
  footer: ReactNode;
}

export function ReportSheet({ tripId, footer }: Props) {
  const trip = useTimedTrip(tripId);
  const scroller = useRef<ScrollView>(null);
  return (
    <Screen
      kind="sheet"
      title="Report"
      scrollRef={scroller}
      footer={trip?.status === "charted" ? footer : undefined}
    >
      {trip && isConfirmed(trip) ? (
        <>
          <TripHeading trip={trip} />
          <TripReports trip={trip} scrollToTop={() => scroller.current?.scrollTo({ y: 0 })} />
          <SmallPrint trip={trip} />
        </>
      ) : (
        <OnceLoaded>
          <EmptyState
            icon="text-box-outline"
            title="No trip to report on"
            message="Chart a trip, and its report is written for you."
            action={{ label: "Plan trip", onPress: () => router.replace("/plan") }}
          />
        </OnceLoaded>
      )}
    </Screen>
  );
}

function TripHeading({ trip }: { trip: Trip }) {
  const date = formatDate(trip.departure, knownPort(trip.originPortId).timeZone);

  function openOnMap() {
    showTrip(trip);
    router.dismissTo("/");
  }

  return (
    <>
      <View>
        <Text variant="heading">{tripTitle(trip)}</Text>
        <Text variant="small" color="muted">
          {[date, trip.destinationName].filter(Boolean).join(" · ")}
        </Text>
      </View>
      <RoutePicture trip={trip} />
      <Row wrap>
        <Button kind="soft" label="Show on map" style={layout.grow} onPress={openOnMap} />
        <Button
          kind="soft"
          label="Trip plan"
          style={layout.grow}
          // Goes back if the Trip sheet opened this one, so that the two never pile up.
          onPress={() => router.dismissTo(`/trip/${trip.id}`)}
        />
      </Row>
    </>
  );
}
