import { MapStatus } from "@/map/components/MapStatus";
import type { Status } from "@/map/statuses";
import type { StormWords } from "@/storms/wording";

const LOOKS: Record<StormWords["tone"], Omit<Status, "name">> = {
  close: { tone: "danger", icon: "flash-alert" },
  strike: { tone: "caution", icon: "flash" },
  quiet: { tone: "plain", icon: "flash-outline" },
  unknown: { tone: "gap", icon: "texture-box" },
};

export function StormChip({ words, onPress }: { words: StormWords; onPress?(): void }) {
  return (
    <MapStatus
      name="Storm tracker"
      {...words}
      {...LOOKS[words.tone]}
      isPinned={words.tone === "close"}
      press={onPress && { onPress }}
    />
  );
}
