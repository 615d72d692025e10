import { type ArchiveFile, importAccount, openArchiveFile } from "@/account/archive";
import { useHomePort } from "@/preferences/ports";
import { ChooseFileSheet } from "@/saved/components/ChooseFileSheet";
import { useChosenFile } from "@/saved/hooks/useFileReading";
import { JobProgress } from "@/saved/components/ImportFooter";
import { useSteppedJob } from "@/saved/hooks/useSteppedJob";
import { explainImportError } from "@/saved/importing";
import { Button } from "@/ui/Button";
import { ListCard } from "@/ui/List";
import { ListRow } from "@/ui/ListRow";
import { Notice } from "@/ui/Notice";
import { closeSheet, Screen } from "@/ui/Screen";
import { Text } from "@/ui/Text";
import { ToggleRow } from "@/ui/Toggle";
import { counted } from "@core/format/units";
import { ARCHIVE_LIMITS, type ArchiveOutcome } from "@core/saved/archive";
import { formatDate } from "@core/time";
import { useState } from "react";
import { ArchiveContents } from "./ArchiveContents";

const TITLE = "Import everything";

export function ImportEverythingSheet() {
  const { file, clear, ...choosing } = useChosenFile(openArchiveFile);
  if (file) return <ArchivePreview {...file} onAnother={clear} />;
  return (
    <ChooseFileSheet title={TITLE} {...choosing}>
      <ListCard>
        <ListRow
          icon="folder-zip-outline"
          title="A Blueseam ZIP file"
          detail="From Export everything, in this account or another"
        />
      </ListCard>
      <Text variant="small" color="muted">
        {`Up to ${ARCHIVE_LIMITS.bytes / 1e9} GB. It needs no signal. Records that you already have stay as they are, and nothing is added twice.`}
      </Text>
    </ChooseFileSheet>
  );
}

function ArchivePreview({
  name,
  archive,
  isAccountEmpty,
  onAnother,
}: ArchiveFile & { onAnother(): void }) {
  const { manifest } = archive;
  const { timeZone } = useHomePort();
  const [takesSettings, setTakesSettings] = useState(isAccountEmpty);
  const { job, progress } = useSteppedJob<ArchiveOutcome>("import", (_, beforeStep) =>
    importAccount(archive, takesSettings, beforeStep),
  );

  const actions = job.data ? (
    <Outcome {...job.data} />
  ) : (
    <>
      {job.error && (
        <Notice tone="error">{`${explainImportError(job.error)} What was saved stays, and importing again adds the rest.`}</Notice>
      )}
      <Button label="Import" onPress={() => job.mutate()} />
      <Button kind="plain" label="Choose another file" onPress={onAnother} />
    </>
  );
  return (
    <Screen
      kind="sheet"
      title={TITLE}
      footer={job.isPending ? <JobProgress label="Importing" {...progress} /> : actions}
    >
      <ArchiveContents
        title={name}
        aside={`Exported ${formatDate(manifest.exportedAt, timeZone)}`}
        manifest={manifest}
      />
      {manifest.absentPhotos > 0 && (
        <Notice tone="caution">{`This file lacks ${counted(manifest.absentPhotos, "photo")} of its records. Importing a file that has more adds them.`}</Notice>
      )}
      {!job.isPending && !job.data && (
        <ListCard>
          <ToggleRow
            label="Use its settings"
            detail="Units, home port, boat, float plan and My water"
            value={takesSettings}
            onChange={setTakesSettings}
          />
        </ListCard>
      )}
    </Screen>
  );
}

function Outcome({
  addedCount,
  knownCount,
  leftOutCount,
  photoCount,
  damagedPhotos,
}: ArchiveOutcome) {
  const both = (records: number, photos: number) =>
    `${counted(records, "record")} and ${counted(photos, "photo")}`;
  return (
    <>
      <Notice
        tone="good"
        lead={
          addedCount + photoCount > 0 ? `${both(addedCount, photoCount)} imported.` : "Nothing new."
        }
      >
        {knownCount > 0
          ? `You already had ${counted(knownCount, "record")}.`
          : "They sync whenever there is a signal."}
      </Notice>
      {leftOutCount + damagedPhotos.length > 0 && (
        <Notice tone="caution">{`${both(leftOutCount, damagedPhotos.length)} could not be imported. Make the file again, with a signal.`}</Notice>
      )}
      <Button label="Done" onPress={closeSheet} />
    </>
  );
}
