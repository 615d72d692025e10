import type { ReactNode } from "react";
import {
  KeyboardAvoidingView,
  Modal,
  Platform,
  Pressable,
  ScrollView,
  StyleSheet,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { CloseButton } from "./Button";
import { Card } from "./Card";
import { layout, Row } from "./Row";
import { MAX_TEXT_SCALE, Text, TextScaleLimit } from "./Text";
import { RADIUS, SPACE, themedStyles } from "./theme";

interface Props {
  title: string;
  onClose(): void;
  /** Stays in view, and holds the dialog at the top while the list under it changes length. */
  search?: ReactNode;
  /** Stays in view under the content. */
  footer?: ReactNode;
  /** Names the content, in a dialog that has several. Each starts at its top. */
  page?: string;
  children: ReactNode;
}

/** A question or a short list over a dimmed screen. Render it only while it is open. */
export function Dialog({ title, onClose, search, footer, page, children }: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      // iOS drops a presentation or dismissal asked for while a dialog fades out.
      animationType={Platform.OS === "ios" ? "none" : "fade"}
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, search !== undefined && styles.fromTop]}
      >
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
          <TextScaleLimit value={MAX_TEXT_SCALE.content}>
            <Row>
              <Text
                variant="heading"
                style={layout.fill}
                maxFontSizeMultiplier={MAX_TEXT_SCALE.title}
              >
                {title}
              </Text>
              <CloseButton onPress={onClose} />
            </Row>
            {search}
            <ScrollView
              key={page}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
            {footer}
          </TextScaleLimit>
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
  fromTop: { justifyContent: "flex-start" },
  card: {
    flexShrink: 1,
    width: "100%",
    maxWidth: 420,
    padding: SPACE.lg,
    borderRadius: RADIUS.panel,
  },
  content: { gap: SPACE.sm },
}));
