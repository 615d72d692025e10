import { rememberPort } from "@/preferences/ports";
import { chooseSpecies } from "@/preferences/targetSpecies";
import { currentTime } from "@/services";
import { explainError } from "@/services/api";
import { openAlarmSettings, shouldAskForExactAlarms } from "@/services/reminders";
import { loadRecords, readRecord, readRecords, updateRecord } from "@/sync";
import { confirm } from "@/ui/Confirm";
import { showToast } from "@/ui/Toast";
import type { Answer } from "@core/api/trips";
import type { Trip } from "@core/records";
import { formatDayAndClock } from "@core/time";
import {
  askForNewDeparture,
  findSameDayTrips,
  hasDeparturePassed,
  knownPort,
  listOf,
  tripTitle,
  withoutLimits,
} from "@core/trips/planner";
import { router } from "expo-router";
import {
  clearConversation,
  conversation,
  discardProposal,
  type OpenProposal,
  updateConversation,
} from "./conversation";
import { showTrip } from "./shownTrip";
import { deleteTrip } from "./tripActions";
import { completeTrip } from "./underWay";
import { withUnsentEdit } from "./unsentEdits";

/** Discards the proposed trip, with any range, fathom line or border crossing that was asked for it. */
export function declineProposal({ trip, request }: OpenProposal): void {
  dropProposal(trip, "No", {
    text: "Trip discarded. What would you change?",
    request: { ...withoutLimits(request), mayCrossBorder: false },
    suggestions: [],
  });
}

/** Charts the proposed trip and opens its report, unless its departure has passed. */
export async function acceptProposal({ trip, request }: OpenProposal): Promise<void> {
  const now = currentTime();
  if (hasDeparturePassed(trip.departure, now)) {
    const question = askForNewDeparture(request, trip.departure, now);
    return dropProposal(trip, "Yes", { ...question, request: { ...request, departure: null } });
  }

  updateConversation({ isCharting: true });
  try {
    await loadRecords();
    const replaced = await askWhichToReplace(trip, now);
    await updateRecord("trips", trip.id, { status: "charted" });
    // One that has left may have catches, so it stays in the Logbook.
    for (const { id, departure } of replaced)
      await (departure <= now ? completeTrip : deleteTrip)(id);
  } catch (error) {
    updateConversation({ isCharting: false });
    return showToast(explainError(error));
  }

  rememberPort(trip.originPortId);
  chooseSpecies(trip.speciesIds[0]);
  clearConversation();
  showTrip(withUnsentEdit(readRecord("trips", trip.id) ?? trip));
  router.replace(`/report/${trip.id}`);
  if (shouldAskForExactAlarms()) await askForExactAlarms();
}

function dropProposal(
  trip: Trip,
  said: string,
  { text, request, suggestions }: Omit<Answer, "trip">,
): void {
  discardProposal(trip);
  conversation.turns.push({ from: "skipper", text: said }, { from: "assistant", text });
  updateConversation({ request, suggestions, proposal: null, failure: null, isPicking: true });
}

/** Asks whether the new trip replaces that day's others, and resolves to those that it does. */
async function askWhichToReplace(trip: Trip, now: number): Promise<Trip[]> {
  const others = findSameDayTrips(trip, readRecords("trips"), now);
  if (others.length === 0) return [];
  const names = others.map(
    (other) =>
      `${tripTitle(other)} (${formatDayAndClock(other.departure, knownPort(other.originPortId).timeZone)})`,
  );
  const agreed = await confirm({
    title: `Replace that day’s ${others.length > 1 ? "trips" : "trip"}?`,
    message: `You have already charted ${listOf(names, "and")}. Each trip that you keep has its own reminders to turn for home.`,
    confirmLabel: "Replace",
    cancelLabel: others.length > 1 ? "Keep all" : "Keep both",
  });
  return agreed ? others : [];
}

async function askForExactAlarms(): Promise<void> {
  const agreed = await confirm({
    title: "Remind you to the minute?",
    message:
      "Allow Alarms & reminders for Blueseam, and the reminder to turn for home comes at the exact time. Without it, you can count only on an early one.",
    confirmLabel: "Open Settings",
    cancelLabel: "Not now",
  });
  if (agreed) openAlarmSettings();
}
