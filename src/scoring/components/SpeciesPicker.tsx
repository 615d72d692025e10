import { chooseSpecies, useTargetSpecies } from "@/scoring/targetSpecies";
import { Button } from "@/ui/Button";
import { ChoiceDialog } from "@/ui/ChoiceDialog";
import { layout } from "@/ui/Row";
import { SPECIES } from "@core/species";
import { useState } from "react";
import { useWindowDimensions } from "react-native";

const CHOICES = Object.values(SPECIES).map(({ id, name }) => ({ value: id, label: name }));
/** Below this width, in points of normal text, the name needs the fish's room. */
const ROOM_FOR_ICON = 350;

export function SpeciesPicker() {
  const { id, name } = useTargetSpecies();
  const [isOpen, setIsOpen] = useState(false);
  const { width, fontScale } = useWindowDimensions();
  return (
    <>
      <Button
        kind="floating"
        icon={width / fontScale >= ROOM_FOR_ICON ? "fish" : undefined}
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
