import { deleteMyAccount } from "@/account/deletion";
import { explainError } from "@/services/api";
import { useAccount } from "@/services/session";
import { Button } from "@/ui/Button";
import { confirm } from "@/ui/Confirm";
import { Notice } from "@/ui/Notice";
import { Screen } from "@/ui/Screen";
import { Text } from "@/ui/Text";
import { useMutation } from "@tanstack/react-query";
import { Redirect } from "expo-router";
import { useState } from "react";
import { Passages } from "./Passages";

const CONSEQUENCES = [
  {
    icon: "delete-outline",
    title: "Everything is erased",
    text: "Catches, photos, observations, waypoints, zones, tracks, trips and reports, from our server and from your phones.",
  },
  {
    icon: "export-variant",
    title: "Keep a copy first",
    text: "Export everything, on the Account tab, saves it all in one file.",
  },
  {
    icon: "credit-card-outline",
    title: "Pro ends with the account",
    text: "Time that you have paid for is not refunded. A store subscription renews until you cancel it in the store.",
  },
] as const;

export function DeleteAccountSheet() {
  // Read once: when the account leaves, all sheets close, and this one must not redirect meanwhile.
  const [account] = useState(useAccount());
  const { mutate, isPending, error } = useMutation({
    mutationFn: deleteMyAccount,
  });
  if (!account) return <Redirect href="/account" />;

  const askToDelete = async () => {
    const isSure = await confirm({
      title: "Delete your account?",
      message: "This cannot be undone.",
      confirmLabel: "Delete forever",
      destructive: true,
    });
    if (isSure) mutate(account.uid);
  };

  return (
    <Screen
      kind="sheet"
      title="Delete account"
      footer={
        <>
          {error && (
            <Notice tone="error" lead="The deletion did not finish.">
              {explainError(error)}
            </Notice>
          )}
          <Button kind="danger" label="Delete my account" busy={isPending} onPress={askToDelete} />
        </>
      }
    >
      <Text color="muted">{account.email}</Text>
      <Passages passages={CONSEQUENCES} />
    </Screen>
  );
}
