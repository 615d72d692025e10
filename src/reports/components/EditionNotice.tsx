import { useIsPro } from "@/billing/entitlement";
import { useIsOnline } from "@/services/connection";
import { useNow } from "@/services/useNow";
import { Notice } from "@/ui/Notice";
import { describeTurn } from "@core/planner";
import type { Report, Trip } from "@core/records";
import { isOutdated, wasRetimedSince } from "@core/report/editions";
import { formatAgo } from "@core/time";

interface Props {
  report: Report;
  trip: Trip;
  /** Given when the trip has a newer report. */
  onShowLatest?(): void;
  /** Given while the trip can still get one. */
  onWrite?(): void;
}

/** Says when the report on screen is not the best there could be. */
export function EditionNotice({ report, trip, onShowLatest, onWrite }: Props) {
  const [now, isPro, isOnline] = [useNow(), useIsPro(), useIsOnline()];
  const written = `Written ${formatAgo(now - report.generatedAt)}.`;
  const update = onWrite && isOnline ? { label: "Update it", onPress: onWrite } : undefined;

  if (onShowLatest) {
    return (
      <Notice tone="info" lead={written} action={{ label: "Show it", onPress: onShowLatest }}>
        This trip has a newer report.
      </Notice>
    );
  }
  if (onWrite && wasRetimedSince(report, trip)) {
    const { lead, text } = describeTurn(trip);
    return (
      <Notice tone="caution" lead="This report’s times and fuel are out of date." action={update}>
        {`${lead} ${text}`}
      </Notice>
    );
  }
  if (onWrite && isPro && !report.full) {
    const action = { label: "Write the full report", onPress: onWrite };
    return (
      <Notice tone="info" lead="You have Pro now." action={action}>
        This summary was written without it.
      </Notice>
    );
  }
  if (!isOutdated(report, now)) return null;
  return (
    <Notice tone="info" lead={written} action={update}>
      Forecasts and alerts may have changed since.
    </Notice>
  );
}
