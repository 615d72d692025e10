import { chunk } from "es-toolkit/array";
import type { LatLon } from "../../geo";
import { type BeforeStep, forEachInSteps, phaseOf } from "../../util/steps";
import { explainSites } from "../planner/reasons";
import { pointsOver } from "../planner/searchArea";
import { type Site, type Water, waterValueAt } from "../planner/surroundings";
import {
  createSpotFilter,
  meritByScore,
  MIN_SPOT_SCORE,
  type Search,
  type Spot,
  type SpotRules,
  surveyPoints,
} from "../planner/survey";
import { flatDistanceNm } from "../routing";
import { type Ranking, rateLikeness, rateSite, type Rating } from "./rating";

const LIST_LENGTH = 3;
/** How many points are judged, and how many checked against the rules, in one step. */
const PER_STEP = { judged: 80, checked: 25 };
/** The share of a search that its coarse grid takes. */
const SURVEY_SHARE = 0.8;
/** The finest step of a search, which is about a cell of the depth grid. */
const FINEST_STEP_NM = 0.25;
const REFINEMENT = 3;

export interface SpotRequest extends Ranking {
  water: Water;
  time: number;
  rules: SpotRules;
  beforeStep: BeforeStep;
}

export interface ListedSpot extends LatLon, Rating {
  label: string;
  reason: string;
  depthM: number | null;
  temperatureC: number | null;
}

export interface FoundSpots {
  /** Up to three, best first. */
  spots: ListedSpot[];
  /** Why there are none: nothing is known, all is poor, or the rules forbid whatever is good. */
  cause?: "no data" | "no water" | "off limits";
  /** The water that the boat is in, where a list is measured against it. */
  here?: Rating | null;
}

/** Where to look. */
interface SearchGrid {
  points: readonly LatLon[];
  stepNm: number;
  /** The least distance between two spots of the list. */
  apartNm: number;
  contains(point: LatLon): boolean;
  /** A test too costly for every point, which only the best are put to. */
  canReach?(point: LatLon): boolean;
  /** The points that a spot loses for where it lies. */
  costOf(point: LatLon): number;
}

/** Surveys a coarse grid, takes its best distinct spots, and moves each to the best water near it. */
export async function searchSpots(grid: SearchGrid, request: SpotRequest): Promise<FoundSpots> {
  const { beforeStep } = request;
  const search = toSearch(request);
  const rank = (spots: readonly Spot[]) =>
    spots
      .map(({ point, merit }) => ({ point, worth: merit - grid.costOf(point) }))
      .sort((a, b) => b.worth - a.worth);

  const found: Spot[] = [];
  let hasData = false;
  const batches = chunk(grid.points, PER_STEP.judged);
  await forEachInSteps(batches, 1, phaseOf(beforeStep, 0, SURVEY_SHARE), (points) => {
    const findings = surveyPoints(points.filter(grid.contains), search);
    found.push(...findings.spots);
    hasData ||= findings.hasData;
  });
  if (found.length === 0) return { spots: [], cause: hasData ? "no water" : "no data" };

  const picks: LatLon[] = [];
  const beforePick = () => phaseOf(beforeStep, SURVEY_SHARE, 1)(picks.length / LIST_LENGTH);
  const mayFishAt = createSpotFilter(request.rules);
  const isOpen = (point: LatLon) =>
    picks.every((pick) => flatDistanceNm(pick, point) >= grid.apartNm) &&
    (grid.canReach?.(point) ?? true) &&
    mayFishAt(point);

  async function refine(best: { point: LatLon; worth: number }, toNm: number): Promise<LatLon> {
    if (toNm < 2 * FINEST_STEP_NM) return best.point;
    await beforePick();
    const stepNm = Math.max(FINEST_STEP_NM, toNm / REFINEMENT);
    const around = pointsOver({ center: best.point, fromNm: stepNm / 2, toNm }, stepNm);
    const { spots } = surveyPoints(around.filter(grid.contains), search);
    const better = rank(spots).find(({ point, worth }) => worth > best.worth && isOpen(point));
    return refine(better ?? best, stepNm);
  }

  for (const [index, candidate] of rank(found).entries()) {
    if (index % PER_STEP.checked === 0) await beforePick();
    if (isOpen(candidate.point)) picks.push(await refine(candidate, grid.stepNm));
    if (picks.length === LIST_LENGTH) break;
  }
  if (picks.length === 0) return { spots: [], cause: "off limits" };
  await beforeStep(1);
  return { spots: describeSpots(picks, request) };
}

function toSearch({ water, species, like, time }: SpotRequest): Search {
  return {
    water,
    species,
    timeAt: () => time,
    allowsAnyDepth: like !== undefined,
    meritOf(site) {
      if (!like) return meritByScore(site);
      const rating = rateLikeness(site, like);
      if (!rating) return "unknown";
      return rating.low >= MIN_SPOT_SCORE ? rating.low : "poor";
    },
  };
}

function describeSpots(points: readonly LatLon[], request: SpotRequest): ListedSpot[] {
  const { water, species, like, time } = request;
  const rated = points
    .map((point): Site => ({ water, species, point, time }))
    .map((site) => ({ site, rating: rateSite(site, like)! }))
    .sort((a, b) => b.rating.low - a.rating.low);
  const explanations = explainSites(
    rated.map(({ site }) => site),
    request.rules.legal,
  );
  return rated.map(({ site, rating }, index) => ({
    ...site.point,
    ...rating,
    ...explanations[index],
    depthM: waterValueAt(site, "depth"),
    temperatureC: waterValueAt(site, water.surface),
  }));
}
