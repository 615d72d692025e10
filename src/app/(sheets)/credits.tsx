import { Passages } from "@/account/components/Passages";
import { CREDITS } from "@/account/credits";
import { Screen } from "@/ui/Screen";
import { Text } from "@/ui/Text";

export default function CreditsSheet() {
  return (
    <Screen kind="sheet" title="Credits">
      <Text color="muted">Blueseam is built on open data. None of these sources endorses it.</Text>
      <Passages passages={CREDITS} />
    </Screen>
  );
}
