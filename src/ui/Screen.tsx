import { router } from "expo-router";
import type { ReactNode, Ref } from "react";
import { KeyboardAvoidingView, Platform, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { CloseButton } from "./Button";
import { Messages } from "./Messages";
import { layout, Row } from "./Row";
import { MAX_TEXT_SCALE, Text, TextScaleLimit } from "./Text";
import { MAX_CONTENT_WIDTH, SPACE, themedStyles, TOUCH, useIsCramped, useIsNarrow } from "./theme";

/** How far below the status bar iOS starts a full-height sheet. */
const IOS_SHEET_GAP = 10;

interface Props {
  /** A tab ends at the tab bar, a sheet has a close button, and a page fills the display. */
  kind: "tab" | "sheet" | "page";
  title?: ReactNode;
  /** Buttons beside the title. */
  actions?: ReactNode;
  /** Stays in view under the content and above the keyboard. */
  footer?: ReactNode;
  /** Whether the content scrolls. Pass false for a list that scrolls itself. */
  scrolls?: boolean;
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
}

/** Goes back, or to the map when a link opened the sheet directly. */
export function closeSheet(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}

export function Screen({
  kind,
  title,
  actions,
  footer,
  scrolls = true,
  scrollRef,
  children,
}: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [isNarrow, isCramped] = [useIsNarrow(), useIsCramped()];
  const hasSmallTitle = kind === "sheet" ? isNarrow : isCramped;
  const isIosSheet = kind === "sheet" && Platform.OS === "ios";
  const clearance = {
    paddingTop: isIosSheet ? 0 : insets.top,
    paddingBottom: kind === "tab" ? 0 : insets.bottom,
  };

  return (
    <View style={[styles.screen, clearance]}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={isIosSheet ? insets.top + IOS_SHEET_GAP : 0}
        style={layout.fill}
      >
        {title !== undefined && (
          <Row gap="xs" style={[styles.column, styles.header]}>
            <View style={layout.fill}>
              {typeof title === "string" ? (
                <Text
                  variant="title"
                  style={hasSmallTitle && styles.smallTitle}
                  numberOfLines={2}
                  maxFontSizeMultiplier={MAX_TEXT_SCALE.title}
                >
                  {title}
                </Text>
              ) : (
                title
              )}
            </View>
            {actions && <Row>{actions}</Row>}
            {kind === "sheet" && <CloseButton onPress={closeSheet} />}
          </Row>
        )}
        <View style={layout.fill}>
          {scrolls ? (
            <ScrollView
              ref={scrollRef}
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[styles.column, styles.stack, layout.grow]}
            >
              {children}
            </ScrollView>
          ) : (
            <View style={[styles.column, styles.list]}>{children}</View>
          )}
          {/* Under the header, so that a toast never covers Close. */}
          <Messages top={SPACE.xs} />
        </View>
        {footer !== undefined && (
          <View style={[styles.column, styles.footer]}>
            <TextScaleLimit value={MAX_TEXT_SCALE.floating}>{footer}</TextScaleLimit>
          </View>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  screen: { flex: 1, backgroundColor: palette.background },
  column: {
    width: "100%",
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: "center",
    paddingHorizontal: SPACE.lg,
  },
  header: { minHeight: TOUCH.least + SPACE.xl, paddingTop: SPACE.lg, paddingBottom: SPACE.sm },
  smallTitle: { fontSize: 22, lineHeight: 28 },
  stack: { gap: SPACE.md, paddingBottom: SPACE.lg },
  list: { flex: 1, gap: SPACE.md },
  footer: { gap: SPACE.sm, paddingVertical: SPACE.md },
}));
