import { drawSeam, PICTURE_SIZE } from "@/account/seamPicture";
import { CHART_BRIGHTNESS, PALETTES } from "@/ui/palettes";
import { useThemeName } from "@/ui/theme";
import { useMemo } from "react";
import { StyleSheet } from "react-native";
import { G, Path, Rect, Svg } from "react-native-svg";

const { surface: FOAM, text: CABIN } = PALETTES.day;

const HULL = "M0-17C6-10 7-2 6 13H-6C-7-2-6-10 0-17Z";
const WAKE = "M-5 12Q-6 50 2 92M5 12Q14 48 36 84";
const BIRD = "M-8-1Q-3-5 0 1Q3-5 8-1";
const BIRDS = [
  "translate(222 148) rotate(14)",
  "translate(196 168) scale(0.8)",
  "translate(226 122) scale(0.65)",
];

/**
 * The Welcome page's illustration: a boat trolling where blue water meets green. It fills its
 * parent.
 */
export function SeamPicture() {
  const { deep, bands, seam } = useMemo(() => drawSeam(), []);
  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox={`0 0 ${PICTURE_SIZE} ${PICTURE_SIZE}`}
      preserveAspectRatio="xMidYMid slice"
      style={[StyleSheet.absoluteFill, { opacity: CHART_BRIGHTNESS[useThemeName()] }]}
    >
      <Rect width={PICTURE_SIZE} height={PICTURE_SIZE} fill={deep} />
      {bands.map(({ outline, color }) => (
        <Path key={color} d={outline} fill={color} />
      ))}
      <G fill="none" stroke={FOAM} strokeWidth={2} strokeLinecap="round" strokeLinejoin="round">
        <Path d={seam} />
        {BIRDS.map((place) => (
          <Path key={place} d={BIRD} transform={place} />
        ))}
      </G>
      <G transform="translate(170 246) rotate(-4)">
        <Path
          d={WAKE}
          fill="none"
          stroke={FOAM}
          strokeWidth={2}
          strokeLinecap="round"
          opacity={0.45}
        />
        <Path d={HULL} fill={FOAM} />
        <Rect x={-3.5} y={-5} width={7} height={8} rx={2} fill={CABIN} />
      </G>
    </Svg>
  );
}
