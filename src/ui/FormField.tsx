import { Children, type ComponentProps, type ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { layout } from "./Row";
import { Text } from "./Text";
import { TextField } from "./TextField";
import { SPACE } from "./theme";

/** The part of a @tanstack/react-form field that a text input needs. */
export interface TextBinding {
  state: { value: string; meta: { errors: readonly ({ message: string } | undefined)[] } };
  handleChange(text: string): void;
  handleBlur(): void;
}

type Props = ComponentProps<typeof TextField> & { field: TextBinding };

/** A text field of a form, with its first error beside it. */
export function FormField({ field, ...props }: Props) {
  return (
    <TextField
      value={field.state.value}
      error={field.state.meta.errors[0]?.message}
      onChangeText={field.handleChange}
      onBlur={field.handleBlur}
      {...props}
    />
  );
}

/** Units that people write with fractions or a smaller unit, for which a decimal pad has no keys. */
const WRITTEN_IN_PARTS = ["in", "ft", "lb"];

/** A text field for a number or a measure. The unit follows the label, as in "Weight (lb)". */
export function NumberField({ label, unit = "", ...props }: Props & { unit?: string }) {
  return (
    <FormField
      label={unit ? `${label} (${unit})` : label}
      keyboardType={WRITTEN_IN_PARTS.includes(unit) ? "numbers-and-punctuation" : "decimal-pad"}
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

/** The first error of a field that has no text input to show it, such as a row of chips. */
export function FieldError({ field }: { field: { state: Pick<TextBinding["state"], "meta"> } }) {
  const [error] = field.state.meta.errors;
  if (!error) return null;
  return (
    <Text variant="small" color="danger" role="alert">
      {error.message}
    </Text>
  );
}

const LEAST_ROW_WIDTH = 300;

/** Fields side by side and equally wide, unless large text leaves no room for that. */
export function FieldRow({ children }: { children: ReactNode }) {
  const { width, fontScale } = useWindowDimensions();
  if (width / fontScale < LEAST_ROW_WIDTH) return children;
  return (
    <View style={styles.row}>
      {Children.map(children, (field) => (
        <View style={layout.fill}>{field}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: "row", gap: SPACE.sm } });
