import { MapStatus } from "@/map/components/MapStatus";
import { useRecentFix } from "@/map/position";
import { tripProgressState } from "@/services/storedStates";
import { useNow } from "@/services/useNow";
import { useStore } from "@/services/useStore";
import { useRecords } from "@/sync";
import { useTripUnderWay } from "@/trips/underWay";
import { Row } from "@/ui/Row";
import { Text } from "@/ui/Text";
import { formatRangeAndBearing } from "@core/format/navigation";
import type { LatLon } from "@core/geo";
import { stopsReached } from "@core/offline";
import type { Trip } from "@core/records";
import { formatTripTime } from "@core/trips/planner";
import { sum } from "es-toolkit/math";
import { router } from "expo-router";
import { useEffect, useMemo } from "react";

export function UnderwayBar() {
  const trip = useTripUnderWay();

  return trip && <Bar trip={trip} />;
}

function Bar({ trip }: { trip: Trip }) {
  const boat = useRecentFix();
  const reached = useStopsReached(trip, boat);
  const catches = useRecords("catches");
  const caught = useMemo(
    () => sum(catches.filter(({ tripId }) => tripId === trip.id).map(({ count }) => count)),
    [catches, trip.id],
  );

  const [harbor] = trip.route;
  const isTimeToTurn = useNow() >= trip.turnForHome.time;
  const turn = isTimeToTurn
    ? "Turn for home"
    : `Turn by ${formatTripTime(trip, trip.turnForHome.time)}`;
  const legs = [
    { name: `Stop ${reached + 1}`, to: trip.stops[reached] },
    { name: "Harbor", to: harbor },
  ]
    .filter(({ to }) => to)
    .map(({ name, to }) => ({
      name,
      course: boat ? formatRangeAndBearing(boat, to) : "No position",
    }));
  const spoken = [
    ...legs.map(({ name, course }) => `${name}: ${course}`),
    `${caught} fish`,
    turn,
  ].join(". ");

  return (
    <MapStatus
      name="Trip"
      icon="map-marker-path"
      tone={isTimeToTurn ? "danger" : "plain"}
      press={{ label: `Trip under way. ${spoken}`, onPress: () => router.push(`/trip/${trip.id}`) }}
    >
      {legs.map(({ name, course }) => (
        <Row key={name} spread wrap>
          <Text variant="small" color="muted">
            {name}
          </Text>
          <Text variant="smallFigure">{course}</Text>
        </Row>
      ))}
      <Row spread wrap>
        <Text variant="smallFigure" color="accent">{`${caught} fish`}</Text>
        <Text variant="smallFigure" color={isTimeToTurn ? "danger" : "caution"}>
          {turn}
        </Text>
      </Row>
    </MapStatus>
  );
}

/** How many of the trip's stops the boat has been to. */
function useStopsReached({ id, stops }: Trip, boat: LatLon | null): number {
  const before = useStore(tripProgressState, ({ tripId, reached }) =>
    tripId === id ? reached : 0,
  );
  const reached = boat ? stopsReached(stops, before, boat) : before;
  useEffect(() => void Object.assign(tripProgressState, { tripId: id, reached }), [id, reached]);
  return reached;
}
