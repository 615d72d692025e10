import { z } from "zod";
import { formatDay, ISO_DAY_FORMAT, typedDaySchema } from "../format/typedTime";
import { localTime } from "../time";

/** A range of days such as "2027-08-14", with both ends included. */
export const dayRangeSchema = z
  .object({ first: typedDaySchema, last: typedDaySchema })
  .refine(({ first, last }) => first <= last, {
    path: ["last"],
    error: "This is before the first day",
  });
export type DayRange = z.output<typeof dayRangeSchema>;

export function recentRanges(now: number, zone: string): (DayRange & { name: string })[] {
  const today = localTime(now, zone);
  const daysAgo = (days: number) => today.minus({ days }).toFormat(ISO_DAY_FORMAT);
  const wholeYear = (year: number) => ({ first: `${year}-01-01`, last: `${year}-12-31` });
  const last = daysAgo(0);
  return [
    { name: "Today", first: last, last },
    { name: "Last 7 days", first: daysAgo(6), last },
    { name: "Last 30 days", first: daysAgo(29), last },
    { name: "This year", ...wholeYear(today.year) },
    { name: "Last year", ...wholeYear(today.year - 1) },
  ];
}

/** Formats a range as "Aug 8, 2027 – Aug 14, 2027". */
export function formatDayRange({ first, last }: DayRange): string {
  return first === last ? formatDay(first) : `${formatDay(first)} – ${formatDay(last)}`;
}
