import type { Preview } from "@/billing/previews";
import { COAST, MATCHED_SPOT, outlinerOf, SCENE } from "@/billing/previews/scenes";
import { type BreakLayerId, useBreakColors } from "@/layers/hooks/useBreaks";
import { CHART_BRIGHTNESS } from "@/ui/palettes";
import { useChartInks, usePalette, useThemeName } from "@/ui/theme";
import { type Color, mixColors, parseColor, shadesOf } from "@core/render/raster/colors";
import { rgb } from "d3-color";
import { range } from "es-toolkit/math";
import { useMemo } from "react";
import { Circle, G, Path, Rect, Svg } from "react-native-svg";

const SHADES = 22;

/** A small picture of a Pro layer off a made-up coast. */
export function PreviewPicture({ scene, ramp, mark }: Preview) {
  const { sea, land, shore } = usePalette();
  const { light, dark } = useChartInks();
  const brightness = CHART_BRIGHTNESS[useThemeName()];
  const outlineAt = useMemo(() => outlinerOf(scene), [scene]);
  const bands = useMemo(() => range(SHADES).map((shade) => outlineAt(shade / SHADES)), [outlineAt]);
  const linesOf = (count: number) =>
    range(count)
      .map((line) => outlineAt((line + 0.5) / count))
      .join("");

  // Each band covers the ones below it, so a wash is mixed with the sea beforehand.
  const fills = shadesOf(ramp, SHADES).map(([red, green, blue, alpha]) => {
    const dimmed: Color = [red * brightness, green * brightness, blue * brightness, 1];
    return rgb(...mixColors(parseColor(sea), dimmed, alpha)).formatHex();
  });

  return (
    <Svg aria-hidden {...SCENE}>
      <Rect {...SCENE} fill={fills[0]} />
      {bands.map((outline, shade) => (
        <Path key={shade} d={outline} fill={fills[shade]} fillRule="evenodd" />
      ))}
      <G fill="none" strokeLinecap="round">
        {(mark === "temperatureBreaks" || mark === "colorBreaks") && (
          <BreakLine layerId={mark} outline={outlineAt(0.5)} />
        )}
        {mark === "contours" && <Path d={linesOf(8)} stroke={dark} strokeOpacity={0.45} />}
        {mark === "flow" && (
          <Path d={linesOf(10)} stroke={light} strokeWidth={1.5} strokeDasharray={[11, 8, 5, 10]} />
        )}
        {mark === "reference" && (
          <Circle
            cx={MATCHED_SPOT.x}
            cy={MATCHED_SPOT.y}
            r={7}
            fill={dark}
            stroke={light}
            strokeWidth={2.5}
          />
        )}
      </G>
      <Path d={COAST} fill={land} stroke={shore} strokeWidth={0.75} />
    </Svg>
  );
}

function BreakLine({ layerId, outline }: { layerId: BreakLayerId; outline: string }) {
  const { line, casing } = useBreakColors(layerId);
  return (
    <>
      <Path d={outline} stroke={casing} strokeWidth={3.5} strokeOpacity={0.5} />
      <Path d={outline} stroke={line} strokeWidth={2} />
    </>
  );
}
