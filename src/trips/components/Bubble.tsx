import { layout, Row } from "@/ui/Row";
import { Text } from "@/ui/Text";
import { RADIUS, SPACE, themedStyles, usePalette } from "@/ui/theme";
import type { Turn } from "@core/api/trips";
import { ActivityIndicator } from "react-native";

interface Props extends Turn {
  busy?: boolean;
}

export function Bubble({ from, text, busy }: Props) {
  const styles = useStyles();
  const palette = usePalette();
  const isOwn = from === "skipper";
  return (
    <Row aria-live={isOwn ? undefined : "polite"} style={[styles.bubble, styles[from]]}>
      {busy && <ActivityIndicator aria-hidden color={palette.accent} />}
      <Text color={isOwn ? "onAccent" : busy ? "muted" : "text"} style={layout.shrink}>
        {text}
      </Text>
    </Row>
  );
}

const useStyles = themedStyles((palette) => ({
  bubble: {
    maxWidth: "90%",
    paddingHorizontal: 14,
    paddingVertical: SPACE.md,
    borderRadius: RADIUS.card,
  },
  skipper: { alignSelf: "flex-end", backgroundColor: palette.accent },
  assistant: { alignSelf: "flex-start", backgroundColor: palette.surface },
}));
