import { withAccount } from "@/access/signInGate";
import { useSavedList } from "@/saved/hooks/useSavedList";
import { useSelection } from "@/saved/hooks/useSelection";
import { KINDS } from "@/saved/kinds";
import { useAccount } from "@/services/session";
import { syncNow } from "@/sync";
import { SyncNotice } from "@/sync/components/SyncNotice";
import { RecordingCard } from "@/tracks/components/RecordingCard";
import { IconButton } from "@/ui/Button";
import { Chips } from "@/ui/Chips";
import { EmptyState } from "@/ui/EmptyState";
import { ListCell } from "@/ui/List";
import { Screen } from "@/ui/Screen";
import { SPACE } from "@/ui/theme";
import { usePaging } from "@/ui/usePaging";
import { ordersOf, type SavedKind, type SavedOrder } from "@core/saved";
import { keysOf } from "@core/util/collections";
import { FlashList } from "@shopify/flash-list";
import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { AddButton } from "./AddButton";
import { ExportGpxButton } from "./ExportGpxButton";
import { LastImportNotice } from "./LastImportNotice";
import { ListTools } from "./ListTools";
import { NothingSaved } from "./NothingSaved";
import { SavedRow } from "./SavedRow";
import { SelectionBar } from "./SelectionBar";

const KIND_CHOICES = keysOf(KINDS).map((value) => ({ value, label: KINDS[value].title }));

const openImport = () =>
  withAccount("Sign in to import your marks.", () => router.navigate("/import"));

export function SavedTab() {
  const [kind, setKind] = useState<SavedKind>("waypoints");
  const [wantedOrder, setOrder] = useState<SavedOrder>("newest");
  const order = ordersOf(kind).includes(wantedOrder) ? wantedOrder : "name";
  const [search, setSearch] = useState("");
  const { marks, total, origin } = useSavedList(kind, order, search);
  const paging = usePaging(marks);
  const selection = useSelection(kind, marks);
  const isGuest = useAccount() === null;
  const { mutate: refresh, isPending: isRefreshing } = useMutation({ mutationFn: syncNow });

  const actions = (
    <>
      <IconButton kind="soft" icon="tray-arrow-down" label="Import" onPress={openImport} />
      <ExportGpxButton kind={kind} listed={marks} />
      <IconButton
        kind="soft"
        icon="checkbox-multiple-marked-outline"
        label="Select"
        disabled={total === 0}
        onPress={selection.ids ? selection.stop : selection.start}
      />
    </>
  );
  const header = (
    <View style={styles.header}>
      <Chips label="Kind" choices={KIND_CHOICES} value={kind} onChange={setKind} />
      <RecordingCard />
      <SyncNotice />
      <LastImportNotice subject="marks" />
      {total > 0 && (
        <ListTools
          kind={kind}
          count={marks.length}
          origin={origin}
          search={search}
          onSearch={setSearch}
          order={order}
          onOrder={setOrder}
        />
      )}
    </View>
  );
  const footer = selection.ids ? (
    <SelectionBar kind={kind} selection={selection} />
  ) : (
    <AddButton kind={kind} />
  );

  return (
    <Screen
      kind="tab"
      title="Saved"
      scrolls={total === 0}
      actions={actions}
      footer={isGuest ? undefined : footer}
    >
      {total === 0 ? (
        <>
          {header}
          <NothingSaved kind={kind} onImport={openImport} />
        </>
      ) : (
        <FlashList
          {...paging}
          keyExtractor={({ record }) => record.id}
          renderItem={({ item, index }) => (
            <SavedRow
              mark={item}
              origin={origin}
              isFirst={index === 0}
              isLast={index === marks.length - 1}
              isSelected={selection.ids?.has(item.record.id)}
              onToggle={selection.toggle}
            />
          )}
          CellRendererComponent={ListCell}
          ListHeaderComponent={header}
          ListEmptyComponent={
            <EmptyState
              icon="magnify"
              title="Nothing matches"
              action={{ label: "Show all", onPress: () => setSearch("") }}
            />
          }
          refreshing={isRefreshing}
          onRefresh={() => refresh()}
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
          showsVerticalScrollIndicator={false}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { gap: SPACE.md } });
