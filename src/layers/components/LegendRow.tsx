import type { Legend } from "@/layers/legend";
import { OriginNote } from "@/layers/legend/OriginNote";
import { layout, Row } from "@/ui/Row";
import { Text } from "@/ui/Text";
import { useIsNarrow } from "@/ui/theme";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { RampBar, TickedRampBar } from "./RampBar";

interface Props {
  legend: Legend;
  /** Why the view has none of the layer, if none can come. */
  absence?: string;
  /** A key to the layer's marks, shown beside the title. */
  symbol: ReactNode;
  /** Buttons beside the colors, for which a compact legend has no room. */
  buttons?: ReactNode;
  isCompact: boolean;
}

/** One layer's legend: two lines, or one without the source when several layers share the card. */
export function LegendRow({ legend, absence, symbol, buttons, isCompact }: Props) {
  const { title, shortTitle, origin, ramp, isStepped, low, high } = legend;
  const isNarrow = useIsNarrow();
  if (isCompact) {
    return (
      <Row role="group" aria-label={title} gap="xs" spread>
        <Row gap="xs" style={[layout.shrink, { minWidth: isNarrow ? 48 : 88 }]}>
          <Text variant="smallStrong" numberOfLines={1} style={layout.shrink}>
            {shortTitle}
          </Text>
          {symbol}
        </Row>
        {origin && (
          <>
            <Text variant="smallFigure">{withoutName(low)}</Text>
            <RampBar ramp={ramp} isStepped={isStepped} />
            <Text variant="smallFigure">{withoutName(high)}</Text>
          </>
        )}
        <OriginNote origin={origin} isCompact otherwise={absence} />
      </Row>
    );
  }
  return (
    <View role="group" aria-label={title}>
      <Row spread wrap style={styles.heading}>
        <Row gap="xs" style={layout.shrink}>
          <Text variant="smallStrong" style={layout.shrink}>
            {isNarrow ? shortTitle : title}
          </Text>
          {symbol}
        </Row>
        <OriginNote origin={origin} isCompact={false} otherwise={absence} />
      </Row>
      <Row style={styles.colors}>
        {origin && <TickedRampBar colorKey={legend} />}
        {buttons}
      </Row>
    </View>
  );
}

/** An end of a scale without its name, for which one line has no room: "−2" of "Cold −2". */
const withoutName = (end: string) => end.replace(/^[A-Za-z]+ /, "");

const styles = StyleSheet.create({
  colors: { justifyContent: "flex-end", alignItems: "flex-end" },
  heading: { rowGap: 0 },
});
