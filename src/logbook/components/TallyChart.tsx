import { Card } from "@/ui/Card";
import { layout, Row } from "@/ui/Row";
import { Text } from "@/ui/Text";
import { RADIUS, themedStyles } from "@/ui/theme";
import type { Tally } from "@core/logbook";
import { sum } from "es-toolkit/math";
import { View } from "react-native";

export function TallyChart({ title, bars }: Tally) {
  const styles = useStyles();
  const counts = bars.map(({ count }) => count);
  const most = Math.max(1, ...counts);
  return (
    <Card title={title} aside={bars.length > 0 ? `${sum(counts)} fish` : "Not recorded"}>
      {bars.map(({ label, count }) => (
        <Row key={label} accessible role="img" aria-label={`${label}: ${count} fish`}>
          <Text
            variant={count === most ? "smallStrong" : "small"}
            numberOfLines={2}
            style={styles.label}
          >
            {label}
          </Text>
          <View style={layout.fill}>
            <View
              style={[
                styles.bar,
                count < most && styles.lesser,
                { width: `${(100 * count) / most}%` },
              ]}
            />
          </View>
          <Text variant="smallFigure" color={count > 0 ? "text" : "muted"} style={styles.count}>
            {count}
          </Text>
        </Row>
      ))}
    </Card>
  );
}

const useStyles = themedStyles((palette) => ({
  label: { width: "38%" },
  bar: { height: 14, minWidth: 2, borderRadius: RADIUS.round, backgroundColor: palette.accent },
  lesser: { opacity: 0.45 },
  count: { minWidth: 32, textAlign: "right" },
}));
