import { useCompass } from "@/preferences/compass";
import { useRecords } from "@/sync";
import type { Choice } from "@/ui/Chips";
import { ChoiceDialog } from "@/ui/ChoiceDialog";
import { Text } from "@/ui/Text";
import { GROUNDS, type Port } from "@core/chart";
import { formatRangeAndBearing } from "@core/format/navigation";
import { MAX_RANGE_NM, type NamedPlace, namesOf, plainName } from "@core/trips/planner";
import { flatDistanceNm } from "@core/trips/routing";
import { useMemo, useState } from "react";

export const BEST_WATER = "Best water in range";
const MOST_SHOWN = 40;

interface Props {
  port: Port;
  value: NamedPlace | null;
  onChoose(place: NamedPlace | null): void;
  onClose(): void;
}

/** The named grounds and the user's waypoints within a day's run, nearest first. */
export function GroundsDialog({ port, value, ...handlers }: Props) {
  const [search, setSearch] = useState("");
  const waypoints = useRecords("waypoints");
  const compass = useCompass();
  const inRange = useMemo(
    () =>
      [...waypoints, ...GROUNDS]
        .map((spot) => ({ spot, nm: flatDistanceNm(port, spot), names: namesOf(spot) }))
        .filter(({ nm }) => nm <= MAX_RANGE_NM)
        .sort((a, b) => a.nm - b.nm),
    [waypoints, port],
  );

  const wanted = plainName(search);
  const places = inRange
    .filter(({ names }) => names.some((name) => name.includes(wanted)))
    .slice(0, MOST_SHOWN)
    .map(({ spot }): Choice<NamedPlace | null> => {
      const { name, lat, lon } = spot;
      return {
        value: value?.lat === lat && value.lon === lon ? value : { name, lat, lon },
        label: name,
        detail: formatRangeAndBearing(port, spot, compass),
        icon: "userId" in spot ? "map-marker-star-outline" : "map-marker-outline",
      };
    });

  return (
    <ChoiceDialog
      title="Grounds"
      value={value}
      choices={[{ value: null, label: BEST_WATER, icon: "radar" }, ...places]}
      search={{ label: "Search grounds", value: search, onChange: setSearch }}
      {...handlers}
    >
      {places.length === 0 && (
        <Text color="muted">{`None found within ${MAX_RANGE_NM} nm of ${port.name}.`}</Text>
      )}
    </ChoiceDialog>
  );
}
