import { preferencesState } from "@/account/preferences";
import { withAccount } from "@/account/signInGate";
import { rememberPort } from "@/chart/ports";
import { currentTime } from "@/services";
import { callApi, explainError } from "@/services/api";
import { log } from "@/services/log";
import { watchUid } from "@/services/session";
import { readStore } from "@/services/useStore";
import { adoptRecord, updateRecord } from "@/sync";
import {
  type Answer,
  chatAboutTrip,
  MAX_EARLIER_TURNS,
  MAX_MESSAGE_LENGTH,
  type Planning,
  proposeTrip,
  type Suggestion,
  type Turn,
} from "@core/api/trips";
import type { SurfaceField } from "@core/fishScore";
import type { LatLon } from "@core/geo";
import { describeRequest, type TripRequest } from "@core/planner";
import type { Trip } from "@core/records";
import { HOUR_MS } from "@core/time";
import { proxy } from "valtio";
import { loadBoat } from "./boat";

export const SIGN_IN_TO_PLAN = "Sign in to plan a trip.";
/** After this long the cautions may have changed, so the planner starts afresh. */
const LIFETIME_MS = HOUR_MS;

interface Conversation {
  turns: Turn[];
  /** Typed and not yet sent. It outlasts the sheet. */
  draft: string;
  /** Null until something is chosen, while the home port and the map's species apply. */
  request: TripRequest | null;
  proposal: Trip | null;
  lastDestination: LatLon | null;
  suggestions: Suggestion[];
  failure: string | null;
  isPicking: boolean;
  isWaiting: boolean;
  answeredAt: number;
}

const blank = (): Conversation => ({
  turns: [],
  draft: "",
  request: null,
  proposal: null,
  lastDestination: null,
  suggestions: [],
  failure: null,
  isPicking: true,
  isWaiting: false,
  answeredAt: Infinity,
});

export const conversation = proxy(blank());
/** Rises with each question, so that an answer to an earlier one is dropped. */
let exchanges = 0;

function change(parts: Partial<Conversation>): void {
  Object.assign(conversation, parts);
}

function startOver(): void {
  exchanges++;
  change(blank());
}

// A guest who signs in carries on, but the next account sees nothing of the last one's plans.
let owner: string | null = null;
watchUid((uid) => {
  if (owner !== null) startOver();
  owner = uid;
});

export function forgetIfStale(): void {
  if (currentTime() - conversation.answeredAt < LIFETIME_MS) return;
  const { draft, proposal } = readStore(conversation);
  discard(proposal);
  startOver();
  change({ draft });
}

export const editDraft = (draft: string) => change({ draft });
export const editRequest = (request: TripRequest) => change({ request });
export const showPickers = () => change({ isPicking: true });

export function sendMessage(message: string, request: TripRequest, surface: SurfaceField): void {
  const { turns, lastDestination } = readStore(conversation);
  const earlier = turns
    .slice(-MAX_EARLIER_TURNS)
    .map(({ from, text }) => ({ from, text: text.slice(0, MAX_MESSAGE_LENGTH) }));
  exchange({ said: message, isTyped: true, request, surface }, (planning) =>
    callApi(chatAboutTrip, { ...planning, message, earlier, lastDestination }),
  );
}

/** Needs no model. */
export function sendRequest(request: TripRequest, surface: SurfaceField): void {
  exchange({ said: describeRequest(request), isTyped: false, request, surface }, (planning) =>
    callApi(proposeTrip, planning),
  );
}

interface Question extends Pick<Planning, "request" | "surface"> {
  said: string;
  isTyped: boolean;
}

function exchange(question: Question, ask: (planning: Planning) => Promise<Answer>): void {
  const { said, isTyped, request, surface } = question;
  withAccount(SIGN_IN_TO_PLAN, async () => {
    const number = ++exchanges;
    const before = readStore(conversation);
    const turns: Turn[] = [...before.turns, { from: "skipper", text: said }];
    const draft = isTyped ? "" : before.draft;
    change({ turns, draft, request, failure: null, isPicking: false, isWaiting: true });
    try {
      const { units } = readStore(preferencesState);
      const answer = await ask({ request, surface, units, boat: await loadBoat() });
      if (answer.trip) await adoptRecord("trips", answer.trip);
      if (number !== exchanges) return discard(answer.trip);
      discard(before.proposal);
      showAnswer(answer);
    } catch (error) {
      if (number !== exchanges) return;
      // What could not be sent goes back into the field, and the pickers offer another way.
      const unsent = isTyped ? [said, conversation.draft].join(" ").trim() : conversation.draft;
      const failure = explainError(error);
      change({
        turns: [...before.turns],
        draft: unsent,
        failure,
        isPicking: true,
        isWaiting: false,
      });
    }
  });
}

function showAnswer({ text, request, trip, suggestions }: Answer): void {
  conversation.turns.push({ from: "assistant", text });
  change({ request, proposal: trip, suggestions, isWaiting: false, answeredAt: currentTime() });
  if (trip) change({ lastDestination: trip.destination });
}

function discard(trip: Trip | null): void {
  if (trip) updateRecord("trips", trip.id, { status: "discarded" }).catch(log.warn);
}

export function declineProposal(trip: Trip): void {
  discard(trip);
  conversation.turns.push(
    { from: "skipper", text: "No" },
    { from: "assistant", text: "Trip discarded. What would you change?" },
  );
  change({ proposal: null, failure: null, isPicking: true });
}

export async function acceptProposal(trip: Trip): Promise<Trip> {
  await updateRecord("trips", trip.id, { status: "charted" });
  rememberPort(trip.originPortId);
  startOver();
  return { ...trip, status: "charted" };
}
