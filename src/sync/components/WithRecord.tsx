import { type ListedKind, type Stored, useRecord } from "@/sync";
import { EmptyState } from "@/ui/EmptyState";
import { closeSheet, Screen } from "@/ui/Screen";
import { useLocalSearchParams } from "expo-router";
import { Fragment, type ReactNode } from "react";
import { OnceLoaded } from "./OnceLoaded";

interface Props<Kind extends ListedKind> {
  kind: Kind;
  /** The sheet's title while there is no record to show. */
  title: string;
  children(record: Stored<Kind>): ReactNode;
}

/** A sheet for the record that the route's `id` names. */
export function WithRecord<Kind extends ListedKind>({ kind, title, children }: Props<Kind>) {
  const { id } = useLocalSearchParams<{ id: string }>();
  const record = useRecord(kind, id);
  if (record) return <Fragment key={id}>{children(record)}</Fragment>;
  return (
    <Screen kind="sheet" title={title}>
      <OnceLoaded>
        <EmptyState
          icon="map-search-outline"
          title="Nothing here"
          message="This has been deleted, or it belongs to another account."
          action={{ label: "Go back", onPress: closeSheet }}
        />
      </OnceLoaded>
    </Screen>
  );
}
