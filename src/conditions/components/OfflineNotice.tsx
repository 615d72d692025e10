import type { Loaded } from "@/conditions/hooks/useConditions";
import { useIsFailing } from "@/services/backoff";
import { useIsOnline } from "@/services/connection";
import { Notice } from "@/ui/Notice";
import { getMarineReport } from "@core/api/conditions";
import { lastFetchedAt, type MarineReport } from "@core/conditions";
import { formatDayAndClock } from "@core/time";

export function OfflineNotice({ report, zone }: { report: Loaded<MarineReport>; zone: string }) {
  const isOnline = useIsOnline();
  if (!useIsFailing(getMarineReport) && isOnline) return null;
  const fetchedAt = report && lastFetchedAt(report);
  return (
    <Notice tone="info" lead={isOnline ? "Not updating." : "No signal."}>
      {fetchedAt
        ? `Alerts and reports are as of ${formatDayAndClock(fetchedAt, zone)}.`
        : "Alerts and reports for this place will load as soon as they can."}
    </Notice>
  );
}
