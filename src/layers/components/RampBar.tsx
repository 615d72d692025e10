import type { ColorKey } from "@/layers/legend/colorKey";
import { CHART_BRIGHTNESS } from "@/ui/palettes";
import { Row } from "@/ui/Row";
import { Text } from "@/ui/Text";
import { RADIUS, themedStyles, useThemeName } from "@/ui/theme";
import { useWidth } from "@/ui/useWidth";
import { rgb } from "d3-color";
import { useId } from "react";
import { View } from "react-native";
import Svg, { Defs, LinearGradient, Rect, Stop } from "react-native-svg";

/** A generous width for one character of a figure, and the least gap between two figures. */
const FIGURE_PT = { character: 7.5, gap: 6 };
const TICK_WIDTH = 56;

/** A layer's colors, as dim as they are on the chart. Fills the free width of its row. */
export function RampBar({ ramp, isStepped }: Pick<ColorKey, "ramp" | "isStepped">) {
  const id = useId();
  const styles = useStyles();
  const brightness = CHART_BRIGHTNESS[useThemeName()];
  const stops = ramp.flatMap((color, index) =>
    // A step ends just short of the next, since stops at one offset may be put in either order.
    (isStepped
      ? [index / ramp.length, (index + 0.999) / ramp.length]
      : [index / (ramp.length - 1)]
    ).map((offset) => ({ offset, ...rgb(color) })),
  );
  return (
    <View aria-hidden style={[styles.ramp, isStepped && styles.outlined]}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={id}>
            {stops.map(({ offset, r, g, b, opacity }) => (
              <Stop
                key={offset}
                offset={offset}
                stopColor={rgb(r * brightness, g * brightness, b * brightness).formatHex()}
                stopOpacity={opacity}
              />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${id})`} />
      </Svg>
    </View>
  );
}

/** The bar over its ticks, with a figure at each end and at each tick that has room for one. */
export function TickedRampBar({ colorKey }: { colorKey: ColorKey }) {
  const styles = useStyles();
  const { width, onLayout } = useWidth();
  const labelled = ticksWithRoom(colorKey, width);
  const figure = (text: string, isEnd: boolean) => (
    <Text
      allowFontScaling={false}
      variant={isEnd ? "smallFigure" : "small"}
      color={isEnd ? "text" : "muted"}
      style={styles.figure}
    >
      {text}
    </Text>
  );
  return (
    <View style={styles.ticked} onLayout={onLayout}>
      <Row>
        <RampBar ramp={colorKey.ramp} isStepped={colorKey.isStepped} />
      </Row>
      <Row spread style={styles.figures}>
        {figure(colorKey.low, true)}
        {figure(colorKey.high, true)}
        {colorKey.ticks.map((tick) => (
          <View
            key={tick.place}
            aria-hidden
            style={[styles.tick, { left: `${100 * tick.place}%` }]}
          >
            <View style={styles.mark} />
            {labelled.includes(tick) && figure(tick.text, false)}
          </View>
        ))}
      </Row>
    </View>
  );
}

function ticksWithRoom({ low, high, ticks }: ColorKey, width: number): ColorKey["ticks"] {
  const { character, gap } = FIGURE_PT;
  let takenUpTo = low.length * character;
  return ticks.filter(({ place, text }) => {
    const [middle, half] = [place * width, (text.length * character) / 2];
    const fits =
      middle - half - gap >= takenUpTo && middle + half + gap <= width - high.length * character;
    if (fits) takenUpTo = middle + half;
    return fits;
  });
}

const useStyles = themedStyles((palette) => ({
  ramp: {
    flex: 1,
    minWidth: 28,
    height: 10,
    borderRadius: RADIUS.round,
    overflow: "hidden",
    backgroundColor: palette.sea,
  },
  outlined: { borderWidth: 1, borderColor: palette.outline },
  ticked: { flex: 1, paddingTop: 4 },
  figures: { paddingTop: 4 },
  figure: { fontSize: 12, lineHeight: 14 },
  tick: {
    position: "absolute",
    top: 0,
    width: TICK_WIDTH,
    marginLeft: -TICK_WIDTH / 2,
    alignItems: "center",
    pointerEvents: "none",
  },
  mark: { width: 1, height: 4, backgroundColor: palette.outline },
}));
