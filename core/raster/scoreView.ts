import {
  factorFields,
  FITS,
  leadingFactor,
  MIN_FACTORS,
  MIN_WEIGHT_SHARE,
  type SurfaceField,
} from "../fishScore";
import type { FieldId } from "../layers";
import { sum } from "../math";
import { FACTOR_IDS, type Species } from "../species";
import { bandOf } from "./cells";
import type { BonusRun } from "./feeding";
import { lookupTable, oncePer } from "./table";

/**
 * A scored pixel holds its score plus one of these, or 0 for "Insufficient data". A partial score
 * lacks a factor; a doubtful one is gray in the Point sheet.
 */
export const SCORE_KINDS = { whole: 1, partial: 102, doubtful: 203 };

// A table entry packs three things, so that adding five entries adds them all at once. From the
// low end: a bit per factor that has data, a bit for a leading factor above zero, and the factor's
// share of the score in fixed point.
const LEADS = 1 << FACTOR_IDS.length;
const FLAG_BITS = FACTOR_IDS.length + 1;
const FULL_SHARE = 1 << 20;

const rulesOf = oncePer((species: Species) => {
  const weights = FACTOR_IDS.map((id) => species.weights[id]);
  const shares = weights.map((weight) => weight / sum(weights));
  // Both surface fields have one band, and so have all the deep ones.
  const fields = factorFields(species, "sst", null);
  const tables = FACTOR_IDS.map((id, index) =>
    lookupTable(bandOf(fields[id]), (value) => {
      if (shares[index] === 0) return 0;
      const fit = FITS[id](species, value);
      const leads = id === leadingFactor(species) && fit > 0 ? LEADS : 0;
      return (Math.round(shares[index] * fit * FULL_SHARE) << FLAG_BITS) | leads | (1 << index);
    }),
  );

  const toPoints: number[] = [];
  const kinds: number[] = [];
  for (let flags = 0; flags < 1 << FLAG_BITS; flags++) {
    const known = weights.filter((_, index) => flags & (1 << index));
    const isTrusted = flags & LEADS && sum(known) >= MIN_WEIGHT_SHARE * sum(weights);
    toPoints.push((100 * sum(weights)) / (sum(known) * FULL_SHARE));
    const trusted = sum(known) < sum(weights) ? SCORE_KINDS.partial : SCORE_KINDS.whole;
    kinds.push(known.length < MIN_FACTORS ? 0 : isTrusted ? trusted : SCORE_KINDS.doubtful);
  }

  const isShallow = lookupTable(bandOf("depth"), (seabedM) =>
    Number(factorFields(species, "sst", seabedM).temperature !== fields.temperature),
  );
  return { tables, toPoints, kinds, lastShallowCode: isShallow.lastIndexOf(1) };
});

/** `scoreWater` at every pixel. `grids` holds the codes of each of the species' scoring fields. */
export function scoreView(
  species: Species,
  surface: SurfaceField,
  grids: Partial<Record<FieldId, Uint16Array>>,
  runs: readonly BonusRun[],
): Uint16Array {
  const scores = new Uint16Array(runs[runs.length - 1].end);
  const { tables, toPoints, kinds, lastShallowCode } = rulesOf(species);
  const [byTemperature, byBreak, byChlorophyll, byDepth, byCurrent] = tables;
  const codesOf = (field: FieldId) => grids[field] ?? new Uint16Array(scores.length);
  const fields = factorFields(species, surface, null);
  const [temperatures, breaks, chlorophylls, depths, currents] = FACTOR_IDS.map((id) =>
    codesOf(fields[id]),
  );
  const shallowTemperatures = codesOf(factorFields(species, surface, 0).temperature);
  const flagBits = FLAG_BITS;
  const flagMask = (1 << FLAG_BITS) - 1;

  for (const { start, end, bonus } of runs) {
    for (let pixel = start, previous = 0, code = 0; pixel < end; pixel++) {
      const depth = depths[pixel];
      const level = depth <= lastShallowCode && depth ? shallowTemperatures : temperatures;
      const total =
        byTemperature[level[pixel]] +
        byBreak[breaks[pixel]] +
        byChlorophyll[chlorophylls[pixel]] +
        byDepth[depth] +
        byCurrent[currents[pixel]];
      // The fits are flat over most water, so a pixel is often the same as the one before.
      if (total !== previous) {
        previous = total;
        const flags = total & flagMask;
        code = kinds[flags];
        if (code) {
          const score = (((total >> flagBits) * toPoints[flags] + 0.5) | 0) + bonus;
          code += score > 100 ? 100 : score;
        }
      }
      scores[pixel] = code;
    }
  }
  return scores;
}
