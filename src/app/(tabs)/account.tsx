// SEAM: not built yet.
import { Screen } from "@/ui/Screen";
export default function AccountTab() {
  return (
    <Screen kind="tab" title="Account">
      {null}
    </Screen>
  );
}
