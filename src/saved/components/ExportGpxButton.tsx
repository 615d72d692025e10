import { exportEverything, exportMarks } from "@/saved/exporting";
import { KINDS } from "@/saved/kinds";
import { explainError } from "@/services/api";
import { useRecords } from "@/sync";
import { Button, IconButton } from "@/ui/Button";
import { Dialog } from "@/ui/Dialog";
import { Notice } from "@/ui/Notice";
import { Text } from "@/ui/Text";
import { counted } from "@core/format/units";
import type { SavedKind, SavedMark } from "@core/saved";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";

/** Exports the marks now listed, or all waypoints, zones and tracks. */
export function ExportGpxButton({
  kind,
  listed,
}: {
  kind: SavedKind;
  listed: readonly SavedMark[];
}) {
  const everything = [useRecords("waypoints"), useRecords("zones"), useRecords("tracks")];
  const [isOpen, setIsOpen] = useState(false);
  const close = () => setIsOpen(false);
  // The dialog stays until the share sheet has gone: iOS would dismiss the two together.
  const { mutate, isPending, variables, error } = useMutation({
    mutationFn: (what: "listed" | "everything") =>
      what === "listed" ? exportMarks(`Blueseam ${kind}`, listed) : exportEverything(),
    onSuccess: close,
  });
  const exporting = (what: "listed" | "everything") => ({
    busy: isPending && variables === what,
    disabled: isPending,
    onPress: () => mutate(what),
  });

  return (
    <>
      <IconButton
        kind="soft"
        icon="export-variant"
        label="Export"
        disabled={everything.every(({ length }) => length === 0)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Dialog title="Export as GPX" onClose={close}>
          <Text color="muted">For a chartplotter, another app or a backup.</Text>
          {error && <Notice tone="error">{explainError(error)}</Notice>}
          {listed.length > 0 && (
            <Button
              kind="soft"
              label={`${counted(listed.length, KINDS[kind].noun)} in this list`}
              {...exporting("listed")}
            />
          )}
          <Button label="Everything saved" {...exporting("everything")} />
        </Dialog>
      )}
    </>
  );
}
