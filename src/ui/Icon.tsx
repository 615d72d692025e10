import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import type { ColorRole } from "./palettes";
import { usePalette } from "./theme";

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface Props {
  name: IconName;
  color?: ColorRole;
  size?: number;
}

/** Decoration: whatever holds it carries the accessible name. */
export function Icon({ name, color = "text", size = 24 }: Props) {
  return <MaterialCommunityIcons name={name} size={size} color={usePalette()[color]} aria-hidden />;
}
