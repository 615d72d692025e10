import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import type { ColorRole } from "./palettes";
import { usePalette } from "./theme";

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface Props {
  name: IconName;
  color?: ColorRole;
  size?: number;
}

/** An icon that screen readers skip. Its parent must carry the accessible name. */
export function Icon({ name, color = "text", size = 24 }: Props) {
  return <MaterialCommunityIcons name={name} size={size} color={usePalette()[color]} aria-hidden />;
}
