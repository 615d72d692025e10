import { createContext, use } from "react";
import { Text as NativeText, StyleSheet, type TextProps } from "react-native";
import { FONT } from "./fonts";
import type { ColorRole } from "./palettes";
import { usePalette } from "./theme";

export const TYPE = StyleSheet.create({
  title: { fontFamily: FONT.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.4 },
  heading: { fontFamily: FONT.bold, fontSize: 19, lineHeight: 24, letterSpacing: -0.2 },
  figure: {
    fontFamily: FONT.bold,
    fontSize: 22,
    lineHeight: 28,
    letterSpacing: -0.4,
    fontVariant: ["tabular-nums"],
  },
  body: { fontFamily: FONT.regular, fontSize: 17, lineHeight: 23 },
  bodyStrong: { fontFamily: FONT.semibold, fontSize: 17, lineHeight: 23 },
  small: { fontFamily: FONT.regular, fontSize: 15, lineHeight: 20 },
  smallStrong: { fontFamily: FONT.semibold, fontSize: 15, lineHeight: 20 },
  smallFigure: {
    fontFamily: FONT.bold,
    fontSize: 15,
    lineHeight: 20,
    fontVariant: ["tabular-nums"],
  },
});

/** How far the phone's text size may enlarge text: less where it cannot scroll. */
export const MAX_TEXT_SCALE = { content: 2, button: 1.4, title: 1.3, floating: 1.2 };

/** The greatest text scale for everything inside this context. */
export const TextScaleLimit = createContext(MAX_TEXT_SCALE.content);

interface Props extends TextProps {
  variant?: keyof typeof TYPE;
  color?: ColorRole;
}

export function Text({
  variant = "body",
  color = "text",
  maxFontSizeMultiplier,
  style,
  ...props
}: Props) {
  const palette = usePalette();
  const limit = use(TextScaleLimit);
  return (
    <NativeText
      role={variant === "title" || variant === "heading" ? "heading" : undefined}
      maxFontSizeMultiplier={Math.min(limit, maxFontSizeMultiplier ?? limit)}
      style={[TYPE[variant], { color: palette[color] }, style]}
      {...props}
    />
  );
}
