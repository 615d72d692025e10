import { factsOf, formatEntryClock, headingOf, hrefOf } from "@/logbook/looks";
import { useSyncMarks } from "@/logbook/unsentPhotos";
import { useUnits } from "@/preferences";
import { type CheckBox, RecordRow } from "@/sync/components/RecordRow";
import { usePalette } from "@/ui/theme";
import type { LogEntry } from "@core/logbook";
import { router } from "expo-router";

interface Props {
  entry: LogEntry;
  /** Whether the row is its day's last. A day's rows are drawn as one card. */
  isLast: boolean;
  checkBox?: CheckBox;
}

export function LogRow({ entry, ...row }: Props) {
  const { strong, accentSoft } = usePalette();
  const { title, icon } = headingOf(entry);
  const isCatch = entry.kind === "catches";
  const facts = [formatEntryClock(entry), ...factsOf(entry, useUnits())];

  return (
    <RecordRow
      record={useSyncMarks(entry.record)}
      title={title}
      facts={facts.filter(Boolean).join(" · ")}
      badge={{ icon, ink: isCatch ? "onStrong" : "accent", fill: isCatch ? strong : accentSoft }}
      isFirst={false}
      onPress={() => router.navigate(hrefOf(entry))}
      {...row}
    />
  );
}
