import { memoize } from "es-toolkit/function";
import { range } from "es-toolkit/math";
import { compassPoint } from "../../format/navigation";
import type { LatLon } from "../../geo";
import { nearestRegion } from "../../geo/regions";
import { NO_BREAK_NEAR, SOLUNAR_NAMES, TIDE_NAMES } from "../../logbook";
import { blankSnapshot, fillGaps, type Reading } from "../../logbook/snapshot";
import { NO_BREAK_NEAR_KM } from "../../ocean/layers";
import {
  CATCH_LIMITS,
  type EnvSnapshot,
  EXTRA_READING_NAMES,
  hasPosition,
  hasTimeAndPlace,
  type LoggedAt,
  MAX_NAME_LENGTH,
  OBSERVATION_NAMES,
  READING_NAMES,
} from "../../records";
import type { NewRecord } from "../../sync";
import { keysOf } from "../../util/collections";
import type { BeforeStep } from "../../util/steps";
import {
  amountReader,
  type AmountSigns,
  findAmountSigns,
  readAmount,
  settleDecimalMark,
} from "./amounts";
import type { Ask } from "./questions";
import { type Role, ROLES } from "./roles";
import { type RowCells, RowError } from "./rowCells";
import { fishReader } from "./rowFish";
import type { LogColumn } from "./tables";

const TIDE_WORDS = {
  rising: /^(rising|flood(ing)?|incoming|in)( tide)?$/i,
  falling: /^(falling|ebb(ing)?|outgoing|out|dropping)( tide)?$/i,
  slack: /^slack( tide| water)?$/i,
};
const NO_SIGNS: AmountSigns = { first: "", units: [] };
const WEIGHT_UNIT = /lb|pound|#|kg|kilo/i;
const WEIGHED_CHOICES = [
  { value: "one", label: "One fish" },
  { value: "all", label: "All of them" },
];
const BEARINGS = new Map(range(16).map((point) => [compassPoint(point * 22.5), point * 22.5]));

/** The key under which a table of names has the cell. */
const keyNamed =
  <Key extends string>(names: Record<Key, string>) =>
  (cell: string) =>
    keysOf(names).find((key) => names[key].toLowerCase() === cell.toLowerCase());

