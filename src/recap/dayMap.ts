import type { SeaContent } from "@/picture/components/SeaDrawing";
import { pictureArea } from "@/picture/view";
import { markColorIn } from "@/ui/markColors";
import { PALETTES, type ThemeName } from "@/ui/palettes";
import type { Bounds, LatLon } from "@core/geo";
import { type DayLog, placesOfDay } from "@core/logbook/dayLog";
import { framesArea, unpackDayWater } from "@core/logbook/dayWater";
import type { TemperatureGrid } from "@core/ocean/sampling/temperatureGrid";
import { hasPosition, type TrackPoint } from "@core/records";
import type { DayWater } from "@core/records/day";

/** All of a recap that tells where the boat was. */
export interface DayMap {
  area: Bounds;
  water: TemperatureGrid | null;
  line: readonly TrackPoint[];
  /** The trip's route, on a day with no track. */
  plannedRoute: readonly LatLon[];
  fish: readonly LatLon[];
  sightings: readonly LatLon[];
}

export function dayMapOf(
  log: DayLog,
  line: readonly TrackPoint[],
  water?: DayWater,
): DayMap | null {
  const places = placesOfDay(log, line);
  if (places.length === 0) return null;
  const area = pictureArea(places);
  return {
    area: water && framesArea(water, area) ? water.area : area,
    water: water ? unpackDayWater(water) : null,
    line,
    plannedRoute: line.length === 0 && log.trip ? log.trip.route : [],
    fish: log.catches.map(({ record }) => record).filter(hasPosition),
    sightings: log.entries.flatMap(({ kind, record }) => (kind === "observations" ? record : [])),
  };
}

/** A day's map as lines and dots, in the colors that the chart gives them. */
export function drawDayMap(map: DayMap, theme: ThemeName): SeaContent {
  const { accent, strong } = PALETTES[theme];
  return {
    water: map.water,
    lines: [
      { points: map.plannedRoute, color: strong, isDashed: true },
      { points: map.line, color: markColorIn("purple", theme) },
    ],
    dots: [
      { points: map.sightings, color: accent },
      { points: map.fish, color: strong },
    ],
  };
}
