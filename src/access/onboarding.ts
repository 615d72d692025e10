import { currentTime } from "@/services";
import { onboardingState } from "@/services/storedStates";

export function acceptDisclaimer(): void {
  onboardingState.disclaimerAcceptedAt = currentTime();
}

export function leaveWelcome(): void {
  onboardingState.isWelcomed = true;
}

export function returnToWelcome(): void {
  onboardingState.isWelcomed = false;
}
