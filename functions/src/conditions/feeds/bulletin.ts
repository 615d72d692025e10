import type { ZoneForecast } from "@core/conditions";
import { FeedError } from "@functions/feeds/http";
import { DateTime, FixedOffsetZone } from "luxon";

/**
 * Matches a section's list of zones, such as "PZZ150-153-170>173-141615-". It may run over several
 * lines, and ends in the time of expiry.
 */
const ZONE_LINE = /^([A-Z]{2}Z)(\d{3}[-\dA-Z>\s]*?)-\s*\d{6}- *$/m;
/** Matches the time of issue, such as "833 PM PDT Tue Oct 13 2026". */
const TIME_LINE = /^(\d{3,4}) ([AP]M) ([A-Z]+)([SD])T \w{3} (\w{3}) +(\d+) (\d{4})\b/m;
const STANDARD_HOURS: Record<string, number> = {
  A: -4,
  E: -5,
  C: -6,
  M: -7,
  P: -8,
  AK: -9,
  H: -10,
};

/** Matches the end of a section: "$$" or, where that is left out, the start of the next. */
const SECTION_END = /^\$\$|\n *\n(?=[A-Z]{2}Z\d{3}[->])/m;
const BLANK_LINE = /\n *\n/;
const HEADLINE = /^\.\.\.(.+?)\.\.\.$/;
const PERIOD = /^\.(.+?)\.\.\.(.*)$/;

/** Joins lines that were broken for a teletype, and keeps the paragraphs. */
export function unwrap(text: string): string {
  const paragraphs = text.trim().split(BLANK_LINE);
  return paragraphs.map((paragraph) => paragraph.replace(/\s+/g, " ").trim()).join("\n");
}

/** Reads one zone's section of a coastal or offshore waters bulletin. */
export function readBulletin(bulletin: string, zoneId: string): ZoneForecast {
  const text = bulletin.replaceAll("\r", "");
  // What follows the last end is a signature, or a section that was cut short.
  const sections = text.split(SECTION_END).slice(0, -1);
  const section = sections.find((candidate) => coversZone(candidate, zoneId));
  if (!section) throw new FeedError("not-found", `the bulletin has no whole section for ${zoneId}`);

  const blocks = section
    .slice(section.search(ZONE_LINE))
    .split(BLANK_LINE)
    .slice(1)
    .flatMap((paragraph) => paragraph.split(/\n(?=\.+[A-Z])/))
    .map(unwrap)
    .filter((block) => /\w/.test(block));
  const periods = blocks.filter((block) => !HEADLINE.test(block)).map(readPeriod);
  if (periods.length === 0) throw new FeedError("changed-contract", `${zoneId} has no forecast`);
  return {
    issuedAt: readIssueTime(text),
    headlines: blocks.flatMap((block) => HEADLINE.exec(block)?.[1] ?? []),
    periods,
  };
}

function coversZone(section: string, zoneId: string): boolean {
  const [, prefix, list] = ZONE_LINE.exec(section) ?? [];
  if (!prefix || !zoneId.startsWith(prefix)) return false;
  const number = zoneId.slice(prefix.length);
  return [...list.matchAll(/(\d{3})(?:>(\d{3}))?/g)].some(
    ([, first, last = first]) => first <= number && number <= last,
  );
}

function readPeriod(block: string): ZoneForecast["periods"][number] {
  const [, name, text] = PERIOD.exec(block) ?? [];
  if (!name) return { name: null, text: block };
  return { name: name.replace(/\B\w+/g, (rest) => rest.toLowerCase()), text: text.trim() };
}

function readIssueTime(text: string): number {
  const [, clock = "", half, zone, season, month, day, year] = TIME_LINE.exec(text) ?? [];
  const hours = STANDARD_HOURS[zone] + (season === "D" ? 1 : 0);
  const time = DateTime.fromFormat(
    `${clock.padStart(4, "0")} ${half} ${month} ${day} ${year}`,
    "hhmm a LLL d yyyy",
    { zone: FixedOffsetZone.instance(hours * 60), locale: "en-US" },
  ).toMillis();
  if (Number.isNaN(time)) throw new FeedError("changed-contract", "the bulletin has no issue time");
  return time;
}
