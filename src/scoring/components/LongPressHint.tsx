import { MapStatus } from "@/map/components/MapStatus";
import { useOpenPanel } from "@/map/panels";
import { useStatuses } from "@/map/statuses";
import { pointHintState } from "@/services/storedStates";
import { useStore } from "@/services/useStore";
import { StyleSheet, View } from "react-native";

const NAME = "Tip";

/** A tip about pressing and holding the map, shown until the user has done it once. */
export function LongPressHint() {
  const { hasOpened } = useStore(pointHintState);
  const hasCompany = useStatuses().all.some(({ name }) => name !== NAME);
  const hasPanel = useOpenPanel() !== null;
  if (hasOpened || hasCompany || hasPanel) return null;
  return (
    <View style={styles.passThrough}>
      <MapStatus
        isPinned
        isWhole
        name={NAME}
        icon="gesture-tap-hold"
        tone="plain"
        title="Press and hold for FishScore"
      />
    </View>
  );
}

const styles = StyleSheet.create({ passThrough: { maxWidth: "100%", pointerEvents: "none" } });
