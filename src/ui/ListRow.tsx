import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Icon, type IconName } from "./Icon";
import type { ColorRole } from "./palettes";
import { layout } from "./Row";
import { Text } from "./Text";
import { SPACE, TOUCH } from "./theme";
import { Touchable, type TouchableProps } from "./Touchable";

interface Props extends Pick<TouchableProps, "role" | "aria-checked" | "aria-label"> {
  title: string;
  detail?: string;
  color?: ColorRole;
  icon?: IconName;
  leading?: ReactNode;
  /** A chevron by default, on a row that can be pressed. */
  trailing?: ReactNode;
  onPress?(): void;
}

export function ListRow({
  title,
  detail,
  color,
  icon,
  leading,
  trailing,
  onPress,
  ...access
}: Props) {
  const content = (
    <>
      {leading}
      {icon && <Icon name={icon} color={color ?? "accent"} />}
      <View style={layout.fill}>
        <Text color={color} numberOfLines={2}>
          {title}
        </Text>
        {detail !== undefined && (
          <Text variant="small" color="muted">
            {detail}
          </Text>
        )}
      </View>
      {trailing === undefined ? onPress && <Icon name="chevron-right" color="muted" /> : trailing}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable style={styles.row} onPress={onPress} {...access}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.md,
    minHeight: TOUCH.least,
    paddingVertical: SPACE.xs,
  },
});
