import { useUnits } from "@/account/preferences";
import { factsOf, headingOf, hrefOf } from "@/logbook/looks";
import { SyncBadge } from "@/sync/components/SyncBadge";
import { Icon } from "@/ui/Icon";
import { layout, Row } from "@/ui/Row";
import { Text } from "@/ui/Text";
import { RADIUS, SPACE, themedStyles } from "@/ui/theme";
import { Touchable } from "@/ui/Touchable";
import type { LogEntry } from "@core/logbook";
import { formatClock } from "@core/time";
import { router } from "expo-router";
import { View } from "react-native";

interface Props {
  entry: LogEntry;
  /** A day's rows join into one card. */
  isFirst: boolean;
  isLast: boolean;
}

export function LogRow({ entry, isFirst, isLast }: Props) {
  const styles = useStyles();
  const { title, icon } = headingOf(entry);
  const facts = [formatClock(entry.time, entry.zone), ...factsOf(entry, useUnits())];
  const isCatch = entry.kind === "catches";

  return (
    <Touchable
      style={[styles.row, isFirst && styles.first, isLast && styles.last]}
      onPress={() => router.navigate(hrefOf(entry))}
    >
      <View style={[styles.badge, isCatch && styles.catchBadge]}>
        <Icon name={icon} color={isCatch ? "onStrong" : "accent"} size={22} />
      </View>
      <View style={[styles.words, !isLast && styles.divided]}>
        <Row>
          <Text variant="bodyStrong" numberOfLines={2} style={layout.fill}>
            {title}
          </Text>
          <SyncBadge record={entry.record} quiet />
        </Row>
        <Text variant="small" color="muted" numberOfLines={2}>
          {facts.filter(Boolean).join(" · ")}
        </Text>
        {entry.record.rejection !== undefined && (
          <Text variant="small" color="danger">
            {entry.record.rejection}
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
  badge: {
    width: 40,
    height: 40,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.round,
    backgroundColor: palette.accentSoft,
  },
  catchBadge: { backgroundColor: palette.strong },
  words: { flex: 1, paddingVertical: SPACE.md },
  divided: { borderBottomWidth: 1, borderBottomColor: palette.line },
}));
