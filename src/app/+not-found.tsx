import { EmptyState } from "@/ui/EmptyState";
import { Screen } from "@/ui/Screen";
import { router } from "expo-router";

export default function NotFound() {
  return (
    <Screen kind="page">
      <EmptyState
        icon="compass-off-outline"
        title="That link leads nowhere"
        action={{ label: "Open the map", onPress: () => router.dismissTo("/") }}
      />
    </Screen>
  );
}
