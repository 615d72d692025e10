import { Tabs } from "expo-router/js-tabs";
import { type ComponentProps, forwardRef } from "react";
import { Platform, type View } from "react-native";
import { InnerScreen, ScreenContext, type ScreenProps } from "react-native-screens";

/** The navigator raises the open tab by z-index, for which Fabric would remove and insert it. */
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
