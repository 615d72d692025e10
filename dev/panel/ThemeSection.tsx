import { useStore } from "@/services/useStore";
import { Chips } from "@/ui/Chips";
import { themeState } from "@/ui/theme";
import { chooseTheme, THEMES } from "@/ui/themeChoices";
import { exposeToTests } from "@dev/testHooks";
import { Section } from "./Section";

exposeToTests({ chooseTheme });

/** Shows any screen in any theme, without the trip to Account. */
export function ThemeSection() {
  const { choice } = useStore(themeState);
  return (
    <Section title="Theme">
      <Chips label="Theme" choices={THEMES} value={choice} onChange={chooseTheme} />
    </Section>
  );
}
