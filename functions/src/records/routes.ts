import { syncUser } from "@core/api/account";
import { syncRecords } from "@core/api/sync";
import { saveIdentity } from "@functions/auth/user";
import type { ConditionsServices } from "@functions/conditions";
import { accountRoute, type Route } from "@functions/http/route";
import type { Platform } from "@functions/platform";
import { openAccountRecords } from "./accountRecords";
import { mergeFirstReleaseSettings } from "./firstReleaseSettings";
import { snapshotHistory } from "./snapshots";
import { handleSync, type OnRecordsChanged } from "./sync";

export function recordRoutes(
  platform: Platform,
  { conditions }: { conditions: ConditionsServices },
  onRecordsChanged?: OnRecordsChanged,
): Route[] {
  const snapshots = snapshotHistory(platform, conditions);
  const afterSave: OnRecordsChanged = async (uid, changes) => {
    await onRecordsChanged?.(uid, changes);
    if (changes.some(({ kind }) => kind === "settings")) await saveIdentity(platform, uid);
  };
  return [
    accountRoute(syncRecords, ({ uid, input }) =>
      handleSync(openAccountRecords(platform.db, uid), snapshots, input, afterSave),
    ),
    accountRoute(syncUser, ({ uid, input }) => mergeFirstReleaseSettings(platform, uid, input)),
  ];
}
