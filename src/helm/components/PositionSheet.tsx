import { SharePositionButton } from "@/chart/components/SharePositionButton";
import { findBoat } from "@/chart/myLocation";
import { positionState, useRecentFix } from "@/map/position";
import { useUnits } from "@/preferences";
import { useBoat } from "@/preferences/boat";
import { useCompass } from "@/preferences/compass";
import type { Fix } from "@/services/location";
import { createLog } from "@/services/log";
import { useNow } from "@/services/useNow";
import { useStore } from "@/services/useStore";
import { Card, Divider } from "@/ui/Card";
import { Notice } from "@/ui/Notice";
import { Screen } from "@/ui/Screen";
import { MAX_TEXT_SCALE, Text } from "@/ui/Text";
import { useIsNarrow } from "@/ui/theme";
import { formatAge } from "@core/time";
import { wordBoat, wordHarborRange, wordPosition } from "@core/trips/helm/radioCall";
import { View } from "react-native";

const log = createLog("helm/components/PositionSheet");

/** The boat's position, worded to be read out on channel 16. */
export function PositionSheet() {
  const fix = useStore(positionState, (state) => state.fix);
  const boat = useBoat();
  return (
    <Screen
      kind="sheet"
      title="Channel 16"
      actions={fix && <SharePositionButton point={fix} name={boat?.name} />}
    >
      <Text variant="small" color="muted">
        If life or the boat is in danger, begin with “Mayday, Mayday, Mayday”. For other urgent
        trouble, say “Pan-pan” three times.
      </Text>
      <Card>
        <Text variant="bodyStrong">{wordBoat(boat, useUnits())}</Text>
        <Divider />
        {fix ? (
          <SpokenPosition fix={fix} />
        ) : (
          <Notice
            tone="caution"
            lead="No position."
            action={{ label: "Find the boat", onPress: () => void findBoat().catch(log.warn) }}
          >
            Read it from your plotter or radio, or say where you left from and which way you ran.
          </Notice>
        )}
      </Card>
      <Card title="Then say">
        <Text>What is wrong, and the help that you need.</Text>
        <Text>How many people are aboard.</Text>
        <Text>{boat?.name ? "The boat’s color." : "The boat’s name, length and color."}</Text>
        <Text>“Over.” Listen, and repeat if no one answers.</Text>
      </Card>
    </Screen>
  );
}

function SpokenPosition({ fix }: { fix: Fix }) {
  const isRecent = useRecentFix() !== null;
  const age = formatAge(useNow() - fix.time);
  const size = { fontSize: useIsNarrow() ? 34 : 44, lineHeight: 52 };
  return (
    <>
      {!isRecent && (
        <Notice tone="caution" lead={`No GPS for ${age}.`}>
          Use your plotter’s position if you can.
        </Notice>
      )}
      <Text variant="bodyStrong">{isRecent ? "My position is" : `My position ${age} ago was`}</Text>
      {wordPosition(fix).map(({ written, spoken }, index) => (
        <View key={index}>
          <Text
            selectable
            variant="figure"
            maxFontSizeMultiplier={MAX_TEXT_SCALE.floating}
            style={size}
          >
            {written}
          </Text>
          <Text>{spoken}</Text>
        </View>
      ))}
      <Divider />
      <Text variant="bodyStrong">{wordHarborRange(fix, useCompass())}</Text>
    </>
  );
}
