import { once } from "es-toolkit/function";
import { mean, meanBy, range, sumBy } from "es-toolkit/math";

/** The share of seasons with no real effect that name a pattern. It leaves room under the promised 5%. */
const FALSE_ALARMS = 0.03;
/** How many seasons of pure luck are dealt, and in how many even steps a day can be slid round. */
const DEALS = 399;
const SLIDES = 12;
/** Days beyond this many slide together with an earlier one, so a long log takes no longer to deal. */
const HANDS = 20;
/** On how many days with fish the boat must have fished both in and out of a run. */
export const LEAST_PATTERN_DAYS = 5;
/** A run that is due fewer bites than this is too small to judge. */
const LEAST_BITES_DUE = 5;
/** Deals that differ by less than this differ only by rounding, and tell nothing. */
const LEAST_SPREAD = 1e-6;

/** One day's stints, in order. */
export interface DayOfFishing {
  lengths: number[];
  bites: number[];
  /** For each way of binning, each stint's bin, or −1 for a gap. */
  bins: number[][];
}

/** Neighboring bins, both ends included. */
interface Run {
  first: number;
  last: number;
  days: number;
  deviation: number;
  /** Small runs are many, so luck favors them, and they start behind (Dümbgen and Spokoiny). */
  handicap: number;
  /** How far its bites exceed their due, in standard deviations, less the handicap. */
  excess: number;
}

/**
 * For each way of binning, the run of bins whose bites most exceed its share of each day's time, or
 * null if luck could have done as much. A day is compared only with itself, so good and bad days
 * prove nothing.
 *
 * Luck is measured, not assumed. Sliding each day's bites round its track keeps their bunches whole
 * and parts them from the water. A run must beat the best run, of any binning, in nearly all the
 * seasons so dealt, which allows for the number of things looked at (Westfall and Young's max-T).
 */
export function findRunsBeyondChance(days: readonly DayOfFishing[], binCounts: readonly number[]) {
  const trials = binCounts.map((binCount, binning) => tryAgainstLuck(days, binning, binCount));
  const luckiest = new Float64Array(DEALS);
  for (const trial of trials) {
    trial?.dealt.forEach((score, deal) => (luckiest[deal] = Math.max(luckiest[deal], score)));
  }
  const limit = luckiest.sort()[DEALS - Math.round(FALSE_ALARMS * (DEALS + 1))];
  return trials.map((trial) => (trial && trial.score > limit ? trial.run : null));
}

/** One binning's best run, scored as it came and in each deal, on a scale that all binnings share. */
function tryAgainstLuck(days: readonly DayOfFishing[], binning: number, binCount: number) {
  const { surpluses, shares } = tabulateSlides(days, binning, binCount);
  const runs = listRuns(shares, binCount);
  if (runs.length === 0) return null;
  const sums = new Float64Array(binCount + 1);
  const bestWith = (slides: Uint8Array) => findBest(runs, addHands(sums, surpluses, slides));
  const dealt = dealSlides().map((slides) => bestWith(slides).excess);
  const run = bestWith(new Uint8Array(HANDS));
  const usual = mean(dealt);
  const spread = Math.sqrt(meanBy(dealt, (excess) => (excess - usual) ** 2));
  if (spread < LEAST_SPREAD) return null;
  const scoreOf = (excess: number) => (excess - usual) / spread;
  return { run, score: scoreOf(run.excess), dealt: dealt.map(scoreOf) };
}

/** Each hand's slide in each deal. They are always the same, so a log never changes its verdict. */
const dealSlides = once(() => {
  let state = 1;
  const next = () => (state = (state * 16807) % 0x7fffffff) % SLIDES;
  return range(DEALS).map(() => new Uint8Array(HANDS).map(next));
});

/** A day's bites, and its share of time in the bins before each bin. */
interface DayShares {
  bites: number;
  before: Float64Array;
}

/** For each hand and slide, the bites in each bin less those that its share of the day's time is due. */
function tabulateSlides(days: readonly DayOfFishing[], binning: number, binCount: number) {
  const surpluses: Float64Array[] = [];
  const shares: DayShares[] = [];
  days.forEach((day, index) => {
    const surplus = (surpluses[index % HANDS] ??= new Float64Array(SLIDES * binCount));
    const { bins, lengths, bites } = withoutGaps(day, binning);
    const count = bins.length;
    const before = new Float64Array(binCount + 1);
    let [allBites, allTime] = [0, 0];
    for (let at = 0; at < count; at++) {
      const bite = bites[at];
      before[bins[at] + 1] += lengths[at];
      allTime += lengths[at];
      allBites += bite;
      for (let slide = 0; bite > 0 && slide < SLIDES; slide++) {
        surplus[slide * binCount + bins[(at + (((slide * count) / SLIDES) | 0)) % count]] += bite;
      }
    }
    if (allBites === 0) return;
    for (let bin = 0, time = 0; bin < binCount; bin++) {
      const due = (allBites * before[bin + 1]) / allTime;
      for (let slide = 0; slide < SLIDES; slide++) surplus[slide * binCount + bin] -= due;
      time += before[bin + 1];
      before[bin + 1] = time / allTime;
    }
    shares.push({ bites: allBites, before });
  });
  return { surpluses, shares };
}

function withoutGaps({ bins: binnings, lengths, bites }: DayOfFishing, binning: number) {
  const bins = binnings[binning];
  if (!bins.includes(-1)) return { bins, lengths, bites };
  const known = (values: number[]) => values.filter((_, at) => bins[at] >= 0);
  return { bins: known(bins), lengths: known(lengths), bites: known(bites) };
}

/** The runs that have been fished enough to judge. */
function listRuns(shares: readonly DayShares[], binCount: number): Run[] {
  const runs: Run[] = [];
  const allBites = sumBy(shares, ({ bites }) => bites);
  for (let first = 0; first < binCount; first++) {
    for (let last = first; last < binCount; last++) {
      let [days, due, variance] = [0, 0, 0];
      for (let day = 0; day < shares.length; day++) {
        const { bites, before } = shares[day];
        const share = before[last + 1] - before[first];
        if (share === 0 || share === 1) continue;
        days++;
        due += bites * share;
        variance += bites * share * (1 - share);
      }
      if (days < LEAST_PATTERN_DAYS || due < LEAST_BITES_DUE) continue;
      const handicap = Math.sqrt(2 * Math.log(allBites / variance));
      runs.push({ first, last, days, deviation: Math.sqrt(variance), handicap, excess: 0 });
    }
  }
  return runs;
}

/** Sets `sums` to a season's surplus in the bins before each bin, with each hand slid as given. */
function addHands(sums: Float64Array, surpluses: Float64Array[], slides: Uint8Array) {
  const [binCount, hands] = [sums.length - 1, surpluses.length];
  for (let bin = 0, sum = 0; bin < binCount; bin++) {
    for (let hand = 0; hand < hands; hand++) sum += surpluses[hand][slides[hand] * binCount + bin];
    sums[bin + 1] = sum;
  }
  return sums;
}

function findBest(runs: readonly Run[], sums: Float64Array): Run {
  let best = runs[0];
  for (let at = 0; at < runs.length; at++) {
    const run = runs[at];
    run.excess = (sums[run.last + 1] - sums[run.first]) / run.deviation - run.handicap;
    if (run.excess > best.excess) best = run;
  }
  return best;
}
