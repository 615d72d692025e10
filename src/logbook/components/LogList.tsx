import { canSelect, type Selection } from "@/saved/hooks/useSelection";
import { useNow } from "@/services/useNow";
import { ListCell } from "@/ui/List";
import { SPACE } from "@/ui/theme";
import { usePaging } from "@/ui/usePaging";
import { groupByDay, type LogDay, type LogEntry } from "@core/logbook";
import { HOUR_MS, startOfHour } from "@core/time";
import { FlashList, type FlashListProps } from "@shopify/flash-list";
import { useMemo, useState } from "react";
import { StyleSheet } from "react-native";
import { DayRow } from "./DayRow";
import { LogRow } from "./LogRow";

/** How long after its last entry a day is still listed open, for the details that it lacks. */
const FRESH_MS = 12 * HOUR_MS;

type Item = { group: LogDay; isOpen: boolean } | { entry: LogEntry; isLast: boolean };

interface Props extends Pick<
  FlashListProps<Item>,
  "ListHeaderComponent" | "ListEmptyComponent" | "refreshing" | "onRefresh"
> {
  entries: readonly LogEntry[];
  /** Whether every day starts open, as when records are being looked for. */
  opensAll?: boolean;
  selection?: Selection;
}

/** A row for each day, which opens to its entries. */
export function LogList({ entries, opensAll = false, selection, ...listProps }: Props) {
  const [choices, setChoices] = useState({ opensAll, byDay: {} as Record<string, boolean> });
  if (choices.opensAll !== opensAll) setChoices({ opensAll, byDay: {} });
  const freshFrom = startOfHour(useNow()) - FRESH_MS;
  const days = useMemo(() => groupByDay(entries), [entries]);
  const items = useMemo(
    () =>
      days.flatMap((group) => {
        const startsOpen = opensAll || days.length === 1 || group.entries[0].time >= freshFrom;
        return itemsOf(group, choices.byDay[group.day] ?? startsOpen);
      }),
    [days, choices, opensAll, freshFrom],
  );
  const paging = usePaging(items);

  /** The check box that stands for some entries, while the list is selecting. */
  function checkBoxOf(members: readonly LogEntry[]) {
    const checked = selection?.ids;
    if (!checked) return undefined;
    const ids = members.filter(canSelect).map(({ record }) => record.id);
    if (ids.length === 0) return undefined;
    return {
      isChecked: ids.every((id) => checked.has(id)),
      onPress: () => selection.toggle(...ids),
    };
  }

  function renderItem({ item }: { item: Item }) {
    if ("entry" in item) return <LogRow {...item} checkBox={checkBoxOf([item.entry])} />;
    const byDay = { ...choices.byDay, [item.group.day]: !item.isOpen };
    return (
      <DayRow
        {...item}
        checkBox={checkBoxOf(item.group.entries)}
        onPress={() => setChoices({ opensAll, byDay })}
      />
    );
  }

  return (
    <FlashList
      {...paging}
      CellRendererComponent={ListCell}
      keyExtractor={(item) => ("entry" in item ? item.entry.record.id : `day ${item.group.day}`)}
      getItemType={(item) => ("entry" in item ? "entry" : "day")}
      renderItem={renderItem}
      // Holding its place would leave a new catch hidden above the top.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      contentContainerStyle={styles.content}
      {...listProps}
    />
  );
}

function itemsOf(group: LogDay, isOpen: boolean): Item[] {
  const rows = isOpen ? group.entries : [];
  return [
    { group, isOpen },
    ...rows.map((entry, index) => ({ entry, isLast: index === rows.length - 1 })),
  ];
}

const styles = StyleSheet.create({ content: { paddingBottom: SPACE.lg } });
