import type { ReactNode } from "react";
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { IconButton } from "./Button";
import { Card } from "./Card";
import { layout, Row } from "./Row";
import { Text } from "./Text";
import { RADIUS, SPACE, themedStyles } from "./theme";

interface Props {
  title: string;
  onClose(): void;
  children: ReactNode;
}

/** A question or a short list over a dimmed screen. Render it only while it is open. */
export function Dialog({ title, onClose, children }: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          style={StyleSheet.absoluteFill}
          onPress={onClose}
        />
        <Card
          style={[
            styles.card,
            { marginTop: insets.top + SPACE.lg, marginBottom: insets.bottom + SPACE.lg },
          ]}
        >
          <Row>
            <Text variant="heading" style={layout.fill}>
              {title}
            </Text>
            <IconButton label="Close" icon="close-circle" color="text" onPress={onClose} />
          </Row>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        </Card>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = themedStyles((palette) => ({
  scrim: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: SPACE.lg,
    backgroundColor: palette.scrim,
  },
  card: {
    flexShrink: 1,
    width: "100%",
    maxWidth: 420,
    padding: SPACE.lg,
    borderRadius: RADIUS.panel,
  },
  content: { gap: SPACE.sm },
}));
