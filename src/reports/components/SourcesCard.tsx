import { Card, Divider } from "@/ui/Card";
import { layout, Row } from "@/ui/Row";
import { Text } from "@/ui/Text";
import { SPACE } from "@/ui/theme";
import type { DataOrigin, Report } from "@core/records";
import { localTime } from "@core/time";
import { uniq } from "es-toolkit/array";
import { StyleSheet, View } from "react-native";

/** Formats a time with its date, as "Aug 14, 06:00", since a report may be read much later. */
const formatStamp = (time: number, zone: string) => localTime(time, zone).toFormat("LLL d, HH:mm");

export function SourcesCard({ report, zone }: { report: Report; zone: string }) {
  return (
    <Card role="region" aria-label="Sources" title="Sources" aside="Data as of">
      {report.sourcesUsed.map((source) => (
        <View key={source} style={styles.source}>
          <Text variant="smallStrong">{source}</Text>
          <Times
            origins={report.origins.filter((origin) => origin.source === source)}
            zone={zone}
          />
        </View>
      ))}
      <Divider />
      <Text variant="small" color="muted">
        {`Written by AI on ${formatStamp(report.generatedAt, zone)}. Its advice can be wrong. Every figure comes from these sources, your trip plan or the almanac.`}
      </Text>
    </Card>
  );
}

/** A line for each time, with all the data that shares it. */
function Times({ origins, zone }: { origins: DataOrigin[]; zone: string }) {
  return uniq(origins.map(({ time }) => time)).map((time) => {
    const subjects = origins
      .filter((origin) => origin.time === time)
      .map(({ subject }, index) => (index === 0 ? subject : subject.toLowerCase()));
    return (
      <Row key={time ?? "static"} style={styles.line}>
        <Text variant="small" color="muted" style={layout.fill}>
          {subjects.join(", ")}
        </Text>
        {time !== null && (
          <Text variant="small" style={styles.time}>
            {formatStamp(time, zone)}
          </Text>
        )}
      </Row>
    );
  });
}

const styles = StyleSheet.create({
  source: { gap: SPACE.xs },
  line: { alignItems: "flex-start" },
  time: { fontVariant: ["tabular-nums"] },
});
