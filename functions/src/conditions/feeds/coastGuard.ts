import type { BarReport } from "@core/conditions";
import { PACIFIC_ZONE } from "@core/time";
import type { BarFeed } from "@functions/conditions/services";
import { decoding } from "@functions/feeds/failure";
import { conform, FeedError, type Host, logFailure } from "@functions/feeds/http";
import { XMLParser } from "fast-xml-parser";
import { DateTime } from "luxon";
import { z } from "zod";

const SOURCE = "Coast Guard";
const PATH = "/source/pqr/barcams/AllBars.xml";

/** Bar names by Coast Guard station, for reports that are named after the station. */
const BAR_OF_STATION: Record<string, string> = { "Cape Disappointment": "Columbia River" };

const listSchema = z.object({ barXML: z.object({ barstatus: z.array(z.unknown()) }) });
const entrySchema = z.object({
  name: z.string().min(1),
  time: z
    .string()
    .transform((text) =>
      DateTime.fromFormat(text, "M/d/yyyy H:mm:ss", { zone: PACIFIC_ZONE }).toMillis(),
    )
    .pipe(z.int()),
  status: z.string(),
  restrictions: z.string(),
  conditions: z.string(),
});

const parser = new XMLParser({ parseTagValue: false, isArray: (tag) => tag === "barstatus" });

/** The Coast Guard's bar reports, as the Weather Service relays them. */
export function coastGuardBars(host: Host): BarFeed {
  return {
    source: SOURCE,
    async reports() {
      const xml = await host.text(PATH);
      const parsed = decoding("XML", () => parser.parse(xml, true));
      const reports = conform(listSchema, parsed, PATH).barXML.barstatus.flatMap(readEntry);
      if (reports.length === 0) throw new FeedError("changed-contract", "no bar can be read");
      return reports;
    },
  };
}

/**
 * Reads one bar's entry, or none if it is malformed. Each station types its own, so a typo in one
 * must not lose the others.
 */
function readEntry(entry: unknown): BarReport[] {
  try {
    const { name, time, status, restrictions, conditions } = conform(entrySchema, entry, PATH);
    return [
      {
        name: BAR_OF_STATION[name] ?? name,
        reportedAt: time,
        status: readStatus(status),
        restrictions: restrictions.replace(/(?<=[a-z]):(?=\S)/g, ": "),
        conditions,
      },
    ];
  } catch (error) {
    logFailure(SOURCE, error);
    return [];
  }
}

function readStatus(status: string): BarReport["status"] {
  if (/^(no restrictions|unrestricted)$/i.test(status)) return "unrestricted";
  return /restricted|closed/i.test(status) ? "restricted" : "unknown";
}
