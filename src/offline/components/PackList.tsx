import { readPacks, useHasPackReadFailed, usePacks } from "@/offline/packs";
import { useIsOnline } from "@/services/connection";
import { createLog } from "@/services/log";
import { EmptyState } from "@/ui/EmptyState";
import { ListRow } from "@/ui/ListRow";
import { Notice } from "@/ui/Notice";
import { Text } from "@/ui/Text";
import { router } from "expo-router";
import { PackCard } from "./PackCard";

const log = createLog("offline/PackList");

export function PackList() {
  const packs = usePacks();
  const isOnline = useIsOnline();
  if (useHasPackReadFailed()) {
    const retry = { label: "Try again", onPress: () => void readPacks().catch(log.warn) };
    return (
      <Notice tone="error" lead="Your saved areas could not be read." action={retry}>
        Nothing has been erased.
      </Notice>
    );
  }
  return (
    <>
      {!isOnline && (
        <Notice tone="info" lead="Offline.">
          Saving and refreshing need a signal.
        </Notice>
      )}
      {packs.map((pack) => (
        <PackCard key={pack.id} pack={pack} />
      ))}
      {packs.length === 0 ? (
        <EmptyState
          icon="cloud-download-outline"
          title="Nothing aboard yet"
          message="Before you leave the dock, tap Save for offshore on the map or on a charted trip."
        />
      ) : (
        <Text variant="small" color="muted">
          The shoreline, depth contours and your records are always aboard. Radar and lightning need
          a signal.
        </Text>
      )}
    </>
  );
}

export function PacksRow() {
  const [newest, ...others] = usePacks();
  const more = others.length > 0 ? ` and ${others.length} more` : "";
  return (
    <ListRow
      icon="cloud-download-outline"
      title="Saved for offshore"
      detail={newest ? newest.title + more : "Nothing aboard yet"}
      onPress={() => router.push("/offshore")}
    />
  );
}
