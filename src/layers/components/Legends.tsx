import { FlowKey } from "@/flow/components/FlowKey";
import { useDrawing } from "@/layers/drawing";
import { BREAK_LAYER_IDS } from "@/layers/hooks/useBreaks";
import { useLegendNote } from "@/layers/hooks/useLegendNote";
import { legendOf } from "@/layers/legend";
import { useShownLayers } from "@/layers/settings";
import { useNow } from "@/services/useNow";
import { LightningLegend } from "@/storms/components/LightningLegend";
import { Icon } from "@/ui/Icon";
import { Text } from "@/ui/Text";
import { SPACE } from "@/ui/theme";
import { Touchable } from "@/ui/Touchable";
import { useState } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { BreakLegend } from "./BreakLegend";
import { LegendRow } from "./LegendRow";

const MAX_FULL_LEGENDS = 2;
const MAX_SHARE_OF_SCREEN = 0.26;

/** A legend for each layer on the map. Past two they fold to a line each, and a tap unfolds them. */
export function Legends() {
  const drawing = useDrawing();
  const note = useLegendNote();
  const now = useNow();
  const shown = useShownLayers();
  const maxHeight = useWindowDimensions().height * MAX_SHARE_OF_SCREEN;
  const [isUnfolded, setIsUnfolded] = useState(false);

  const layers = drawing?.scene.layers ?? [];
  const breakIds = BREAK_LAYER_IDS.filter((id) => shown.includes(id));
  const hasLightning = shown.includes("lightning");
  const count = layers.length + breakIds.length + Number(hasLightning);
  if (count === 0 && !note) return null;
  const folds = count > MAX_FULL_LEGENDS;
  const isCompact = folds && !isUnfolded;

  const rows = (
    <View style={[styles.rows, isCompact && styles.compact]}>
      {note && (
        <Text role="status" variant="small" color="muted">
          {note}
        </Text>
      )}
      {drawing?.facts.map((facts, index) => (
        <LegendRow
          key={layers[index].id}
          legend={legendOf(layers[index], facts, drawing.scene.units, now)}
          symbol={<FlowKey layerId={layers[index].id} />}
          isCompact={isCompact}
        />
      ))}
      {breakIds.map((id) => (
        <BreakLegend key={id} layerId={id} isCompact={isCompact} />
      ))}
      {hasLightning && <LightningLegend isCompact={isCompact} />}
    </View>
  );
  if (!folds) return rows;
  return (
    <ScrollView style={{ maxHeight }}>
      <Touchable aria-expanded={isUnfolded} onPress={() => setIsUnfolded(!isUnfolded)}>
        <View style={styles.handle}>
          <Icon name={isUnfolded ? "chevron-down" : "chevron-up"} color="muted" size={20} />
        </View>
        {rows}
      </Touchable>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  rows: { gap: SPACE.sm, paddingTop: SPACE.xs },
  compact: { gap: SPACE.xs },
  handle: { height: 10, alignItems: "center", justifyContent: "center" },
});
