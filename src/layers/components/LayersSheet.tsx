import { SWITCH_IDS, SWITCHES, type SwitchId } from "@/layers/switches";
import { MapPanel } from "@/map/components/MapPanel";
import { Divider } from "@/ui/Card";
import { Notice } from "@/ui/Notice";
import { Text } from "@/ui/Text";
import { SPACE } from "@/ui/theme";
import { clearWaterMatch, useWaterMatchRef } from "@/waterMatch/reference";
import { LAYER_GROUPS } from "@core/layers";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { LayerRow } from "./LayerRow";
import { SubsurfaceOptions } from "./SubsurfaceOptions";
import { SurfaceOptions } from "./SurfaceOptions";

export const LAYERS_PANEL = "Layers";

const OPTIONS: Partial<Record<SwitchId, ReactNode>> = {
  sst: <SurfaceOptions />,
  subsurface: <SubsurfaceOptions />,
};

export function LayersSheet() {
  const isMatching = useWaterMatchRef() !== null;
  return (
    <MapPanel name={LAYERS_PANEL} title="Layers">
      {isMatching && (
        <Notice tone="info" action={{ label: "End WaterMatch", onPress: clearWaterMatch }}>
          WaterMatch is shown in place of the water’s colors.
        </Notice>
      )}
      <LayerRow id="heatmap">
        <Text variant="small" color="muted">
          Faded water is missing data, or is the wrong temperature or depth for the species.
        </Text>
      </LayerRow>
      {LAYER_GROUPS.map((group) => (
        <View key={group} role="group" aria-label={group} style={styles.group}>
          <Divider />
          <Text role="heading" variant="smallStrong" color="muted" style={styles.heading}>
            {group}
          </Text>
          {SWITCH_IDS.filter((id) => SWITCHES[id].group === group).map((id) => (
            <LayerRow key={id} id={id}>
              {OPTIONS[id]}
            </LayerRow>
          ))}
        </View>
      ))}
    </MapPanel>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACE.xs },
  heading: { paddingTop: SPACE.sm },
});
