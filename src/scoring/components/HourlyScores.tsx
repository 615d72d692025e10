import { colorOf } from "@/scoring/verdict";
import { useNow } from "@/services/useNow";
import { Row } from "@/ui/Row";
import { Text } from "@/ui/Text";
import { SPACE, usePalette } from "@/ui/theme";
import { timeZoneAt } from "@core/chart";
import { sunTimes } from "@core/conditions/almanac";
import type { LatLon } from "@core/geo";
import { bestWindow, type TimedScore } from "@core/scoring/fishScore";
import { formatSpan, localDay, localTime, type Span, spanContains, startOfHour } from "@core/time";
import { useMemo } from "react";
import { StyleSheet, View } from "react-native";

const CHART_HEIGHT = 48;
/** The fewest bars under which a day's name fits. */
const LEAST_NAMED_HOURS = 9;

interface Props {
  title: string;
  point: LatLon;
  scores: readonly TimedScore[];
}

/** A bar for each hour ahead, with the best three hours of daylight picked out. */
export function HourlyScores({ title, point, scores }: Props) {
  const palette = usePalette();
  const thisHour = startOfHour(useNow());
  const { days, best, summary } = useMemo(
    () => groupByDay(point, scores, thisHour),
    [point, scores, thisHour],
  );
  if (days.length === 0) return null;

  return (
    <View style={styles.chart}>
      <Row spread wrap gap="xs">
        <Text variant="smallStrong">{title}</Text>
        <Text variant="small" color="muted">
          {summary}
        </Text>
      </Row>
      <Row
        accessible
        role="img"
        aria-label={`FishScore hour by hour. ${summary}`}
        gap="xs"
        style={styles.days}
      >
        {days.map(({ name, hours, daylight }) => (
          <View key={name} style={{ flex: hours.length }}>
            <View style={styles.bars}>
              {hours.map((hour) => (
                <View
                  key={hour.time}
                  style={[
                    styles.bar,
                    {
                      height: (CHART_HEIGHT * (hour.lowScore ?? 0)) / 100,
                      backgroundColor: palette[colorOf(hour)],
                      opacity: barOpacity(hour.time, best, daylight),
                    },
                  ]}
                />
              ))}
            </View>
            {hours.length >= LEAST_NAMED_HOURS && (
              <Text variant="small" color="muted" allowFontScaling={false}>
                {name}
              </Text>
            )}
          </View>
        ))}
      </Row>
    </View>
  );
}

function barOpacity(time: number, best: Span | null, daylight: Span | null): number {
  if (best && spanContains(best, time)) return 1;
  return daylight && spanContains(daylight, time) ? 0.45 : 0.2;
}

function groupByDay(point: LatLon, scores: readonly TimedScore[], thisHour: number) {
  const zone = timeZoneAt(point);
  const dayName = (time: number) => localTime(time, zone).toFormat("ccc");
  const ahead = scores.filter(({ time }) => time >= thisHour && time === startOfHour(time));
  const days: { name: string; hours: TimedScore[]; daylight: Span | null }[] = [];
  for (let rest = ahead; rest.some(({ score }) => score !== null);) {
    const day = localDay(rest[0].time, zone);
    const hours = rest.filter(({ time }) => spanContains(day, time));
    days.push({
      name: dayName(day.start),
      hours,
      daylight: sunTimes(point, day.start, zone).daylight,
    });
    rest = rest.slice(hours.length);
  }
  const best = bestWindow(ahead, (time) =>
    days.some(({ daylight }) => daylight && spanContains(daylight, time)),
  );
  return {
    days,
    best,
    summary: best ? `Best ${dayName(best.start)} ${formatSpan(best, zone)}` : "No good window",
  };
}

const styles = StyleSheet.create({
  chart: { gap: SPACE.sm },
  days: { alignItems: "flex-start" },
  bars: { height: CHART_HEIGHT, flexDirection: "row", alignItems: "flex-end", gap: 1 },
  bar: { flex: 1, borderTopLeftRadius: 2, borderTopRightRadius: 2 },
});
