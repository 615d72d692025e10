import { formatFish, formatRate, formatYield } from "@/season/wording";
import { Card } from "@/ui/Card";
import { layout, Row } from "@/ui/Row";
import { Text } from "@/ui/Text";
import { RADIUS, themedStyles } from "@/ui/theme";
import {
  bestBins,
  type BinYield,
  type Breakdown,
  fishPerHour,
  LEAST_TELLING_HOURS,
} from "@core/logbook/effort";
import type { ReactNode } from "react";
import { View } from "react-native";

interface Props {
  title: string;
  breakdown: Pick<Breakdown, "basis" | "bins">;
  /** Which bars stand out. By default, the best. */
  standsOut?(bin: BinYield): boolean;
  /** Small print under the bars. */
  children?: ReactNode;
}

/** A bar for each bin: fish per hour with the fish and hours behind it, or else plain counts. */
export function BreakdownCard({ title, breakdown: { basis, bins }, standsOut, children }: Props) {
  const styles = useStyles();
  const isRate = basis === "rate";
  const sizeOf = (bin: BinYield) => fishPerHour(bin) ?? bin.fish;
  const best = bestBins(bins);
  // The best bar fills the row, so a lucky few minutes cannot dwarf the rest.
  const most = Math.max(0, ...best.map(sizeOf)) || 1;
  const isStrong = standsOut ?? ((bin: BinYield) => best.includes(bin));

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
                isRate && bin.hours < LEAST_TELLING_HOURS && styles.thin,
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
