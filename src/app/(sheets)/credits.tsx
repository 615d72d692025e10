import { Passages } from "@/account/components/Passages";
import { CREDITS } from "@/account/credits";
import { Button } from "@/ui/Button";
import { Screen } from "@/ui/Screen";
import { Text } from "@/ui/Text";
import { router } from "expo-router";

export default function CreditsSheet() {
  return (
    <Screen kind="sheet" title="Credits">
      <Text color="muted">Blueseam is built on open data. None of these sources endorses it.</Text>
      <Passages passages={CREDITS} />
      <Button
        kind="soft"
        label="Shoreline license"
        onPress={() => router.navigate("/shoreline-license")}
      />
    </Screen>
  );
}
