import { deleteEntries } from "@/logbook/editing";
import type { Selection } from "@/saved/hooks/useSelection";
import { explainError } from "@/services/api";
import { Button } from "@/ui/Button";
import { confirm } from "@/ui/Confirm";
import { Notice } from "@/ui/Notice";
import { layout, Row } from "@/ui/Row";
import { Text } from "@/ui/Text";
import { counted } from "@core/format/units";
import { countEntries, type LogEntry } from "@core/logbook";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { EditCatchesDialog } from "./EditCatchesDialog";

interface Props {
  /** The whole logbook. */
  entries: readonly LogEntry[];
  selection: Selection;
}

/** The Logbook's footer while entries are being selected. */
export function LogSelectionBar({ entries, selection }: Props) {
  const [isEditing, setIsEditing] = useState(false);
  const ids = new Set(selection.selected);
  const chosen = entries.filter(({ record }) => ids.has(record.id));
  const catchIds = chosen.flatMap(({ kind, record }) => (kind === "catches" ? record.id : []));
  const deleting = useMutation({
    mutationFn: () => deleteEntries(chosen),
    onSuccess: selection.stop,
  });

  async function askToDeleteChosen() {
    const isSure = await confirm({
      title: `Delete ${counted(chosen.length, "record")}?`,
      message: `This removes ${countEntries(chosen).join(", ")} from all your phones, with any photos and reports. It cannot be undone.`,
      confirmLabel: "Delete",
      destructive: true,
    });
    if (isSure) deleting.mutate();
  }

  return (
    <>
      {deleting.error && <Notice tone="error">{explainError(deleting.error)}</Notice>}
      <Row spread wrap>
        <Button
          kind="plain"
          label={selection.hasAll ? "Select none" : "Select all"}
          onPress={selection.hasAll ? selection.start : selection.selectAll}
        />
        <Text variant="small" color="muted">{`${chosen.length} selected`}</Text>
        <Button kind="plain" label="Done" onPress={selection.stop} />
      </Row>
      <Row>
        <Button
          kind="danger"
          label="Delete"
          style={layout.fill}
          disabled={chosen.length === 0}
          busy={deleting.isPending}
          onPress={askToDeleteChosen}
        />
        <Button
          label="Edit catches"
          style={layout.fill}
          disabled={catchIds.length === 0}
          onPress={() => setIsEditing(true)}
        />
      </Row>
      {isEditing && (
        <EditCatchesDialog
          ids={catchIds}
          onSaved={selection.stop}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}
