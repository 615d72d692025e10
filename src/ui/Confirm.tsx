import { onAccountLeave } from "@/services/accountState";
import { useStore } from "@/services/useStore";
import { proxy } from "valtio";
import { Button } from "./Button";
import { Dialog } from "./Dialog";
import { Text } from "./Text";
import { SPACE } from "./theme";

interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

const confirmState = proxy<{ open: (Question & { answer(yes: boolean): void }) | null }>({
  open: null,
});

// Answered rather than dropped, so that whatever awaits the question can end.
onAccountLeave(() => confirmState.open?.answer(false));

/** Resolves to whether the user agreed. */
export function confirm(question: Question): Promise<boolean> {
  confirmState.open?.answer(false);
  return new Promise((resolve) => {
    confirmState.open = {
      ...question,
      answer(yes) {
        confirmState.open = null;
        resolve(yes);
      },
    };
  });
}

export function ConfirmHost() {
  const { open } = useStore(confirmState);
  if (!open) return null;
  const answers = (
    <>
      <Button
        kind={open.destructive ? "danger" : "primary"}
        label={open.confirmLabel}
        onPress={() => open.answer(true)}
      />
      <Button
        kind="plain"
        label={open.cancelLabel ?? "Cancel"}
        onPress={() => open.answer(false)}
      />
    </>
  );
  return (
    <Dialog title={open.title} footer={answers} onClose={() => open.answer(false)}>
      <Text color="muted" style={{ marginBottom: SPACE.sm }}>
        {open.message}
      </Text>
    </Dialog>
  );
}
