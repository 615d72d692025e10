import { watchUid } from "@/services/session";
import { followDeletions } from "./deletion";
import { leaveWelcome } from "./onboarding";
import { forgetQueriesOnSignOut } from "./sessionEnd";
import { followSun } from "./sunTheme";
import { followUser } from "./userSync";

export function startAccount(): () => void {
  const stops = [
    followSun(),
    followUser(),
    followDeletions(),
    forgetQueriesOnSignOut(),
    watchUid((uid) => uid && leaveWelcome()),
  ];
  return () => stops.forEach((stop) => stop());
}
