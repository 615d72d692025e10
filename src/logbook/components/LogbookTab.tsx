import { setLogFilter, useLogFilter } from "@/logbook/filter";
import { useLogEntries } from "@/logbook/hooks/useLogEntries";
import { useUnplaced } from "@/logbook/unplaced";
import { useUnits } from "@/preferences";
import { getServices } from "@/services";
import { explainError } from "@/services/api";
import { syncNow } from "@/sync";
import { OnceLoaded } from "@/sync/components/OnceLoaded";
import { SyncNotice } from "@/sync/components/SyncNotice";
import { IconButton } from "@/ui/Button";
import { EmptyState } from "@/ui/EmptyState";
import { ListCard } from "@/ui/List";
import { ListRow } from "@/ui/ListRow";
import { Notice } from "@/ui/Notice";
import { Screen } from "@/ui/Screen";
import { SPACE } from "@/ui/theme";
import { showToast } from "@/ui/Toast";
import {
  countCatches,
  filterEntries,
  isSpotEntry,
  logbookCsv,
  type SpotEntry,
} from "@core/logbook";
import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";
import { useMemo } from "react";
import { View } from "react-native";
import { LogFilters } from "./LogFilters";
import { LogList } from "./LogList";

const PLACE = { label: "Place on the map", onPress: () => router.navigate("/") };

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

function UnplacedNotice() {
  const { length } = useUnplaced();
  if (length === 0) return null;
  return (
    <Notice tone="caution" lead={`${countCatches(length)} with no position yet.`} action={PLACE} />
  );
}

/** Exports the catches and observations that the filters let through. */
function ExportCsvButton({ entries }: { entries: readonly SpotEntry[] }) {
  const units = useUnits();
  const share = () =>
    getServices()
      .sharing.shareFile({
        title: "Blueseam logbook",
        type: "csv",
        text: logbookCsv(entries, units),
      })
      .catch((error) => showToast(explainError(error)));
  return (
    <IconButton
      kind="soft"
      icon="export-variant"
      label="Export as CSV"
      disabled={entries.length === 0}
      onPress={share}
    />
  );
}
