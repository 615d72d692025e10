import { useTarget } from "@/helm/targets";
import { CatchChips } from "@/logbook/components/CatchChips";
import { LogCatchButton } from "@/logbook/components/LogButtons";
import { useJustLogged } from "@/logbook/logCatch";
import { ReturnClockCard } from "@/returnClock/components/ReturnClockCard";
import { WhereNextButton } from "@/spots/components/WhereNextButton";
import { Card } from "@/ui/Card";
import { Row } from "@/ui/Row";
import { SPACE, useIsShort } from "@/ui/theme";
import { StyleSheet } from "react-native";

/** The helm's cards by the thumb: the return clock, and under it everything for a bite. */
export function LowerCards() {
  const [isShort, hasChips] = [useIsShort(), useJustLogged() !== null];
  const briefLines = isShort && hasChips ? 1 : 2;
  return (
    <>
      <ReturnClockCard
        target={useTarget()}
        briefLines={isShort || hasChips ? briefLines : undefined}
      />
      <Card floating role="group" aria-label="Fishing" style={styles.card}>
        <CatchChips />
        <Row gap="xs">
          <WhereNextButton style={styles.whereNext} />
          <LogCatchButton style={styles.logCatch} />
        </Row>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { padding: 5, gap: SPACE.xs },
  whereNext: { flexShrink: 1, minHeight: 56, paddingHorizontal: SPACE.md },
  logCatch: { flexGrow: 1, minHeight: 56, paddingHorizontal: SPACE.md },
});
