import { useIsFocused } from "expo-router";
import { useMemo, useState } from "react";

const PAGE = 60;

/**
 * Props that hand a FlashList its rows as the user scrolls toward them. A hidden list may measure
 * its rows as having no height, and would then draw every one that it has.
 */
export function usePaging<Item>(items: readonly Item[]) {
  const isFocused = useIsFocused();
  const [count, setCount] = useState(PAGE);
  return {
    data: useMemo(() => items.slice(0, count), [items, count]),
    onEndReachedThreshold: 2,
    onEndReached: () => isFocused && count < items.length && setCount(count + PAGE),
  };
}
