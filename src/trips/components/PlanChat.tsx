import { useIsOnline } from "@/services/connection";
import { useStore } from "@/services/useStore";
import { conversation, showPickers } from "@/trips/conversation";
import { usePlanner } from "@/trips/hooks/usePlanner";
import { useRevealAnswer } from "@/trips/hooks/useRevealAnswer";
import { IconButton } from "@/ui/Button";
import { Notice } from "@/ui/Notice";
import { Screen } from "@/ui/Screen";
import { SPACE } from "@/ui/theme";
import { exampleRequest } from "@core/trips/planner";
import { View } from "react-native";
import { Bubble } from "./Bubble";
import { Composer } from "./Composer";
import { Pickers } from "./Pickers";
import { Proposal } from "./Proposal";
import { SmallPrint } from "./SmallPrint";
import { QuestionChips, SuggestionButtons } from "./Suggestions";

export function PlanChat() {
  const { turns, proposal, failure, isPicking, awaiting } = useStore(conversation);
  const isWaiting = awaiting !== null;
  const { usual } = usePlanner();
  const isOnline = useIsOnline();
  const latest = Math.max(0, turns.map(({ from }) => from).lastIndexOf("skipper"));
  const stage = turns.length > 0 ? `${turns.length} ${isPicking}` : null;
  const cardId = proposal && !isPicking && !isWaiting ? proposal.trip.id : null;
  const { scroller, onTurnLayout, onCardLayout } = useRevealAnswer(stage, cardId);

  const example = exampleRequest(usual.portId);
  const bubbles = turns.map((turn, index) => <Bubble key={index} {...turn} />);
  return (
    <Screen
      kind="sheet"
      title="Plan trip"
      scrollRef={scroller}
      actions={
        !isPicking &&
        !isWaiting && (
          <IconButton
            kind="soft"
            label="Choose from the list"
            icon="tune-variant"
            onPress={showPickers}
          />
        )
      }
      footer={
        <>
          {!isOnline && (
            <Notice tone="caution" lead="Offline.">
              Planning needs a signal. Charted trips are in the Logbook.
            </Notice>
          )}
          {isOnline && failure !== null && <Notice tone="error">{failure}</Notice>}
          {isOnline && <QuestionChips />}
          <Composer />
        </>
      }
    >
      {turns.length === 0 && (
        <Bubble
          from="assistant"
          text={`Tell me where and for what, such as “${example}”, or choose below.`}
        />
      )}
      {bubbles.slice(0, latest)}
      <View style={{ gap: SPACE.md }} onLayout={onTurnLayout}>
        {bubbles.slice(latest)}
        {isWaiting ? (
          <Bubble busy from="assistant" text="Reading the water…" />
        ) : (
          <>
            <SuggestionButtons />
            {isPicking && <Pickers />}
          </>
        )}
        {proposal && (
          <Proposal key={proposal.trip.id} proposal={proposal} onCardLayout={onCardLayout} />
        )}
        {!proposal && <SmallPrint trip={null} />}
      </View>
    </Screen>
  );
}
