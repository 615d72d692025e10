import { useIsFocused } from "expo-router";
import { type ComponentProps, useEffect } from "react";
import { ConfirmHost } from "./Confirm";
import { hideActionToast, ToastHost } from "./Toast";

/** The focused screen's toasts and questions. A native sheet would cover any in the root view. */
export function Messages({ top }: ComponentProps<typeof ToastHost>) {
  const isFocused = useIsFocused();
  // A sheet that closes unmounts instead, so the toast of what it saved outlives it.
  useEffect(() => {
    if (!isFocused) hideActionToast();
  }, [isFocused]);

  if (!isFocused) return null;
  return (
    <>
      <ToastHost top={top} />
      <ConfirmHost />
    </>
  );
}
