import type { ReactNode } from "react";
import { use } from "react";
import { View } from "react-native";
import { Icon, type IconName } from "./Icon";
import { IsInList } from "./List";
import type { ColorRole } from "./palettes";
import { layout } from "./Row";
import { Text } from "./Text";
import { SPACE, themedStyles, TOUCH, useIsCramped } from "./theme";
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
  const styles = useStyles();
  const isCramped = useIsCramped();
  const look = [styles.row, use(IsInList) && styles.ruled];
  const content = (
    <>
      {leading}
      {icon && !isCramped && <Icon name={icon} color={color ?? "accent"} />}
      <View style={layout.fill}>
        <Text color={color}>{title}</Text>
        {detail !== undefined && (
          <Text variant="small" color="muted">
            {detail}
          </Text>
        )}
      </View>
      {trailing === undefined ? onPress && <Icon name="chevron-right" color="muted" /> : trailing}
    </>
  );
  if (!onPress) return <View style={look}>{content}</View>;
  return (
    <Touchable style={look} onPress={onPress} {...access}>
      {content}
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.md,
    minHeight: TOUCH.least,
    paddingVertical: SPACE.xs,
  },
  ruled: {
    minHeight: TOUCH.control,
    paddingVertical: SPACE.sm,
    borderTopWidth: 1,
    borderTopColor: palette.line,
  },
}));
