import { portById } from "@core/chart";
import { instantOf } from "@core/format/typedTime";
import { LITERS_PER_GALLON } from "@core/format/units";
import { travel } from "@core/geo";
import { blankEffort } from "@core/logbook/effort";
import { blankSnapshot } from "@core/logbook/snapshot";
import { HOUR_MS, MINUTE_MS, PACIFIC_ZONE } from "@core/time";

/** It cruises at 20 kt on 18 gal an hour, and trolls on 2.5. */
export const TUNA_BOAT = {
  name: "Petrel",
  lengthM: 8.5,
  cruiseKt: 20,
  cruiseLPerHour: 18 * LITERS_PER_GALLON,
  trollLPerHour: 2.5 * LITERS_PER_GALLON,
  tankL: 700,
  windLimitKt: 20,
  seaLimitM: 3,
};

/** Minutes, knots and course: 40 nm out, a square of 24 nm from 07:00 to 11:00, and 40 nm home. */
const LEGS = [
  [120, 20, 235],
  [60, 6, 280],
  [60, 6, 215],
  [60, 6, 100],
  [60, 6, 35],
  [120, 20, 55],
];
/** The water in each hour of trolling. */
const DEGREES_F = [61, 63, 63, 65];
const FISH = [
  ["07:20", 2, "Clone", "kept"],
  ["08:10", 4, "Cedar plug", "kept"],
  ["08:45", 3, "cedar plug", "released"],
  ["09:15", 4, "Cedar plug", "kept"],
  ["09:50", 2, "Clone", "released"],
  ["10:30", 3, "Diver", "kept"],
] as const;

/** A day of 18 albacore, from 05:00 to 13:00, in round numbers that can be added up by hand. */
export function tunaDay(day: string, harbor = portById("westport-wa").entrance) {
  const at = (clock: string) => instantOf(day, clock, PACIFIC_ZONE);
  const points = [{ lat: harbor.lat, lon: harbor.lon, t: at("05:00") }];
  for (const [minutes, knots, course] of LEGS) {
    for (let minute = 0; minute < minutes; minute++) {
      const last = points.at(-1);
      points.push({ ...travel(last, course, knots / 60), t: last.t + MINUTE_MS });
    }
  }
  const sstAt = (time: number) =>
    (DEGREES_F[Math.floor((time - at("07:00")) / HOUR_MS)] - 32) / 1.8;
  const blank = blankEffort([{ start: at("07:00"), end: at("11:00") }], harbor, at("05:00"));
  const sst = blank.after.map((minutes) => sstAt(blank.start + minutes * MINUTE_MS));
  const track = {
    name: "Guide Canyon run",
    startedAt: at("05:00"),
    endedAt: at("13:00"),
    start: harbor,
    distanceNm: 104,
    effort: { ...blank, sst, lookedUp: sst.length },
  };
  const catches = FISH.map(([clock, count, lure, outcome]) => {
    const { t: time, ...place } = points.find(({ t }) => t === at(clock));
    const water = { sst: sstAt(time), chlorophyll: 0.2, depthM: 1500 };
    const snapshot = { ...blankSnapshot(place, time), ...water };
    return { ...place, time, snapshot, speciesId: "albacore" as const, count, lure, outcome };
  });
  return { track, points, catches, at };
}
