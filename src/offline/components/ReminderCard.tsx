import { reminderChoices, remindOfFeedingPeriods } from "@/offline/reminders";
import { remindersState } from "@/services/reminders";
import { useStore } from "@/services/useStore";
import { Card } from "@/ui/Card";
import { ListRow } from "@/ui/ListRow";
import { Notice } from "@/ui/Notice";
import { Text } from "@/ui/Text";
import { Toggle } from "@/ui/Toggle";
import { openSettings } from "expo-linking";

export function ReminderCard() {
  const { feedingPeriods } = useStore(reminderChoices);
  return (
    <Card title="Reminders">
      <Text variant="small" color="muted">
        On a charted trip, this phone reminds you when to turn for home. It needs no signal.
      </Text>
      <ListRow
        title="Feeding periods too"
        trailing={
          <Toggle
            label="Feeding periods too"
            value={feedingPeriods}
            onChange={remindOfFeedingPeriods}
          />
        }
      />
      {useStore(remindersState).isBlocked && (
        <Notice
          tone="caution"
          lead="Notifications are off,"
          action={{ label: "Open Settings", onPress: openSettings }}
        >
          so no reminder will show.
        </Notice>
      )}
    </Card>
  );
}
