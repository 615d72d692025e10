import { StyleSheet } from "react-native";

// How React Native's renderer turns one list of children into the next, as its Differentiator.cpp does.

export const isNativeView = (node) => typeof node.type === "string";

export const styleOf = (view) => StyleSheet.flatten(view.props.style) ?? {};

const nativeViewsIn = (node) =>
  (node.children ?? []).flatMap((child) => (isNativeView(child) ? child : nativeViewsIn(child)));

/** A view's native children in the order that Fabric mounts them: by z-index, then as rendered. */
export function mountOrderOf(view) {
  return nativeViewsIn(view)
    .map((child) => ({ child, zIndex: styleOf(child).zIndex ?? 0 }))
    .sort((a, b) => a.zIndex - b.zIndex)
    .map(({ child }) => child);
}

/** The native views around a view, nearest first. */
export function ancestorsOf({ parent }) {
  return parent ? [...[parent].filter(isNativeView), ...ancestorsOf(parent)] : [];
}

/** Fabric has no move: a child that is `moved` is both removed and inserted. */
export function diffChildren(before, after) {
  const staying = new Set(after);
  const [removed, inserted] = [new Set<any>(), new Set<any>()];
  for (let old = 0, next = 0; old < before.length || next < after.length;) {
    if (before[old] === after[next]) {
      old++;
      next++;
    } else if (old < before.length && (inserted.has(before[old]) || !staying.has(before[old]))) {
      removed.add(before[old++]);
    } else {
      inserted.add(after[next++]);
    }
  }
  return { removed, inserted, moved: [...removed].filter((view) => inserted.has(view)) };
}
