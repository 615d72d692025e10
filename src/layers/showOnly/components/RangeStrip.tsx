import { describeLimitRange, limitEnds, type LimitedQuantity, stopsOf } from "@/layers/limits";
import { useUnits } from "@/preferences";
import { layout, Row } from "@/ui/Row";
import { MAX_TEXT_SCALE, Text } from "@/ui/Text";
import { RADIUS, SPACE, themedStyles } from "@/ui/theme";
import { Touchable } from "@/ui/Touchable";
import { displayUnit } from "@core/format/units";
import type { ValueRange } from "@core/render/raster";
import { useEffect, useRef, useState } from "react";
import { ScrollView, View } from "react-native";

const STOP_WIDTH = { temperatureC: 44, depthM: 47 };

interface Props {
  title: string;
  quantity: LimitedQuantity;
  range: ValueRange | null;
  /** The stored value that the strip is scrolled to while it has no range. */
  opensAt: number;
  onChange(range: ValueRange | null): void;
}

/** A row of values in which two taps, one on each end, set a range. */
export function RangeStrip({ title, quantity, range, opensAt, onChange }: Props) {
  const styles = useStyles();
  const units = useUnits();
  const strip = useRef<ScrollView>(null);
  const [firstEnd, setFirstEnd] = useState<number | null>(null);
  const { fromStored, toStored, symbol } = displayUnit(quantity, units);
  const stops = stopsOf(quantity, units);
  const width = STOP_WIDTH[quantity];
  const ends = range && limitEnds(range, quantity, units);

  const start = ends?.[0] ?? fromStored(opensAt);
  const offset = width * Math.max(0, stops.filter((stop) => stop <= start).length - 1.5);
  const scroll = () => strip.current?.scrollTo({ x: offset, animated: false });
  useEffect(() => void strip.current?.scrollTo({ x: offset }), [offset]);

  function pickEnd(stop: number) {
    setFirstEnd(firstEnd === null ? stop : null);
    if (firstEnd === null || firstEnd === stop) return;
    onChange({ low: toStored(Math.min(firstEnd, stop)), high: toStored(Math.max(firstEnd, stop)) });
  }

  function clearRange() {
    setFirstEnd(null);
    onChange(null);
  }

  const stopButton = (text: string, label: string, isChosen: boolean, onPress: () => void) => (
    <Touchable
      key={text}
      role="checkbox"
      aria-label={label}
      aria-checked={isChosen}
      style={[layout.target, { width }, isChosen && styles.chosen]}
      onPress={onPress}
    >
      <Text
        variant="smallStrong"
        color={isChosen ? "onAccent" : "accent"}
        maxFontSizeMultiplier={MAX_TEXT_SCALE.floating}
      >
        {text}
      </Text>
    </Touchable>
  );
  const isInside = (stop: number) =>
    firstEnd === null ? ends !== null && stop >= ends[0] && stop <= ends[1] : stop === firstEnd;
  const summary = range
    ? describeLimitRange(range, quantity, units)
    : `Tap both ends, in ${symbol}`;

  return (
    <View role="group" aria-label={title} style={styles.group}>
      <Row spread wrap>
        <Text variant="smallStrong">{title}</Text>
        <Text aria-live="polite" variant="small" color="muted">
          {firstEnd === null ? summary : "Now tap the other end"}
        </Text>
      </Row>
      <Row>
        <View style={styles.track}>
          {stopButton("Any", `Any ${title.toLowerCase()}`, !range && firstEnd === null, clearRange)}
        </View>
        <View style={[styles.track, layout.fill]}>
          <ScrollView
            ref={strip}
            horizontal
            showsHorizontalScrollIndicator={false}
            onContentSizeChange={scroll}
          >
            {stops.map((stop) =>
              stopButton(`${stop}`, `${stop} ${symbol}`, isInside(stop), () => pickEnd(stop)),
            )}
          </ScrollView>
        </View>
      </Row>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  group: { gap: SPACE.xs },
  track: { borderRadius: RADIUS.round, overflow: "hidden", backgroundColor: palette.accentSoft },
  chosen: { backgroundColor: palette.accent },
}));
