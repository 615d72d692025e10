import { useSurfaceField } from "@/ocean/layerSettings";
import { useStore } from "@/services/useStore";
import { sendQuestion } from "@/trips/chatActions";
import { conversation, useDraft } from "@/trips/conversation";
import { usePlanner } from "@/trips/hooks/usePlanner";
import { Button } from "@/ui/Button";
import { MAX_TEXT_SCALE, Text } from "@/ui/Text";
import { RADIUS, SPACE, themedStyles, TOUCH } from "@/ui/theme";
import { Touchable } from "@/ui/Touchable";
import type { Suggestion } from "@core/api/trips";
import { knownPort } from "@core/trips/planner";
import { offeredQuestions } from "@core/trips/planner/question";
import { ScrollView } from "react-native";

/** Gives the function that follows a suggestion: it asks its question, or else plans its request. */
function useFollowSuggestion() {
  const { request, plan } = usePlanner();
  const surface = useSurfaceField();
  return ({ question, ...suggestion }: Suggestion) =>
    question
      ? sendQuestion({ ...suggestion, question }, request, surface)
      : plan(suggestion.request);
}

/** The buttons that go with the assistant's last answer. */
export function SuggestionButtons() {
  const suggestions = useStore(conversation, (state) => state.suggestions);
  const follow = useFollowSuggestion();
  return suggestions.map((suggestion, index) => (
    <Button key={index} kind="soft" label={suggestion.label} onPress={() => follow(suggestion)} />
  ));
}

/** The questions that skippers ask most, as one row of chips. It gives way to a typed message. */
export function QuestionChips() {
  const styles = useStyles();
  const { proposal, awaiting, isCharting } = useStore(conversation);
  const { request } = usePlanner();
  const follow = useFollowSuggestion();
  if (useDraft() !== "") return null;
  return (
    <ScrollView
      horizontal
      role="group"
      aria-label="Questions"
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.chips}
    >
      {offeredQuestions(knownPort(request.portId), proposal !== null).map((offer) => (
        <Touchable
          key={offer.label}
          disabled={awaiting !== null || isCharting}
          style={styles.chip}
          onPress={() => follow({ ...offer, request })}
        >
          <Text variant="smallStrong" color="accent" maxFontSizeMultiplier={MAX_TEXT_SCALE.button}>
            {offer.label}
          </Text>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const useStyles = themedStyles((palette) => ({
  // It runs to the screen's edges, so that a cut chip shows that there are more.
  strip: { flexGrow: 0, marginHorizontal: -SPACE.lg },
  chips: { gap: SPACE.sm, paddingHorizontal: SPACE.lg },
  chip: {
    minHeight: TOUCH.least,
    justifyContent: "center",
    paddingHorizontal: 14,
    borderRadius: RADIUS.round,
    backgroundColor: palette.accentSoft,
  },
}));
