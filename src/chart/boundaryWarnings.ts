import { homePort } from "@/preferences/ports";
import { currentTime, getServices } from "@/services";
import { accountState } from "@/services/accountState";
import type { Fix } from "@/services/location";
import { AT_ONCE_MS, setReminders } from "@/services/reminders";
import { useStore } from "@/services/useStore";
import { isAtSea } from "@core/chart";
import { formatRange } from "@core/format/navigation";
import { type BoundaryWarning, findWarnings, newWarnings } from "@core/trips/helm/boundaries";
import { AppState } from "react-native";
import { ref } from "valtio";
import { loadLegalAreas } from "./legalAreas";

const warningState = accountState(() => ({ warnings: [] as BoundaryWarning[] }));

export function useBoundaryWarnings(): readonly BoundaryWarning[] {
  return useStore(warningState, ({ warnings }) => warnings);
}

export function describeWarning({ name, area, distanceNm, isInside }: BoundaryWarning) {
  const range = formatRange(Math.max(distanceNm, 0.1));
  if (!area)
    return { title: isInside ? `In ${name}` : `${name} in ${range}`, body: "Other rules apply" };
  return { title: isInside ? "In a closed area" : `Closed area in ${range}`, body: name };
}

/**
 * Checks a fix against the closed areas and borders. Nearing or entering one buzzes the phone or,
 * with the screen off, sends a notification.
 */
export async function warnOfBoundaries(fix: Fix): Promise<void> {
  const legal = await loadLegalAreas();
  const before = warningState.warnings;
  const after = isAtSea(fix) ? findWarnings(legal, fix, homePort().country, before) : [];
  if (before.length + after.length > 0) warningState.warnings = ref(after);

  const news = newWarnings(before, after);
  if (news.length === 0) return;
  if (AppState.currentState !== "background") return getServices().handset.buzz();
  const when = { time: currentTime() + AT_ONCE_MS, isUrgent: true };
  await setReminders(
    "boundaries",
    news.map((warning) => ({ id: warning.name, path: "/", ...describeWarning(warning), ...when })),
  );
}
