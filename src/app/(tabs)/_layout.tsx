import { WelcomeGate } from "@/account/components/WelcomeGate";
import { AttachedTabs } from "@/map/components/AttachedTabs";
import { useTripReminders } from "@/trips/reminders";
import { useOpenedFiles } from "@/saved/openedFile";
import { useNotificationTaps } from "@/services/reminders";
import { FONT } from "@/ui/fonts";
import { Icon, type IconName } from "@/ui/Icon";
import { usePalette } from "@/ui/theme";
import { Tabs } from "expo-router/js-tabs";
import { useSafeAreaInsets } from "react-native-safe-area-context";

const TAB_BAR_HEIGHT = 58;

const TABS: { name: string; title: string; icon: IconName }[] = [
  { name: "index", title: "Map", icon: "map" },
  { name: "conditions", title: "Conditions", icon: "waves" },
  { name: "logbook", title: "Logbook", icon: "notebook-outline" },
  { name: "saved", title: "Saved", icon: "bookmark-outline" },
  { name: "account", title: "Account", icon: "account-circle-outline" },
];

export default function TabsLayout() {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  useNotificationTaps();
  useOpenedFiles();
  useTripReminders();
  return (
    <WelcomeGate>
      <AttachedTabs
        screenOptions={{
          headerShown: false,
          sceneStyle: { backgroundColor: palette.background },
          tabBarActiveTintColor: palette.accent,
          tabBarInactiveTintColor: palette.muted,
          tabBarLabelPosition: "below-icon",
          tabBarAllowFontScaling: false,
          tabBarLabelStyle: {
            fontFamily: FONT.semibold,
            fontWeight: "normal",
            fontSize: 11.5,
            lineHeight: 16,
            marginHorizontal: -5,
            maxWidth: 96,
          },
          tabBarStyle: {
            height: TAB_BAR_HEIGHT + insets.bottom,
            backgroundColor: palette.surface,
            borderTopColor: palette.line,
          },
        }}
      >
        {TABS.map(({ name, title, icon }) => (
          <Tabs.Screen
            key={name}
            name={name}
            options={{
              title,
              tabBarIcon: ({ focused }) => (
                <Icon name={icon} size={26} color={focused ? "accent" : "muted"} />
              ),
            }}
          />
        ))}
      </AttachedTabs>
    </WelcomeGate>
  );
}
