import { accountState } from "@/services/accountState";
import { useStore } from "@/services/useStore";
import { AccessibilityInfo, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Button } from "./Button";
import type { Action } from "./Notice";
import { Row } from "./Row";
import { MAX_TEXT_SCALE, Text, TextScaleLimit } from "./Text";
import { floatingLook, MAX_CONTENT_WIDTH, RADIUS, SPACE, themedStyles, TOUCH } from "./theme";

const SHOWN_MS = { plain: 4000, withAction: 8000 };

export const toastState = accountState<{ toast: { message: string; actions: Action[] } | null }>(
  () => ({
    toast: null,
  }),
);
let timer: ReturnType<typeof setTimeout> | undefined;

export function showToast(message: string, ...actions: Action[]): void {
  clearTimeout(timer);
  toastState.toast = { message, actions };
  timer = setTimeout(hideToast, actions.length > 0 ? SHOWN_MS.withAction : SHOWN_MS.plain);
  AccessibilityInfo.announceForAccessibility(message);
}

function hideToast(): void {
  toastState.toast = null;
}

/** Takes down a toast that has buttons, whose "Undo" would seem to be about whatever comes next. */
export function hideActionToast(): void {
  if (toastState.toast?.actions.length) hideToast();
}

/**
 * Shows the toast at the top, where it never covers the button that a thumb is about to press again.
 * `top` is measured from its parent, and clears the status bar unless it is given.
 */
export function ToastHost({ top }: { top?: number }) {
  const { toast } = useStore(toastState);
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  if (!toast) return null;
  return (
    <View style={[styles.host, { top: top ?? insets.top + SPACE.md }]}>
      <TextScaleLimit value={MAX_TEXT_SCALE.floating}>
        <Row
          role="status"
          gap="xs"
          style={[styles.toast, toast.actions.length > 0 ? styles.wide : styles.passThrough]}
        >
          <Text variant="smallStrong" color="onStrong" style={styles.message}>
            {toast.message}
          </Text>
          {toast.actions.map(({ label, onPress }) => (
            <Button
              key={label}
              kind="plain"
              color="onStrong"
              label={label}
              style={styles.action}
              onPress={() => {
                hideToast();
                onPress();
              }}
            />
          ))}
        </Row>
      </TextScaleLimit>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  host: {
    position: "absolute",
    left: SPACE.md,
    right: SPACE.md,
    alignItems: "center",
    pointerEvents: "box-none",
  },
  toast: {
    ...floatingLook(palette),
    backgroundColor: palette.strong,

    minHeight: TOUCH.control,
    paddingHorizontal: SPACE.sm,
    borderRadius: RADIUS.card,
  },
  wide: { width: "100%", maxWidth: MAX_CONTENT_WIDTH },
  passThrough: { maxWidth: "100%", pointerEvents: "none" },
  message: { flexGrow: 1, flexShrink: 1, padding: SPACE.sm },
  action: { paddingHorizontal: SPACE.sm },
}));
