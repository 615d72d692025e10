import { type Loaded, useTides } from "@/conditions/hooks/useConditions";
import type { Place } from "@/conditions/place";
import { useOceanQuery } from "@/ocean";
import { oceanState } from "@/ocean/manifest";
import { readOcean } from "@/ocean/reading";
import { useBoat } from "@/preferences/boat";
import { currentTime } from "@/services";
import { weekState } from "@/services/storedStates";
import { useNow } from "@/services/useNow";
import { useStore } from "@/services/useStore";
import type { Port } from "@core/chart";
import { boundsAround } from "@core/geo";
import { MINUTE_MS } from "@core/time";
import type { NamedPlace } from "@core/trips/planner";
import { readWeek, usualGrounds, type Week } from "@core/trips/week";
import { hashKey } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { useMemo } from "react";

/** Today's departure moves on by quarter hours. */
const RETIME_MS = 15 * MINUTE_MS;

export interface WeekReading {
  /** Null where there is no port, or no way by water to the grounds. */
  week: Loaded<Week>;
  /** When the phone last knew its forecast to be the newest. */
  checkedAt: number | null;
  hasFailed: boolean;
}

/** The grounds that the week is for: the place's point, or those chosen for its port, or the usual ones. */
export function useGrounds({ port, point, position }: Place): NamedPlace {
  const chosen = useStore(weekState, ({ grounds }) => port && grounds[port.id]);
  return useMemo(() => {
    if (port && !point) return chosen ?? usualGrounds(port);
    return { lat: position.lat, lon: position.lon, name: null };
  }, [port, point, position, chosen]);
}

export function chooseGrounds(port: Port, grounds: NamedPlace): void {
  weekState.grounds[port.id] = { ...grounds };
}

export function useWeek(place: Place, grounds: NamedPlace): WeekReading {
  const { port } = place;
  const boat = useBoat();
  const tides = useTides(place);
  const outing = hashKey([port?.id, grounds]);
  const listedAt = useStore(oceanState, ({ manifest }) => manifest.fetchedAt);
  const { data, isError } = useOceanQuery({
    queryKey: [
      "week",
      outing,
      boat,
      tides?.fetchedAt,
      Boolean(tides?.currents),
      Math.ceil(useNow() / RETIME_MS),
    ],
    queryFn: () =>
      readOcean(boundsAround([port!.entrance, grounds]), (ocean) =>
        readWeek(ocean, { port: port!, grounds, boat, tides: tides ?? null, now: currentTime() }),
      ),
    enabled: useIsFocused() && port !== null && tides !== undefined,
    // Another port's or ground's week must not stand in while this one loads.
    placeholderData: (last, lastQuery) => (lastQuery?.queryKey[1] === outing ? last : undefined),
  });
  return {
    week: port && !isError ? data?.value : null,
    checkedAt: data?.savedAt ?? listedAt,
    hasFailed: isError,
  };
}
