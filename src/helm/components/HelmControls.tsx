import { BoundaryWarnings } from "@/chart/components/BoundaryWarnings";
import { LayersButton } from "@/layers/components/LayersSheet";
import { StormStatus } from "@/layers/storms/components/StormStatus";
import { PlacementPrompt } from "@/logbook/components/PlacementPrompt";
import { MAP_LOGO_ROOM } from "@/map/components/MapControls";
import { PANEL_MAX_WIDTH } from "@/map/components/MapPanel";
import { FoldedStatuses } from "@/map/components/MapStatus";
import { useIsFolded } from "@/map/crowding";
import { followBoat, resumeFollowing, setClearBand } from "@/map/following";
import { useOpenPanel } from "@/map/panels";
import { ScaleBar } from "@/mapTools/components/ScaleBar";
import { WaterReadout } from "@/mapTools/components/WaterReadout";
import { returnToNow, showPass } from "@/ocean/timeline";
import { OfflineBanner } from "@/offline/components/OfflineBanner";
import { getServices } from "@/services";
import { useChosenTarget } from "@/steering";
import { CompactButtons } from "@/ui/Button";
import { MAX_TEXT_SCALE, Text, TextScaleLimit } from "@/ui/Text";
import { RADIUS, SPACE, themedStyles, TOUCH, useIsShort } from "@/ui/theme";
import { useEffect, useState } from "react";
import { type LayoutRectangle, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { DriftStatus } from "./DriftStatus";
import { FollowButton, LastFishButton, LeaveHelmButton } from "./HelmButtons";
import { Instruments } from "./Instruments";
import { LowerCards } from "./LowerCards";

/** The layout over the chart at the helm. The instruments and pinned banners stay above a panel. */
export function HelmControls() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isShort = useIsShort();
  const isCrowded = useIsFolded("helmExtras");
  const hasPanel = useOpenPanel() !== null;
  const underPanel = hasPanel && styles.hidden;
  const [middle, setMiddle] = useState<LayoutRectangle | null>(null);
  const [bannersHeight, setBannersHeight] = useState(0);
  useEffect(() => {
    if (middle) setClearBand(middle.y + bannersHeight, middle.y + middle.height);
  }, [middle, bannersHeight]);
  useHelmChart();

  return (
    <TextScaleLimit value={MAX_TEXT_SCALE.floating}>
      <View style={[styles.slot, styles.frame, { paddingTop: insets.top + SPACE.sm }]}>
        <View style={styles.card}>
          <Instruments />
        </View>
        <View
          style={[styles.slot, styles.middle]}
          onLayout={({ nativeEvent }) => !hasPanel && setMiddle(nativeEvent.layout)}
        >
          <View style={[styles.slot, styles.foot, isShort && styles.besideTools, underPanel]}>
            <View style={styles.legend}>
              {!isCrowded && <ScaleBar />}
              <Text allowFontScaling={false} variant="smallStrong" style={styles.notice}>
                Not for navigation
              </Text>
            </View>
            <LastFishButton isIcon={isCrowded} />
          </View>
          <View style={[styles.slot, styles.left]}>
            <ScrollView
              tabIndex={0}
              style={styles.scroller}
              contentContainerStyle={styles.banners}
              onLayout={({ nativeEvent }) => setBannersHeight(nativeEvent.layout.height)}
            >
              {!hasPanel && <FoldedStatuses />}
              <StormStatus isBrief />
              <BoundaryWarnings />
              <PlacementPrompt />
              <OfflineBanner />
              <WaterReadout />
              <DriftStatus />
            </ScrollView>
          </View>
          <View style={[styles.slot, styles.tools, underPanel]}>
            <CompactButtons value={isCrowded}>
              <LeaveHelmButton />
              <FollowButton />
              <LayersButton />
            </CompactButtons>
          </View>
        </View>
        <View style={[styles.slot, styles.card, underPanel]}>
          <LowerCards />
        </View>
      </View>
    </TextScaleLimit>
  );
}

/** Keeps the screen awake, and the chart on the boat and on the present, since the slider is away. */
function useHelmChart(): void {
  const chosen = useChosenTarget();
  useEffect(() => getServices().handset.keepAwake(), []);
  useEffect(() => {
    returnToNow();
    showPass(null);
    return followBoat();
  }, []);
  useEffect(() => resumeFollowing(chosen), [chosen]);
}

const useStyles = themedStyles((palette) => ({
  slot: { pointerEvents: "box-none", gap: SPACE.sm },
  frame: { position: "absolute", inset: 0, padding: SPACE.md, paddingBottom: MAP_LOGO_ROOM },
  card: { maxWidth: PANEL_MAX_WIDTH },
  middle: { flex: 1, flexDirection: "row" },
  left: { flex: 1, alignItems: "flex-start" },
  // With room for the banners' shadows.
  scroller: { flexGrow: 0, maxWidth: "100%", margin: -SPACE.xs },
  banners: { gap: SPACE.xs, padding: SPACE.xs, alignItems: "flex-start" },
  tools: { flexWrap: "wrap-reverse" },
  foot: {
    position: "absolute",
    inset: 0,
    flexDirection: "row",
    alignItems: "flex-end",
    justifyContent: "space-between",
  },
  besideTools: { marginRight: TOUCH.control + SPACE.sm },
  legend: { pointerEvents: "none", alignItems: "flex-start", gap: SPACE.xs },
  notice: {
    fontSize: 12,
    lineHeight: 16,
    paddingHorizontal: 6,
    borderRadius: RADIUS.round,
    overflow: "hidden",
    backgroundColor: palette.halo,
  },
  hidden: { display: "none" },
}));
