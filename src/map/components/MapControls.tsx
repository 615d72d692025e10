import { useOpenPanel, usePanelHeight } from "@/map/panels";
import { useStatuses } from "@/map/statuses";
import { CompactButtons, IconButton } from "@/ui/Button";
import { MAX_TEXT_SCALE, TextScaleLimit } from "@/ui/Text";
import { SPACE, useIsShort } from "@/ui/theme";
import { type ReactNode, useState } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { PANEL_MAX_WIDTH } from "./MapPanel";
import { FoldedStatuses } from "./MapStatus";

/**
 * The space left at the map's lower edge for Google's logo, which its terms require to stay in
 * view.
 */
export const MAP_LOGO_ROOM = Platform.OS === "web" ? SPACE.md : 32;

interface Props {
  top: ReactNode;
  /** The choice of layer, above the banners. It folds with `moreTools` while they are crowded. */
  layerSwitch: ReactNode;
  /** Banners, down the left. */
  status: ReactNode;
  /** Round buttons, down the right. */
  tools: ReactNode;
  /** Round buttons that a short screen folds behind one, so that the banners keep their width. */
  moreTools: ReactNode;
  /** Stands above the lower buttons, or above an open panel. */
  scale: ReactNode;
  /** Buttons above the lower ones. They fold with `moreTools`. */
  suggestions: ReactNode;
  /** Comes and goes without moving the lower buttons: above them or, on a short screen, over `bottom`. */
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
  const isShort = useIsShort();
  const [isUnfolded, setIsUnfolded] = useState(false);
  const showsAll = isUnfolded || !isShort;
  const { isCrowded } = useStatuses();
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
          <View style={[styles.slot, styles.row, underPanel]}>{top}</View>
          <View style={[styles.slot, styles.middle]}>
            <View style={[styles.scale, { bottom: usePanelHeight() }]}>{scale}</View>
            <View style={[styles.slot, styles.status]}>
              {!hasPanel && (showsAll || !isCrowded) && layerSwitch}
              {!hasPanel && <FoldedStatuses />}
              {status}
            </View>
            <View style={[styles.slot, styles.tools, underPanel]}>
              {tools}
              {isShort && (
                <IconButton
                  kind="floating"
                  icon={isUnfolded ? "chevron-up" : "dots-horizontal"}
                  label={isUnfolded ? "Fewer tools" : "More tools"}
                  onPress={() => setIsUnfolded(!isUnfolded)}
                />
              )}
              {showsAll && moreTools}
            </View>
          </View>
          <View style={[styles.slot, styles.bottom, underPanel]}>
            {showsAll && suggestions}
            {!isShort && corrections}
          </View>
          <View style={[styles.slot, styles.row, underPanel]}>
            <View style={[styles.slot, styles.row]}>{lowerLeft}</View>
            <CompactButtons value={false}>{lowerRight}</CompactButtons>
          </View>
          <View style={[styles.slot, styles.bottom, underPanel]}>
            {bottom}
            {isShort && <View style={[StyleSheet.absoluteFill, styles.slot]}>{corrections}</View>}
          </View>
        </View>
      </CompactButtons>
    </TextScaleLimit>
  );
}

const styles = StyleSheet.create({
  slot: { pointerEvents: "box-none", gap: SPACE.sm },
  frame: { padding: SPACE.md, paddingBottom: MAP_LOGO_ROOM },
  row: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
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
  hidden: { display: "none" },
});
