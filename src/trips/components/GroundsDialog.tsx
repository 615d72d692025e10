import { usePlaceChoices } from "@/trips/hooks/usePlaceChoices";
import { ChoiceDialog } from "@/ui/ChoiceDialog";
import { Text } from "@/ui/Text";
import type { Port } from "@core/chart";
import { isSamePoint } from "@core/geo";
import { MAX_RANGE_NM, type NamedPlace } from "@core/trips/planner";
import { useState } from "react";

export const BEST_WATER = "Best water in range";

interface Props {
  port: Port;
  value: NamedPlace | null;
  /** The label of the choice that names no place. */
  anywhereLabel?: string;
  onChoose(place: NamedPlace | null): void;
  onClose(): void;
}

/** The named grounds and the user's waypoints within a day's run, nearest first. */
export function GroundsDialog({ port, value, anywhereLabel = BEST_WATER, ...handlers }: Props) {
  const [search, setSearch] = useState("");
  const places = usePlaceChoices(port, search);
  const chosen = places.find((one) => isSamePoint(one.value, value));

  return (
    <ChoiceDialog<NamedPlace | null>
      title="Grounds"
      value={chosen?.value ?? value}
      choices={[{ value: null, label: anywhereLabel, icon: "radar" }, ...places]}
      search={{ label: "Search grounds", value: search, onChange: setSearch }}
      {...handlers}
    >
      {places.length === 0 && (
        <Text color="muted">{`None found within ${MAX_RANGE_NM} nm of ${port.name}.`}</Text>
      )}
    </ChoiceDialog>
  );
}
