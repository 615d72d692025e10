import { speciesChoices } from "@/logbook/looks";
import { useFishingRegion } from "@/preferences/targetSpecies";
import { useRecords } from "@/sync";
import { Button } from "@/ui/Button";
import { Chips } from "@/ui/Chips";
import { Dialog } from "@/ui/Dialog";
import { TextField } from "@/ui/TextField";
import { suggestLures } from "@core/logbook";
import { type Catch, hasPosition, MAX_NAME_LENGTH } from "@core/records";
import { speciesIdsOf } from "@core/species";
import { compact, uniq } from "es-toolkit/array";
import { useMemo, useState } from "react";

const ANOTHER_LURE = Symbol("another lure");

interface Props {
  fish: Catch;
  onChoose(patch: Pick<Catch, "speciesId" | "lure">): void;
}

/** The region's fish, as chips that open above the catch's own. */
export function SpeciesChoices({ fish, onChoose }: Props) {
  const region = useFishingRegion(hasPosition(fish) ? fish : null);
  return (
    <Chips
      label="Species"
      choices={speciesChoices(uniq(compact([...speciesIdsOf(region), fish.speciesId])), region)}
      value={fish.speciesId ?? null}
      onChange={(speciesId) => onChoose({ speciesId })}
    />
  );
}

/** The likeliest lures, and a way to type another. */
export function LureChoices({ fish, onChoose }: Props) {
  const [isTyping, setIsTyping] = useState(false);
  const catches = useRecords("catches");
  const lures = useMemo(() => suggestLures(catches, fish), [catches, fish]);
  return (
    <>
      <Chips<string | typeof ANOTHER_LURE>
        label="Lure"
        choices={[
          ...lures.map((lure) => ({ value: lure, label: lure })),
          { value: ANOTHER_LURE, label: "Other…" },
        ]}
        value={fish.lure ?? null}
        onChange={(lure) => (lure === ANOTHER_LURE ? setIsTyping(true) : onChoose({ lure }))}
      />
      {isTyping && (
        <LureDialog fish={fish} onChoose={onChoose} onClose={() => setIsTyping(false)} />
      )}
    </>
  );
}

function LureDialog({ fish, onChoose, onClose }: Props & { onClose(): void }) {
  const [text, setText] = useState(fish.lure ?? "");
  const save = () => onChoose({ lure: text.trim() || undefined });
  return (
    <Dialog title="Which lure?" footer={<Button label="Save" onPress={save} />} onClose={onClose}>
      <TextField
        label="Lure"
        value={text}
        maxLength={MAX_NAME_LENGTH}
        autoFocus
        selectTextOnFocus
        enterKeyHint="done"
        onChangeText={setText}
        onSubmitEditing={save}
      />
    </Dialog>
  );
}
