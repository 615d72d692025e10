import { explainError } from "@/services/api";
import { updateRecords } from "@/sync";
import { Button } from "@/ui/Button";
import { Chips } from "@/ui/Chips";
import { Dialog } from "@/ui/Dialog";
import { Notice } from "@/ui/Notice";
import { Text } from "@/ui/Text";
import { TextField } from "@/ui/TextField";
import { showToast } from "@/ui/Toast";
import { countCatches, OUTCOME_NAMES } from "@core/logbook";
import { type Catch, MAX_NAME_LENGTH } from "@core/records";
import { keysOf } from "@core/util/collections";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { SpeciesField } from "./SpeciesField";

const OUTCOMES = keysOf(OUTCOME_NAMES).map((value) => ({ value, label: OUTCOME_NAMES[value] }));

interface Props {
  ids: readonly string[];
  onSaved(): void;
  onClose(): void;
}

/** Gives several catches the same species, outcome or lure. A second tap on a chip takes it back. */
export function EditCatchesDialog({ ids, onSaved, onClose }: Props) {
  const [speciesId, setSpeciesId] = useState<Catch["speciesId"]>();
  const [outcome, setOutcome] = useState<Catch["outcome"]>();
  const [lure, setLure] = useState("");
  const patch = {
    ...(speciesId && { speciesId, otherSpecies: undefined }),
    ...(outcome && { outcome }),
    ...(lure.trim() !== "" && { lure }),
  };
  const saving = useMutation({
    mutationFn: () => updateRecords("catches", ids, patch),
    onSuccess() {
      showToast(`${countCatches(ids.length)} changed`);
      onSaved();
    },
  });
  const footer = (
    <>
      {saving.error && <Notice tone="error">{explainError(saving.error)}</Notice>}
      <Button
        label="Save"
        disabled={keysOf(patch).length === 0}
        busy={saving.isPending}
        onPress={() => saving.mutate()}
      />
    </>
  );

  return (
    <Dialog title={`Edit ${countCatches(ids.length)}`} footer={footer} onClose={onClose}>
      <Text color="muted">What you leave blank stays as it is.</Text>
      <SpeciesField
        value={speciesId}
        onChange={(chosen) => setSpeciesId(chosen === speciesId ? undefined : chosen)}
      />
      <Text variant="small" color="muted">
        Kept or released
      </Text>
      <Chips
        label="Kept or released"
        choices={OUTCOMES}
        value={outcome ?? null}
        onChange={(chosen) => setOutcome(chosen === outcome ? undefined : chosen)}
      />
      <TextField label="Lure" value={lure} maxLength={MAX_NAME_LENGTH} onChangeText={setLure} />
    </Dialog>
  );
}
