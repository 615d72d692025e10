import { StyleSheet, View } from "react-native";
import { Icon, type IconName } from "./Icon";
import type { ColorRole } from "./palettes";
import { RADIUS, usePalette } from "./theme";

const SIZES = {
  small: { disk: 38, icon: 22 },
  medium: { disk: 52, icon: 28 },
  large: { disk: 80, icon: 40 },
};

export interface IconBadgeProps {
  icon: IconName;
  size?: keyof typeof SIZES;
  ink?: ColorRole;
  fill?: string;
}

/** An icon on a disk. */
export function IconBadge({ icon, size = "small", ink = "accent", fill }: IconBadgeProps) {
  const { accentSoft } = usePalette();
  const { disk } = SIZES[size];
  return (
    <View style={[styles.disk, { width: disk, height: disk, backgroundColor: fill ?? accentSoft }]}>
      <Icon name={icon} color={ink} size={SIZES[size].icon} />
    </View>
  );
}

const styles = StyleSheet.create({
  disk: { alignItems: "center", justifyContent: "center", borderRadius: RADIUS.round },
});
