import { Tabs } from "expo-router/js-tabs";
import { type ComponentProps, forwardRef } from "react";
import { Platform, type View } from "react-native";
import { InnerScreen, ScreenContext, type ScreenProps } from "react-native-screens";

/**
 * A tab's screen with a fixed z-index. The navigator would raise the open tab, and Fabric would
 * then remove and reinsert it.
 */
const UnmovedScreen = forwardRef<View, ScreenProps>(function UnmovedScreen(props, ref) {
  return <InnerScreen {...props} ref={ref} style={[props.style, { zIndex: 0 }]} />;
});

/**
 * Tabs that Android only hides, and never takes off the window. Google's map is rebuilt whenever it
 * comes back to the window, and its shapes do not survive that.
 */
export function AttachedTabs(props: ComponentProps<typeof Tabs>) {
  if (Platform.OS !== "android") return <Tabs {...props} />;
  return (
    <ScreenContext value={UnmovedScreen}>
      <Tabs {...props} detachInactiveScreens={false} />
    </ScreenContext>
  );
}
