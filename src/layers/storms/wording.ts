import type { Vantage } from "@/preferences/vantage";
import { type Compass, formatRange, formatRangeAndBearing } from "@core/format/navigation";
import { distanceNm } from "@core/geo";
import { type Blindness, CLOSE_RANGE_NM, type LightningOutlook } from "@core/ocean/storms";
import { formatAge, formatAgo } from "@core/time";

export interface StormWords {
  tone: "close" | "strike" | "quiet" | "unknown";
  title: string;
  brief?: string;
  details: string[];
}

// The title is not "No lightning data", which at a glance reads as "No lightning".
const unknown = (why: string): StormWords => ({
  tone: "unknown",
  title: "Lightning: no data",
  details: [why],
});

const unwatched = (why: string): StormWords => ({
  tone: "unknown",
  title: "Lightning: not watched",
  details: [why, "Keep an eye on the sky"],
});

export const NOT_NOW = unknown("Live only. Tap for Now.");
export const CHECKING: StormWords = {
  tone: "unknown",
  title: "Checking for lightning…",
  details: [],
};

export function describeOutlook(
  outlook: LightningOutlook,
  from: Vantage,
  now: number,
  compass: Compass,
): StormWords {
  switch (outlook.kind) {
    case "unknown":
      return outlook.blindness.cause === "unwatched"
        ? unwatched(explain(outlook.blindness, from))
        : unknown(explain(outlook.blindness, from));
    case "quiet": {
      const { nearest, rangeNm } = outlook;
      const beyond = nearest ? [`Seen at ${formatRangeAndBearing(from, nearest, compass)}`] : [];
      const details = [`Within ${rangeNm} nm of ${from.name}`, ...beyond];
      return { tone: "quiet", title: "No lightning", details };
    }
    case "strike": {
      const { nearest, blindness } = outlook;
      const doubt = blindness ? [`${explain(blindness, from)}. It may be closer.`] : [];
      const rangeNm = distanceNm(from, nearest);
      return {
        tone: rangeNm <= CLOSE_RANGE_NM ? "close" : "strike",
        ...(blindness && { brief: `Lightning ${formatRange(rangeNm)} or closer` }),
        title: `Lightning ${formatRangeAndBearing(from, nearest, compass)}`,
        details: [`From ${from.name} · ${formatAgo(now - nearest.time)}`, ...doubt],
      };
    }
  }
}

function explain(blindness: Blindness, from: Vantage): string {
  switch (blindness.cause) {
    case "unwatched":
      return blindness.absence.cause === "unreached"
        ? `No satellite sees it around ${from.name}`
        : `No coverage around ${from.name}`;
    case "edge":
      return `Coverage ends within ${CLOSE_RANGE_NM} nm of ${from.name}`;
    case "offline":
      return "No signal";
    case "unreported":
      return "No report has come in";
    case "stale":
      return `No report for ${formatAge(blindness.ageMs)}`;
    case "interrupted":
      return `Reports cover only ${formatAge(blindness.watchedMs)}`;
  }
}
