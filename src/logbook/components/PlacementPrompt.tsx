import { placeCatches } from "@/logbook/logCatch";
import {
  cancelObservation,
  placeObservation,
  useUnplacedObservation,
} from "@/logbook/logObservation";
import { type CatchTap, dropUnplaced, useUnplaced } from "@/logbook/unplaced";
import { MapStatus } from "@/map/components/MapStatus";
import { useRecentFix } from "@/map/position";
import { useMapTaps } from "@/map/taps";
import { useHomePort } from "@/preferences/ports";
import { saveFailure } from "@/sync";
import { Button, CloseButton } from "@/ui/Button";
import { confirm } from "@/ui/Confirm";
import { showToast } from "@/ui/Toast";
import type { LatLon } from "@core/geo";
import { countCatches } from "@core/logbook";
import { formatDayAndClock, MINUTE_MS } from "@core/time";
import { useEffect, useEffectEvent } from "react";

/** Catches this close in time came from one stop, so one tap places them all. */
const SAME_STOP_MS = 5 * MINUTE_MS;

/** Asks for a tap on the map, to place a catch or an observation that was logged with no fix. */
export function PlacementPrompt() {
  const observedAt = useUnplacedObservation();
  const waiting = useUnplaced();

  if (observedAt !== null) {
    return (
      <Prompt
        subject="your observation"
        time={observedAt}
        onPlace={(point) => placeObservation(observedAt, point)}
        onDiscard={cancelObservation}
      />
    );
  }
  if (waiting.length === 0) return null;
  const [{ id, time }] = waiting;
  const taps = waiting.filter((tap) => Math.abs(tap.time - time) <= SAME_STOP_MS);
  return (
    <Prompt
      key={id}
      subject={taps.length === 1 ? "your catch" : countCatches(taps.length)}
      time={time}
      onPlace={(point) => void placeCatches(taps, point)}
      onDiscard={() => void discard(taps)}
    />
  );
}

async function discard(taps: CatchTap[]) {
  const isSure = await confirm({
    title: `Discard ${countCatches(taps.length)}?`,
    message: "A catch with no place cannot go into your logbook.",
    confirmLabel: "Discard",
    destructive: true,
  });
  if (isSure) await dropUnplaced(taps).catch((error) => showToast(saveFailure(error).message));
}

interface PromptProps {
  subject: string;
  time: number;
  onPlace(point: LatLon): void;
  onDiscard(): void;
}

function Prompt({ subject, time, onPlace, onDiscard }: PromptProps) {
  const fix = useRecentFix();
  const { timeZone } = useHomePort();
  useMapTaps(onPlace);

  // The first fix after the phone wakes, or after location is allowed, comes a few seconds late.
  const place = useEffectEvent(onPlace);
  useEffect(() => {
    if (fix && Math.abs(fix.time - time) <= MINUTE_MS) place(fix);
  }, [fix, time]);

  return (
    <MapStatus
      isPinned
      name="No position"
      icon="map-marker-question-outline"
      tone="plain"
      title={`Tap the map to place ${subject}`}
      details={[`No position at ${formatDayAndClock(time, timeZone)}`]}
      trailing={<CloseButton label={`Discard ${subject}`} onPress={onDiscard} />}
    >
      {fix && <Button kind="plain" label="Use my position" onPress={() => onPlace(fix)} />}
    </MapStatus>
  );
}
