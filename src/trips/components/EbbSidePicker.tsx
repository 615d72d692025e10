import { useNow } from "@/services/useNow";
import { saveEbbSide } from "@/trips/editing";
import { Row } from "@/ui/Row";
import { MAX_TEXT_SCALE, Text, TextScaleLimit } from "@/ui/Text";
import { RADIUS, SPACE, themedStyles, TOUCH } from "@/ui/theme";
import { Touchable } from "@/ui/Touchable";
import type { Trip } from "@core/records";
import { ebbSideSchema } from "@core/records/tripTiming";
import { formatDuration } from "@core/time";
import { canEditTrip, formatTripTime } from "@core/trips/planner";

/** The two ways home when an ebb cuts the day, each with its hours of fishing and its time at the dock. */
export function EbbSidePicker({ trip }: { trip: Trip }) {
  const styles = useStyles();
  const { ebbChoice } = trip;
  if (!canEditTrip(trip, useNow()) || !ebbChoice) return null;
  return (
    <Row role="radiogroup" aria-label="Come home" style={styles.sides}>
      {ebbSideSchema.options.map((side) => {
        const { fishingMs, dockTime, isDark } = ebbChoice[side];
        const isChosen = side === ebbChoice.side;
        return (
          <Touchable
            key={side}
            role="radio"
            aria-checked={isChosen}
            style={[styles.side, isChosen && styles.chosen]}
            onPress={() => !isChosen && saveEbbSide(trip, side)}
          >
            <TextScaleLimit value={MAX_TEXT_SCALE.button}>
              <Text
                style={styles.text}
                variant="smallStrong"
                color="accent"
              >{`In ${side} the ebb`}</Text>
              <Text style={styles.text} variant="small" color="muted">
                {fishingMs > 0
                  ? `${formatDuration(fishingMs, "figure")} h, in ${formatTripTime(trip, dockTime)}`
                  : "No time to fish"}
              </Text>
              {isDark && (
                <Text style={styles.text} variant="smallStrong" color="caution">
                  Bar in the dark
                </Text>
              )}
            </TextScaleLimit>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = themedStyles((palette) => ({
  sides: { alignItems: "stretch" },
  side: {
    flex: 1,
    minHeight: TOUCH.control,
    alignItems: "center",
    justifyContent: "center",
    padding: SPACE.xs,
    borderRadius: RADIUS.field,
    borderWidth: 2,
    borderColor: palette.line,
  },
  text: { textAlign: "center" },
  chosen: { borderColor: palette.accent, backgroundColor: palette.accentSoft },
}));
