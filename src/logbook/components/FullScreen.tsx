import { IconButton } from "@/ui/Button";
import { PALETTES } from "@/ui/palettes";
import { SPACE } from "@/ui/theme";
import type { ReactNode } from "react";
import { Modal, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

interface Props {
  /** What is shown, in lower case, such as "camera". */
  name: string;
  onClose(): void;
  children: ReactNode;
}

/** A black modal that fills the screen, for the camera or a photo. */
export function FullScreen({ name, onClose, children }: Props) {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal statusBarTranslucent animationType="fade" aria-label={name} onRequestClose={onClose}>
      <View style={[styles.stage, { paddingTop: top, paddingBottom: bottom }]}>
        {children}
        <IconButton
          kind="floating"
          icon="close"
          label={`Close ${name}`}
          style={[styles.close, { top: top + SPACE.lg }]}
          onPress={onClose}
        />
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, backgroundColor: PALETTES.night.background },
  close: { position: "absolute", right: SPACE.lg },
});
