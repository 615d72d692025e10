import { settleWaitingAction, useSignInReason } from "@/account/signInGate";
import { useAccount } from "@/services/session";
import { closeSheet, Screen } from "@/ui/Screen";
import { Text } from "@/ui/Text";
import { useEffect } from "react";

export default function SignInSheet() {
  const isSignedIn = useAccount() !== null;
  useEffect(() => {
    if (isSignedIn) closeSheet();
  }, [isSignedIn]);
  useEffect(() => settleWaitingAction, []);
  return (
    <Screen kind="sheet" title="Sign in">
      <Text color="muted">{useSignInReason()}</Text>
    </Screen>
  );
}
