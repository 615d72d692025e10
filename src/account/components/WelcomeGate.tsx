import { Setup } from "@/account/setup/components/Setup";
import { onAccountLeave } from "@/services/accountState";
import { onboardingState, preferencesState } from "@/services/storedStates";
import { useStore } from "@/services/useStore";
import { useNavigation } from "expo-router";
import { CommonActions } from "expo-router/react-navigation";
import { type ReactNode, useEffect } from "react";
import { WelcomePage } from "./WelcomePage";

/** Closes every sheet and makes the tabs anew, which drops their fields, filters and parameters. */
const RESET_SCREENS = CommonActions.reset({ routes: [{ name: "(tabs)" }] });

/**
 * Shows Welcome in place of the tabs, on first launch and after a sign-out, and then the setup
 * questions to anyone who has no home port.
 */
export function WelcomeGate({ children }: { children: ReactNode }) {
  const { isWelcomed } = useStore(onboardingState);
  const hasHomePort = useStore(preferencesState, ({ homePortId }) => homePortId !== null);
  const navigation = useNavigation();
  useEffect(() => onAccountLeave(() => navigation.dispatch(RESET_SCREENS)), [navigation]);
  if (!isWelcomed) return <WelcomePage />;
  return hasHomePort ? children : <Setup />;
}
