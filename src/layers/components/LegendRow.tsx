import type { Legend } from "@/layers/legend";
import { layout, Row } from "@/ui/Row";
import { Text } from "@/ui/Text";
import { SPACE } from "@/ui/theme";
import { StyleSheet, View } from "react-native";
import { OriginNote } from "./OriginNote";
import { Ramp } from "./Ramp";

/** One layer's legend: two lines, or one without the source when several layers share the card. */
export function LegendRow({ legend, isCompact }: { legend: Legend; isCompact: boolean }) {
  const { title, origin, ramp, low, high } = legend;
  const scale = origin && (
    <>
      <Text variant="smallFigure">{low}</Text>
      <Ramp stops={ramp} />
      <Text variant="smallFigure">{high}</Text>
    </>
  );
  return (
    <View role="group" aria-label={title} style={styles.legend}>
      <Row spread wrap={!isCompact} style={styles.heading}>
        <Text variant="smallStrong" numberOfLines={1} style={layout.shrink}>
          {title}
        </Text>
        {isCompact && scale}
        <OriginNote origin={origin} isCompact={isCompact} />
      </Row>
      {!isCompact && scale && <Row>{scale}</Row>}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { gap: SPACE.xs },
  heading: { rowGap: 0 },
});
