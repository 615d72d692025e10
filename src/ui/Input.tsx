import { use } from "react";
import { StyleSheet, TextInput, type TextInputProps } from "react-native";
import { TextScaleLimit, TYPE } from "./Text";
import { TOUCH, usePalette, useThemeName } from "./theme";

/** A bare text input in the theme's type and colors, with a keyboard to match. */
export function Input({ style, ...props }: TextInputProps) {
  const { text, muted } = usePalette();
  return (
    <TextInput
      keyboardAppearance={useThemeName() === "day" ? "light" : "dark"}
      maxFontSizeMultiplier={use(TextScaleLimit)}
      placeholderTextColor={muted}
      style={[styles.input, { color: text }, style]}
      {...props}
    />
  );
}

const { fontFamily, fontSize } = TYPE.body;
const styles = StyleSheet.create({
  input: { fontFamily, fontSize, minWidth: 0, minHeight: TOUCH.least },
});
