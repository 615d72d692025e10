import { Text } from "@/ui/Text";
import { RADIUS, themedStyles } from "@/ui/theme";
import { View } from "react-native";

const SIZE = 30;

interface Props {
  /** A stop's number, or those of several, as in "1–3". */
  number: number | string;
  isSelected?: boolean;
  /** Good water that is no stop yet, which is green so that it does not pass for one. */
  isSpot?: boolean;
}

export function StopBadge({ number, isSelected, isSpot }: Props) {
  const styles = useStyles();
  return (
    <View style={[styles.badge, isSelected && styles.selected, isSpot && styles.spot]}>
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
  spot: { backgroundColor: palette.good },
  selected: { backgroundColor: palette.strong },
}));
