import { factsOf, headingOf, hrefOf } from "@/logbook/looks";
import { useSyncMarks } from "@/logbook/unsentPhotos";
import { useUnits } from "@/preferences";
import { RecordRow } from "@/sync/components/RecordRow";
import { usePalette } from "@/ui/theme";
import type { LogEntry } from "@core/logbook";
import { formatClock } from "@core/time";
import { router } from "expo-router";

interface Props {
  entry: LogEntry;
  /** Whether the row is its day's first or last. A day's rows are drawn as one card. */
  isFirst: boolean;
  isLast: boolean;
}

export function LogRow({ entry, ...place }: Props) {
  const { strong, accentSoft } = usePalette();
  const { title, icon } = headingOf(entry);
  const facts = [formatClock(entry.time, entry.zone), ...factsOf(entry, useUnits())];
  const isCatch = entry.kind === "catches";

  return (
    <RecordRow
      record={useSyncMarks(entry.record)}
      title={title}
      facts={facts.filter(Boolean).join(" · ")}
      badge={{ icon, ink: isCatch ? "onStrong" : "accent", fill: isCatch ? strong : accentSoft }}
      onPress={() => router.navigate(hrefOf(entry))}
      {...place}
    />
  );
}
