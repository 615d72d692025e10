import { explainError } from "@/services/api";
import { useIsOnline } from "@/services/connection";
import { retryRejected, syncNow, useSyncTrouble, useUnsyncedCount } from "@/sync";
import { Notice } from "@/ui/Notice";
import { showToast } from "@/ui/Toast";
import { counted } from "@core/format/units";
import type { SyncMarks } from "@core/sync";

const tryAgain = (retry: () => Promise<void>) => ({
  label: "Try again",
  onPress: () => void retry().catch((error) => showToast(explainError(error))),
});

/** A notice of the most pressing sync problem, if there is one. */
export function SyncNotice() {
  const { failure, rejectedCount, firstRejection, unreadableCount } = useSyncTrouble();
  const unsyncedCount = useUnsyncedCount();
  const isOnline = useIsOnline();

  if (failure !== null) {
    return (
      <Notice tone="error" lead="Sync has stopped." action={tryAgain(syncNow)}>
        {failure}
      </Notice>
    );
  }
  if (rejectedCount > 0) {
    const lead = `${counted(rejectedCount, "record")} could not sync.`;
    return (
      <Notice tone="error" lead={lead} action={tryAgain(retryRejected)}>
        {firstRejection}
      </Notice>
    );
  }
  if (!isOnline && unsyncedCount > 0) {
    return (
      <Notice tone="info" lead={`${counted(unsyncedCount, "change")} saved on this phone.`}>
        Sync resumes when the signal is back.
      </Notice>
    );
  }
  if (unreadableCount === 0) return null;
  return (
    <Notice tone="caution" lead={`${counted(unreadableCount, "record")} could not be read.`}>
      Nothing has been erased. Updating Blueseam may help.
    </Notice>
  );
}

/** Says why the server refused a record, if it did. */
export function RejectionNotice({ record: { rejection } }: { record: SyncMarks }) {
  if (rejection === undefined) return null;
  return (
    <Notice tone="error" lead="Saved only on this phone.">
      {rejection}
    </Notice>
  );
}
