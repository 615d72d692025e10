import { leaveWelcome } from "@/access/onboarding";
import { watchUid } from "@/services/session";
import { followDeletions } from "./deletion";
import { forgetAccountOnSignOut } from "./sessionEnd";
import { followSun } from "./sunTheme";
import { followUser } from "./userSync";

export function startAccount(): () => void {
  const stops = [
    // First, so that every other job meets the next account on a clean phone.
    forgetAccountOnSignOut(),
    followSun(),
    followUser(),
    followDeletions(),
    watchUid((uid) => uid && leaveWelcome()),
  ];
  return () => stops.forEach((stop) => stop());
}
