import { keepFresh } from "@/services/connection";
import { watchUid } from "@/services/session";
import { MINUTE_MS } from "@core/time";
import { refreshEntitlement } from "./entitlement";

export function startBilling(): () => void {
  const stops = [watchUid(refreshEntitlement), keepFresh(refreshEntitlement, 15 * MINUTE_MS)];
  return () => stops.forEach((stop) => stop());
}
