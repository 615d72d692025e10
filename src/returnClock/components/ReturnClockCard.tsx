import { useUnits } from "@/preferences";
import { useReturnClock } from "@/returnClock/clock";
import { Row } from "@/ui/Row";
import { Text } from "@/ui/Text";
import { floatingLook, RADIUS, SPACE, themedStyles } from "@/ui/theme";
import { Touchable } from "@/ui/Touchable";
import { describeGaps, summarizeClock } from "@core/trips/returnClock";
import { compact } from "es-toolkit/array";
import { router } from "expo-router";

/** The time to turn for home, over the chart. It is amber, and red once that time has come. */
export function ReturnClockCard() {
  const styles = useStyles();
  const clock = useReturnClock();
  const units = useUnits();
  if (!clock) return null;

  const { title, aside, detail, alerts } = summarizeClock(clock, units);
  const gaps = describeGaps(clock).map(({ lead }) => lead);
  const notes = compact([...alerts, gaps.join(" ")]);
  const isLate = clock.phase === "due" || clock.phase === "missed";
  const ink = isLate ? "danger" : "caution";
  return (
    <Touchable
      aria-label={["Return clock", `${title}, ${aside}`, detail, ...notes].join(". ")}
      style={[styles.card, isLate && styles.late]}
      onPress={() => router.navigate("/return-clock")}
    >
      <Row spread wrap gap="xs">
        <Text variant="title" role={undefined} color={ink}>
          {title}
        </Text>
        <Text variant="figure" color={ink}>
          {aside}
        </Text>
      </Row>
      <Text variant="small" color={ink}>
        {detail}
      </Text>
      {notes.map((note) => (
        <Text key={note} variant="smallStrong" color={ink}>
          {note}
        </Text>
      ))}
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  card: {
    ...floatingLook(palette),
    backgroundColor: palette.cautionSoft,
    borderRadius: RADIUS.card,
    paddingHorizontal: 14,
    paddingVertical: SPACE.sm,
    alignSelf: "stretch",
  },
  late: { backgroundColor: palette.dangerSoft },
}));
