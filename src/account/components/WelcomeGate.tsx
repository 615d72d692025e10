import { onboardingState } from "@/account/onboarding";
import { preferencesState } from "@/account/preferences";
import { useStore } from "@/services/useStore";
import type { ReactNode } from "react";
import { HomePortPage } from "./HomePortPage";
import { WelcomePage } from "./WelcomePage";

/** Stands before the tabs on first launch: Welcome, and then the home port. */
export function WelcomeGate({ children }: { children: ReactNode }) {
  const { isWelcomed } = useStore(onboardingState);
  const hasHomePort = useStore(preferencesState, ({ homePortId }) => homePortId !== null);
  if (!isWelcomed) return <WelcomePage />;
  return hasHomePort ? children : <HomePortPage />;
}
