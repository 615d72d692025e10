import { withAccount } from "@/access/signInGate";
import { setLogFilter, useLogFilter } from "@/logbook/filter";
import { useLogEntries } from "@/logbook/hooks/useLogEntries";
import { useUnplaced } from "@/logbook/unplaced";
import { useUnits } from "@/preferences";
import { LastImportNotice } from "@/saved/components/LastImportNotice";
import { useSelection } from "@/saved/hooks/useSelection";
import { getServices } from "@/services";
import { explainError } from "@/services/api";
import { syncNow } from "@/sync";
import { OnceLoaded } from "@/sync/components/OnceLoaded";
import { SyncNotice } from "@/sync/components/SyncNotice";
import { Button, IconButton } from "@/ui/Button";
import { EmptyState } from "@/ui/EmptyState";
import { Notice } from "@/ui/Notice";
import { layout, Row } from "@/ui/Row";
import { Screen } from "@/ui/Screen";
import { SearchField } from "@/ui/SearchField";
import { SPACE } from "@/ui/theme";
import { showToast } from "@/ui/Toast";
import {
  countCatches,
  filterEntries,
  isSpotEntry,
  logbookCsv,
  type LogEntry,
  type SpotEntry,
} from "@core/logbook";
import { searchEntries } from "@core/logbook/search";
import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";
import { useDeferredValue, useMemo, useState } from "react";
import { View } from "react-native";
import { AddDayButton } from "./AddDayButton";
import { LogFilters } from "./LogFilters";
import { LogList } from "./LogList";
import { LogSelectionBar } from "./LogSelectionBar";

const PLACE = { label: "Place on the map", onPress: () => router.navigate("/") };

const IMPORT = {
  label: "Import a log",
  onPress: () => withAccount("Sign in to import your log.", () => router.navigate("/import-log")),
};

export function LogbookTab() {
  const all = useLogEntries();
  return all.length > 0 ? <FilledLogbook all={all} /> : <EmptyLogbook />;
}

function EmptyLogbook() {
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
        >
          <Button kind="plain" {...IMPORT} />
          <AddDayButton kind="plain" />
        </EmptyState>
      </OnceLoaded>
    </Screen>
  );
}

function FilledLogbook({ all }: { all: readonly LogEntry[] }) {
  const filter = useLogFilter();
  const [search, setSearch] = useState("");
  const wanted = useDeferredValue(search.trim());
  const filtered = useMemo(() => filterEntries(all, filter), [all, filter]);
  const shown = useMemo(() => searchEntries(filtered, wanted), [filtered, wanted]);
  const spots = useMemo(() => shown.filter(isSpotEntry), [shown]);
  const selection = useSelection("logbook", shown);
  const { mutate: refresh, isPending: isRefreshing } = useMutation({ mutationFn: syncNow });

  function clearFilters() {
    setLogFilter({});
    setSearch("");
  }

  const actions = (
    <>
      <IconButton kind="soft" icon="tray-arrow-down" {...IMPORT} />
      <ExportCsvButton entries={spots} />
      <IconButton
        kind="soft"
        icon="checkbox-multiple-marked-outline"
        label="Select"
        onPress={selection.ids ? selection.stop : selection.start}
      />
    </>
  );
  const header = (
    <View style={{ gap: SPACE.sm, paddingBottom: SPACE.xs }}>
      <SearchField label="Search the logbook" value={search} onChange={setSearch} />
      <LogFilters filter={filter} onChange={setLogFilter} />
      <SyncNotice />
      <UnplacedNotice />
      <LastImportNotice subject="log" />
      <Row wrap>
        <Button
          icon="chart-bar"
          label="Season"
          style={layout.grow}
          onPress={() => router.navigate("/season")}
        />
        <AddDayButton kind="soft" icon="plus" style={layout.grow} />
      </Row>
    </View>
  );
  const footer = selection.ids ? (
    <LogSelectionBar entries={all} selection={selection} />
  ) : undefined;

  return (
    <Screen kind="tab" title="Logbook" scrolls={false} actions={actions} footer={footer}>
      <LogList
        entries={shown}
        opensAll={wanted !== "" || filter.kind !== undefined}
        selection={selection}
        refreshing={isRefreshing}
        onRefresh={() => refresh()}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <EmptyState
            icon="filter-off-outline"
            title="Nothing matches"
            action={{ label: "Clear filters", onPress: clearFilters }}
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
