import { useIsPro } from "@/access/entitlement";
import { withPro } from "@/access/proGate";
import { clearWaterMatch, useWaterMatchRef } from "@/layers/waterMatch/reference";
import { chooseWaterLayer, useShownLayers } from "@/ocean/layerSettings";
import { SWITCHES, WATER_LAYER_IDS } from "@/ocean/layerSwitches";
import { Icon } from "@/ui/Icon";
import { layout } from "@/ui/Row";
import { Text } from "@/ui/Text";
import { floatingLook, RADIUS, themedStyles, useIsNarrow } from "@/ui/theme";
import { Touchable } from "@/ui/Touchable";
import type { SwitchId } from "@core/ocean/layers";
import { View } from "react-native";

const CHOICES: { id: SwitchId; label: string }[] = [
  { id: "sst", label: "Temp" },
  { id: "chlorophyll", label: "Color" },
  { id: "depth", label: "Bottom" },
  { id: "heatmap", label: "Score" },
];

function showWaterLayer(id: SwitchId): void {
  clearWaterMatch();
  chooseWaterLayer(id);
}

/** The one-tap choice of what colors the water. */
export function WaterSwitch() {
  const styles = useStyles();
  const hasPro = useIsPro();
  const isNarrow = useIsNarrow();
  const waterIds = useShownLayers().filter((id) => WATER_LAYER_IDS.includes(id));
  const chosen = useWaterMatchRef() ? null : waterIds[waterIds.length - 1];
  return (
    <View
      role="radiogroup"
      aria-label="Water layer"
      style={[styles.bar, { width: hasPro && !isNarrow ? 236 : 264 }]}
    >
      {CHOICES.map(({ id, label }) => {
        const isLocked = SWITCHES[id].isPremium && !hasPro;
        return (
          <Touchable
            key={id}
            role="radio"
            aria-label={isLocked ? `${label}, needs Pro` : label}
            aria-checked={id === chosen}
            style={[layout.target, styles.choice, id === chosen && styles.chosen]}
            onPress={() => (isLocked ? withPro(() => showWaterLayer(id), id) : showWaterLayer(id))}
          >
            <Text variant="smallStrong" color={id === chosen ? "onAccent" : "accent"}>
              {label}
            </Text>
            {isLocked && !isNarrow && <Icon name="lock" color="accent" size={12} />}
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  bar: {
    ...floatingLook(palette),
    flexDirection: "row",
    maxWidth: "100%",
    borderRadius: RADIUS.round,
  },
  choice: {
    flexGrow: 1,
    flexDirection: "row",
    gap: 2,
    borderRadius: RADIUS.round,
    borderWidth: 3,
    borderColor: palette.surface,
  },
  chosen: { backgroundColor: palette.accent },
}));
