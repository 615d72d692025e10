import { useTripReports } from "@/reports/hooks/useTripReports";
import { OnceLoaded } from "@/sync/components/OnceLoaded";
import { Button } from "@/ui/Button";
import type { Trip } from "@core/records";
import { knownPort } from "@core/trips/planner";
import { wasRetimedSince, withoutTurnCaution } from "@core/trips/report/history";
import { useState } from "react";
import { NoReport, RewriteFailure } from "./Failures";
import { ReportHistory } from "./ReportHistory";
import { ReportNotice, RetimedNotice } from "./ReportNotice";
import { Sections } from "./Sections";
import { SourcesCard } from "./SourcesCard";
import { UpgradeBanner } from "./UpgradeBanner";
import { BlankSections, Writing } from "./Writing";

interface Props {
  trip: Trip;
  scrollToTop(): void;
}

export function TripReports({ trip, scrollToTop }: Props) {
  const { editions, canWrite, isWriting, failure, write } = useTripReports(trip);
  const [chosenId, setChosenId] = useState<string | null>(null);
  const report = editions.find(({ id }) => id === chosenId) ?? editions.at(0);
  const zone = knownPort(trip.originPortId).timeZone;

  function choose(id: string | null) {
    setChosenId(id);
    scrollToTop();
  }

  function writeFresh() {
    choose(null);
    write();
  }

  if (!report) {
    return (
      <OnceLoaded>
        {isWriting ? <BlankSections /> : <NoReport failure={failure} onRetry={write} />}
      </OnceLoaded>
    );
  }

  const isIdle = !isWriting && !failure;
  const isLatest = report === editions[0];
  const isRetimed = canWrite && wasRetimedSince(report, trip);
  return (
    <>
      {isWriting && <Writing />}
      {failure && <RewriteFailure failure={failure} onRetry={write} />}
      {isRetimed && (
        <RetimedNotice trip={trip} onWrite={isIdle && isLatest ? writeFresh : undefined} />
      )}
      {isIdle && !(isRetimed && isLatest) && (
        <ReportNotice
          report={report}
          onShowLatest={isLatest ? undefined : () => choose(null)}
          onWrite={canWrite ? writeFresh : undefined}
        />
      )}
      <Sections report={isRetimed ? withoutTurnCaution(report) : report} zone={zone} />
      {!report.full && canWrite && <UpgradeBanner />}
      <SourcesCard report={report} zone={zone} />
      {editions.length > 1 && (
        <ReportHistory editions={editions} shown={report} zone={zone} onChoose={choose} />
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
