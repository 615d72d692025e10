import { useLayoutEffect, useRef } from "react";
import { View, type ViewProps } from "react-native";

/**
 * FlashList's `CellRendererComponent` for a list that can shrink. The list throws if a row reports
 * its size after its index has gone (Shopify/flash-list#2291), so a late report is held back.
 */
export function ListCell({ index: _index, onLayout, ...props }: ViewProps & { index: number }) {
  const report = useRef(onLayout);
  useLayoutEffect(() => {
    report.current = onLayout;
    return () => void (report.current = undefined);
  }, [onLayout]);
  return <View {...props} onLayout={(event) => report.current?.(event)} />;
}
