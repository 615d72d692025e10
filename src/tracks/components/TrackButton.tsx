import { startTrack, stopTrack } from "@/tracks/controls";
import { useRecordingId } from "@/tracks/recording";
import { IconButton } from "@/ui/Button";
import { usePalette } from "@/ui/theme";

export function TrackButton() {
  const { danger, halo } = usePalette();
  if (useRecordingId() === undefined) {
    return (
      <IconButton
        kind="floating"
        icon="record-circle-outline"
        label="Record track"
        onPress={startTrack}
      />
    );
  }
  return (
    <IconButton
      kind="floating"
      icon="stop"
      label="Stop track"
      color="onAccent"
      style={{ backgroundColor: danger, borderColor: halo, borderWidth: 3 }}
      onPress={() => void stopTrack()}
    />
  );
}
