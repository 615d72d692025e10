import { showOnMap } from "@/map/camera";
import { useImport } from "@/saved/hooks/useImport";
import { explainImportError, type PickedFile } from "@/saved/importing";
import { Button } from "@/ui/Button";
import { Card } from "@/ui/Card";
import { Loading } from "@/ui/EmptyState";
import { DEFAULT_MARK_COLOR } from "@/ui/markColors";
import { Meter } from "@/ui/Meter";
import { Notice } from "@/ui/Notice";
import { closeSheet, Screen } from "@/ui/Screen";
import { counted } from "@core/format/units";
import { type MarkIds, plannedIds, spotsOf } from "@core/saved";
import { useState } from "react";
import { ColorField } from "./ColorField";
import { ImportNotes } from "./ImportNotes";
import { ImportOptions } from "./ImportOptions";
import { PlanSummary } from "./PlanSummary";

export function ImportPreview({ file, onAnother }: { file: PickedFile; onAnother(): void }) {
  const [choices, setChoices] = useState({ addsWest: false, keepsRoutesWhole: false });
  const [color, setColor] = useState(DEFAULT_MARK_COLOR);
  const { planning, saving, undoing, share } = useImport(file, choices);
  const plan = saving.data ?? planning.data;
  const error = undoing.error ?? saving.error ?? planning.error;
  const colorable = plan ? plan.waypoints.length + plan.zones.length : 0;
  const count = colorable + (plan?.tracks.length ?? 0);
  const isOpen = !saving.isPending && !saving.isSuccess;

  const failure = error && <Notice tone="error">{explainImportError(error)}</Notice>;
  const undoButton = (label: string, ids: MarkIds) =>
    Object.values(ids).some(({ length }) => length > 0) && (
      <Button
        kind="plain"
        icon="undo"
        label={label}
        busy={undoing.isPending}
        onPress={() => undoing.mutate(ids)}
      />
    );

  const footer = saving.isSuccess ? (
    <>
      {failure ?? <Notice tone="good" lead={`${counted(count, "mark")} imported.`} />}
      {undoButton("Undo import", plannedIds(saving.data))}
      {count > 0 && (
        <Button kind="soft" label="Show on map" onPress={() => showOnMap(spotsOf(saving.data))} />
      )}
      <Button label="Done" onPress={closeSheet} />
    </>
  ) : (
    <>
      {failure}
      {plan && count === 0 && (
        <Notice tone="good" lead="Nothing new.">
          Everything in this file is already saved.
        </Notice>
      )}
      {saving.isPending && <Meter label="Importing" share={share} />}
      {count > 0 && (
        <Button
          label={
            saving.isPending
              ? `Importing, ${Math.round(share * 100)}%`
              : `Import ${counted(count, "mark")}`
          }
          busy={saving.isPending || planning.isFetching}
          onPress={() => saving.mutate(color)}
        />
      )}
      {isOpen && <Button kind="plain" label="Choose another file" onPress={onAnother} />}
    </>
  );

  return (
    <Screen kind="sheet" title="Import" footer={footer}>
      {planning.isPending && <Loading label="Checking for marks that you already have" />}
      {isOpen && plan && (
        <ImportOptions marks={file.marks} choices={choices} onChange={setChoices} />
      )}
      {plan && <PlanSummary fileName={file.name} plan={plan} color={color} />}
      {isOpen && plan && undoButton("Undo the earlier import", plan.importedBefore)}
      {plan && <ImportNotes skippedRows={file.marks.skippedRows} plan={plan} />}
      {isOpen && colorable > 0 && (
        <Card>
          <ColorField value={color} onChange={setColor} />
        </Card>
      )}
    </Screen>
  );
}
