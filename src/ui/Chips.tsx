import { Icon, type IconName } from "./Icon";
import { Row } from "./Row";
import { MAX_TEXT_SCALE, Text } from "./Text";
import { RADIUS, SPACE, themedStyles, TOUCH } from "./theme";
import { Touchable } from "./Touchable";

export interface Choice<Value> {
  value: Value;
  label: string;
  detail?: string;
  icon?: IconName;
}

interface Props<Value> {
  /** Names the group for screen readers. */
  label: string;
  choices: readonly Choice<Value>[];
  value: Value | null;
  onChange(value: Value): void;
}

/** One choice among a few, as pills that share the width and wrap. */
export function Chips<Value>({ label, choices, value, onChange }: Props<Value>) {
  const styles = useStyles();
  return (
    <Row wrap role="radiogroup" aria-label={label}>
      {choices.map((choice) => {
        const isChosen = choice.value === value;
        const color = isChosen ? "onAccent" : "accent";
        return (
          <Touchable
            key={choice.label}
            role="radio"
            aria-label={choice.label}
            aria-checked={isChosen}
            style={[styles.chip, isChosen && styles.chosen]}
            onPress={() => onChange(choice.value)}
          >
            {choice.icon && <Icon name={choice.icon} color={color} size={20} />}
            <Text variant="smallStrong" color={color} maxFontSizeMultiplier={MAX_TEXT_SCALE.button}>
              {choice.label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = themedStyles((palette) => ({
  chip: {
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACE.xs,
    minHeight: TOUCH.least,
    minWidth: TOUCH.least,
    paddingHorizontal: 10,
    borderRadius: RADIUS.round,
    backgroundColor: palette.accentSoft,
  },
  chosen: { backgroundColor: palette.accent },
}));
