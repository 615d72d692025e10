import { Text } from "@/ui/Text";
import { RADIUS, themedStyles } from "@/ui/theme";
import { View } from "react-native";

const SIZE = 30;

export function StopBadge({ number }: { number: number }) {
  return (
    <View style={useStyles().badge}>
      <Text variant="smallFigure" color="onAccent" allowFontScaling={false}>
        {number}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  badge: {
    width: SIZE,
    height: SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.round,
    borderWidth: 2,
    borderColor: palette.surface,
    backgroundColor: palette.accent,
  },
}));
