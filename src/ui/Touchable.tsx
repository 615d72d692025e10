import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native";

export interface TouchableProps extends Omit<PressableProps, "style"> {
  style?: StyleProp<ViewStyle>;
}

/** The base of everything that can be tapped: it dims when pressed, and when disabled but not busy. */
export function Touchable({ style, disabled, ...props }: TouchableProps) {
  const isOff = disabled && !props["aria-busy"];
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({ pressed }) => [style, pressed && { opacity: 0.65 }, isOff && { opacity: 0.45 }]}
      {...props}
    />
  );
}
