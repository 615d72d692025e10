import { remindOfFeedingPeriods } from "@/trips/reminders";
import { mayRemindLate, openAlarmSettings } from "@/services/reminders";
import { reminderChoicesState } from "@/services/storedStates";
import { useStore } from "@/services/useStore";
import { Card } from "@/ui/Card";
import { ListRow } from "@/ui/ListRow";
import { Text } from "@/ui/Text";
import { ToggleRow } from "@/ui/Toggle";
import { NotificationsOffNotice } from "@/week/components/NotificationsOffNotice";

export function ReminderCard() {
  const { feedingPeriods } = useStore(reminderChoicesState);
  return (
    <Card title="Reminders">
      <Text variant="small" color="muted">
        This phone reminds you when to turn for home, with no signal. Record a track, and the
        reminders follow the boat with the screen off.
      </Text>
      <ToggleRow
        label="Feeding periods too"
        value={feedingPeriods}
        onChange={remindOfFeedingPeriods}
      />
      {mayRemindLate() && (
        <ListRow
          title="Remind to the minute"
          detail="Allow Alarms & reminders, or only an early reminder is sure to be in time."
          onPress={openAlarmSettings}
        />
      )}
      <NotificationsOffNotice />
    </Card>
  );
}
