import { useTripReports } from "@/reports/hooks/useTripReports";
import { reportableFrom } from "@/reports/writing";
import { OnceLoaded } from "@/sync/components/OnceLoaded";
import { ReturnClockNotice } from "@/trips/components/TurnNotice";
import { useIsOnReturnClock } from "@/trips/underWay";
import { Button } from "@/ui/Button";
import { Card } from "@/ui/Card";
import { ChoiceList } from "@/ui/ChoiceList";
import { Notice } from "@/ui/Notice";
import { FORECAST_HOURS } from "@core/ocean/sampling";
import type { Report, Trip } from "@core/records";
import { formatDayAndClock } from "@core/time";
import { knownPort } from "@core/trips/planner";
import { wasRetimedSince, withoutTurnCaution } from "@core/trips/report/history";
import { useState } from "react";
import { NoReport, RewriteFailure } from "./Failures";
import { ReportNotice, RetimedNotice } from "./ReportNotice";
import { Sections } from "./Sections";
import { SourcesCard } from "./SourcesCard";
import { UpgradeBanner } from "./UpgradeBanner";
import { BlankSections, Writing } from "./Writing";

const HISTORY_TITLE = "Reports for this trip";

interface Props {
  trip: Trip;
  scrollToTop(): void;
}

export function TripReports({ trip, scrollToTop }: Props) {
  const { reports, isTooEarly, canWrite, isWriting, failure, write } = useTripReports(trip);
  const isOnClock = useIsOnReturnClock(trip);
  const [chosenId, setChosenId] = useState<string | null>(null);
  const report = reports.find(({ id }) => id === chosenId) ?? reports.at(0);
  const zone = knownPort(trip.originPortId).timeZone;

  function choose(id: string | null) {
    setChosenId(id);
    scrollToTop();
  }

  function writeFresh() {
    choose(null);
    write();
  }

  if (!report && isTooEarly) {
    return (
      <Notice
        tone="info"
        lead={`The report can be written from ${formatDayAndClock(reportableFrom(trip), zone)}.`}
      >
        {`It needs the hourly forecast, which reaches ${FORECAST_HOURS} hours ahead.`}
      </Notice>
    );
  }
  if (!report) {
    return (
      <OnceLoaded>
        {isWriting ? <BlankSections /> : <NoReport failure={failure} onRetry={write} />}
      </OnceLoaded>
    );
  }

  const isIdle = !isWriting && !failure;
  const isLatest = report === reports[0];
  const hasOtherStops = (trip.stopsChangedAt ?? 0) > report.generatedAt;
  const isRetimed = hasOtherStops || (canWrite && wasRetimedSince(report, trip));
  return (
    <>
      {isWriting && <Writing />}
      {failure && <RewriteFailure failure={failure} onRetry={write} />}
      {isRetimed && (
        <RetimedNotice
          trip={trip}
          hasOtherStops={hasOtherStops}
          onWrite={canWrite && isIdle && isLatest ? writeFresh : undefined}
        />
      )}
      {isIdle && !(isRetimed && isLatest) && (
        <ReportNotice
          report={report}
          onShowLatest={isLatest ? undefined : () => choose(null)}
          onWrite={canWrite ? writeFresh : undefined}
        />
      )}
      {isOnClock && <ReturnClockNotice />}
      <Sections report={isRetimed || isOnClock ? withoutTurnCaution(report) : report} zone={zone} />
      {!report.full && canWrite && <UpgradeBanner />}
      <SourcesCard report={report} zone={zone} />
      {reports.length > 1 && (
        <ReportHistory reports={reports} shown={report} zone={zone} onChoose={choose} />
      )}
      {canWrite && (
        <Button
          kind="soft"
          icon="refresh"
          label="Write a fresh report"
          busy={isWriting}
          onPress={writeFresh}
        />
      )}
    </>
  );
}

interface HistoryProps {
  reports: readonly Report[];
  shown: Report;
  zone: string;
  onChoose(id: string): void;
}

function ReportHistory({ reports, shown, zone, onChoose }: HistoryProps) {
  const choices = reports.map(({ id, full, generatedAt }) => ({
    value: id,
    label: full ? "Full report" : "Summary",
    detail: formatDayAndClock(generatedAt, zone),
  }));
  return (
    <Card title={HISTORY_TITLE}>
      <ChoiceList title={HISTORY_TITLE} choices={choices} value={shown.id} onChoose={onChoose} />
    </Card>
  );
}
