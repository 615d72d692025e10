import type { Selection } from "@/saved/hooks/useSelection";
import { KINDS } from "@/saved/kinds";
import { explainError } from "@/services/api";
import { deleteRecords } from "@/sync";
import { Button } from "@/ui/Button";
import { confirm } from "@/ui/Confirm";
import { Notice } from "@/ui/Notice";
import { Row } from "@/ui/Row";
import { counted } from "@core/format/units";
import type { SavedKind } from "@core/saved";
import { useMutation } from "@tanstack/react-query";

/** The Saved tab's footer while marks are being selected. */
export function SelectionBar({ kind, selection }: { kind: SavedKind; selection: Selection }) {
  const { selected, hasAll } = selection;
  const label = `Delete ${counted(selected.length, KINDS[kind].noun)}`;
  const deleting = useMutation({
    mutationFn: (ids: string[]) => deleteRecords(kind, ids),
    onSuccess: selection.stop,
  });

  async function deleteSelected() {
    const isSure = await confirm({
      title: `${label}?`,
      message: "This applies to all your phones, and cannot be undone. Your catches are kept.",
      confirmLabel: "Delete",
      destructive: true,
    });
    if (isSure) deleting.mutate(selected);
  }

  return (
    <>
      {deleting.error && <Notice tone="error">{explainError(deleting.error)}</Notice>}
      <Row spread wrap>
        <Button
          kind="plain"
          label={hasAll ? "Select none" : "Select all"}
          onPress={hasAll ? selection.start : selection.selectAll}
        />
        <Button kind="plain" label="Done" onPress={selection.stop} />
      </Row>
      <Button
        kind="danger"
        icon="trash-can-outline"
        label={label}
        disabled={selected.length === 0}
        busy={deleting.isPending}
        onPress={deleteSelected}
      />
    </>
  );
}
