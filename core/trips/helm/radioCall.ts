import { nearestPort } from "../../chart";
import {
  type Compass,
  compassWord,
  formatPosition,
  formatRange,
  measureBearing,
} from "../../format/navigation";
import { measure, type Units } from "../../format/units";
import { bearingTo, distanceNm, type LatLon } from "../../geo";
import type { Boat } from "../../records/boat";

const DIGITS = "zero one two three four five six seven eight nine".split(" ");
const SYMBOLS: Record<string, string> = {
  "°": "degrees,",
  ".": "decimal",
  "′": "minutes",
  N: "north",
  S: "south",
  E: "east",
  W: "west",
};

/** Spells figures digit by digit, as they are said on the radio. */
function spellOut(figures: string): string {
  return [...figures].map((sign) => SYMBOLS[sign] ?? DIGITS[Number(sign)]).join(" ");
}

/** A position's latitude and longitude, each as it is written and as it is said. */
export function wordPosition(point: LatLon): { written: string; spoken: string }[] {
  return formatPosition(point)
    .split(" ")
    .map((written) => ({ written, spoken: spellOut(written) }));
}

/** The sentence that gives the range and bearing from the nearest harbor's entrance. */
export function wordHarborRange(point: LatLon, compass: Compass): string {
  const { name, entrance } = nearestPort(point);
  const bearing = bearingTo(entrance, point);
  const range = formatRange(distanceNm(entrance, point)).replace("nm", "nautical miles");
  const degrees = spellOut(measureBearing(bearing, entrance, compass).figure.replace("°", ""));
  return `${range} ${compassWord(bearing)} of the ${name} entrance, bearing ${degrees} ${compass.north} from it.`;
}

/** The sentence that names and describes the boat. */
export function wordBoat(boat: Boat | null, units: Units): string {
  if (!boat) return "This is a recreational fishing boat.";
  const { figure } = measure("boatLengthM", boat.lengthM, units);
  const length = `${figure} ${units.system === "imperial" ? "feet" : "meters"}`;
  return `This is ${boat.name && `${boat.name}, `}a recreational fishing boat, ${length} long.`;
}
