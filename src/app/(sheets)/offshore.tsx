import { PackList } from "@/offline/components/PackList";
import { ReminderCard } from "@/offline/components/ReminderCard";
import { Screen } from "@/ui/Screen";

export default function PacksSheet() {
  return (
    <Screen kind="sheet" title="Saved for offshore">
      <PackList />
      <ReminderCard />
    </Screen>
  );
}
