import { PORTS } from "@core/chart";
import type { Alert, BarReport, ZoneForecast } from "@core/conditions";
import { distanceNm, type LatLon } from "@core/geo";
import { HOUR_MS, localTime, PACIFIC_ZONE, startOfHour } from "@core/time";
import type { MarineZone } from "@functions/conditions/services";
import { minBy, uniq } from "es-toolkit/array";

const FAR_ZONE: MarineZone = { id: "PZZ800", name: "Beyond 60 nm", kind: "offshore" };

const QUIET_PERIODS = [
  "NW wind 5 to 10 kt, rising to 10 to 15 kt. Seas 4 to 5 ft. Wave Detail: NW 4 ft at 10 seconds.",
  "N wind 10 to 15 kt. Seas 4 to 6 ft. Wave Detail: N 3 ft at 5 seconds and W 4 ft at 11 seconds.",
  "W wind 5 to 10 kt, backing to SW. Seas around 5 ft. Patchy fog.",
  "SW wind 10 to 15 kt. Seas 5 to 6 ft. A chance of rain.",
  "S wind 15 to 20 kt. Seas 6 to 8 ft. Wave Detail: SW 7 ft at 9 seconds. Rain.",
  "W wind 10 to 15 kt. Seas 6 to 7 ft. Showers.",
];
const GALE = "S wind 30 to 40 kt with gusts up to 50 kt. Seas 13 to 17 ft.";

export function galeWarning(now: number): Alert {
  const zoneIds = PORTS.flatMap((port) => [port.nwsZone, port.nwsOffshoreZone, port.nwsBarZone]);
  return {
    event: "Gale Warning",
    area: "Northwest coastal and inland waters",
    zoneIds: uniq([...zoneIds.flatMap((id) => id ?? []), FAR_ZONE.id]),
    description: `What: ${GALE}\nImpacts: Strong winds and steep seas could capsize or damage vessels.`,
    start: startOfHour(now),
    end: startOfHour(now) + 48 * HOUR_MS,
  };
}

/** The zone at a point, by its range from the nearest port that has one. */
export function sampleZoneAt(point: LatLon): MarineZone | null {
  const ranges = PORTS.filter(({ nwsZone }) => nwsZone).map((candidate) => ({
    port: candidate,
    nm: distanceNm(candidate.entrance, point),
  }));
  const { port, nm } = minBy(ranges, (range) => range.nm)!;
  if (nm > 60) return nm > 150 ? null : FAR_ZONE;
  const id = (nm > 10 && port.nwsOffshoreZone) || port.nwsZone!;
  return { id, name: `Coastal waters off ${port.name}`, kind: "coastal" };
}

export function sampleForecast({ kind }: MarineZone, now: number, isRough: boolean): ZoneForecast {
  const issuedAt = startOfHour(now) - 2 * HOUR_MS;
  if (kind === "bar") {
    const text = isRough
      ? "Combined seas 13 to 16 ft, with breakers during the ebb. Bar conditions severe."
      : "Combined seas 4 to 6 ft. Bar conditions light, becoming moderate during the ebb.";
    return { issuedAt, headlines: [], periods: [{ name: null, text }] };
  }
  const periods = QUIET_PERIODS.map((quiet, index) => {
    // The Service's days and nights change at 06:00 and 18:00.
    const half = localTime(now + (index * 12 - 6) * HOUR_MS, PACIFIC_ZONE);
    const name = half.toFormat(half.hour < 12 ? "ccc" : "ccc 'Night'");
    return { name, text: isRough && index < 4 ? GALE : quiet };
  });
  return { issuedAt, headlines: [], periods };
}

export function sampleBars(now: number, isRough: boolean): BarReport[] {
  return uniq(PORTS.flatMap(({ bar }) => bar ?? [])).map((bar) => ({
    name: bar.replace(/ (Bar|Entrance.*)$/, ""),
    reportedAt: startOfHour(now) - HOUR_MS,
    status: isRough ? "restricted" : "unrestricted",
    restrictions: isRough ? "Recreational: 40 feet and under" : "No Restrictions",
    conditions: isRough
      ? "Main channel 12 to 14 feet with breaks. Wind south 30 knots. Visibility 2 nautical miles."
      : "Main channel 3 to 5 feet. Wind northwest 10 knots. Visibility unlimited.",
  }));
}
