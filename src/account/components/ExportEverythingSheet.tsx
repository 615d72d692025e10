import { type AccountExport, exportAccount } from "@/account/archive";
import { headingOf } from "@/logbook/looks";
import { JobProgress } from "@/saved/components/ImportFooter";
import { LinesCard } from "@/saved/components/ImportNotes";
import { useSteppedJob } from "@/saved/hooks/useSteppedJob";
import { explainImportError } from "@/saved/importing";
import { getServices } from "@/services";
import { useAccount } from "@/services/session";
import { useRecords } from "@/sync";
import { Button } from "@/ui/Button";
import { Notice } from "@/ui/Notice";
import { Screen } from "@/ui/Screen";
import { counted } from "@core/format/units";
import { catchEntry, countCatches, observationEntry } from "@core/logbook";
import { formatDate } from "@core/time";
import { useMutation } from "@tanstack/react-query";
import { compact } from "es-toolkit/array";
import { Redirect } from "expo-router";
import { useState } from "react";
import { ArchiveContents } from "./ArchiveContents";
import { Passages } from "./Passages";

const PROMISES = [
  {
    icon: "folder-zip-outline",
    title: "One file with all of it",
    text: "Catches, photos, days, observations, waypoints, zones, tracks, trips, reports and settings.",
  },
  {
    icon: "account-switch-outline",
    title: "It imports into any account",
    text: "Or unzip it on a computer, to get your photos and records.",
  },
  {
    icon: "map-marker-alert-outline",
    title: "It holds all your positions",
    text: "Anyone who has the file can read them, and your float plan’s contacts. Keep it private.",
  },
] as const;

export function ExportEverythingSheet() {
  // Read once: when the account leaves, all sheets close, and this one must not redirect meanwhile.
  const [account] = useState(useAccount());
  const { job, progress } = useSteppedJob("export", exportAccount);
  const sharing = useMutation({
    mutationFn: ({ file }: AccountExport) => getServices().sharing.shareFile(file),
  });
  if (!account) return <Redirect href="/account" />;

  const [made, error] = [job.data, job.error ?? sharing.error];
  const footer = job.isPending ? (
    <JobProgress label="Exporting" {...progress} />
  ) : (
    <>
      {error && <Notice tone="error">{explainImportError(error)}</Notice>}
      {made && made.remainingPhotos.length > 0 && sharing.variables === made && (
        <Button
          kind="soft"
          label="Export the rest"
          onPress={() => job.mutate(made.remainingPhotos)}
        />
      )}
      {made ? (
        <Button
          icon="export-variant"
          label="Save or send the file"
          busy={sharing.isPending}
          onPress={() => sharing.mutate(made)}
        />
      ) : (
        <Button label="Make the file" onPress={() => job.mutate(undefined)} />
      )}
    </>
  );
  return (
    <Screen kind="sheet" title="Export everything" footer={footer}>
      {made ? <ExportResult {...made} /> : <Passages passages={PROMISES} />}
    </Screen>
  );
}

/** What the file holds, and everything that it lacks. */
function ExportResult({ manifest, bytes, missingPhotos, remainingPhotos, ...made }: AccountExport) {
  const [catches, observations] = [useRecords("catches"), useRecords("observations")];
  const ownerIds = new Set(missingPhotos.map(({ id }) => id));
  const owners = [
    ...catches.filter(({ id }) => ownerIds.has(id)).map(catchEntry),
    ...observations.filter(({ id }) => ownerIds.has(id)).map(observationEntry),
  ];
  const cautions = compact([
    remainingPhotos.length > 0 &&
      `${counted(remainingPhotos.length, "photo")} did not fit. Save this file, and then export the rest.`,
    !made.isUpToDate &&
      "This phone could not sync, so the file lacks any recent changes from your other phones.",
    made.unplacedCount > 0 &&
      `The file has ${countCatches(made.unplacedCount)} with no position yet. To add it, tap the map and export again.`,
    made.unsignedCount > 0 &&
      `${counted(made.unsignedCount, "trip or report", "trips and reports")} in the file cannot be imported. Export again with a signal.`,
    made.damagedCount > 0 &&
      `${counted(made.damagedCount, "record")} on this phone could not be read.`,
  ]);
  return (
    <>
      <ArchiveContents
        title="Your file is ready"
        aside={`${Math.max(bytes / 1e6, 0.1).toFixed(1)} MB`}
        manifest={manifest}
      />
      {cautions.map((caution) => (
        <Notice key={caution} tone="caution">
          {caution}
        </Notice>
      ))}
      <LinesCard
        title={`${counted(missingPhotos.length, "photo")} missing`}
        reason="Taken on another phone, and not yet downloaded to this one. Export again later, with a signal."
        lines={owners.map(
          (entry) => `${headingOf(entry).title}, ${formatDate(entry.time, entry.zone)}`,
        )}
      />
      <LinesCard
        title={`${counted(made.partialTracks.length, "track")} incomplete`}
        reason="Still recording or syncing. The file has the points that this phone has saved."
        lines={made.partialTracks}
      />
    </>
  );
}
