import { type TextInputProps, View } from "react-native";
import { Input } from "./Input";
import { Text } from "./Text";
import { RADIUS, SPACE, themedStyles, TOUCH } from "./theme";

interface Props extends TextInputProps {
  label: string;
  error?: string;
}

export function TextField({ label, error, style, ...props }: Props) {
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <Text variant="small" color="muted">
        {label}
      </Text>
      <Input
        aria-label={label}

        style={[
          styles.input,
          props.multiline && styles.multiline,
          error !== undefined && styles.invalid,
          style,
        ]}
        {...props}
      />
      {error !== undefined && (
        <Text variant="small" color="danger" role="alert">
          {error}
        </Text>
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  field: { gap: SPACE.xs },
  input: {
    minHeight: TOUCH.control,
    padding: SPACE.md,
    borderRadius: RADIUS.field,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.surface,
  },
  multiline: { minHeight: 96, textAlignVertical: "top" },
  invalid: { borderColor: palette.danger },
}));
