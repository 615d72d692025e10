import { Notice } from "@/ui/Notice";
import { dayAt } from "@core/logbook";
import type { DayLog } from "@core/logbook/dayLog";
import { router } from "expo-router";

/** Says when a track runs on into another day, whose recap has the rest of it. */
export function OvernightNotices({ log: { tracks, span, zone } }: { log: DayLog }) {
  const otherDays = [
    tracks.some(({ startedAt }) => startedAt < span.start) && {
      lead: "This trip began the day before.",
      label: "Open the day before",
      day: dayAt(span.start - 1, zone),
    },
    tracks.some(({ endedAt = 0 }) => endedAt > span.end) && {
      lead: "This trip ran past midnight.",
      label: "Open the next day",
      day: dayAt(span.end, zone),
    },
  ].filter((other) => other !== false);
  return otherDays.map(({ lead, label, day }) => (
    <Notice
      key={day}
      tone="info"
      lead={lead}
      action={{ label, onPress: () => router.replace(`/recap/${day}`) }}
    >
      These figures count this day alone.
    </Notice>
  ));
}
