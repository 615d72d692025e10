import { labelHour } from "@/recap/wording";
import { Card } from "@/ui/Card";
import { Row } from "@/ui/Row";
import { Text, TextScaleLimit } from "@/ui/Text";
import { themedStyles } from "@/ui/theme";
import type { Recap } from "@core/logbook/recap";
import { View } from "react-native";

const TALLEST_PT = 56;
/** With more hours than this, the figures shrink to fit their columns. */
const ROOMY_HOURS = 10;

/** A column for each hour's fish. */
export function BitesCard({ bites }: Pick<Recap, "bites">) {
  const styles = useStyles();
  const most = Math.max(...bites.map(({ fish }) => fish));
  const isCrowded = bites.length > ROOMY_HOURS;
  const size = isCrowded && { fontSize: Math.min(13, Math.floor(190 / bites.length)) };
  return (
    <Card title="When they bit" aside="Fish each hour">
      <TextScaleLimit value={1}>
        <Row style={[styles.chart, isCrowded && styles.crowded]}>
          {bites.map(({ hour, fish }) => (
            <View
              key={hour}
              accessible
              role="img"
              aria-label={`${labelHour(hour)}:00: ${fish} fish`}
              style={styles.column}
            >
              {fish > 0 && (
                <Text variant="smallFigure" style={size}>
                  {fish}
                </Text>
              )}
              <View
                style={[
                  styles.bar,
                  fish < most && styles.lesser,
                  { height: (TALLEST_PT * fish) / most },
                ]}
              />
              <Text variant="small" color="muted" style={size}>
                {labelHour(hour)}
              </Text>
            </View>
          ))}
        </Row>
      </TextScaleLimit>
    </Card>
  );
}

const useStyles = themedStyles((palette) => ({
  chart: { alignItems: "flex-end", justifyContent: "center" },
  crowded: { gap: 2 },
  column: { flex: 1, maxWidth: 80, alignItems: "center" },
  bar: { alignSelf: "stretch", minHeight: 2, borderRadius: 6, backgroundColor: palette.accent },
  lesser: { opacity: 0.45 },
}));
