import { closePanel, setPanelHeight, useOpenPanel } from "@/map/panels";
import { CloseButton } from "@/ui/Button";
import { layout, Row } from "@/ui/Row";
import { MAX_TEXT_SCALE, Text, TextScaleLimit } from "@/ui/Text";
import { floatingLook, RADIUS, SPACE, themedStyles, useIsNarrow } from "@/ui/theme";
import { useAndroidBack } from "@/ui/useAndroidBack";
import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";

const DISMISS_DRAG = 80;
const ENTRY_RISE = 48;
export const PANEL_MAX_WIDTH = 440;

interface Props {
  /** The name that `openPanel` opens it by. */
  name: string;
  title: string;
  subtitle?: ReactNode;
  /** A button beside Close. */
  action?: ReactNode;
  /** A footer that stays in view while the content scrolls. */
  footer?: ReactNode;
  /** Called in place of closing, for a panel that holds unsaved work. */
  onClose?(): void;
  children?: ReactNode;
}

/** A sheet inside the map screen, which leaves the chart live above it. */
export function MapPanel(props: Props) {
  return useOpenPanel() === props.name ? <OpenPanel {...props} /> : null;
}

function OpenPanel({
  name,
  title,
  subtitle,
  action,
  footer,
  onClose = closePanel,
  children,
}: Props) {
  const styles = useStyles();
  const offset = useSharedValue(ENTRY_RISE);
  const slide = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  const settle = () => offset.set(withTiming(0, { duration: 160 }));
  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(8)
    .onChange(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      settle();
      if (translationY > DISMISS_DRAG) onClose();
    });
  useAndroidBack(onClose);
  const isNarrow = useIsNarrow();
  const subtitleText = subtitle !== undefined && (
    <Text variant="small" color="muted" maxFontSizeMultiplier={MAX_TEXT_SCALE.floating}>
      {subtitle}
    </Text>
  );

  return (
    <Animated.View
      role="region"
      aria-label={name}
      style={[styles.panel, slide]}
      onLayout={({ nativeEvent }) => {
        setPanelHeight(nativeEvent.layout.height);
        settle();
      }}
    >
      <GestureDetector gesture={drag}>
        <View collapsable={false} style={styles.header}>
          <View style={styles.grabber} />
          <View>
            <Row>
              <View style={layout.fill}>
                <Text variant="heading" maxFontSizeMultiplier={MAX_TEXT_SCALE.floating}>
                  {title}
                </Text>
                {!isNarrow && subtitleText}
              </View>
              {action}
              <CloseButton onPress={onClose} />
            </Row>
            {isNarrow && subtitleText}
          </View>
        </View>
      </GestureDetector>
      <ScrollView tabIndex={0} contentContainerStyle={styles.section}>
        {children}
      </ScrollView>
      {footer !== undefined && (
        <View style={[styles.section, styles.footer]}>
          <TextScaleLimit value={MAX_TEXT_SCALE.floating}>{footer}</TextScaleLimit>
        </View>
      )}
    </Animated.View>
  );
}

const useStyles = themedStyles((palette) => ({
  panel: {
    ...floatingLook(palette),
    position: "absolute",
    bottom: 0,
    width: "100%",
    maxWidth: PANEL_MAX_WIDTH,
    maxHeight: "69%",
    borderTopLeftRadius: RADIUS.panel,
    borderTopRightRadius: RADIUS.panel,
    backgroundColor: palette.surface,
  },
  header: {
    paddingLeft: SPACE.lg,
    paddingRight: SPACE.sm,
    paddingVertical: SPACE.sm,
    gap: SPACE.sm,
  },
  grabber: {
    alignSelf: "center",
    width: 40,
    height: 5,
    borderRadius: RADIUS.round,
    backgroundColor: palette.line,
  },
  section: { gap: SPACE.md, paddingHorizontal: SPACE.lg, paddingBottom: SPACE.md },
  footer: { gap: SPACE.sm, paddingTop: SPACE.md, borderTopWidth: 1, borderTopColor: palette.line },
}));
