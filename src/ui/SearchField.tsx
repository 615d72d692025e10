import type { TextInputProps } from "react-native";
import { IconButton } from "./Button";
import { Icon } from "./Icon";
import { Input } from "./Input";
import { Row } from "./Row";
import { MAX_TEXT_SCALE } from "./Text";
import { RADIUS, SPACE, themedStyles } from "./theme";

const MAX_SEARCH_LENGTH = 100;

interface Props extends Pick<TextInputProps, "autoFocus" | "maxLength"> {
  /** The accessible name, which is also the placeholder. */
  label: string;
  value: string;
  onChange(text: string): void;
}

export function SearchField({ label, value, onChange, ...props }: Props) {
  const styles = useStyles();
  return (
    <Row gap="xs" style={styles.field}>
      <Icon name="magnify" color="muted" />
      <Input
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChange}
        maxLength={MAX_SEARCH_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={MAX_TEXT_SCALE.button}
        style={styles.input}
        {...props}
      />
      {value !== "" && (
        <IconButton label="Clear search" icon="close" color="muted" onPress={() => onChange("")} />
      )}
    </Row>
  );
}

const useStyles = themedStyles((palette) => ({
  field: {
    paddingLeft: SPACE.md,
    borderRadius: RADIUS.round,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.surface,
  },
  input: { flex: 1, paddingHorizontal: SPACE.xs, borderRadius: RADIUS.round },
}));
