import { formatFish, formatRate, formatYield } from "@/season/wording";
import { Card } from "@/ui/Card";
import { layout, Row } from "@/ui/Row";
import { Text } from "@/ui/Text";
import { RADIUS, themedStyles } from "@/ui/theme";
import { type BinYield, type Breakdown, fishPerHour } from "@core/logbook/effort";
import type { ReactNode } from "react";
import { View } from "react-native";

/** A rate over fewer hours than this is mostly luck, so it neither leads nor sets the scale. */
const THIN_HOURS = 1;

interface Props {
  title: string;
  breakdown: Pick<Breakdown, "basis" | "bins">;
  /** Which bars stand out. By default, the longest. */
  standsOut?(bin: BinYield): boolean;
  /** Small print under the bars. */
  children?: ReactNode;
}

/** A bar for each bin: fish per hour with the fish and hours behind it, or else plain counts. */
export function BreakdownCard({ title, breakdown: { basis, bins }, standsOut, children }: Props) {
  const styles = useStyles();
  const isRate = basis === "rate";
  const sizeOf = (bin: BinYield) => fishPerHour(bin) ?? bin.fish;
  const solid = bins.filter(({ hours }) => hours >= THIN_HOURS);
  const rivals = solid.some(({ fish }) => fish > 0) ? solid : bins;
  const most = Math.max(...rivals.map(sizeOf)) || 1;
  const isStrong = standsOut ?? ((bin: BinYield) => rivals.includes(bin) && sizeOf(bin) === most);

  return (
    <Card
      role="group"
      aria-label={title}
      title={title}
      aside={isRate ? "Fish per hour" : "Fish counted"}
    >
      {bins.map((bin) => (
        <Row
          key={bin.index}
          accessible
          role="img"
          aria-label={`${bin.label}: ${isRate ? `${formatRate(bin)} an hour, ${formatYield(bin)}` : formatFish(bin.fish)}`}
        >
          <View style={styles.label}>
            <Text variant="small" numberOfLines={2}>
              {bin.label}
            </Text>
            {isRate && (
              <Text variant="small" color="muted" style={styles.behind}>
                {formatYield(bin)}
              </Text>
            )}
          </View>
          <View style={layout.fill}>
            <View
              style={[
                styles.bar,
                !isStrong(bin) && styles.lesser,
                isRate && bin.hours < THIN_HOURS && styles.thin,
                { width: `${100 * Math.min(1, sizeOf(bin) / most)}%` },
              ]}
            />
          </View>
          <Text variant="smallFigure" color={bin.fish > 0 ? "text" : "muted"} style={styles.figure}>
            {isRate ? formatRate(bin) : bin.fish}
          </Text>
        </Row>
      ))}
      {!!children && (
        <Text variant="small" color="muted">
          {children}
        </Text>
      )}
    </Card>
  );
}

const useStyles = themedStyles((palette) => ({
  label: { width: "40%" },
  behind: { fontSize: 13, lineHeight: 16 },
  bar: { height: 14, minWidth: 3, borderRadius: RADIUS.round, backgroundColor: palette.accent },
  lesser: { opacity: 0.45 },
  thin: { backgroundColor: palette.surface, borderWidth: 1.5, borderColor: palette.accent },
  figure: { minWidth: 36, textAlign: "right" },
}));
