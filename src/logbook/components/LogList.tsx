import { ListCell } from "@/ui/List";
import { Row } from "@/ui/Row";
import { Text } from "@/ui/Text";
import { SPACE } from "@/ui/theme";
import { usePaging } from "@/ui/usePaging";
import { formatDay } from "@core/format/typedTime";
import { groupByDay, type LogDay, type LogEntry } from "@core/logbook";
import { FlashList, type FlashListProps } from "@shopify/flash-list";
import { type ComponentProps, useMemo } from "react";
import { StyleSheet } from "react-native";
import { LogRow } from "./LogRow";

type Item = LogDay | ComponentProps<typeof LogRow>;

type Props = { entries: readonly LogEntry[] } & Pick<
  FlashListProps<Item>,
  "ListHeaderComponent" | "ListEmptyComponent" | "refreshing" | "onRefresh"
>;

/** Entries under a heading for each day. */
export function LogList({ entries, ...listProps }: Props) {
  const items = useMemo(() => groupByDay(entries).flatMap(itemsOf), [entries]);
  const paging = usePaging(items);
  return (
    <FlashList
      {...paging}
      CellRendererComponent={ListCell}
      keyExtractor={(item) => ("entry" in item ? item.entry.record.id : item.day)}
      getItemType={(item) => ("entry" in item ? "entry" : "day")}
      renderItem={({ item }) => ("entry" in item ? <LogRow {...item} /> : <DayHeading {...item} />)}
      // Holding its place would leave a new catch hidden above the top.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      contentContainerStyle={styles.content}
      {...listProps}
    />
  );
}

function itemsOf(day: LogDay): Item[] {
  const last = day.entries.length - 1;
  const rows = day.entries.map((entry, index) => ({
    entry,
    isFirst: index === 0,
    isLast: index === last,
  }));
  return [day, ...rows];
}

function DayHeading({ day, fishCount }: LogDay) {
  return (
    <Row spread wrap style={styles.heading}>
      <Text variant="smallStrong" role="heading">
        {formatDay(day, "cccc, LLL d, yyyy")}
      </Text>
      {fishCount > 0 && <Text variant="small" color="muted">{`${fishCount} fish`}</Text>}
    </Row>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: SPACE.lg },
  heading: { paddingTop: SPACE.lg, paddingBottom: SPACE.sm, paddingHorizontal: SPACE.xs },
});
