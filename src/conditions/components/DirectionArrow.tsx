import type { ColorRole } from "@/ui/palettes";
import { usePalette } from "@/ui/theme";
import { Path } from "react-native-svg";

/** A dart around the origin that points down the screen, as a north wind blows. */
const DART = "M 0 6.5 L 4.5 -5.5 L 0 -3 L -4.5 -5.5 Z";

interface Props {
  x: number;
  y: number;
  /** The bearing that the wind or the waves come from. A gap draws nothing. */
  from: number | null;
  color: ColorRole;
}

/** An arrow inside a drawing that points where wind or waves are going, with north up. */
export function DirectionArrow({ x, y, from, color }: Props) {
  const fill = usePalette()[color];
  if (from === null) return null;
  return (
    <Path d={DART} fill={fill} transform={`translate(${x} ${y}) rotate(${Math.round(from)})`} />
  );
}
