import type { ColorRole } from "@/ui/palettes";
import { Row } from "@/ui/Row";
import { MAX_TEXT_SCALE, Text } from "@/ui/Text";
import { usePalette } from "@/ui/theme";
import type { Trip } from "@core/records";
import { formatClock, formatSpan, HOUR_MS, type Span } from "@core/time";
import { knownPort } from "@core/trips/planner";
import { spansToAvoid } from "@core/trips/planner/harbor";
import { barOf } from "@core/trips/planner/timetable";
import { readOuting } from "@core/trips/planner/timingInputs";
import { ramp } from "@core/util/math";
import { StyleSheet, View } from "react-native";

/** How long after the dock an ebb is still drawn, and how much of it, since the boat just beats it. */
const AFTER_DOCK_MS = 2 * HOUR_MS;
/** The least share of the line that has room for a word, and for its times too. */
const ROOM_FOR = { word: 0.09, times: 0.38 };

/** A trip's day to scale: the run out, the fishing and the run home, over the ebbs to avoid. */
export function DayTimeline({ trip }: { trip: Trip }) {
  const palette = usePalette();
  const { departure, runOut, runHome } = trip;
  const port = knownPort(trip.originPortId);
  const zone = port.timeZone;
  const longest = { start: departure, end: runHome.end + AFTER_DOCK_MS };
  const ebbs = spansToAvoid(barOf(readOuting(trip, port)), longest);
  const end = Math.max(runHome.end, ...ebbs.map(({ start }) => start + AFTER_DOCK_MS));
  const grounds = { start: runOut.end, end: runHome.start };

  function stretch(span: Span, label: string, fill: ColorRole, ink: ColorRole) {
    const [from, to] = [span.start, span.end].map((time) => ramp(time, departure, end));
    const place = { left: `${100 * from}%`, width: `${100 * (to - from)}%` } as const;
    return (
      <View key={span.start} style={[styles.stretch, place, { backgroundColor: palette[fill] }]}>
        {to - from >= ROOM_FOR.word && (
          <Text variant="smallStrong" color={ink} allowFontScaling={false} style={styles.label}>
            {to - from >= ROOM_FOR.times ? `${label} ${formatSpan(span, zone)}` : label}
          </Text>
        )}
      </View>
    );
  }

  const [leave, dock] = [
    `Leave ${formatClock(departure, zone)}`,
    `Dock ${formatClock(runHome.end, zone)}`,
  ];
  const avoid = ebbs.map((ebb) => `ebb to avoid ${formatSpan(ebb, zone)}`);
  const spoken = [leave, `on the grounds ${formatSpan(grounds, zone)}`, dock, ...avoid];
  return (
    <View accessible role="img" aria-label={spoken.join(", ")} style={styles.timeline}>
      <Row spread style={{ width: `${100 * ramp(runHome.end, departure, end)}%` }}>
        {[leave, dock].map((text) => (
          <Text
            key={text}
            variant="smallStrong"
            color="muted"
            maxFontSizeMultiplier={MAX_TEXT_SCALE.floating}
            style={styles.label}
          >
            {text}
          </Text>
        ))}
      </Row>
      <View style={styles.day}>
        {stretch(runOut, "Out", "accentSoft", "accent")}
        {stretch(grounds, "Fish", "accent", "onAccent")}
        {stretch(runHome, "In", "accentSoft", "accent")}
      </View>
      {ebbs.length > 0 && (
        <View style={styles.ebbs}>
          {ebbs.map((ebb) => stretch(ebb, "Ebb", "cautionSoft", "caution"))}
          {ramp(ebbs[0].end, departure, end) < ROOM_FOR.word && (
            <Text
              variant="smallStrong"
              color="caution"
              allowFontScaling={false}
              style={[
                styles.label,
                { marginLeft: `${100 * ramp(ebbs[0].end, departure, end) + 1}%` },
              ]}
            >
              Ebb
            </Text>
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  timeline: { gap: 2 },
  day: { height: 24 },
  ebbs: { height: 18 },
  stretch: {
    position: "absolute",
    height: "100%",
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 5,
  },
  label: { fontSize: 12, lineHeight: 16 },
});
