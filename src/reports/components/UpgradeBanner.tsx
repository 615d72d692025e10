import { useIsPro } from "@/access/entitlement";
import { Button } from "@/ui/Button";
import { Card } from "@/ui/Card";
import { Text } from "@/ui/Text";
import { SPACE, usePalette } from "@/ui/theme";
import { router } from "expo-router";

const TITLE = "Get the full report";

export function UpgradeBanner() {
  const backgroundColor = usePalette().accentSoft;
  if (useIsPro()) return null;
  return (
    <Card
      role="region"
      aria-label={TITLE}
      title={TITLE}
      icon="lock-outline"
      style={{ backgroundColor, gap: SPACE.md }}
    >
      <Text>
        Pro adds the breaks, color, current and structure on your grounds, how to work each stop,
        and notes for the runs out and home.
      </Text>
      <Button label="Upgrade to Pro" onPress={() => router.push("/paywall")} />
    </Card>
  );
}
