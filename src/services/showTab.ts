import { router } from "expo-router";

/** Closes any sheets on the way. Navigating from one would open a second set of tabs on top of it. */
export function showTab(path: string): void {
  if (router.canDismiss()) router.dismissTo(path);
  else router.navigate(path);
}
