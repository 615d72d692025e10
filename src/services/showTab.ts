import { type Href, router } from "expo-router";

/** Opens a tab, and closes any sheets. Navigating from one would stack a second set of tabs on it. */
export function showTab(path: Href): void {
  if (router.canDismiss()) router.dismissTo(path);
  else router.navigate(path);
}
