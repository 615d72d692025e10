import { DateTime } from "luxon";
import { z } from "zod";

/** Luxon options under which a day or a time of day means the same wherever the phone is. */
const CALENDAR = { zone: "utc", locale: "en-US" };

export const DAY_FORMAT = "LLL d, yyyy";
export const ISO_DAY_FORMAT = "yyyy-MM-dd";
export const CLOCK_FORMAT = "HH:mm";

const DAY_FORMATS = [
  "LLL d yyyy",
  "LLLL d yyyy",
  "d LLL yyyy",
  "d LLLL yyyy",
  "yyyy-M-d",
  "M/d/yy",
];
const CLOCK_FORMATS = ["H:mm", "HHmm", "h:mma", "ha"];

function typed(formats: string[], tidy: (text: string) => string, result: string, hint: string) {
  return z.string().transform((text, context) => {
    const readings = formats.map((format) => DateTime.fromFormat(tidy(text), format, CALENDAR));
    const reading = readings.find(({ isValid }) => isValid);
    if (reading) return reading.toFormat(result);
    context.addIssue(hint);
    return z.NEVER;
  });
}

/** Reads "Aug 14, 2027", "8/14/27" and the like as "2027-08-14". */
export const typedDaySchema = typed(
  DAY_FORMATS,
  (text) => text.replace(/[\s,.]+/g, " ").trim(),
  ISO_DAY_FORMAT,
  "Enter a date, such as Aug 14, 2027",
);

/** Reads "6:30 pm", "1830" and the like as "18:30". */
export const typedClockSchema = typed(
  CLOCK_FORMATS,
  (text) => text.replace(/\s/g, ""),
  CLOCK_FORMAT,
  "Enter a time, such as 06:30",
);

export function instantOf(day: string, clock: string, zone: string): number {
  return DateTime.fromISO(`${day}T${clock}`, { zone }).toMillis();
}

/** Formats "2027-08-14" as "Aug 14, 2027". */
export function formatDay(day: string, format = DAY_FORMAT): string {
  return DateTime.fromISO(day, CALENDAR).toFormat(format);
}
