import { Text } from "@/ui/Text";
import { RADIUS, themedStyles } from "@/ui/theme";
import { View } from "react-native";

const SIZE = 30;

interface Props {
  /** A stop's number, or those of several, as in "1–3". */
  number: number | string;
  isSelected?: boolean;
}

export function StopBadge({ number, isSelected }: Props) {
  const styles = useStyles();
  return (
    <View style={[styles.badge, isSelected && styles.selected]}>
      <Text
        variant="smallFigure"
        color={isSelected ? "onStrong" : "onAccent"}
        allowFontScaling={false}
      >
        {number}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  badge: {
    minWidth: SIZE,
    paddingHorizontal: 6,
    height: SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.round,
    borderWidth: 2,
    borderColor: palette.surface,
    backgroundColor: palette.accent,
  },
  selected: { backgroundColor: palette.strong },
}));
