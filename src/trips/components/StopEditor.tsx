import { useUnits } from "@/preferences";
import { MyWaterLabel } from "@/scoring/components/MyWaterLabel";
import {
  addStop,
  moveStop,
  removeStop,
  reorderStop,
  undoStopChange,
  useCanUndo,
} from "@/trips/editing";
import { selectStop } from "@/trips/mapEditing";
import { useIsOnReturnClock, useProgress } from "@/trips/underWay";
import { Button, IconButton } from "@/ui/Button";
import { Divider } from "@/ui/Card";
import { layout, Row } from "@/ui/Row";
import { Text } from "@/ui/Text";
import { SPACE, TOUCH, useIsCramped } from "@/ui/theme";
import { Touchable } from "@/ui/Touchable";
import { formatMeasure, MISSING } from "@core/format/units";
import type { Trip } from "@core/records";
import { formatDuration } from "@core/time";
import { formatPlannedTurn } from "@core/trips/planner";
import { hasStop } from "@core/trips/planner/tripEdit";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { StopBadge } from "./StopBadge";
import { StopPlaceDialog } from "./StopPlaceDialog";

/** What the stops cost, in one line that follows each change. */
export function DaySummary({ trip }: { trip: Trip }) {
  const { fishingMs, fuelL } = trip;
  const units = useUnits();
  const isOnClock = useIsOnReturnClock(trip);
  const parts = [
    fishingMs > 0 && !isOnClock && `Turn ${formatPlannedTurn(trip)}`,
    fishingMs > 0 ? `${formatDuration(fishingMs, "figure")} h fishing` : "No time to fish",
    fuelL !== null && formatMeasure("fuelL", fuelL, units),
  ];
  return (
    <Text variant="smallStrong" color={fishingMs > 0 ? "muted" : "caution"} aria-live="polite">
      {parts.filter(Boolean).join(" · ")}
    </Text>
  );
}

/** The rows that move, reorder and remove a trip's stops, or only the one at an index. */
export function StopEditRows({ trip, only }: { trip: Trip; only?: number }) {
  return (
    <View role="list" aria-label="Stops">
      {trip.stops.map(
        ({ lat, lon }, index) =>
          (only ?? index) === index && <EditRow key={`${lat} ${lon}`} trip={trip} index={index} />,
      )}
    </View>
  );
}

function EditRow({ trip, index }: { trip: Trip; index: number }) {
  const [isMoving, setIsMoving] = useState(false);
  const isCramped = useIsCramped();
  const { behind } = useProgress(trip);
  const { stops } = trip;
  const { label, score, doubt, isMyWater } = stops[index];
  const name = `stop ${index + 1}`;
  const isAhead = (at: number) => at in stops && !hasStop(behind, stops[at]);
  const reorderButton = (when: string, icon: "arrow-up" | "arrow-down", to: number) => (
    <IconButton
      icon={icon}
      label={`Move ${name} ${when}`}
      disabled={!isAhead(index) || !isAhead(to)}
      onPress={() => reorderStop(trip, index, to)}
    />
  );

  return (
    <View role="listitem">
      <Divider />
      <Row wrap style={styles.row}>
        <Touchable
          aria-label={`Change the place of ${name}, ${label}`}
          disabled={!isAhead(index)}
          style={[styles.place, isCramped ? styles.ownLine : layout.fill]}
          onPress={() => setIsMoving(true)}
        >
          <StopBadge number={index + 1} />
          <View style={layout.fill}>
            <Text variant="smallStrong" color="accent" numberOfLines={2}>
              {label}
            </Text>
            <Text variant="small" color="muted">
              {isAhead(index) ? (doubt ?? `FishScore ${score ?? MISSING}`) : "Behind you"}
            </Text>
            {isAhead(index) && score !== null && isMyWater && <MyWaterLabel />}
          </View>
        </Touchable>
        {reorderButton("earlier", "arrow-up", index - 1)}
        {reorderButton("later", "arrow-down", index + 1)}
        <IconButton
          icon="minus-circle-outline"
          color="danger"
          label={`Remove ${name}`}
          disabled={stops.length === 1}
          onPress={() => removeStop(trip, index)}
        />
      </Row>
      {isMoving && (
        <StopPlaceDialog
          title={`Move ${name} to`}
          near={stops[index]}
          onChoose={(place) => moveStop(trip, index, place) && selectStop(place)}
          onClose={() => setIsMoving(false)}
        />
      )}
    </View>
  );
}

export function AddStopButton({ trip }: { trip: Trip }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button kind="soft" label="Add a stop" style={layout.grow} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <StopPlaceDialog
          title="Add a stop"
          near={trip.destination}
          onChoose={(place) => addStop(trip, place) && selectStop(place)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

export function UndoButton({ trip }: { trip: Trip }) {
  return (
    <IconButton
      kind="soft"
      icon="undo"
      label="Undo"
      disabled={!useCanUndo(trip)}
      onPress={() => undoStopChange(trip)}
    />
  );
}

const styles = StyleSheet.create({
  row: { gap: 0, justifyContent: "flex-end", paddingVertical: SPACE.xs },
  ownLine: { width: "100%" },
  place: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.sm,
    minHeight: TOUCH.least,
  },
});
