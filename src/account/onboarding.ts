import { currentTime } from "@/services";
import { savedState } from "@/services/savedState";
import { instantSchema } from "@core/time";
import { z } from "zod";

export const onboardingState = savedState(
  "onboarding",
  z.object({
    disclaimerAcceptedAt: instantSchema.nullable().default(null),
    isWelcomed: z.boolean().default(false),
  }),
);

export function acceptDisclaimer(): void {
  onboardingState.disclaimerAcceptedAt = currentTime();
}

export function leaveWelcome(): void {
  onboardingState.isWelcomed = true;
}

export function returnToWelcome(): void {
  onboardingState.isWelcomed = false;
}
