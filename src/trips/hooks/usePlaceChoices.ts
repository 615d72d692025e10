import { useCompass } from "@/preferences/compass";
import { useRecords } from "@/sync";
import type { Choice } from "@/ui/Chips";
import { GROUNDS } from "@core/chart";
import { formatRangeAndBearing } from "@core/format/navigation";
import type { LatLon } from "@core/geo";
import { MAX_RUN_NM, type NamedPlace, namesOf, plainName } from "@core/trips/planner";
import { flatDistanceNm } from "@core/trips/routing";
import { useMemo } from "react";

const MOST_SHOWN = 40;

/** The user's waypoints and the named grounds that match a search, within a day's run, nearest first. */
export function usePlaceChoices({ lat, lon }: LatLon, search: string): Choice<NamedPlace>[] {
  const waypoints = useRecords("waypoints");
  const compass = useCompass();
  const inRange = useMemo(
    () =>
      [...waypoints, ...GROUNDS]
        .map((spot) => ({ spot, nm: flatDistanceNm({ lat, lon }, spot), names: namesOf(spot) }))
        .filter(({ nm }) => nm <= MAX_RUN_NM)
        .sort((a, b) => a.nm - b.nm),
    [waypoints, lat, lon],
  );

  const wanted = plainName(search);
  return inRange
    .filter(({ names }) => names.some((name) => name.includes(wanted)))
    .slice(0, MOST_SHOWN)
    .map(({ spot }) => ({
      value: { name: spot.name, lat: spot.lat, lon: spot.lon },
      label: spot.name,
      detail: formatRangeAndBearing({ lat, lon }, spot, compass),
      icon: "userId" in spot ? "map-marker-star-outline" : "map-marker-outline",
    }));
}
