import { useChartInks } from "@/ui/chartInks";
import { usePalette } from "@/ui/theme";
import Svg, { Circle, Path } from "react-native-svg";

const BOLT = "M14.5 2.5 6 13.5h5l-1.5 8 8.5-11h-5z";

/** One for each of `FADE_MINUTES`. */
const FADES = [
  { size: 26, opacity: 1 },
  { size: 22, opacity: 0.85 },
  { size: 18, opacity: 0.65 },
  { size: 15, opacity: 0.45 },
];
const NEAREST_SIZE = 30;

interface Props {
  fade: number;
  opacity?: number;
  /** Sets it on a disc, which keeps its strength however old the strike is. */
  isNearest?: boolean;
}

/** A strike, smaller and fainter with age. */
export function Bolt({ fade, opacity = 1, isNearest }: Props) {
  const { light, dark } = useChartInks();
  const { danger } = usePalette();
  const size = isNearest ? NEAREST_SIZE : FADES[fade].size;
  return (
    <Svg aria-hidden width={size} height={size} viewBox={isNearest ? "-3 -3 30 30" : "0 0 24 24"}>
      {isNearest && (
        <Circle
          cx={12}
          cy={12}
          r={13.5}
          fill={danger}
          stroke={light}
          strokeWidth={2}
          opacity={opacity}
        />
      )}
      <Path
        d={BOLT}
        fill={light}
        stroke={dark}
        strokeWidth={1.5}
        strokeLinejoin="round"
        opacity={opacity * (isNearest ? 1 : FADES[fade].opacity)}
      />
    </Svg>
  );
}
