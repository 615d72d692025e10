import { useIsFocused } from "expo-router";
import { ConfirmHost } from "./Confirm";
import { ToastHost } from "./Toast";

/** Each screen hosts its own toasts and questions, because a native sheet covers the root view. */
export function Messages() {
  if (!useIsFocused()) return null;
  return (
    <>
      <ToastHost />
      <ConfirmHost />
    </>
  );
}
