import type { Choice } from "@/ui/Chips";
import { ChoiceDialog } from "@/ui/ChoiceDialog";
import { Icon } from "@/ui/Icon";
import { layout } from "@/ui/Row";
import { MAX_TEXT_SCALE, Text } from "@/ui/Text";
import { RADIUS, SPACE, themedStyles, TOUCH } from "@/ui/theme";
import { Touchable } from "@/ui/Touchable";
import { useState } from "react";

interface Props<Value> {
  name: string;
  /** The label of the choice that switches the filter off. */
  anyLabel: string;
  choices: readonly Choice<Value>[];
  value: Value | undefined;
  /** Text to show in place of the chosen value's label. */
  valueLabel?: string;
  onChoose(value: Value | undefined): void;
}

export function FilterPill<Value>({
  name,
  anyLabel,
  choices,
  value,
  valueLabel,
  onChoose,
}: Props<Value>) {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const chosen = valueLabel ?? choices.find((choice) => choice.value === value)?.label;
  const color = chosen ? "onAccent" : "accent";
  return (
    <>
      <Touchable
        aria-label={`${name}: ${chosen ?? anyLabel}`}
        style={[styles.pill, chosen !== undefined && styles.active]}
        onPress={() => setIsOpen(true)}
      >
        <Text
          variant="smallStrong"
          color={color}
          style={layout.shrink}
          maxFontSizeMultiplier={MAX_TEXT_SCALE.button}
        >
          {chosen ?? name}
        </Text>
        <Icon name="chevron-down" color={color} size={20} />
      </Touchable>
      {isOpen && (
        <ChoiceDialog
          title={name}
          choices={[{ value: undefined, label: anyLabel }, ...choices]}
          value={value}
          onChoose={onChoose}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  pill: {
    flexGrow: 1,
    maxWidth: "100%",
    minHeight: TOUCH.least,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    paddingLeft: SPACE.md,
    paddingRight: SPACE.sm,
    borderRadius: RADIUS.round,
    backgroundColor: palette.accentSoft,
  },
  active: { backgroundColor: palette.accent },
}));
