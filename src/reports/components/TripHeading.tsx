import { showTrip } from "@/trips/shownTrip";
import { Button } from "@/ui/Button";
import { layout, Row } from "@/ui/Row";
import { Text } from "@/ui/Text";
import type { Trip } from "@core/records";
import { formatDate } from "@core/time";
import { knownPort, tripTitle } from "@core/trips/planner";
import { router } from "expo-router";
import { View } from "react-native";

export function TripHeading({ trip }: { trip: Trip }) {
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
