import { useUnits } from "@/account/preferences";
import { IconButton } from "@/ui/Button";
import { Icon } from "@/ui/Icon";
import { layout, Row } from "@/ui/Row";
import { Text } from "@/ui/Text";
import { floatingLook, RADIUS, SPACE, themedStyles } from "@/ui/theme";
import { clearWaterMatch, useWaterMatchRef } from "@/waterMatch/reference";
import { formatMeasure, type Quantity } from "@core/units";
import type { WaterVariable } from "@core/waterMatch";
import { View } from "react-native";

/** The most telling first. Any three variables include two of these. */
const DESCRIBED: [WaterVariable, Quantity][] = [
  ["sst", "temperatureC"],
  ["depth", "depthM"],
  ["chl", "chlorophyll"],
  ["salinity", "salinity"],
];

/** Names the water that is being matched, and clears it. */
export function WaterMatchChip() {
  const styles = useStyles();
  const units = useUnits();
  const vector = useWaterMatchRef()?.vector;
  if (!vector) return null;
  const figures = DESCRIBED.filter(([id]) => vector[id] !== null)
    .slice(0, 2)
    .map(([id, quantity]) => formatMeasure(quantity, vector[id], units));
  return (
    <Row style={styles.chip}>
      <Icon name="water-check" color="accent" />
      <View style={layout.shrink}>
        <Text variant="smallStrong">Matching water</Text>
        <Text variant="small" color="muted">
          {figures.join(" · ")}
        </Text>
      </View>
      <IconButton
        label="Clear WaterMatch"
        icon="close-circle"
        color="text"
        onPress={clearWaterMatch}
      />
    </Row>
  );
}

const useStyles = themedStyles((palette) => ({
  chip: {
    ...floatingLook(palette),
    maxWidth: "100%",
    padding: SPACE.xs,
    paddingLeft: SPACE.md,
    borderRadius: RADIUS.round,
  },
}));
