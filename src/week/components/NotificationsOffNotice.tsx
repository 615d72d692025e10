import { remindersState } from "@/services/reminders";
import { useStore } from "@/services/useStore";
import { Notice } from "@/ui/Notice";
import { openSettings } from "expo-linking";

export function NotificationsOffNotice() {
  if (!useStore(remindersState).isBlocked) return null;
  return (
    <Notice
      tone="caution"
      lead="Notifications are off,"
      action={{ label: "Open Settings", onPress: openSettings }}
    >
      so no reminder will show.
    </Notice>
  );
}
