import { useChartInks, usePalette } from "@/ui/theme";
import Svg, { Circle, G, Path } from "react-native-svg";

/** The path of a bolt, centered on the origin. */
const BOLT = "M2.5 -9.5L-6 1.5h5l-1.5 8 8.5-11h-5z";

/** A bolt's look at each age in `FADE_MINUTES`. */
const FADES = [
  { height: 25, opacity: 1 },
  { height: 21, opacity: 0.85 },
  { height: 18, opacity: 0.68 },
  { height: 15, opacity: 0.5 },
];

/** A strike, smaller and fainter with age. */
export function Bolt({ fade, opacity }: { fade: number; opacity: number }) {
  const { light, dark } = useChartInks();
  const { height } = FADES[fade];
  return (
    <Svg aria-hidden width={Math.ceil(0.6 * height)} height={height} viewBox="-7 -11.5 14 23">
      <Path
        d={BOLT}
        fill={light}
        stroke={dark}
        strokeWidth={1.4}
        strokeLinejoin="round"
        opacity={opacity * FADES[fade].opacity}
      />
    </Svg>
  );
}

/** The nearest strike, which the banner gives the range to. It does not fade with age. */
export function RingedBolt({ opacity }: { opacity: number }) {
  const { danger, dangerSoft } = usePalette();
  return (
    <Svg aria-hidden width={25} height={25} viewBox="-15 -15 30 30">
      <G opacity={opacity}>
        <Circle r={13.5} fill={dangerSoft} stroke={danger} strokeWidth={2.5} />
        <Path d={BOLT} fill={danger} />
      </G>
    </Svg>
  );
}
