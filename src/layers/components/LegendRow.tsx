import type { Legend } from "@/layers/legend";
import { layout, Row } from "@/ui/Row";
import { Text } from "@/ui/Text";
import { SPACE } from "@/ui/theme";
import { StyleSheet, View } from "react-native";
import { OriginNote } from "./OriginNote";
import { RampBar } from "./RampBar";

/** One layer's legend: two lines, or one without the source when several layers share the card. */
export function LegendRow({ legend, isCompact }: { legend: Legend; isCompact: boolean }) {
  const { title, shortTitle, origin, ramp, low, middle, high } = legend;
  const scale = origin && (
    <>
      <Text variant="smallFigure">{low}</Text>
      {middle === undefined || isCompact ? (
        <RampBar stops={ramp} part="whole" />
      ) : (
        <>
          <RampBar stops={ramp} part="lower" />
          <Text variant="smallFigure">{middle}</Text>
          <RampBar stops={ramp} part="upper" />
        </>
      )}
      <Text variant="smallFigure">{high}</Text>
    </>
  );
  if (isCompact) {
    return (
      <Row role="group" aria-label={title} gap="xs" spread>
        <Text variant="smallStrong" numberOfLines={1} style={styles.shortTitle}>
          {shortTitle}
        </Text>
        {scale}
        <OriginNote origin={origin} isCompact />
      </Row>
    );
  }
  return (
    <View role="group" aria-label={title} style={styles.legend}>
      <Row spread wrap style={styles.heading}>
        <Text variant="smallStrong" style={layout.shrink}>
          {title}
        </Text>
        <OriginNote origin={origin} isCompact={false} />
      </Row>
      {scale && <Row>{scale}</Row>}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { gap: SPACE.xs },
  heading: { rowGap: 0 },
  shortTitle: { width: 88, flexShrink: 1 },
});
