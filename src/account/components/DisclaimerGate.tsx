import { DISCLAIMER } from "@/access/disclaimer";
import { acceptDisclaimer } from "@/access/onboarding";
import { onboardingState } from "@/services/storedStates";
import { useStore } from "@/services/useStore";
import { Button } from "@/ui/Button";
import { Screen } from "@/ui/Screen";
import { Text } from "@/ui/Text";
import type { ReactNode } from "react";
import { Passages } from "./Passages";

/** Holds back every screen, also one that a link asks for, until the disclaimer is accepted. */
export function DisclaimerGate({ children }: { children: ReactNode }) {
  const { disclaimerAcceptedAt } = useStore(onboardingState);
  if (disclaimerAcceptedAt !== null) return children;
  return (
    <Screen
      kind="page"
      title="Before you cast off"
      footer={<Button label="I understand and accept" onPress={acceptDisclaimer} />}
    >
      <Text color="muted">
        Blueseam helps you find fish. It cannot tell you that it is safe to go.
      </Text>
      <Passages passages={DISCLAIMER} />
    </Screen>
  );
}
