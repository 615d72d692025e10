import { currentTime } from "@/services";
import { callApi, logUnlessOffline } from "@/services/api";
import { savedState } from "@/services/savedState";
import { currentUid, useAccount } from "@/services/session";
import { nowState } from "@/services/useNow";
import { useStore } from "@/services/useStore";
import { getEntitlement } from "@core/api/billing";
import { type Entitlement, entitlementSchema, tierAt } from "@core/entitlement";
import { z } from "zod";

const entitlementState = savedState(
  "entitlement",
  z.object({ entitlement: entitlementSchema.nullable().default(null) }),
);

function grantsPro(entitlement: Entitlement | null, uid: string | null | undefined): boolean {
  return entitlement?.userId === uid && tierAt(entitlement, currentTime()) !== "free";
}

/** True during a trial too. */
export function isPro(): boolean {
  return grantsPro(entitlementState.entitlement, currentUid());
}

export function useIsPro(): boolean {
  const { entitlement } = useStore(entitlementState);
  const uid = useAccount()?.uid;
  return useStore(nowState, () => grantsPro(entitlement, uid));
}

export async function refreshEntitlement(): Promise<void> {
  if (entitlementState.entitlement?.userId !== currentUid()) entitlementState.entitlement = null;
  if (!currentUid()) return;
  await callApi(getEntitlement, {}).then(
    (reply) => Object.assign(entitlementState, reply),
    logUnlessOffline,
  );
}
