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

/** A ring filled to the score's low end, and faintly on to the score. A gray score shows no figure. */
export function ScoreRing({ summary }: { summary: ScoreSummary }) {
  const palette = usePalette();
  const { score, lowScore, doubt } = summary;
  const figure = doubt === null ? lowScore : null;
  const arcTo = (points: number | null) => ({
    ...CIRCLE,
    stroke: palette[colorOf(summary)],
    strokeDasharray: [(ROUND * (points ?? 0)) / 100, ROUND],
  });
  const label = `FishScore ${score}${lowScore === score ? "" : `, could be as low as ${lowScore}`}`;
  return (
    <View
      accessible
      role="img"
      aria-label={score === null ? "No FishScore" : label}
      style={styles.ring}
    >
      <Svg width={SIZE} height={SIZE} style={styles.dial}>
        <Circle {...CIRCLE} stroke={palette.line} />
        <Circle {...arcTo(score)} strokeOpacity={0.25} />
        <Circle {...arcTo(lowScore)} />
      </Svg>
      {figure !== null && figure !== score && (
        <Text variant="small" color="muted" allowFontScaling={false} style={styles.qualifier}>
          at least
        </Text>
      )}
      <Text
        variant="figure"
        color={doubt === null ? "text" : "muted"}
        allowFontScaling={false}
        style={styles.number}
      >
        {figure ?? MISSING}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: SIZE, height: SIZE, alignItems: "center", justifyContent: "center" },
  dial: { position: "absolute", transform: [{ rotate: "-90deg" }] },
  qualifier: { fontSize: 11, lineHeight: 13, marginTop: 4, marginBottom: -4 },
  number: { fontSize: 27, lineHeight: 34 },
});
