import { IconBadge, type IconBadgeProps } from "@/ui/IconBadge";
import { layout, Row } from "@/ui/Row";
import { Text } from "@/ui/Text";
import { RADIUS, SPACE, themedStyles, useIsCramped, usePalette } from "@/ui/theme";
import { Touchable } from "@/ui/Touchable";
import type { SyncMarks } from "@core/sync";
import { View } from "react-native";
import { SyncBadge } from "./SyncBadge";

/** A row's check box, while its list is selecting. */
export interface CheckBox {
  isChecked: boolean;
  onPress(): void;
}

export function useCheckBadge(isChecked = false): IconBadgeProps {
  const { accent } = usePalette();
  return isChecked ? { icon: "check", ink: "onAccent", fill: accent } : { icon: "circle-outline" };
}

interface Props {
  record: SyncMarks;
  title: string;
  facts: string;
  badge: IconBadgeProps;
  /** The first and last rows have rounded corners, so that a list looks like one card. */
  isFirst: boolean;
  isLast: boolean;
  /** Takes the place of the badge and of `onPress`. */
  checkBox?: CheckBox;
  onPress(): void;
}

export function RecordRow({
  record,
  title,
  facts,
  badge,
  isFirst,
  isLast,
  checkBox,
  onPress,
}: Props) {
  const checkBadge = useCheckBadge(checkBox?.isChecked);
  const styles = useStyles();
  const lines = useIsCramped() ? 4 : 2;
  return (
    <Touchable
      style={[styles.row, isFirst && styles.first, isLast && styles.last]}
      role={checkBox ? "checkbox" : "button"}
      aria-checked={checkBox?.isChecked}
      onPress={checkBox?.onPress ?? onPress}
    >
      <IconBadge {...(checkBox ? checkBadge : badge)} />
      <View style={[styles.words, !isLast && styles.divided]}>
        <Row>
          <Text variant="bodyStrong" numberOfLines={lines} style={layout.fill}>
            {title}
          </Text>
          <SyncBadge record={record} quiet />
        </Row>
        <Text variant="small" color="muted" numberOfLines={lines}>
          {facts}
        </Text>
        {record.rejection !== undefined && (
          <Text variant="small" color="danger">
            {record.rejection}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.md,
    paddingHorizontal: 14,
    backgroundColor: palette.surface,
  },
  first: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  last: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
  words: { flex: 1, paddingVertical: SPACE.md },
  divided: { borderBottomWidth: 1, borderBottomColor: palette.line },
}));
