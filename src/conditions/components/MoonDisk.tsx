import { usePalette, useThemeName } from "@/ui/theme";
import type { MoonPhase } from "@core/almanac";
import { Circle, Path, Svg } from "react-native-svg";

const SIZE = 38;

/** The moon as it looks from the northern hemisphere. */
export function MoonDisk({ lit, isWaxing }: MoonPhase) {
  const { text, background, outline } = usePalette();
  const [dark, light] = useThemeName() === "day" ? [text, background] : [background, text];
  // Down the lit limb, and back up the terminator: half an ellipse that bulges toward the smaller part.
  const limb = `A 1 1 0 0 ${Number(isWaxing)} 0 1`;
  const terminator = `A ${Math.abs(2 * lit - 1).toFixed(3)} 1 0 0 ${Number(isWaxing === lit > 0.5)} 0 -1`;
  return (
    <Svg width={SIZE} height={SIZE} viewBox="-1.05 -1.05 2.1 2.1" aria-hidden>
      <Circle r={1} fill={dark} />
      <Path d={`M 0 -1 ${limb} ${terminator}`} fill={light} />
      <Circle r={1} fill="none" stroke={outline} strokeWidth={0.06} />
    </Svg>
  );
}
