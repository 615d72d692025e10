import { useNow } from "@/services/useNow";
import { editOnMap } from "@/trips/mapEditing";
import { Button } from "@/ui/Button";
import { Card } from "@/ui/Card";
import { layout, Row } from "@/ui/Row";
import { Text } from "@/ui/Text";
import { SPACE } from "@/ui/theme";
import type { Trip } from "@core/records";
import { formatDayAndClock } from "@core/time";
import { canEditTrip, knownPort } from "@core/trips/planner";
import { useState } from "react";
import { AddStopButton, DaySummary, StopEditRows, UndoButton } from "./StopEditor";
import { StopList } from "./StopList";

/** A trip's stops, as a list that the skipper can edit until the trip is over. */
export function StopsCard({ trip }: { trip: Trip }) {
  const [isAsked, setIsAsked] = useState(false);
  const canEdit = canEditTrip(trip, useNow());
  const isEditing = isAsked && canEdit;
  const { status, stopsChangedAt, originPortId } = trip;
  return (
    <Card role="region" aria-label="Stops">
      <Row spread style={canEdit && { marginVertical: -SPACE.sm }}>
        <Text variant="heading">Stops</Text>
        {canEdit && (
          <Button
            kind="plain"
            label={isEditing ? "Done" : "Edit stops"}
            style={{ paddingHorizontal: SPACE.xs }}
            onPress={() => setIsAsked(!isEditing)}
          />
        )}
      </Row>
      {isEditing ? (
        <>
          <DaySummary trip={trip} />
          <StopEditRows trip={trip} />
          <Row wrap>
            <AddStopButton trip={trip} />
            <Button
              kind="soft"
              label="Use the map"
              style={layout.grow}
              onPress={() => editOnMap(trip)}
            />
            <UndoButton trip={trip} />
          </Row>
        </>
      ) : (
        <StopList trip={trip} />
      )}
      {canEdit && status === "charted" && stopsChangedAt !== undefined && (
        <Text variant="small" color="muted">
          {`Changed ${formatDayAndClock(stopsChangedAt, knownPort(originPortId).timeZone)}. If you shared a float plan before then, share it again.`}
        </Text>
      )}
    </Card>
  );
}
