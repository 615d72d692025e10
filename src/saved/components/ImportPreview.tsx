import { showOnMap } from "@/map/camera";
import { useImport } from "@/saved/hooks/useImport";
import { type PickedFile, planFor, savePlan } from "@/saved/importing";
import { Button } from "@/ui/Button";
import { Card } from "@/ui/Card";
import { Loading } from "@/ui/EmptyState";
import { DEFAULT_MARK_COLOR } from "@/ui/markColors";
import { Screen } from "@/ui/Screen";
import { counted } from "@core/format/units";
import { plannedIds } from "@core/saved";
import { useState } from "react";
import { ColorField } from "./ColorField";
import { ImportFooter, UndoImportButton } from "./ImportFooter";
import { ImportNotes } from "./ImportNotes";
import { ImportOptions } from "./ImportOptions";
import { PlanSummary } from "./PlanSummary";

export function ImportPreview({ file, onAnother }: { file: PickedFile; onAnother(): void }) {
  const [choices, setChoices] = useState({ addsWest: false, keepsRoutesWhole: false });
  const [color, setColor] = useState(DEFAULT_MARK_COLOR);
  const state = useImport({
    fileName: file.name,
    choices,
    plan: (beforeStep) => planFor(file.marks, choices, beforeStep),
    idsOf: plannedIds,
    save: (planned, beforeStep) => savePlan(planned, color, beforeStep),
  });
  const { plan, isOpen } = state;
  const colorable = plan ? plan.waypoints.length + plan.zones.length : 0;
  const count = colorable + (plan?.tracks.length ?? 0);

  const footer = (
    <ImportFooter
      state={state}
      amount={counted(count, "mark")}
      isEmpty={count === 0}
      onAnother={onAnother}
    >
      {plan && count > 0 && (
        <Button kind="soft" label="Show on map" onPress={() => showOnMap(plan.spots)} />
      )}
    </ImportFooter>
  );

  return (
    <Screen kind="sheet" title="Import" footer={footer}>
      {state.planning.isPending && <Loading label="Checking for marks that you already have" />}
      {isOpen && plan && (
        <ImportOptions
          eastCount={plan.eastCount}
          hasRoutes={file.marks.routes.length > 0}
          choices={choices}
          onChange={setChoices}
        />
      )}
      {plan && <PlanSummary fileName={file.name} plan={plan} color={color} />}
      {isOpen && plan && (
        <UndoImportButton label="Undo the earlier import" ids={plan.importedBefore} state={state} />
      )}
      {plan && <ImportNotes skippedRows={file.marks.skippedRows} plan={plan} />}
      {isOpen && colorable > 0 && (
        <Card>
          <ColorField value={color} onChange={setColor} />
        </Card>
      )}
    </Screen>
  );
}
