import { useIsPro } from "@/access/entitlement";
import { useIsOnline } from "@/services/connection";
import { useNow } from "@/services/useNow";
import { useIsOnReturnClock } from "@/trips/underWay";
import { Notice } from "@/ui/Notice";
import type { Report, Trip } from "@core/records";
import { formatAgo } from "@core/time";
import { describeTurn } from "@core/trips/planner";
import { isOutdated } from "@core/trips/report/history";

interface Props {
  report: Report;
  /** Given when the trip has a newer report. */
  onShowLatest?(): void;
  /** Given while the trip can still get one. */
  onWrite?(): void;
}

/** A notice that the report on screen is not the latest, is only a summary, or has aged. */
export function ReportNotice({ report, onShowLatest, onWrite }: Props) {
  const [now, isPro, isOnline] = [useNow(), useIsPro(), useIsOnline()];
  const written = `Written ${formatAgo(now - report.generatedAt)}.`;

  if (onShowLatest) {
    return (
      <Notice tone="info" lead={written} action={{ label: "Show it", onPress: onShowLatest }}>
        This trip has a newer report.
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
  const action = onWrite && isOnline ? { label: "Update it", onPress: onWrite } : undefined;
  return (
    <Notice tone="info" lead={written} action={action}>
      Forecasts and alerts may have changed since.
    </Notice>
  );
}

interface RetimedProps extends Pick<Props, "onWrite"> {
  trip: Trip;
  /** Whether the stops have changed too. */
  hasOtherStops: boolean;
}

/** A notice that the trip was re-timed after its report, with the present time to turn for home. */
export function RetimedNotice({ trip, hasOtherStops, onWrite }: RetimedProps) {
  const isOnline = useIsOnline();
  const isOnClock = useIsOnReturnClock(trip);
  const { lead, text } = describeTurn(trip);
  const action = onWrite && isOnline ? { label: "Update it", onPress: onWrite } : undefined;
  const what = hasOtherStops ? "stops, times and fuel" : "times and fuel";
  return (
    <Notice tone="caution" lead={`This report’s ${what} are out of date.`} action={action}>
      {trip.status === "charted" && !isOnClock && `${lead} ${text}`}
    </Notice>
  );
}
