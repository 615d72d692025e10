import { useViewAbsence } from "@/layers/absence";
import { FlowKey } from "@/layers/flow/components/FlowKey";
import { BREAK_FIELDS, BREAK_LAYER_IDS } from "@/layers/hooks/useBreaks";
import { hasLegend, layerIdOf, legendOf } from "@/layers/legend";
import { mapImageState, useMapImage } from "@/layers/mapImage";
import { LightningLegend } from "@/layers/storms/components/LightningLegend";
import { useShownLayers } from "@/ocean/layerSettings";
import { WATER_LAYER_IDS } from "@/ocean/layerSwitches";
import { useHoursAhead } from "@/ocean/timeline";
import { useNow } from "@/services/useNow";
import { useStore } from "@/services/useStore";
import { Icon } from "@/ui/Icon";
import { layout, Row } from "@/ui/Row";
import { Text } from "@/ui/Text";
import { SPACE, useIsShort } from "@/ui/theme";
import { Touchable } from "@/ui/Touchable";
import { type ReactNode, useState } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { BreakLegend } from "./BreakLegend";
import { LegendRow } from "./LegendRow";

const MAX_SHARE_OF_SCREEN = 0.26;
/** How many legends fit in full, and how many at a line each. */
const ROOM = { short: { full: 1, compact: 2 }, tall: { full: 2, compact: 3 } };
const TROUBLES: Partial<Record<typeof mapImageState.status, string>> = {
  slow: "Loading ocean data…",
  failed: "The layers could not be drawn. Free some space on the phone, then move the map.",
};

/**
 * A legend for each layer on the map. Several fold to a few lines, and a tap unfolds them. The
 * buttons go beside the colors of the water.
 */
export function Legends({ buttons }: { buttons: ReactNode }) {
  const image = useMapImage();
  const absenceOf = useViewAbsence(image?.scannedIds);
  const note = useLegendNote();
  const now = useNow();
  const shown = useShownLayers();
  const room = useIsShort() ? ROOM.short : ROOM.tall;
  const maxHeight = useWindowDimensions().height * MAX_SHARE_OF_SCREEN;
  const [isUnfolded, setIsUnfolded] = useState(false);

  // The topmost layer comes first, so that a folded list still names what the eye sees.
  const layers = (
    image?.scene.layers.flatMap((layer, index) =>
      hasLegend(layer)
        ? {
            id: layer.id,
            absence: absenceOf(layerIdOf(layer))?.label,
            legend: legendOf(layer, image.facts[index], image.scene.units, now),
          }
        : [],
    ) ?? []
  ).reverse();
  const water = layers.find(({ id }) => id === "waterMatch" || WATER_LAYER_IDS.includes(id));
  const breakIds = BREAK_LAYER_IDS.filter((id) => shown.includes(id));
  const hasLightning = shown.includes("lightning");
  const count = layers.length + breakIds.length + Number(hasLightning);
  if (count === 0 && !note) return null;

  const folds = count > room.full || layers.length > 1;
  const isCompact = folds && !isUnfolded;
  // The "n more layers" label takes one of the lines.
  const listed = isCompact && count > room.compact ? room.compact - 1 : count;
  const legends = [
    ...layers.map((layer) => (
      <LegendRow
        key={layer.id}
        legend={layer.legend}
        absence={layer.absence}
        symbol={<FlowKey layerId={layer.id} />}
        buttons={layer === water && buttons}
        isCompact={isCompact}
      />
    )),
    // Breaks do not repeat the source of the layer that they were found in.
    ...breakIds.map((id) => (
      <BreakLegend
        key={id}
        layerId={id}
        isCompact={isCompact || (!folds && water?.id === BREAK_FIELDS[id])}
      />
    )),
    hasLightning && (
      <LightningLegend key="lightning" isCompact={isCompact || (!folds && count > 1)} />
    ),
  ];
  const rows = (
    <View style={styles.rows}>
      {note && (
        <Text role="status" variant="small" color="muted">
          {note}
        </Text>
      )}
      {legends.slice(0, listed)}
    </View>
  );
  if (!folds) return rows;

  if (isUnfolded) {
    return (
      <>
        <Touchable
          aria-expanded
          aria-label="Fold the legends"
          style={layout.target}
          onPress={() => setIsUnfolded(false)}
        >
          <Icon name="chevron-down" color="muted" size={20} />
        </Touchable>
        <ScrollView tabIndex={0} style={{ maxHeight }}>
          {rows}
        </ScrollView>
      </>
    );
  }
  return (
    <Touchable aria-expanded={false} onPress={() => setIsUnfolded(true)}>
      <Row gap="xs" style={[styles.handle, listed === count && styles.bare]}>
        {listed < count && (
          <Text variant="small" color="muted">{`${count - listed} more layers`}</Text>
        )}
        <Icon name="chevron-up" color="muted" size={20} />
      </Row>
      {rows}
    </Touchable>
  );
}

/** Why a layer that is switched on is not on the map. */
function useLegendNote(): string | null {
  const trouble = useStore(mapImageState, ({ status }) => TROUBLES[status]);
  const hasRadar = useShownLayers().includes("radar");
  const isAtNow = useHoursAhead() === 0;
  return trouble ?? (hasRadar && !isAtNow ? "Radar shows only at Now" : null);
}

const styles = StyleSheet.create({
  rows: { gap: SPACE.xs, paddingTop: SPACE.xs },
  handle: { justifyContent: "center" },
  bare: { height: 10 },
});
