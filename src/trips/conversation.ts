import { currentTime } from "@/services";
import { accountState } from "@/services/accountState";
import { createLog } from "@/services/log";
import { readStore } from "@/services/useStore";
import { updateRecord } from "@/sync";
import type { Suggestion, Turn } from "@core/api/trips";
import type { LatLon } from "@core/geo";
import type { Trip } from "@core/records";
import { HOUR_MS } from "@core/time";
import type { TripRequest } from "@core/trips/planner";

const log = createLog("trips/conversation");

/** After this long the cautions may have changed, so the planner starts afresh. */
const LIFETIME_MS = HOUR_MS;

/** A trip that waits for Yes or No, with the request that gave it. */
export interface OpenProposal {
  trip: Trip;
  request: TripRequest;
}

interface Conversation {
  turns: Turn[];
  /** Typed and not yet sent. It outlasts the sheet. */
  draft: string;
  /** Null until something is chosen, while the home port and the map's species apply. */
  request: TripRequest | null;
  /** Stays until it is answered or another trip is proposed. */
  proposal: OpenProposal | null;
  isCharting: boolean;
  lastDestination: LatLon | null;
  suggestions: Suggestion[];
  failure: string | null;
  isPicking: boolean;
  /** Names the question that is out, so that an answer to any other is dropped. */
  awaiting: symbol | null;
  answeredAt: number;
}

const blank = (): Conversation => ({
  turns: [],
  draft: "",
  request: null,
  proposal: null,
  isCharting: false,
  lastDestination: null,
  suggestions: [],
  failure: null,
  isPicking: true,
  awaiting: null,
  answeredAt: Infinity,
});

export const conversation = accountState(blank);

export function updateConversation(parts: Partial<Conversation>): void {
  Object.assign(conversation, parts);
}

export function clearConversation(): void {
  updateConversation(blank());
}

export function forgetIfStale(): void {
  if (currentTime() - conversation.answeredAt < LIFETIME_MS) return;
  const { draft, proposal } = readStore(conversation);
  discardProposal(proposal?.trip);
  updateConversation({ ...blank(), draft });
}

export const editDraft = (draft: string) => updateConversation({ draft });
export const editRequest = (request: TripRequest) => updateConversation({ request });
export const showPickers = () => updateConversation({ isPicking: true });

export function discardProposal(trip?: Trip | null): void {
  if (trip) updateRecord("trips", trip.id, { status: "discarded" }).catch(log.warn);
}
