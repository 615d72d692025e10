import { useStore } from "@/services/useStore";
import { Card } from "@/ui/Card";
import { Chips } from "@/ui/Chips";
import { Text } from "@/ui/Text";
import { themeState } from "@/ui/theme";

const THEMES = [
  { value: "auto", label: "Auto", detail: "Follows the sun at your boat, or at your home port." },
  { value: "day", label: "Day", detail: "Bright, for reading in glare." },
  { value: "dusk", label: "Dusk", detail: "Dark blue, for first and last light." },
  { value: "night", label: "Night", detail: "Dim and warm, to spare your night vision." },
] as const;

function chooseTheme(choice: typeof themeState.choice): void {
  themeState.choice = choice;
}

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
