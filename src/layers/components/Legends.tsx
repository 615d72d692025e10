import { useViewAbsence } from "@/layers/absence";
import { FlowKey } from "@/layers/flow/components/FlowKey";
import { BREAK_FIELDS, BREAK_LAYER_IDS } from "@/layers/hooks/useBreaks";
import { hasLegend, layerIdOf, legendOf } from "@/layers/legend";
import { mapImageState, useMapImage } from "@/layers/mapImage";
import { LightningLegend } from "@/layers/storms/components/LightningLegend";
import { useIsFolded } from "@/map/crowding";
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
const ROOM = {
  crowded: { full: 0, compact: 1 },
  busy: { full: 1, compact: 1 },
  short: { full: 1, compact: 2 },
  tall: { full: 2, compact: 3 },
};
/** Why the layers that are switched on are not on the map. */
const TROUBLES: Partial<Record<typeof mapImageState.status, string>> = {
  slow: "Loading ocean data…",
  failed: "The layers could not be drawn. Free some space on the phone, then move the map.",
};

function useRoom() {
  const [isCrowded, isBusy] = [useIsFolded("legendDetail"), useIsFolded("secondLegend")];
  const screen = useIsShort() ? "short" : "tall";
  return ROOM[isCrowded ? "crowded" : isBusy ? "busy" : screen];
}

/**
 * A legend for each layer on the map. Several fold to a few lines, and a tap unfolds them. The
 * buttons go beside the colors of the water.
 */
export function Legends({ buttons }: { buttons: ReactNode }) {
  const image = useMapImage();
  const absenceOf = useViewAbsence(image?.scannedIds);
  const note = useStore(mapImageState, ({ status }) => TROUBLES[status]);
  const now = useNow();
  const shown = useShownLayers();
  const room = useRoom();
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
  const isRadarAway = useHoursAhead() !== 0 && shown.includes("radar");
  const count = layers.length + breakIds.length + Number(hasLightning) + Number(isRadarAway);
  if (count === 0 && !note) return null;

  // Breaks do not repeat the source of the layer that they were found in.
  const sourceCount =
    layers.length + breakIds.filter((id) => water?.id !== BREAK_FIELDS[id]).length;
  const folds = count > room.full || sourceCount > 1;
  const isCompact = folds && !isUnfolded;
  // The "n more layers" label takes one of the lines, if there are several.
  const listed = isCompact && count > room.compact ? Math.max(room.compact - 1, 1) : count;
  const legends = [
    ...layers.map((layer) => (
      <LegendRow
        key={layer.id}
        legend={layer.legend}
        absence={layer.absence}
        symbol={<FlowKey layerId={layer.id} />}
        buttons={layer === water && !layer.absence && buttons}
        isCompact={isCompact}
      />
    )),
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
    isRadarAway && <Note key="radar">Radar shows only at Now</Note>,
  ].filter(Boolean);
  const rows = (
    <View style={styles.rows}>
      {note && <Note>{note}</Note>}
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
  if (room.compact === 1) {
    return (
      <Touchable aria-expanded={false} style={styles.line} onPress={() => setIsUnfolded(true)}>
        <View style={layout.fill}>{rows}</View>
        {listed < count && (
          <Text
            variant="smallStrong"
            color="accent"
            style={styles.more}
          >{`+${count - listed}`}</Text>
        )}
        <Icon name="chevron-up" color="muted" size={20} />
      </Touchable>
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

function Note({ children }: { children: string }) {
  return (
    <Text role="status" variant="small" color="muted">
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  rows: { gap: SPACE.xs, paddingTop: SPACE.xs },
  handle: { justifyContent: "center" },
  more: { marginLeft: SPACE.sm },
  bare: { height: 10 },
  // The target reaches above the card, so that a single line is still 44 pt high.
  line: {
    flexDirection: "row",
    alignItems: "flex-end",
    gap: SPACE.xs,
    marginTop: -20,
    paddingTop: 20,
  },
});
