import { useNow } from "@/services/useNow";
import { useStore } from "@/services/useStore";
import { stopTrack } from "@/tracks/controls";
import { recordingState } from "@/tracks/recording";
import { Button } from "@/ui/Button";
import { Card } from "@/ui/Card";
import { ListRow } from "@/ui/ListRow";
import { Notice } from "@/ui/Notice";
import { formatRange } from "@core/format/navigation";
import { formatAge, formatDuration, MINUTE_MS } from "@core/time";
import { openSettings } from "expo-linking";

const SILENT_MS = 3 * MINUTE_MS;

/** The progress of the track being recorded, with Stop. It shows nothing if there is none. */
export function RecordingCard() {
  const { journal, trouble } = useStore(recordingState);
  const now = useNow();
  if (!journal) return null;
  const { head, points, distanceNm } = journal;
  const silentMs = now - (points.at(-1)?.t ?? head.startedAt);
  const progress = `${formatRange(distanceNm)} · ${formatDuration(now - head.startedAt)}`;

  return (
    <Card>
      <ListRow
        icon="record-circle"
        color="danger"
        title="Recording"
        detail={points.length > 0 ? progress : "Waiting for GPS"}
        trailing={
          <Button
            kind="danger"
            label="Stop"
            aria-label="Stop track"
            onPress={() => void stopTrack()}
          />
        }
      />
      {trouble !== null && <Notice tone="error">{trouble}</Notice>}
      {trouble === null && silentMs > SILENT_MS && (
        <Notice
          tone="caution"
          lead={`No GPS for ${formatAge(silentMs)}.`}
          action={{ label: "Open Settings", onPress: () => void openSettings() }}
        >
          A track needs precise location and a view of the sky.
        </Notice>
      )}
    </Card>
  );
}
