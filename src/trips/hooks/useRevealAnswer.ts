import { SPACE } from "@/ui/theme";
import { clamp } from "@core/util/math";
import { useRef } from "react";
import type { LayoutChangeEvent, LayoutRectangle, ScrollView } from "react-native";

/** How much of the card may scroll away for its end to show. No warning lies that high. */
const CARD_HEAD = 150;

type Part = "turn" | "card";

/**
 * Scrolls the chat, once for each `stage`, to its latest question, or as much farther as brings the
 * end of a new card into view. The card lies inside the turn, and a null stage scrolls nothing.
 */
export function useRevealAnswer(stage: string | null, cardId: string | null) {
  const scroller = useRef<ScrollView>(null);
  const laidOut = useRef<Partial<Record<Part, LayoutRectangle & { stage: string | null }>>>({});
  const newest = useRef({ cardId: "", stage });

  function reveal(part: Part, { nativeEvent }: LayoutChangeEvent) {
    const isNew = laidOut.current[part]?.stage !== stage;
    laidOut.current[part] = { ...nativeEvent.layout, stage };
    if (!isNew || stage === null) return;
    if (cardId && cardId !== newest.current.cardId) newest.current = { cardId, stage };
    // The answer to a question about a card matters more than the card, which has been seen.
    const showsCard = cardId !== null && newest.current.stage === stage;
    scroller.current?.getNativeScrollRef()?.measure((_x, _y, _width, height) => {
      const { turn, card } = laidOut.current;
      const past =
        card && showsCard
          ? clamp(card.y + card.height + SPACE.xs - height, 0, card.y + CARD_HEAD)
          : 0;
      scroller.current?.scrollTo({ y: (turn?.y ?? 0) + past });
    });
  }

  return {
    scroller,
    onTurnLayout: (event: LayoutChangeEvent) => reveal("turn", event),
    onCardLayout: (event: LayoutChangeEvent) => reveal("card", event),
  };
}
