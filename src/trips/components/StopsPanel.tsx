import { MapPanel } from "@/map/components/MapPanel";
import { closePanel, useOpenPanel } from "@/map/panels";
import { useMapTaps } from "@/map/taps";
import { readRecords } from "@/sync";
import { addStop } from "@/trips/editing";
import { finishMapEditing, selectStop, STOPS_PANEL, useMapEditing } from "@/trips/mapEditing";
import { Button } from "@/ui/Button";
import { layout, Row } from "@/ui/Row";
import { Text } from "@/ui/Text";
import { counted } from "@core/format/units";
import { isSamePoint, type LatLon } from "@core/geo";
import type { Trip } from "@core/records";
import { useEffect } from "react";
import { AddStopButton, DaySummary, StopEditRows, UndoButton } from "./StopEditor";

/** The panel for editing a trip's stops on the map. Each change is saved as it is made. */
export function StopsPanel() {
  const editing = useMapEditing();
  // Another phone may complete or delete the trip.
  const isOrphaned = useOpenPanel() === STOPS_PANEL && !editing;
  useEffect(() => {
    if (isOrphaned) closePanel();
  }, [isOrphaned]);
  return editing && <OpenPanel {...editing} />;
}

function OpenPanel({ trip, selectedIndex }: { trip: Trip; selectedIndex: number | null }) {
  useMapTaps((point: LatLon) => {
    const waypoint = readRecords("waypoints").find((saved) => isSamePoint(saved, point));
    if (addStop(trip, { ...point, name: waypoint?.name ?? null })) selectStop(point);
  });

  return (
    <MapPanel
      name={STOPS_PANEL}
      title={counted(trip.stops.length, "stop")}
      subtitle={<DaySummary trip={trip} />}
      footer={
        <Row>
          <UndoButton trip={trip} />
          <AddStopButton trip={trip} />
          <Button label="Done" style={layout.grow} onPress={() => finishMapEditing(trip)} />
        </Row>
      }
    >
      {selectedIndex !== null ? (
        <StopEditRows trip={trip} only={selectedIndex} />
      ) : (
        <Text variant="small" color="muted">
          Tap the water or a waypoint to add a stop.{" "}
          {trip.status === "proposed"
            ? "The route is drawn once you chart the trip."
            : "Hold and drag a stop to move it, or tap it for more."}
        </Text>
      )}
    </MapPanel>
  );
}