/** Makes the function that reads a dated row as catches or as an observation. It throws a `RowError`. */
export async function recordsReader(
  columns: readonly LogColumn[],
  home: LatLon,
  ask: Ask,
  beforeStep: BeforeStep,
) {
  const gauged = columns.filter(({ role }) => ROLES[role].gauge);
  const amounts = ([] as string[]).concat(...gauged.map(({ cells }) => cells));
  const respell = await settleDecimalMark(amounts, ask, beforeStep);
  const signs = new Map<LogColumn, AmountSigns>();
  for (const column of gauged) {
    const { role, cells } = column;
    signs.set(column, await findAmountSigns(ROLES[role].gauge!, cells, respell, beforeStep));
  }
  const readFish = fishReader(ask);
  const readerOf = memoize((column: LogColumn) => {
    const { role, key, heading } = column;
    return amountReader(
      ROLES[role].gauge!,
      { key: `format:${key}`, heading },
      signs.get(column) ?? NO_SIGNS,
      ask,
    );
  });
  const amountAt = (row: RowCells, index: number | undefined) =>
    index === undefined
      ? undefined
      : row.takeAt(
          index,
          (cell, column) => readerOf(column).read(respell(cell)),
          (value, column) => readerOf(column).show(value),
        );
  const amountOf = (row: RowCells, role: Role) => amountAt(row, row.find(role)[0]);

  /** Under "Size", one fish may be in inches and the next in pounds. */
  function readSize(row: RowCells, count: number) {
    const [weight, size] = [row.text("weightKg"), row.text("lengthCm")];
    if (!weight && size && WEIGHT_UNIT.test(size)) {
      const read = (cell: string) => readAmount(ROLES.weightKg.gauge!, respell(cell), "lb");
      return weighsOneFish(size, count) ? { weightKg: row.take("lengthCm", read) } : {};
    }
    // A length is one fish's, and so is any weight in Blueseam's own export.
    const isOfOne = !weight || size || row.text("type") || weighsOneFish(weight, count);
    return { lengthCm: amountOf(row, "lengthCm"), weightKg: isOfOne ? readWeight(row) : undefined };
  }

  /** The weight of a whole catch would stand as the angler's heaviest fish. */
  function weighsOneFish(weight: string, count: number): boolean {
    if (count === 1) return true;
    const text = `What weighs ${weight}, in a row of ${count} fish?`;
    return ask({ key: "weightOf", text, choices: WEIGHED_CHOICES }) === "one";
  }

  /** Pounds and ounces may stand in two columns. */
  function readWeight(row: RowCells): number | undefined {
    const [first, second] = row.find("weightKg");
    const weight = amountAt(row, first);
    if (weight === undefined || !/\b(oz|ounces)\b/i.test(row.columns[second]?.heading ?? ""))
      return weight;
    return Math.min(weight + (amountAt(row, second) ?? 0), CATCH_LIMITS.weightKg.max);
  }

  function readReading(row: RowCells, name: Reading["name"]): Reading["value"] | undefined {
    if (name === "tidePhase") {
      const phaseOf = (cell: string) =>
        keysOf(TIDE_WORDS).find((phase) => TIDE_WORDS[phase].test(cell));
      return row.take(name, phaseOf, (phase) => TIDE_NAMES[phase]);
    }
    if (name === "breakDistanceKm" && row.text(name) === NO_BREAK_NEAR)
      return row.take(name, () => NO_BREAK_NEAR_KM);
    if (name !== "windDir" && name !== "currentDir") return amountOf(row, name);
    const bearing = BEARINGS.get(row.text(name)?.toUpperCase() ?? "");
    const degrees = bearing === undefined ? amountOf(row, name) : row.take(name, () => bearing);
    return degrees && Math.round(degrees) % 360;
  }

  const readingNames = [...READING_NAMES, ...EXTRA_READING_NAMES].filter((name) =>
    columns.some(({ role }) => role === name),
  );

  /** Only what the row itself says. */
  function readSnapshot(row: RowCells, at: LoggedAt): EnvSnapshot {
    const readings = readingNames.flatMap((name) => {
      const value = readReading(row, name);
      return value === undefined ? [] : { name, value };
    });
    const solunarPhase =
      (hasTimeAndPlace(at) && row.take("solunarPhase", keyNamed(SOLUNAR_NAMES))) || null;
    return { ...fillGaps(blankSnapshot(null, at.time), readings), solunarPhase };
  }

  return function readRecords(row: RowCells, at: LoggedAt) {
    const catches: NewRecord<"catches">[] = [];
    const observations: NewRecord<"observations">[] = [];
    const type = row.take("type", keyNamed({ ...OBSERVATION_NAMES, catch: "Catch" }));
    if (type && type !== "catch") {
      if (!hasTimeAndPlace(at)) throw new RowError("An observation needs a time and a position");
      observations.push({ ...at, type, snapshot: readSnapshot(row, at) });
      return { catches, observations };
    }

    const fish = readFish(row, nearestRegion(hasPosition(at) ? at : home));
    if (fish.length === 0) return { catches, observations };
    const shared = {
      ...at,
      snapshot: readSnapshot(row, at),
      depthM: amountOf(row, "hookDepthM"),
      lure: row.take("lure", (cell) => (cell.length > MAX_NAME_LENGTH ? undefined : cell)),
      // Among several kinds of fish, nothing says which one was measured.
      ...(fish.length === 1 && readSize(row, fish[0].count)),
    };
    catches.push(...fish.map((one) => ({ ...shared, ...one })));
    return { catches, observations };
  };
}
