import { scaleLinear } from "d3-scale";
import { memoize } from "es-toolkit/function";
import { fitPreference, type Preference, SPECIES } from "../../species";
import { clamp, ramp } from "../../util/math";
import { type BottomFishId, RATING_BAND } from "../layers";
import halibut from "./data/halibut.json";
import lingcod from "./data/lingcod.json";
import shelfRockfish from "./data/shelfRockfish.json";
import { depthOfCode, MAX_RELIEF_M } from "./relief";
import { openSurface, type SurveySurface } from "./surface";

/** A logistic fit of whether a survey tow catches a fish. `npm run fit` writes these. */
export interface SurveyFit {
  /** The weight of each of `depthTerms`. */
  depth: number[];
  /** The weight of `reliefTerm`. */
  relief: number;
  /** The log odds at evenly spaced ranks among the tows, from the worst bottom to the best. */
  ranks: number[];
  surface: SurveySurface;
}

/** Rates a bottom from 0 to 1. It is 0 only outside the fish's depth limits. */
export type BottomRater = (depthCode: number, reliefM: number, lat: number, lon: number) => number;

const SURVEY_FITS: Partial<Record<BottomFishId, SurveyFit>> = { halibut, lingcod, shelfRockfish };

/** The depths that the fit knows. It is level beyond them. */
export const SURVEYED_M = { least: 50, most: 500 };
const MIDDLE_DEPTH_M = 150;
const ODDS_TABLE_SIZE = 1024;
/** The rating at each rank among the tows. Even poor bottom holds some fish, and few earn full marks. */
const ratingOfRank = scaleLinear([0, 0.05, 0.95, 1], [0, 0.4, 0.93, 1]);

/** The depths at which a fish keeps to reefs, where no net goes. */
const REEF_DEPTHS_M: Partial<Record<BottomFishId, Preference>> = {
  lingcod: { rise: [3, 10], peak: 30, fall: [80, 130] },
  rockfish: SPECIES.rockfish.seabedDepthM,
};
/**
 * The relief that makes a reef in the shallows. Deeper, it takes more in proportion, since the grid
 * is noisier there. Far more than that is a fault in the grid.
 */
const REEF_RELIEF_M = { from: 4, full: 16, doubted: 80, faulty: 160 };
/**
 * The rating of shallows that look flat, where the grid may hide a small reef. Timed drifts caught
 * 7.8 fish an hour over low relief, against 13.5 over high. It fades out where the trawls begin.
 */
const FLAT_SHALLOWS = { rating: 0.58, fullToM: 45, noneFromM: 60 };

export const logDepth = (meters: number) =>
  Math.log(clamp(meters, SURVEYED_M.least, SURVEYED_M.most) / MIDDLE_DEPTH_M);
export const depthTerms = (meters: number) =>
  [0, 1, 2, 3].map((power) => logDepth(meters) ** power);
export const reliefTerm = Math.log1p;

/** The rater that the app uses for a fish. */
export const bottomRater = memoize((id: BottomFishId) => createBottomRater(id, SURVEY_FITS[id]));

/**
 * Creates a rater that gives the better of the surveys' rating and the reef rule's, so that trawls,
 * which avoid rock and shallows, cannot mark a reef down.
 */
export function createBottomRater(id: BottomFishId, fit: SurveyFit | undefined): BottomRater {
  const limits = SPECIES[id].seabedDepthM!;
  const reefDepths = REEF_DEPTHS_M[id];
  const { rating: flatRating, fullToM, noneFromM } = FLAT_SHALLOWS;
  const { from, full, doubted, faulty } = REEF_RELIEF_M;
  const isInLimits = byDepth((meters) => Number(fitPreference(limits, meters) > 0));
  const surveyShare = byDepth((meters) => ramp(meters, ...limits.rise));
  const reefFit = byDepth((meters) => (reefDepths ? fitPreference(reefDepths, meters) : 0));
  const flat = byDepth((meters) => flatRating * ramp(meters, noneFromM, fullToM));
  const reliefScale = byDepth((meters) => fullToM / Math.max(fullToM, meters));
  const rock = byRelief((meters) =>
    Math.min(ramp(meters, from, full), ramp(meters, faulty, doubted)),
  );
  const rateBySurveys = fit && createSurveyRater(fit);
  const least = RATING_BAND.step;
  const { max } = Math;

  return (code, reliefM, lat, lon) => {
    if (!isInLimits[code]) return 0;
    const rockiness = rock[(reliefM * reliefScale[code]) | 0];
    const asReef = reefFit[code] * (flat[code] + (1 - flat[code]) * rockiness);
    const bySurveys = rateBySurveys ? rateBySurveys(code, reliefM, lat, lon) : 0;
    return max(least, asReef, surveyShare[code] * bySurveys);
  };
}

/** Rates a bottom by the share of surveyed bottoms that have worse odds of a catch. */
function createSurveyRater({ depth, relief, ranks, surface }: SurveyFit): BottomRater {
  const depthOdds = byDepth((meters) =>
    depthTerms(meters).reduce((total, term, at) => total + term * depth[at], 0),
  );
  const reliefOdds = byRelief((meters) => relief * reliefTerm(meters));
  const surveyOdds = openSurface(surface);
  const worst = ranks[0];
  const size = ODDS_TABLE_SIZE;
  const step = (ranks[ranks.length - 1] - worst) / size;
  const ratingOfOdds = scaleLinear(
    ranks,
    ranks.map((_, at) => ratingOfRank(at / (ranks.length - 1))),
  );
  const ratings = new Float32Array(size).map((_, place) =>
    ratingOfOdds(worst + (place + 0.5) * step),
  );
  return (code, reliefM, lat, lon) => {
    const place = (depthOdds[code] + reliefOdds[reliefM] + surveyOdds(lat, lon) - worst) / step;
    return place < 0 ? 0 : place >= size ? 1 : ratings[place | 0];
  };
}

const byDepth = (entryOf: (meters: number) => number) => depthOfCode().map(entryOf);
const byRelief = (entryOf: (meters: number) => number) =>
  new Float64Array(MAX_RELIEF_M + 1).map((_, meters) => entryOf(meters));
