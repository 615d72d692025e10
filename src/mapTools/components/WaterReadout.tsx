import { MapStatus } from "@/map/components/MapStatus";
import { closePanel, useOpenPanel } from "@/map/panels";
import { usePlainTaps } from "@/map/taps";
import { useWaterSamples } from "@/mapTools/hooks/useWaterSamples";
import { closeReadout, openReadout, type ReadoutPoint, useReadoutPoint } from "@/mapTools/readout";
import { useServedRegionIds } from "@/ocean";
import { useCompass } from "@/preferences/compass";
import { useVantageOn } from "@/preferences/vantage";
import { POINT_PANEL, selectPoint } from "@/scoring/selectedPoint";
import { GoButton } from "@/steering/components/GoButton";
import { CloseButton } from "@/ui/Button";
import { layout, Row } from "@/ui/Row";
import { Text } from "@/ui/Text";
import { SPACE, TOUCH } from "@/ui/theme";
import { Touchable } from "@/ui/Touchable";
import { isAtSea } from "@core/chart";
import { formatPosition, formatRangeAndBearing } from "@core/format/navigation";
import { absenceAt, describeAbsence } from "@core/ocean/layers";
import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import { WaterValues } from "./WaterValues";

/**
 * The card that reads out the water under a plain tap. It is a banner and not a panel, so that a
 * stray tap never hides Log catch.
 */
export function WaterReadout() {
  const point = useReadoutPoint();
  const panel = useOpenPanel();
  usePlainTaps((tapped) => {
    if (!isAtSea(tapped)) return closeReadout();
    if (panel === POINT_PANEL) closePanel();
    openReadout(tapped);
  });
  useEffect(() => {
    if (panel !== null) closeReadout();
  }, [panel]);
  // The key keeps one point's figures from showing while the next one's load.
  return (
    point && (
      <MapStatus isPinned isWhole name="Water readout" icon="thermometer-water" tone="plain">
        <ReadoutCard key={`${point.lat} ${point.lon}`} point={point} />
      </MapStatus>
    )
  );
}

function ReadoutCard({ point }: { point: ReadoutPoint }) {
  const from = useVantageOn(point);
  const way = formatRangeAndBearing(from, point, useCompass());
  const { data, isError } = useWaterSamples(point);
  const isWater = isAtSea(point);
  const progress = isError ? "The water could not be read." : "Reading the water…";
  const absence = absenceAt("sst", point, useServedRegionIds());
  const note = absence ? describeAbsence("sst", absence).sentence : progress;
  return (
    <Row gap="xs" style={styles.card}>
      <Touchable
        accessibilityHint="Opens the FishScore and every value here"
        style={layout.fill}
        onPress={() => selectPoint(point)}
      >
        {point.name !== undefined && (
          <Text variant="bodyStrong" numberOfLines={1}>
            {point.name}
          </Text>
        )}
        {point.isModelLabelled && (
          <Text variant="small" color="muted">
            Approximate: placed by AI
          </Text>
        )}
        {isWater && !absence && data ? (
          <WaterValues samples={data} />
        ) : (
          <Text>{isWater ? note : "On land"}</Text>
        )}
        <Text variant="small">{`${way} from ${from.name}`}</Text>
      </Touchable>
      <View style={styles.buttons}>
        <CloseButton label="Close readout" onPress={closeReadout} />
        {isWater && (
          <GoButton
            target={{ ...point, name: point.name ?? formatPosition(point) }}
            style={styles.go}
          />
        )}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { width: 264, maxWidth: "100%" },
  buttons: { alignSelf: "stretch", justifyContent: "space-between", marginRight: -SPACE.xs },
  go: { minWidth: TOUCH.least, minHeight: TOUCH.least, paddingHorizontal: 0 },
});
