import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useRef } from "react";
import { confirm } from "./Confirm";
import { closeSheet } from "./Screen";

/**
 * Asks before a sheet with unsaved changes closes, whether by its button, a swipe or Back. Returns
 * the function that closes it without asking, for after a save.
 */
export function useDiscardGuard(isDirty: boolean): () => void {
  const navigation = useNavigation();
  const isSaved = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    const mayLeave =
      isSaved.current ||
      (await confirm({
        title: "Discard your changes?",
        message: "What you entered here has not been saved.",
        confirmLabel: "Discard",
        cancelLabel: "Keep editing",
        destructive: true,
      }));
    if (mayLeave) navigation.dispatch(data.action);
  });

  return () => {
    isSaved.current = true;
    closeSheet();
  };
}
