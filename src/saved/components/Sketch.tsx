import { viewWith } from "@/map/framing";
import { withOpacity } from "@/ui/palettes";
import { RADIUS, usePalette } from "@/ui/theme";
import { outlinesIn } from "@core/chart/view";
import { boundsAround, type LatLon } from "@core/geo";
import { latitudeAt, mercatorY, toScreen, type Viewport } from "@core/geo/viewport";
import { linesIn } from "@core/tracks";
import { uniq } from "es-toolkit/array";
import { memo, useState } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

const HEIGHT = 170;
const PADDING = 18;
/** In degrees of longitude per point: about a mile across. */
const CLOSEST_SCALE = 0.00008;

const LABELS = {
  track: "Drawing of the track",
  zone: "Drawing of the zone",
  dots: "Drawing of where the marks lie",
};

interface Props {
  shape: keyof typeof LABELS;
  points: readonly LatLon[];
  color: string;
}

/** A small chart, from the bundled coast and contours, around a shape. */
export const Sketch = memo(function Sketch(props: Props) {
  const [width, setWidth] = useState(0);
  const { sea, line } = usePalette();
  return (
    <View
      accessible
      role="img"
      aria-label={LABELS[props.shape]}
      style={[styles.frame, { backgroundColor: sea, borderColor: line }]}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 2 * PADDING && <SketchSvg {...props} view={viewAround(props.points, width)} />}
    </View>
  );
});

function SketchSvg({ shape, points, color, view }: Props & { view: Viewport }) {
  const { land, shore, contour, halo, good } = usePalette();
  function spot(point: LatLon, digits = 1) {
    const { x, y } = toScreen(view, point);
    return `${x.toFixed(digits)} ${y.toFixed(digits)}`;
  }
  const path = (lines: (readonly LatLon[])[]) =>
    lines.map((line) => `M${line.map((point) => spot(point)).join("L")}`).join("");
  const outlines = outlinesIn(view);
  const chart = (isLand: boolean) =>
    path(outlines.filter(({ fathoms }) => (fathoms === null) === isLand).map((one) => one.points));
  // A line of no length, with round ends, is a dot.
  function dots(at: readonly LatLon[], ink: string, size: number) {
    const d = uniq(at.map((point) => `M${spot(point, 0)}h0.01`)).join("");
    return [halo, ink].map((stroke, index) => (
      <Path
        key={index}
        d={d}
        stroke={stroke}
        strokeWidth={size - 3 * index}
        strokeLinecap="round"
      />
    ));
  }

  return (
    <Svg width={view.width} height={view.height} fill="none" strokeLinejoin="round">
      <Path d={chart(false)} stroke={contour} strokeWidth={0.5} />
      <Path d={chart(true)} fill={land} stroke={shore} strokeWidth={0.75} />
      {shape === "zone" && (
        <Path
          d={`${path([points])}Z`}
          fill={withOpacity(color, 0.2)}
          stroke={color}
          strokeWidth={2.5}
        />
      )}
      {shape === "dots" && dots(points, color, 11)}
      {shape === "track" && (
        <>
          <Path
            d={path(linesIn(points, view))}
            stroke={color}
            strokeWidth={2.5}
            strokeLinecap="round"
          />
          {dots(points.slice(-1), color, 13)}
          {dots(points.slice(0, 1), good, 13)}
        </>
      )}
    </Svg>
  );
}

function viewAround(points: readonly LatLon[], width: number): Viewport {
  const { south, west, north, east } = boundsAround(points);
  const [bottom, top] = [mercatorY(south), mercatorY(north)];
  const scale = Math.max(
    (east - west) / (width - 2 * PADDING),
    (top - bottom) / (HEIGHT - 2 * PADDING),
    CLOSEST_SCALE,
  );
  const middle = { lat: latitudeAt((bottom + top) / 2), lon: (west + east) / 2 };
  const size = { width, height: HEIGHT };
  return { ...size, bounds: viewWith(middle, { x: 0.5, y: 0.5 }, scale, size) };
}

const styles = StyleSheet.create({
  frame: { height: HEIGHT, borderWidth: 1, borderRadius: RADIUS.field, overflow: "hidden" },
});
