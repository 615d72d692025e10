// SEAM: not built yet.
import { Screen } from "@/ui/Screen";
export default function ConditionsTab() {
  return (
    <Screen kind="tab" title="Conditions">
      {null}
    </Screen>
  );
}
