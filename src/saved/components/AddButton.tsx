import { addWaypoint } from "@/saved/navigation";
import { drawZone } from "@/saved/zoneDraft";
import { startTrack } from "@/tracks/controls";
import { useRecordingId } from "@/tracks/recording";
import { Button } from "@/ui/Button";
import type { SavedKind } from "@core/saved";

const BUTTONS = {
  waypoints: {
    label: "Add waypoint",
    icon: "map-marker-plus-outline",
    onPress: () => addWaypoint(),
  },
  zones: {
    label: "Draw a zone",
    icon: "shape-polygon-plus",
    onPress: () => void drawZone(null),
  },
  tracks: { label: "Record track", icon: "record-circle-outline", onPress: startTrack },
} as const;

export function AddButton({ kind }: { kind: SavedKind }) {
  const isRecording = useRecordingId() !== undefined;
  return kind === "tracks" && isRecording ? null : <Button {...BUTTONS[kind]} />;
}
