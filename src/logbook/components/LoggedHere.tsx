import { useLogEntries } from "@/logbook/hooks/useLogEntries";
import { OnceLoaded } from "@/sync/components/OnceLoaded";
import { EmptyState } from "@/ui/EmptyState";
import { Screen } from "@/ui/Screen";
import { type Bounds, boundsContain } from "@core/geo";
import { isSpotEntry } from "@core/logbook";
import { LogList } from "./LogList";

/** The catches and observations behind one marker. */
export function LoggedHere({ bounds }: { bounds: Bounds }) {
  const entries = useLogEntries().filter(
    (entry) => isSpotEntry(entry) && boundsContain(bounds, entry.record),
  );
  const empty = (
    <OnceLoaded>
      <EmptyState icon="fish" title="Nothing is logged here" />
    </OnceLoaded>
  );
  return (
    <Screen kind="sheet" title="Logged here" scrolls={false}>
      <LogList entries={entries} ListEmptyComponent={empty} />
    </Screen>
  );
}
