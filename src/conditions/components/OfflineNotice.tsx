import type { Loaded } from "@/conditions/hooks/useConditions";
import { useIsOnline } from "@/services/connection";
import { Notice } from "@/ui/Notice";
import { lastFetchedAt, type MarineReport } from "@core/conditions";
import { formatDayAndClock } from "@core/time";

export function OfflineNotice({ report, zone }: { report: Loaded<MarineReport>; zone: string }) {
  if (useIsOnline()) return null;
  const fetchedAt = report && lastFetchedAt(report);
  return (
    <Notice tone="info" lead="No signal.">
      {fetchedAt
        ? `Alerts and reports are as of ${formatDayAndClock(fetchedAt, zone)}.`
        : "Alerts and reports for this place will load when it returns."}
    </Notice>
  );
}
