import { SharePositionButton } from "@/chart/components/SharePositionButton";
import { showPoint } from "@/map/camera";
import { useUnits } from "@/preferences";
import { useCompass } from "@/preferences/compass";
import { useHomePort } from "@/preferences/ports";
import { useNow } from "@/services/useNow";
import { GoButton } from "@/steering/components/GoButton";
import { useRecord, useRecords } from "@/sync";
import { Card, Divider } from "@/ui/Card";
import { Figure } from "@/ui/Figure";
import { FigureGrid } from "@/ui/FigureGrid";
import { ListCard } from "@/ui/List";
import { ListRow } from "@/ui/ListRow";
import { Row } from "@/ui/Row";
import { Text } from "@/ui/Text";
import { formatPosition, formatRangeAndBearing } from "@core/format/navigation";
import { measure } from "@core/format/units";
import type { LatLon } from "@core/geo";
import { atSpot, describeSnapshot, hookUnits, OUTCOME_NAMES, waypointNear } from "@core/logbook";
import { canStillBeCompleted } from "@core/logbook/snapshot";
import type { Catch, Moment } from "@core/records";
import type { SyncMarks } from "@core/sync";
import { tripTitle } from "@core/trips/planner";
import { router } from "expo-router";
import type { ReactNode } from "react";

export function FishCard({ record }: { record: Catch }) {
  const units = useUnits();
  const { lengthCm, weightKg, depthM, outcome, lure } = record;
  const story = [outcome && OUTCOME_NAMES[outcome], lure].filter(Boolean).join(" · ");
  return (
    <Card>
      <Row wrap>
        <Figure label="Length" {...measure("lengthCm", lengthCm, units)} />
        <Figure label="Weight" {...measure("weightKg", weightKg, units)} />
        <Figure label="Hooked at" {...measure("depthM", depthM, hookUnits(units))} />
      </Row>
      {story !== "" && (
        <>
          <Divider />
          <Text>{story}</Text>
        </>
      )}
    </Card>
  );
}

interface SnapshotProps {
  record: Pick<Moment, "time" | "snapshot"> & SyncMarks;
  children: ReactNode;
}

export function SnapshotCard({ record, children }: SnapshotProps) {
  const readings = describeSnapshot(record.snapshot, useUnits());
  const mayFill = canStillBeCompleted(record, useNow()) && record.syncState === "local";
  return (
    <Card title="Conditions at the time">
      <FigureGrid figures={readings.map(({ age, ...reading }) => ({ ...reading, note: age }))} />
      {mayFill && (
        <Text variant="small" color="muted">
          Sync within seven days, and the gaps are filled wherever there is data.
        </Text>
      )}
      {children}
    </Card>
  );
}

/** Where a record was made. A waypoint or trip that has since been moved or deleted is left out. */
export function PlaceCard({ record }: { record: LatLon & Pick<Catch, "waypointId" | "tripId"> }) {
  const port = useHomePort();
  const compass = useCompass();
  const nearby = atSpot(useRecords("waypoints"), record);
  const waypoint =
    nearby.find(({ id }) => id === record.waypointId) ?? waypointNear(nearby, record);
  const trip = useRecord("trips", record.tripId);

  function showOnMap() {
    showPoint(record);
    router.dismissTo("/");
  }

  return (
    <ListCard>
      <ListRow
        icon="map-marker-outline"
        title={formatPosition(record)}
        detail={`${formatRangeAndBearing(port, record, compass)} from ${port.name}`}
        trailing={<SharePositionButton point={record} />}
      />
      <ListRow
        icon="map-outline"
        aria-label={`Show ${formatPosition(record)} on the map`}
        title="Show on map"
        onPress={showOnMap}
      />
      <ListRow
        icon="navigation-variant-outline"
        title="Steer for this spot"
        trailing={<GoButton target={{ ...record, name: waypoint?.name ?? "Logged spot" }} />}
      />
      {waypoint && <ListRow icon="bookmark-outline" title={`Near ${waypoint.name}`} />}
      {trip && (
        <ListRow
          icon="map-marker-path"
          title={tripTitle(trip)}
          onPress={() => router.navigate(`/trip/${trip.id}`)}
        />
      )}
    </ListCard>
  );
}
