import { Passages } from "@/account/components/Passages";
import { TERMS } from "@/billing/terms";
import { Screen } from "@/ui/Screen";

export default function TermsSheet() {
  return (
    <Screen kind="sheet" title="Terms">
      <Passages passages={TERMS} />
    </Screen>
  );
}
