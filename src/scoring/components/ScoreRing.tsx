import { colorOf } from "@/scoring/verdict";
import { Text } from "@/ui/Text";
import { usePalette } from "@/ui/theme";
import { MISSING } from "@core/format/units";
import type { ScoreSummary } from "@core/scoring/fishScore";
import { StyleSheet, View } from "react-native";
import { Circle, Svg } from "react-native-svg";

const SIZE = 78;
const STROKE = 8;
const CIRCLE = {
  cx: SIZE / 2,
  cy: SIZE / 2,
  r: (SIZE - STROKE) / 2,
  strokeWidth: STROKE,
  fill: "none",
};
const ROUND = 2 * Math.PI * CIRCLE.r;

export function ScoreRing({ summary }: { summary: ScoreSummary }) {
  const palette = usePalette();
  const { score, doubt } = summary;
  return (
    <View
      accessible
      role="img"
      aria-label={score === null ? "No FishScore" : `FishScore ${score}`}
      style={styles.ring}
    >
      <Svg width={SIZE} height={SIZE} style={styles.dial}>
        <Circle {...CIRCLE} stroke={palette.line} />
        <Circle
          {...CIRCLE}
          stroke={palette[colorOf(summary)]}
          strokeDasharray={[(ROUND * (score ?? 0)) / 100, ROUND]}
        />
      </Svg>
      <Text
        variant="figure"
        color={doubt === null ? "text" : "muted"}
        allowFontScaling={false}
        style={styles.number}
      >
        {score ?? MISSING}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: SIZE, height: SIZE, alignItems: "center", justifyContent: "center" },
  dial: { position: "absolute", transform: [{ rotate: "-90deg" }] },
  number: { fontSize: 27, lineHeight: 34 },
});
