import { DateTime } from "luxon";

/**
 * Fills in a path pattern. A word in braces is one of the given parts, such as `{step}`, or else a
 * Luxon format of the time in UTC.
 */
export function fillPattern(
  pattern: string,
  time: number,
  parts: Record<string, string> = {},
): string {
  const utc = DateTime.fromMillis(time, { zone: "utc" });
  return pattern.replace(/\{(\w+)\}/g, (_, token) => parts[token] ?? utc.toFormat(token));
}

/** A step's name in a path: "f006" for a forecast's sixth hour, "n024" for a nowcast's last. */
export function stepName(kind: "f" | "n", hour: number): string {
  return kind + String(hour).padStart(3, "0");
}

/** The UTC time in a file's name, or NaN. The pattern's first group holds it, in a Luxon format. */
export function timeInName(name: string, pattern: RegExp, format: string): number {
  return DateTime.fromFormat(pattern.exec(name)?.[1] ?? "", format, { zone: "utc" }).toMillis();
}
