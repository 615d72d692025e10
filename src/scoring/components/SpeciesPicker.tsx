import { SpeciesList } from "@/preferences/components/SpeciesList";
import { chooseSpecies, useFishingRegion, useTargetSpecies } from "@/preferences/targetSpecies";
import { Button } from "@/ui/Button";
import { Dialog } from "@/ui/Dialog";
import { layout } from "@/ui/Row";
import { Text } from "@/ui/Text";
import { useIsNarrow } from "@/ui/theme";
import type { SpeciesId } from "@core/species";
import { useState } from "react";

export function SpeciesPicker() {
  const { id, name } = useTargetSpecies();
  const region = useFishingRegion();
  const [isOpen, setIsOpen] = useState(false);
  const isNarrow = useIsNarrow();

  function choose(chosen: SpeciesId) {
    setIsOpen(false);
    chooseSpecies(chosen);
  }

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
        <Dialog title="Species" onClose={() => setIsOpen(false)}>
          <Text variant="small" color="muted">
            {region.name}
          </Text>
          <SpeciesList region={region} chosen={[id]} onPress={choose} />
        </Dialog>
      )}
    </>
  );
}
