// SEAM: not built yet.
import { Screen } from "@/ui/Screen";
export default function LogbookTab() {
  return (
    <Screen kind="tab" title="Logbook">
      {null}
    </Screen>
  );
}
