import { memoize } from "es-toolkit/function";
import { sum } from "es-toolkit/math";
import { LRUCache } from "lru-cache";
import { bottomField, type FieldId } from "../../ocean/layers";
import {
  factorFields,
  finalScores,
  FITS,
  leadingFactor,
  MIN_WEIGHT_SHARE,
  type SurfaceField,
} from "../../scoring/fishScore";
import { FACTOR_IDS, type Species, TOTAL_WEIGHT } from "../../species";

import type { BonusRun } from "./solunarBonus";
import { addTerms, lookupTable, oncePer } from "./table";

/**
 * A scored pixel holds its score's low end plus one of these, or 0 for "Insufficient data". A
 * doubtful score is gray in the Point sheet.
 */
export const SCORE_KINDS = { trusted: 1, doubtful: 102 };

// A factor's table entry packs three things, so that adding five entries adds them all at once.
// From the low end: its weighted fit in fixed point, a bit of its own to say that it has data, and
// a bit for a leading factor above zero. The total then indexes a table of finished scores.
const PERFECT_FIT = 2000;
const FIT_BITS = 11;
const LEADS = 1 << FACTOR_IDS.length;

/** The field whose codes give each factor's fit, over a seabed this deep. */
function fitFields(species: Species, surface: SurfaceField, seabedM: number | null) {
  return { ...factorFields(species, surface, seabedM), depth: bottomField(species.id) ?? "depth" };
}

// Both caches go by what their tables are made from, since one species id can have many ranges.
const keyOf = oncePer((source: object) => JSON.stringify(source));
const factorTables = new LRUCache<string, ReturnType<typeof buildFactorTables>>({ max: 12 });
const scoreTables = new LRUCache<string, Uint16Array>({ max: 4 });

function factorTablesOf(species: Species) {
  const key = keyOf(species);
  const tables = factorTables.get(key) ?? buildFactorTables(species);
  factorTables.set(key, tables);
  return tables;
}

function buildFactorTables(species: Species) {
  // Both surface fields have one band, and so have all the deep ones.
  const fields = fitFields(species, "sst", null);
  const tables = FACTOR_IDS.map((id, index) =>
    lookupTable(fields[id], (value) => {
      const share = species.weights[id] / TOTAL_WEIGHT;
      if (share === 0) return 0;
      const fit = fields[id] === bottomField(species.id) ? value : FITS[id](species, value);
      const flags = (1 << index) | (id === leadingFactor(species) && fit > 0 ? LEADS : 0);
      return (flags << FIT_BITS) | Math.round(share * fit * PERFECT_FIT);
    }),
  );
  const isShallow = lookupTable("depth", (seabedM) =>
    Number(factorFields(species, "sst", seabedM).temperature !== fields.temperature),
  );
  return { tables, lastShallowCode: isShallow.lastIndexOf(1) };
}

function scoreTableOf(species: Species, bonus: number): Uint16Array {
  const key = `${keyOf(species.weights)}+${bonus}`;
  const table = scoreTables.get(key) ?? buildScoreTable(species, bonus);
  scoreTables.set(key, table);
  return table;
}

function buildScoreTable(species: Species, bonus: number): Uint16Array {
  const weights = FACTOR_IDS.map((id) => species.weights[id]);
  const table = new Uint16Array((2 * LEADS) << FIT_BITS);
  for (let flags = 0; flags < 2 * LEADS; flags++) {
    const known = weights.filter((_, index) => flags & (1 << index));
    const knownShare = sum(known) / TOTAL_WEIGHT;
    const isTrusted = flags & LEADS && knownShare >= MIN_WEIGHT_SHARE;
    const kind = isTrusted ? SCORE_KINDS.trusted : SCORE_KINDS.doubtful;
    const byFit = table.subarray(flags << FIT_BITS, (flags + 1) << FIT_BITS);
    for (let points = 0; points <= 100; points++) {
      const { lowScore } = finalScores(points, { factorsUsed: known.length, knownShare }, bonus);
      if (lowScore === null) break;
      const leastFit = Math.max(0, Math.ceil(((points - 0.5) / 100) * knownShare * PERFECT_FIT));
      byFit.fill(kind + lowScore, leastFit);
    }
  }
  return table;
}

/** `scoreWater` at every pixel. `grids` holds the codes of each of the species' scoring fields. */
export function scoreView(
  species: Species,
  surface: SurfaceField,
  grids: Partial<Record<FieldId, Uint16Array>>,
  runs: readonly BonusRun[],
): Uint16Array {
  const scores = new Uint16Array(runs[runs.length - 1].end);
  const { tables, lastShallowCode } = factorTablesOf(species);
  const codesOf = (field: FieldId) => grids[field] ?? new Uint16Array(scores.length);
  const fields = fitFields(species, surface, null);
  const inShallows = fitFields(species, surface, 0);
  const terms = FACTOR_IDS.map((id, index) => ({
    field: fields[id],
    table: tables[index],
    codes:
      inShallows[id] === fields[id]
        ? codesOf(fields[id])
        : byDepth(codesOf("depth"), lastShallowCode, codesOf(inShallows[id]), codesOf(fields[id])),
  }));
  const tableOf = memoize((bonus: number) => scoreTableOf(species, bonus));
  addTerms(
    scores,
    terms,
    runs.map(({ start, end, bonus }) => ({ start, end, byTotal: tableOf(bonus) })),
  );
  return scores;
}

function byDepth(
  depths: Uint16Array,
  lastShallowCode: number,
  shallow: Uint16Array,
  deep: Uint16Array,
) {
  const codes = deep.slice();
  for (let pixel = 0, count = codes.length; pixel < count; pixel++) {
    const depth = depths[pixel];
    if (depth <= lastShallowCode && depth) codes[pixel] = shallow[pixel];
  }
  return codes;
}
