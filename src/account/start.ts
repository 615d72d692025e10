import { leaveWelcome } from "@/access/onboarding";
import { followSettings } from "@/preferences/settings";
import { watchUid } from "@/services/session";
import { followAutoTheme } from "./autoTheme";
import { followDeletions } from "./deletion";
import { followHomePort } from "./homePort";
import { forgetAccountOnSignOut } from "./sessionEnd";

export function startAccount(): () => void {
  const stops = [
    // First, so that every other job meets the next account on a clean phone.
    forgetAccountOnSignOut(),
    followAutoTheme(),
    followSettings(),
    followHomePort(),
    followDeletions(),
    watchUid((uid) => uid && leaveWelcome()),
  ];
  return () => stops.forEach((stop) => stop());
}
