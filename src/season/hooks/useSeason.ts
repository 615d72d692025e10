import { useLogFilter } from "@/logbook/filter";
import { useLogEntries } from "@/logbook/hooks/useLogEntries";
import { useUnits } from "@/preferences";
import { useHomePort } from "@/preferences/ports";
import { useNow } from "@/services/useNow";
import { dayAt } from "@core/logbook";
import {
  type Season,
  type SuggestedRanges,
  suggestRanges,
  summarizeSeason,
} from "@core/logbook/season";
import type { Basin, SpeciesId } from "@core/species";
import { useDeferredValue, useMemo } from "react";

/** The season under the Logbook's species and dates. */
export function useSeason(): Season {
  const entries = useLogEntries();
  const { speciesId, days } = useLogFilter();
  const units = useUnits();
  const today = dayAt(useNow(), useHomePort().timeZone);
  return useMemo(
    () => summarizeSeason(entries, { speciesId, days }, { units, today }),
    [entries, speciesId, days, units, today],
  );
}

/** The ranges that the log supports for a species in a basin. They are sought once the screen has shown. */
export function useSuggestedRanges(speciesId: SpeciesId, basin: Basin): SuggestedRanges {
  const entries = useDeferredValue(useLogEntries(), []);
  const units = useUnits();
  return useMemo(
    () => suggestRanges(entries, speciesId, basin, units),
    [entries, speciesId, basin, units],
  );
}
