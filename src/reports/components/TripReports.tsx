import { useEditions } from "@/reports/hooks/useEditions";
import { OnceLoaded } from "@/sync/components/OnceLoaded";
import { Button } from "@/ui/Button";
import { knownPort } from "@core/planner";
import type { Trip } from "@core/records";
import { useState } from "react";
import { EditionList } from "./EditionList";
import { EditionNotice } from "./EditionNotice";
import { NoReport, RewriteFailure } from "./Failures";
import { Sections } from "./Sections";
import { SourcesCard } from "./SourcesCard";
import { UpgradeBanner } from "./UpgradeBanner";
import { BlankSections, Writing } from "./Writing";

interface Props {
  trip: Trip;
  scrollToTop(): void;
}

export function TripReports({ trip, scrollToTop }: Props) {
  const { editions, canWrite, isWriting, failure, write } = useEditions(trip);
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

  return (
    <>
      {isWriting && <Writing />}
      {failure && <RewriteFailure failure={failure} onRetry={write} />}
      {!isWriting && !failure && (
        <EditionNotice
          report={report}
          trip={trip}
          onShowLatest={report === editions[0] ? undefined : () => choose(null)}
          onWrite={canWrite ? writeFresh : undefined}
        />
      )}
      <Sections report={report} zone={zone} />
      {!report.full && canWrite && <UpgradeBanner />}
      <SourcesCard report={report} zone={zone} />
      {editions.length > 1 && (
        <EditionList editions={editions} shown={report} zone={zone} onChoose={choose} />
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
