import { useState } from "react";
import type { LayoutChangeEvent } from "react-native";

/**
 * A view's width, which is 0 until its `onLayout` has run. A hidden screen measures nothing, so the
 * last width stays, and what is drawn to it need not be drawn again when the screen returns.
 */
export function useWidth() {
  const [width, setWidth] = useState(0);
  function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    if (layout.width > 0) setWidth(layout.width);
  }
  return { width, onLayout };
}
