import { WelcomeGate } from "@/account/components/WelcomeGate";
import { AttachedTabs } from "@/map/components/AttachedTabs";
import { useTripReminders } from "@/trips/reminders";
import { useOpenedFiles } from "@/saved/openedFile";
import { useNotificationTaps } from "@/services/reminders";
import { type Tab, TabBar } from "@/ui/TabBar";
import { usePalette } from "@/ui/theme";
import { Tabs } from "expo-router/js-tabs";

const TABS: Tab[] = [
  { name: "index", title: "Map", icon: "map" },
  { name: "conditions", title: "Conditions", icon: "waves" },
  { name: "logbook", title: "Logbook", icon: "notebook-outline" },
  { name: "saved", title: "Saved", icon: "bookmark-outline" },
  { name: "account", title: "Account", icon: "account-circle-outline" },
];

export default function TabsLayout() {
  const palette = usePalette();
  useNotificationTaps();
  useOpenedFiles();
  useTripReminders();
  return (
    <WelcomeGate>
      <AttachedTabs
        screenOptions={{ headerShown: false, sceneStyle: { backgroundColor: palette.background } }}
        tabBar={(props) => <TabBar tabs={TABS} {...props} />}
      >
        {TABS.map(({ name, title }) => (
          <Tabs.Screen key={name} name={name} options={{ title }} />
        ))}
      </AttachedTabs>
    </WelcomeGate>
  );
}
