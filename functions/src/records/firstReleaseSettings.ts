import type { User } from "@core/account/user";
import type { syncUser } from "@core/api/account";
import { fillPreferences, type Settings } from "@core/records";
import { saveIdentity } from "@functions/auth/user";
import type { Platform } from "@functions/platform";
import { chargeDailyLimit } from "@functions/quota";
import { pick } from "es-toolkit/object";
import { isDeepStrictEqual } from "node:util";
import type { z } from "zod";
import { fetchRecord, reviseRecord } from "./store";

const DAILY_CHANGES = { what: "changes to your settings", limit: 500 };

/** Merges the settings that an app of the first release sends into the account's settings record. */
export async function mergeFirstReleaseSettings(
  platform: Platform,
  uid: string,
  { settings, changed, boat, disclaimerAcceptedAt }: z.output<typeof syncUser.request>,
): Promise<User> {
  if (changed.length > 0 || boat) await chargeDailyLimit(platform, { uid, ...DAILY_CHANGES });
  const mergeInto = (record: Settings | null): Settings => ({
    id: uid,
    userId: uid,
    ...fillPreferences(record ?? {}, settings),
    ...pick(settings, changed),
    boat: boat ?? record?.boat ?? null,
    disclaimerAcceptedAt: record?.disclaimerAcceptedAt ?? disclaimerAcceptedAt,
  });
  const stored = await fetchRecord(platform.db, uid, "settings", uid);
  if (!isDeepStrictEqual(mergeInto(stored), stored))
    await reviseRecord(platform.db, uid, "settings", uid, mergeInto);
  return saveIdentity(platform, uid);
}
