import { useViewAbsence } from "@/layers/absence";
import { clearWaterMatch, useWaterMatchRef } from "@/layers/waterMatch/reference";
import { MapPanel } from "@/map/components/MapPanel";
import { openPanel } from "@/map/panels";
import { SWITCH_IDS, SWITCHES } from "@/ocean/layerSwitches";
import { IconButton } from "@/ui/Button";
import { Divider } from "@/ui/Card";
import { Notice } from "@/ui/Notice";
import { Text } from "@/ui/Text";
import { SPACE } from "@/ui/theme";
import type { SwitchId } from "@core/ocean/layers";
import { LAYER_GROUPS } from "@core/ocean/layers";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { LayerRow } from "./LayerRow";
import { SubsurfaceOptions, SurfaceOptions } from "./TemperatureOptions";

const LAYERS_PANEL = "Layers";

const OPTIONS: Partial<Record<SwitchId, ReactNode>> = {
  sst: <SurfaceOptions />,
  subsurface: <SubsurfaceOptions />,
};

export function LayersSheet() {
  return (
    <MapPanel name={LAYERS_PANEL} title="Layers">
      <LayerList />
    </MapPanel>
  );
}

function LayerList() {
  const isMatching = useWaterMatchRef() !== null;
  const absence = useViewAbsence()("sst");
  return (
    <>
      {absence && (
        <Notice tone="info" lead={`${absence.label}.`}>
          {absence.sentence}
        </Notice>
      )}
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
    </>
  );
}

export function LayersButton() {
  return (
    <IconButton
      label="Layers"
      icon="layers-outline"
      kind="floating"
      onPress={() => openPanel(LAYERS_PANEL)}
    />
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACE.xs },
  heading: { paddingTop: SPACE.sm },
});
