import { exportMarks } from "@/saved/exporting";
import { KINDS } from "@/saved/kinds";
import { explainError } from "@/services/api";
import { deleteRecord } from "@/sync";
import { OtherTextCards } from "@/sync/components/OtherTextCards";
import { RejectionNotice } from "@/sync/components/SyncNotice";
import type { Saving } from "@/sync/useRecordForm";
import { confirm } from "@/ui/Confirm";
import { ListCard } from "@/ui/List";
import { ListRow } from "@/ui/ListRow";
import { SaveBar } from "@/ui/SaveBar";
import { Screen } from "@/ui/Screen";
import { showToast } from "@/ui/Toast";
import type { SavedMark } from "@core/saved";
import type { ReactNode } from "react";

interface Props {
  mark: SavedMark;
  saving: Saving;
  /** Rows that open the map or another sheet. */
  links: ReactNode;
  /** Hides Delete, for a track that this phone is recording. */
  isLocked?: boolean;
  children: ReactNode;
}

/** The sheet of a saved waypoint, zone or track, with Save, Delete and Export. */
export function MarkSheet({ mark, saving, links, isLocked, children }: Props) {
  const { kind, record } = mark;
  const isRecording = kind === "tracks" && record.endedAt === undefined;
  const share = () =>
    exportMarks(record.name, [mark]).catch((error) => showToast(explainError(error)));

  async function remove() {
    const isSure = await confirm({
      title: `Delete ${record.name}?`,
      message: isRecording
        ? "Another phone is still recording it. Deleting it stops the recording and erases its points, and this cannot be undone."
        : "It will be removed from all your phones, and this cannot be undone. Your catches are kept.",
      confirmLabel: `Delete ${KINDS[kind].noun}`,
      destructive: true,
    });
    if (!isSure) return;
    saving.close();
    await deleteRecord(kind, record.id).catch((error) => showToast(explainError(error)));
  }

  const footer = <SaveBar {...saving} onDelete={isLocked ? undefined : remove} />;

  return (
    <Screen kind="sheet" title={record.name} footer={footer}>
      <RejectionNotice record={record} />
      {children}
      <OtherTextCards kind={kind} record={record} />
      <ListCard>
        {links}
        {!isRecording && (
          <ListRow icon="export-variant" title="Export as GPX" trailing={null} onPress={share} />
        )}
      </ListCard>
    </Screen>
  );
}
