import { type Port, PORTS } from "@core/chart";
import type { Alert, BarReport, ZoneForecast } from "@core/conditions";
import { compassPoint } from "@core/format/navigation";
import { METERS_PER_FOOT } from "@core/format/units";
import { nearestRegion } from "@core/geo/regions";
import { HOUR_MS, localTime, startOfHour } from "@core/time";
import { isNorthwest } from "@dev/ocean/sample/sheets";
import type { MarineZone } from "@functions/conditions/services";
import { uniq } from "es-toolkit/array";
import { fairDayAt } from "./fairDay";
import { portOfZone, sampleZoneIds } from "./sampleZones";

const NORTHWEST_PERIODS = [
  "NW wind 5 to 10 kt, rising to 10 to 15 kt. Seas 4 to 5 ft. Wave Detail: NW 4 ft at 10 seconds.",
  "N wind 10 to 15 kt. Seas 4 to 6 ft. Wave Detail: N 3 ft at 5 seconds and W 4 ft at 11 seconds.",
  "W wind 5 to 10 kt, backing to SW. Seas around 5 ft. Patchy fog.",
  "SW wind 10 to 15 kt. Seas 5 to 6 ft. A chance of rain.",
  "S wind 15 to 20 kt. Seas 6 to 8 ft. Wave Detail: SW 7 ft at 9 seconds. Rain.",
  "W wind 10 to 15 kt. Seas 6 to 7 ft. Showers.",
];
const SKIES = ["", "", "A slight chance of showers.", "", "", "A chance of showers."];
const GALE = "S wind 30 to 40 kt with gusts up to 50 kt. Seas 13 to 17 ft.";

export function galeWarning(area: string, now: number): Alert {
  return {
    event: "Gale Warning",
    area: "Coastal and inland waters",
    zoneIds: sampleZoneIds(area),
    description: `What: ${GALE}\nImpacts: Strong winds and steep seas could capsize or damage vessels.`,
    start: startOfHour(now),
    end: startOfHour(now) + 48 * HOUR_MS,
  };
}

function quietPeriodsOff(port: Port): string[] {
  if (isNorthwest(nearestRegion(port))) return NORTHWEST_PERIODS;
  const { windKt, windFrom, waveM, waveSeconds } = fairDayAt(port.entrance);
  const knots = 5 * Math.max(1, Math.floor(windKt / 5));
  const feet = Math.floor(waveM / METERS_PER_FOOT);
  const wind = `${compassPoint(45 * Math.round(windFrom / 45))} wind ${knots} to ${knots + 5} kt.`;
  const seas = `Seas ${feet} to ${feet + 1} ft at ${Math.round(waveSeconds)} seconds.`;
  return SKIES.map((sky) => `${wind} ${seas} ${sky}`.trim());
}

export function sampleForecast(zone: MarineZone, now: number, isRough: boolean): ZoneForecast {
  const issuedAt = startOfHour(now) - 2 * HOUR_MS;
  if (zone.kind === "bar") {
    const text = isRough
      ? "Combined seas 13 to 16 ft, with breakers during the ebb. Bar conditions severe."
      : "Combined seas 4 to 6 ft. Bar conditions light, becoming moderate during the ebb.";
    return { issuedAt, headlines: [], periods: [{ name: null, text }] };
  }
  const port = portOfZone(zone);
  const periods = quietPeriodsOff(port).map((quiet, index) => {
    // The Service's days and nights change at 06:00 and 18:00.
    const half = localTime(now + (index * 12 - 6) * HOUR_MS, port.timeZone);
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
