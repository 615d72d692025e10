// SEAM: not built yet.
import { Screen } from "@/ui/Screen";
export default function SavedTab() {
  return (
    <Screen kind="tab" title="Saved">
      {null}
    </Screen>
  );
}
