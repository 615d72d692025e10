import type { Legend } from "@/layers/legend";
import { OriginNote } from "@/layers/legend/OriginNote";
import { layout, Row } from "@/ui/Row";
import { Text } from "@/ui/Text";
import { SPACE, useIsNarrow } from "@/ui/theme";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { RampBar } from "./RampBar";

interface Props {
  legend: Legend;
  /** A key to the layer's marks, shown beside the title. */
  symbol: ReactNode;
  isCompact: boolean;
}

/** One layer's legend: two lines, or one without the source when several layers share the card. */
export function LegendRow({ legend, symbol, isCompact }: Props) {
  const { title, shortTitle, origin, ramp, low, middle, high } = legend;
  const isNarrow = useIsNarrow();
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
        <Row gap="xs" style={styles.shortTitle}>
          <Text variant="smallStrong" numberOfLines={1} style={layout.shrink}>
            {shortTitle}
          </Text>
          {symbol}
        </Row>
        {scale}
        <OriginNote origin={origin} isCompact />
      </Row>
    );
  }
  return (
    <View role="group" aria-label={title} style={styles.legend}>
      <Row spread wrap style={styles.heading}>
        <Row gap="xs" style={layout.shrink}>
          <Text variant="smallStrong" style={layout.shrink}>
            {isNarrow ? shortTitle : title}
          </Text>
          {symbol}
        </Row>
        <OriginNote origin={origin} isCompact={false} />
      </Row>
      {scale && <Row>{scale}</Row>}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { gap: SPACE.xs },
  heading: { rowGap: 0 },
  shortTitle: { minWidth: 88, flexShrink: 1 },
});
