import { useNavigation } from "expo-router";
import { useMemo, useState } from "react";

/** The first page fills a tall phone. Later ones grow, to keep ahead of a fling. */
const PAGE = { first: 16, most: 60 };

/**
 * Props that hand a FlashList its rows as the user scrolls toward them. A hidden list may measure
 * its rows as having no height, and would then draw every one that it has.
 */
export function usePaging<Item>(items: readonly Item[]) {
  const navigation = useNavigation();
  const [count, setCount] = useState(PAGE.first);
  return {
    data: useMemo(() => items.slice(0, count), [items, count]),
    onEndReachedThreshold: count === PAGE.first ? 0.5 : 2,
    onEndReached: () =>
      navigation.isFocused() &&
      count < items.length &&
      setCount(count + Math.min(count, PAGE.most)),
  };
}
