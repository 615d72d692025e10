import { chooseSpecies, useTargetSpecies } from "@/preferences/targetSpecies";
import { Button } from "@/ui/Button";
import { ChoiceDialog } from "@/ui/ChoiceDialog";
import { layout } from "@/ui/Row";
import { useIsNarrow } from "@/ui/theme";
import { SPECIES } from "@core/species";
import { useState } from "react";

const CHOICES = Object.values(SPECIES).map(({ id, name, detail }) => ({
  value: id,
  label: name,
  detail,
}));

export function SpeciesPicker() {
  const { id, name } = useTargetSpecies();
  const [isOpen, setIsOpen] = useState(false);
  const isNarrow = useIsNarrow();
  return (
    <>
      <Button
        kind="floating"
        icon={isNarrow ? undefined : "fish"}
        trailingIcon="chevron-down"
        label={name}
        aria-label={`Species: ${name}`}
        style={layout.shrink}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ChoiceDialog
          title="Species"
          choices={CHOICES}
          value={id}
          onChoose={chooseSpecies}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
