import { setLogFilter, useLogFilter } from "@/logbook/filter";
import { useLogEntries } from "@/logbook/hooks/useLogEntries";
import { useUnplaced } from "@/logbook/unplaced";
import { syncNow } from "@/sync";
import { OnceLoaded } from "@/sync/components/OnceLoaded";
import { SyncNotice } from "@/sync/components/SyncNotice";
import { EmptyState } from "@/ui/EmptyState";
import { ListCard } from "@/ui/List";
import { ListRow } from "@/ui/ListRow";
import { Notice } from "@/ui/Notice";
import { Screen } from "@/ui/Screen";
import { SPACE } from "@/ui/theme";
import { countCatches, filterEntries, isSpotEntry } from "@core/logbook";
import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";
import { useMemo } from "react";
import { View } from "react-native";
import { ExportCsvButton } from "./ExportCsvButton";
import { LogFilters } from "./LogFilters";
import { LogList } from "./LogList";

export function LogbookTab() {
  const all = useLogEntries();
  const filter = useLogFilter();
  const shown = useMemo(() => filterEntries(all, filter), [all, filter]);
  const spots = useMemo(() => shown.filter(isSpotEntry), [shown]);
  const refresh = useMutation({ mutationFn: syncNow });

  if (all.length === 0) {
    return (
      <Screen kind="tab" title="Logbook">
        <OnceLoaded>
          <SyncNotice />
          <UnplacedNotice />
          <EmptyState
            icon="fish"
            title="Log your first catch from the map"
            message="One tap saves the time, the spot and the water, even with no signal."
            action={{ label: "Open the map", onPress: () => router.navigate("/") }}
          />
        </OnceLoaded>
      </Screen>
    );
  }
  return (
    <Screen
      kind="tab"
      title="Logbook"
      scrolls={false}
      actions={<ExportCsvButton entries={spots} />}
    >
      <LogList
        entries={shown}
        refreshing={refresh.isPending}
        onRefresh={() => refresh.mutate()}
        ListHeaderComponent={
          <View style={{ gap: SPACE.md }}>
            <LogFilters filter={filter} onChange={setLogFilter} />
            <SyncNotice />
            <UnplacedNotice />
            <ListCard>
              <ListRow
                icon="chart-bar"
                title="What worked"
                onPress={() => router.navigate("/what-worked")}
              />
            </ListCard>
          </View>
        }
        ListEmptyComponent={
          <EmptyState
            icon="filter-off-outline"
            title="Nothing matches"
            action={{ label: "Clear filters", onPress: () => setLogFilter({}) }}
          />
        }
      />
    </Screen>
  );
}

const PLACE = { label: "Place on the map", onPress: () => router.navigate("/") };

function UnplacedNotice() {
  const { length } = useUnplaced();
  if (length === 0) return null;
  return (
    <Notice tone="caution" lead={`${countCatches(length)} with no position yet.`} action={PLACE} />
  );
}
