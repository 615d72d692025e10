import { DISCLAIMER } from "@/access/disclaimer";
import { Passages } from "@/account/components/Passages";
import { Screen } from "@/ui/Screen";

export default function DisclaimerSheet() {
  return (
    <Screen kind="sheet" title="Disclaimer">
      <Passages passages={DISCLAIMER} />
    </Screen>
  );
}
