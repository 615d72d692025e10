import { describeColors, formatOwnRange } from "@/myWater/rangeForm";
import { useUnits } from "@/preferences";
import { layout, Row } from "@/ui/Row";
import { Text } from "@/ui/Text";
import { SPACE, themedStyles, usePalette } from "@/ui/theme";
import { preferredRange } from "@core/scoring/fishScore";
import type { OwnFactorId, OwnRange, Species } from "@core/species";
import { lerp, ramp } from "@core/util/math";
import { View } from "react-native";

/** How much of the scale stays empty at each end, in percent. */
const MARGIN = 10;

interface Props {
  id: OwnFactorId;
  standard: Species;
  suggested?: OwnRange;
  own?: OwnRange;
}

/** The standard range, the log's and the angler's, one under another on the same scale. */
export function RangeBars({ id, standard, suggested, own }: Props) {
  const units = useUnits();
  const styles = useStyles();
  const palette = usePalette();
  const { from, to } = preferredRange(standard, id);
  const bars = [
    { name: "Standard", low: from, high: to!, color: palette.outline },
    suggested && { name: "Your log", ...suggested, color: palette.good },
    own && { name: "Yours", ...own, color: palette.accent },
  ].filter((bar) => bar !== undefined);
  const scale = id === "chlorophyll" ? Math.log : Number;
  const ends = bars.flatMap(({ low, high }) => [scale(low), scale(high)]);
  const percentAt = (value: number) =>
    lerp(MARGIN, 100 - MARGIN, ramp(scale(value), Math.min(...ends), Math.max(...ends)));

  return bars.map((bar) => (
    <View key={bar.name} style={styles.row}>
      <Row spread wrap>
        <Text variant="smallStrong">{bar.name}</Text>
        <Text variant="small" style={layout.shrink}>
          {formatOwnRange(id, bar, units)}
          {id === "chlorophyll" && `, ${describeColors(bar)}`}
        </Text>
      </Row>
      <View aria-hidden style={styles.scale}>
        <View
          style={[
            styles.bar,
            {
              left: `${percentAt(bar.low)}%`,
              right: `${100 - percentAt(bar.high)}%`,
              backgroundColor: bar.color,
            },
          ]}
        />
      </View>
    </View>
  ));
}

const useStyles = themedStyles((palette) => ({
  row: { gap: SPACE.xs },
  scale: { height: 8, borderRadius: 4, backgroundColor: palette.line },
  bar: { position: "absolute", height: 8, minWidth: 8, borderRadius: 4 },
}));
