import { correctJustLogged, undoJustLogged, useJustLogged } from "@/logbook/logCatch";
import { layout, Row } from "@/ui/Row";
import { Text } from "@/ui/Text";
import { floatingLook, RADIUS, SPACE, themedStyles, TOUCH } from "@/ui/theme";
import { Touchable, type TouchableProps } from "@/ui/Touchable";
import { fishName, OUTCOME_NAMES } from "@core/logbook";
import type { Catch } from "@core/records";
import { useState } from "react";
import { View } from "react-native";
import { LureChoices, SpeciesChoices } from "./CatchChoices";

/**
 * The chips that correct or undo the catch just logged. They draw nothing while there is none.
 * `isFloating` gives them a card of their own, for use straight over the chart.
 */
export function CatchChips({ isFloating = false }: { isFloating?: boolean }) {
  const styles = useStyles();
  const fish = useJustLogged();
  if (!fish) return null;
  return (
    <View role="group" aria-label="Last catch" style={[styles.stack, isFloating && styles.card]}>
      <Corrections key={fish.id} fish={fish} />
    </View>
  );
}

function Corrections({ fish }: { fish: Catch }) {
  const [open, setOpen] = useState<"species" | "lure" | null>(null);
  const toggle = (choices: typeof open) => setOpen(open === choices ? null : choices);
  const correct: typeof correctJustLogged = (patch) => {
    setOpen(null);
    correctJustLogged(patch);
  };
  const species = fishName(fish);
  const outcome = fish.outcome && OUTCOME_NAMES[fish.outcome];
  const otherOutcome = fish.outcome === "kept" ? "released" : "kept";

  return (
    <>
      {open === "species" && <SpeciesChoices fish={fish} onChoose={correct} />}
      {open === "lure" && <LureChoices fish={fish} onChoose={correct} />}
      <Row gap="xs">
        <Chip
          kind="filled"
          label={species ?? "Species"}
          aria-label={`Change species: ${species ?? "none"}`}
          aria-expanded={open === "species"}
          style={layout.shrink}
          onPress={() => toggle("species")}
        />
        <Chip
          kind="soft"
          label={fish.lure ?? "Lure"}
          aria-label={`Change lure: ${fish.lure ?? "none"}`}
          aria-expanded={open === "lure"}
          style={SHRINKS_FIRST}
          onPress={() => toggle("lure")}
        />
        <Chip
          kind="soft"
          label={outcome ?? "Kept?"}
          aria-label={`${outcome ?? "Kept?"}: change to ${otherOutcome}`}
          onPress={() => correct({ outcome: otherOutcome })}
        />
        <Chip kind="plain" label="Undo" onPress={undoJustLogged} />
      </Row>
    </>
  );
}

interface ChipProps extends Omit<TouchableProps, "children"> {
  kind: "filled" | "soft" | "plain";
  label: string;
}

function Chip({ kind, label, style, ...props }: ChipProps) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} style={[styles.chip, styles[kind], style]} {...props}>
      <Text
        variant="smallStrong"
        color={kind === "filled" ? "onAccent" : "accent"}
        numberOfLines={1}
      >
        {label}
      </Text>
    </Touchable>
  );
}

/** A lure's name can be long, so it is cut short before the species is. */
const SHRINKS_FIRST = { flexShrink: 1000 };

const useStyles = themedStyles((palette) => ({
  stack: { gap: SPACE.md },
  card: { ...floatingLook(palette), padding: SPACE.sm, borderRadius: RADIUS.card },
  chip: {
    minWidth: TOUCH.control,
    minHeight: TOUCH.control,
    paddingHorizontal: SPACE.sm,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.round,
  },
  filled: { flexGrow: 1, backgroundColor: palette.accent },
  soft: { flexGrow: 1, backgroundColor: palette.accentSoft },
  plain: { paddingHorizontal: SPACE.xs },
}));
