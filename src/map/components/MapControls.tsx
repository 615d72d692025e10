import { setUnfolded, useIsFolded, useIsUnfolded } from "@/map/crowding";
import { useOpenPanel, usePanelHeight } from "@/map/panels";
import { useStatuses } from "@/map/statuses";
import { CompactButtons, IconButton } from "@/ui/Button";
import { MAX_TEXT_SCALE, TextScaleLimit } from "@/ui/Text";
import { SPACE, TOUCH, useIsShort } from "@/ui/theme";
import { mapValues } from "es-toolkit/object";
import { type ReactNode, useEffect } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { PANEL_MAX_WIDTH } from "./MapPanel";
import { FoldedStatuses } from "./MapStatus";

/**
 * The space left at the map's lower edge for Google's logo, which its terms require to stay in
 * view.
 */
export const MAP_LOGO_ROOM = Platform.OS === "web" ? SPACE.md : 32;

/** The height of the card with one legend. Log catch stays above it when the card folds. */
const FOOT_HEIGHT = 104;

interface Props {
  top: ReactNode;
  /** The choice of layer, above the banners. */
  layerSwitch: ReactNode;
  /** Banners, down the left. */
  status: ReactNode;
  /** Round buttons, down the right. */
  tools: ReactNode;
  /** Round buttons that fold behind one when room is short. */
  moreTools: ReactNode;
  /** Stands above the lower buttons, or above an open panel. */
  scale: ReactNode;
  /** Buttons above the lower ones. */
  suggestions: ReactNode;
  /** Takes the place of `bottom` while it is given. */
  corrections: ReactNode;
  lowerLeft: ReactNode;
  /** The main action, which alone keeps its full size. */
  lowerRight: ReactNode;
  bottom: ReactNode;
}

/** The layout of the controls over the chart. Only pinned banners stay while a panel is open. */
export function MapControls(props: Props) {
  const { top, layerSwitch, status, tools, moreTools, scale } = props;
  const { suggestions, corrections, lowerLeft, lowerRight, bottom } = props;
  const { canFold, isUnfolded, shows } = useFolding(Boolean(corrections));
  const insets = useSafeAreaInsets();
  const hasPanel = useOpenPanel() !== null;
  const underPanel = hasPanel && styles.hidden;
  return (
    <TextScaleLimit value={MAX_TEXT_SCALE.floating}>
      <CompactButtons value>
        <View
          style={[
            StyleSheet.absoluteFill,
            styles.slot,
            styles.frame,
            { paddingTop: insets.top + SPACE.md },
          ]}
        >
          <View style={[styles.slot, styles.row, styles.top, underPanel]}>{shows.top && top}</View>
          <View style={[styles.slot, styles.middle]}>
            <View style={[styles.scale, { bottom: usePanelHeight() }]}>{scale}</View>
            <View style={[styles.slot, styles.status]}>
              {!hasPanel && shows.layerSwitch && layerSwitch}
              {!hasPanel && <FoldedStatuses />}
              {status}
            </View>
            <View style={[styles.slot, styles.tools, underPanel]}>
              {tools}
              {canFold && (
                <IconButton
                  kind="floating"
                  icon={isUnfolded ? "chevron-up" : "dots-horizontal"}
                  label={isUnfolded ? "Fewer tools" : "More tools"}
                  onPress={() => setUnfolded(!isUnfolded)}
                />
              )}
              {shows.moreTools && moreTools}
            </View>
          </View>
          <View style={[styles.slot, styles.bottom, underPanel]}>
            {shows.suggestions && suggestions}
          </View>
          <View style={[styles.slot, styles.row, underPanel]}>
            <View style={[styles.slot, styles.row]}>{lowerLeft}</View>
            <CompactButtons value={false}>{lowerRight}</CompactButtons>
          </View>
          <View style={[styles.slot, styles.bottom, styles.foot, underPanel]}>
            {shows.corrections && corrections}
            {shows.bottom && bottom}
          </View>
        </View>
      </CompactButtons>
    </TextScaleLimit>
  );
}

/** Which controls there is room for. "More tools" brings the others back. */
function useFolding(wantsCorrections: boolean) {
  const hasCorrections = !useIsFolded("corrections") && wantsCorrections;
  const isShort = useIsShort();
  const { isCrowded } = useStatuses();
  const folds = {
    moreTools: useIsFolded("moreTools") || isShort,
    layerSwitch: useIsFolded("layerSwitch") || (isShort && isCrowded),
    suggestions: useIsFolded("suggestions") || isShort,
    // The corrections are as large as the legend, so the top row goes when the legend would.
    top: useIsFolded(hasCorrections ? "legend" : "topRow"),
    corrections: !hasCorrections,
    bottom: useIsFolded("slider") || hasCorrections,
  };
  const canFold = folds.moreTools || hasCorrections;
  const isUnfolded = useIsUnfolded();
  useEffect(() => {
    if (!canFold) setUnfolded(false);
  }, [canFold]);
  return { canFold, isUnfolded, shows: mapValues(folds, (isFolded) => isUnfolded || !isFolded) };
}

const styles = StyleSheet.create({
  slot: { pointerEvents: "box-none", gap: SPACE.sm },
  frame: { padding: SPACE.md, paddingBottom: MAP_LOGO_ROOM },
  row: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
  top: { minHeight: TOUCH.least },
  middle: { flex: 1, flexDirection: "row", justifyContent: "space-between" },
  // A second column opens when the legend leaves too little height.
  tools: { flexWrap: "wrap-reverse" },
  // Cut off rather than under the buttons, with room for the shadows.
  status: {
    overflow: "hidden",
    margin: -SPACE.sm,
    padding: SPACE.sm,
    flex: 1,
    gap: 6,
    maxWidth: PANEL_MAX_WIDTH,
    alignItems: "flex-start",
  },
  scale: { position: "absolute", pointerEvents: "none" },
  bottom: { maxWidth: PANEL_MAX_WIDTH },
  foot: { minHeight: FOOT_HEIGHT, justifyContent: "flex-end" },
  hidden: { display: "none" },
});
