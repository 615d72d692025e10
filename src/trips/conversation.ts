import { currentTime } from "@/services";
import { accountState } from "@/services/accountState";
import { createLog } from "@/services/log";
import { readStore } from "@/services/useStore";
import { updateRecord } from "@/sync";
import type { Reply, Suggestion, ChatTurn } from "@core/api/trips";
import type { LatLon } from "@core/geo";
import type { Trip } from "@core/records";
import { HOUR_MS } from "@core/time";
import type { TripRequest } from "@core/trips/planner";
import { useSyncExternalStore } from "react";
import { subscribeKey } from "valtio/utils";

const log = createLog("trips/conversation");

/** How long a conversation is kept after its last answer. By then its cautions may have changed. */
const LIFETIME_MS = HOUR_MS;

/** A trip that waits for Yes or No, with the request that gave it. */
export interface OpenProposal {
  trip: Trip;
  request: TripRequest;
}

/** A turn as the screen shows it. Only its text goes to the model with later messages. */
export type ShownTurn = ChatTurn & Pick<Reply, "rows" | "cautions">;

interface Conversation {
  turns: ShownTurn[];
  /** The message that is typed and not yet sent. It is kept when the sheet closes. */
  draft: string;
  /** The pickers' choices. While it is null, the home port and the target species apply. */
  request: TripRequest | null;
  /** The proposal on screen, until it is answered or another trip is proposed. */
  proposal: OpenProposal | null;
  isCharting: boolean;
  lastDestination: LatLon | null;
  suggestions: Suggestion[];
  failure: string | null;
  isPicking: boolean;
  /** Identifies the request in flight, so that a late answer to an earlier one is dropped. */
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

const watchDraft = (onChange: () => void) => subscribeKey(conversation, "draft", onChange, true);

/** The unsent message. `useStore` reports changes a tick late, which would move the field's caret. */
export function useDraft(): string {
  return useSyncExternalStore(watchDraft, () => conversation.draft);
}

export const editDraft = (draft: string) => updateConversation({ draft });
export const editRequest = (request: TripRequest) => updateConversation({ request });
export const showPickers = () => updateConversation({ isPicking: true });

export function discardProposal(trip?: Trip | null): void {
  if (trip) updateRecord("trips", trip.id, { status: "discarded" }).catch(log.warn);
}
