import { withAccount } from "@/access/signInGate";
import { readBoat } from "@/preferences/boat";
import { readMyWater } from "@/preferences/myWater";
import { currentTime } from "@/services";
import { callApi, explainError } from "@/services/api";
import { OfflineError } from "@/services/connection";
import { preferencesState } from "@/services/storedStates";
import { readStore } from "@/services/useStore";
import { adoptRecord, loadRecords, readRecord, readRecords } from "@/sync";
import { confirm } from "@/ui/Confirm";
import {
  type Answer,
  askAboutTrip,
  chatAboutTrip,
  MAX_EARLIER_TURNS,
  MAX_MESSAGE_LENGTH,
  type Planning,
  proposeTrip,
  type Suggestion,
} from "@core/api/trips";
import type { SurfaceField } from "@core/scoring/fishScore";
import { SPECIES_IDS } from "@core/species";
import {
  describeRequest,
  knownPort,
  parseYesOrNo,
  pickMentionedWaypoints,
  type TripRequest,
} from "@core/trips/planner";
import { conversation, discardProposal, type ShownTurn, updateConversation } from "./conversation";
import { acceptProposal, declineProposal } from "./proposalAnswers";
import { withUnsentEdit } from "./unsentEdits";

export const SIGN_IN_TO_PLAN = "Sign in to plan a trip.";

const REPLACE_STOPS = {
  title: "Replace your stops?",
  message: "A new plan picks its own stops, so your changes to these will be lost.",
  confirmLabel: "Plan again",
};

/** Sends a typed message to the model. A plain yes or no answers the open proposal, offline too. */
export function sendMessage(message: string, request: TripRequest, surface: SurfaceField): void {
  const { turns, lastDestination, proposal } = readStore(conversation);
  const answer = parseYesOrNo(message);
  if (proposal && answer) {
    updateConversation({ draft: "" });
    return answer === "yes" ? void acceptProposal(proposal) : declineProposal(proposal);
  }

  const earlier = turns
    .slice(-MAX_EARLIER_TURNS)
    .map(({ from, text }) => ({ from, text: text.slice(0, MAX_MESSAGE_LENGTH) }));
  askPlanner({ said: message, isTyped: true, request, surface }, async (planning) => {
    await loadRecords();
    const port = knownPort(request.portId);
    const waypoints = pickMentionedWaypoints(message, readRecords("waypoints"), port);
    const shown = {
      lastDestination,
      lastDeparture: proposal?.trip.departure,
      proposalId: readProposalId(),
    };
    return callApi(chatAboutTrip, { ...planning, ...shown, earlier, waypoints, message });
  });
}

/**
 * Asks for a plan from the pickers' choices, which needs no model. It asks the user before it replaces
 * edited stops, and resolves to false if they keep them.
 */
export async function sendRequest(request: TripRequest, surface: SurfaceField): Promise<boolean> {
  if (isProposalEdited() && !(await confirm(REPLACE_STOPS))) return false;
  askPlanner({ said: describeRequest(request), isTyped: false, request, surface }, (planning) =>
    callApi(proposeTrip, planning),
  );
  return true;
}

/** Whether a proposal is open, with stops that the user has changed. */
export function isProposalEdited(): boolean {
  const open = readRecord("trips", conversation.proposal?.trip.id);
  return open !== null && withUnsentEdit(open).stopsChangedAt !== undefined;
}

/** Asks a question that was offered for a tap, which needs no model. The request stays as it is. */
export function sendQuestion(
  { label, question, request: subject }: Required<Suggestion>,
  request: TripRequest,
  surface: SurfaceField,
): void {
  askPlanner({ said: label, isTyped: false, request, surface }, async (planning) => {
    const asking = { ...planning, request: subject, question, proposalId: readProposalId() };
    return { ...(await callApi(askAboutTrip, asking)), request, trip: null };
  });
}

const readProposalId = () => conversation.proposal?.trip.id ?? null;

interface SkipperTurn extends Pick<Planning, "request" | "surface"> {
  said: string;
  isTyped: boolean;
}

function askPlanner(turn: SkipperTurn, ask: (planning: Planning) => Promise<Answer>): void {
  const { said, isTyped, request, surface } = turn;
  withAccount(SIGN_IN_TO_PLAN, async () => {
    const awaiting = Symbol();
    const before = readStore(conversation);
    const turns: ShownTurn[] = [...before.turns, { from: "skipper", text: said }];
    const draft = isTyped ? "" : before.draft;
    updateConversation({ turns, draft, request, failure: null, isPicking: false, awaiting });
    try {
      const { units } = readStore(preferencesState);
      const answer = await ask({
        request,
        surface,
        units,
        boat: readBoat(),
        myWater: readMyWater(),
        knownSpeciesIds: [...SPECIES_IDS],
      });
      if (answer.trip) await adoptRecord("trips", answer.trip);
      if (conversation.awaiting !== awaiting) return discardProposal(answer.trip);
      showAnswer(answer);
    } catch (error) {
      if (conversation.awaiting !== awaiting) return;
      // What could not be sent goes back into the field, and the pickers offer another way.
      const unsent = isTyped ? [said, conversation.draft].join(" ").trim() : conversation.draft;
      const advice = isTyped ? " You can still choose from the list." : "";
      // Being offline has a notice of its own, which goes when the signal returns.
      const failure = error instanceof OfflineError ? null : explainError(error) + advice;
      updateConversation({
        turns: [...before.turns],
        draft: unsent,
        failure,
        isPicking: true,
        awaiting: null,
      });
    }
  });
}

function showAnswer({ request, trip, suggestions, ...said }: Answer): void {
  conversation.turns.push({ from: "assistant", ...said });
  updateConversation({ request, suggestions, awaiting: null, answeredAt: currentTime() });
  if (!trip) return;
  discardProposal(conversation.proposal?.trip);
  updateConversation({ proposal: { trip, request }, lastDestination: trip.destination });
}
