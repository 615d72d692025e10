import { themeState } from "@/services/storedStates";
import { useStore } from "@/services/useStore";
import { Card } from "@/ui/Card";
import { Chips } from "@/ui/Chips";
import { Text } from "@/ui/Text";
import { chooseTheme, THEMES } from "@/ui/theme";

export function ThemeCard() {
  const { choice } = useStore(themeState);
  return (
    <Card title="Theme">
      <Chips label="Theme" choices={THEMES} value={choice} onChange={chooseTheme} />
      <Text variant="small" color="muted">
        {THEMES.find(({ value }) => value === choice)?.detail}
      </Text>
    </Card>
  );
}
