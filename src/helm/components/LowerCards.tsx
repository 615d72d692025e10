import { useTarget } from "@/helm/targets";
import { CatchChips } from "@/logbook/components/CatchChips";
import { LogCatchButton } from "@/logbook/components/LogButtons";
import { useJustLogged } from "@/logbook/logCatch";
import { useCrowding, useIsFolded } from "@/map/crowding";
import { ReturnClockCard } from "@/returnClock/components/ReturnClockCard";
import { WhereNextButton } from "@/spots/components/WhereNextButton";
import { Card } from "@/ui/Card";
import { Row } from "@/ui/Row";
import { SPACE, useIsShort } from "@/ui/theme";
import { clamp } from "@core/util/math";
import { StyleSheet } from "react-native";

/** In square points: what the clock's small print shares with the banners and chips, and their sizes. */
const AREA = { shared: 43_000, line: 7_300, chips: 20_500 };

/** The helm's cards by the thumb: the return clock, and under it everything for a bite. */
export function LowerCards() {
  const [fish, isCrowded] = [useJustLogged(), useIsFolded("helmChips")];
  const isBare = useIsFolded("helmCard");
  const hasChips = fish !== null && !isCrowded;
  const room = AREA.shared - (hasChips ? AREA.chips : 0);
  const fitting = useCrowding((area) => Math.floor((room - area) / AREA.line));
  const most = useIsShort() ? (hasChips ? 1 : 2) : Infinity;
  return (
    <>
      <ReturnClockCard target={useTarget()} lines={clamp(fitting, 1, most)} />
      {isBare ? (
        <LogCatchButton style={[styles.logCatch, styles.alone]} />
      ) : (
        <Card floating role="group" aria-label="Fishing" style={styles.card}>
          {hasChips && <CatchChips />}
          <Row gap="xs">
            <WhereNextButton style={styles.whereNext} />
            <LogCatchButton style={styles.logCatch} />
          </Row>
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { padding: 5, gap: SPACE.xs },
  whereNext: { flexShrink: 1, minHeight: 56, paddingHorizontal: SPACE.md },
  alone: { alignSelf: "flex-end", minWidth: "56%", margin: 5 },
  logCatch: { flexGrow: 1, minHeight: 56, paddingHorizontal: SPACE.md },
});
