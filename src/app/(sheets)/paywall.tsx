// SEAM: not built yet.
import { Screen } from "@/ui/Screen";
export default function PaywallSheet() {
  return (
    <Screen kind="sheet" title="Blueseam Pro">
      {null}
    </Screen>
  );
}
