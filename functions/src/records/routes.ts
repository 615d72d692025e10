import { syncRecords } from "@core/api/sync";
import type { ConditionsServices } from "@functions/conditions";
import { accountRoute, type Route } from "@functions/http/route";
import type { Platform } from "@functions/platform";
import { openAccountRecords } from "./accountRecords";
import { snapshotHistory } from "./snapshots";
import { handleSync, type OnRecordsChanged } from "./sync";

export function recordRoutes(
  platform: Platform,
  { conditions }: { conditions: ConditionsServices },
  onRecordsChanged?: OnRecordsChanged,
): Route[] {
  const snapshots = snapshotHistory(platform, conditions);
  return [
    accountRoute(syncRecords, ({ uid, input }) =>
      handleSync(openAccountRecords(platform.db, uid), snapshots, input, onRecordsChanged),
    ),
  ];
}
