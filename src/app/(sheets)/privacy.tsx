import { Passages } from "@/account/components/Passages";
import { PRIVACY } from "@/account/privacy";
import { Screen } from "@/ui/Screen";

export default function PrivacySheet() {
  return (
    <Screen kind="sheet" title="Privacy">
      <Passages passages={PRIVACY} />
    </Screen>
  );
}
