import { Passages } from "@/account/components/Passages";
import { DISCLAIMER } from "@/account/disclaimer";
import { Screen } from "@/ui/Screen";

export default function DisclaimerSheet() {
  return (
    <Screen kind="sheet" title="Disclaimer">
      <Passages passages={DISCLAIMER} />
    </Screen>
  );
}
