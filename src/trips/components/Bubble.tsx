import type { ShownTurn } from "@/trips/conversation";
import { layout, Row } from "@/ui/Row";
import { Text } from "@/ui/Text";
import { RADIUS, SPACE, themedStyles, usePalette } from "@/ui/theme";
import { unbroken } from "@core/trips/report/facts";
import { ActivityIndicator, View } from "react-native";
import { RankedCautions } from "./RankedCautions";

interface Props extends ShownTurn {
  busy?: boolean;
}

/** One turn of the chat. An answer's cautions come before its figures. */
export function Bubble({ from, text, rows = [], cautions = [], busy }: Props) {
  const styles = useStyles();
  const palette = usePalette();
  const isOwn = from === "skipper";
  return (
    <View
      aria-live={isOwn ? undefined : "polite"}
      style={[styles.bubble, styles[from], rows.length + cautions.length > 0 && styles.wide]}
    >
      <Row>
        {busy && <ActivityIndicator aria-hidden color={palette.accent} />}
        <Text color={isOwn ? "onAccent" : busy ? "muted" : "text"} style={layout.shrink}>
          {text}
        </Text>
      </Row>
      <RankedCautions cautions={cautions} />
      {rows.map((row, index) => (
        <View key={index} style={styles.row}>
          <Text variant="smallStrong">{row.label}</Text>
          <Text variant="small">{unbroken(row.text)}</Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  bubble: {
    maxWidth: "90%",
    gap: SPACE.sm,
    paddingHorizontal: 14,
    paddingVertical: SPACE.md,
    borderRadius: RADIUS.card,
  },
  skipper: { alignSelf: "flex-end", backgroundColor: palette.accent },
  assistant: { alignSelf: "flex-start", backgroundColor: palette.surface },
  wide: { alignSelf: "stretch", maxWidth: "100%" },
  row: { paddingTop: SPACE.sm, borderTopWidth: 1, borderTopColor: palette.line },
}));
