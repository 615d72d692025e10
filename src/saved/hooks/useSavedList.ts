import { useVantage } from "@/preferences/vantage";
import { useRecords } from "@/sync";
import { distanceNm, type LatLon } from "@core/geo";
import {
  type SavedKind,
  type SavedMark,
  type SavedOrder,
  searchMarks,
  sortMarks,
} from "@core/saved";
import { useIsFocused } from "expo-router";
import { useEffect, useMemo, useState } from "react";
import { useWaypoints } from "./useWaypoints";

/** How far the boat moves before the list is sorted again. Ranges show only tenths of a mile. */
const LEAST_MOVE_NM = 0.1;
const TYPING_PAUSE_MS = 200;
const NOWHERE = { lat: 0, lon: 0 };

export interface RangeOrigin extends LatLon {
  name: string;
}

function useOrigin(): RangeOrigin {
  const [latest, isFocused] = [useVantage(), useIsFocused()];
  const [origin, setOrigin] = useState<RangeOrigin>(latest);
  const hasMoved = origin.name !== latest.name || distanceNm(origin, latest) > LEAST_MOVE_NM;
  if (hasMoved && isFocused) setOrigin(latest);
  return origin;
}

/** The typed text once typing pauses. Searching after every letter would hold up the keyboard. */
function useAfterPause(typed: string): string {
  const [text, setText] = useState(typed);
  useEffect(() => {
    const timer = setTimeout(() => setText(typed), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed]);
  return text;
}

export function useSavedList(kind: SavedKind, order: SavedOrder, search: string) {
  const records = {
    waypoints: useWaypoints(),
    zones: useRecords("zones"),
    tracks: useRecords("tracks"),
  }[kind];
  const origin = useOrigin();
  const from = order === "nearest" ? origin : NOWHERE;
  const sorted = useMemo(
    () =>
      sortMarks(
        records.map((record) => ({ kind, record }) as SavedMark),
        order,
        from,
      ),
    [records, kind, order, from],
  );
  const wanted = useAfterPause(search);
  const marks = useMemo(() => searchMarks(sorted, wanted), [sorted, wanted]);
  return { marks, total: sorted.length, origin };
}
