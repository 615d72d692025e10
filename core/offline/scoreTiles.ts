import { uniq } from "es-toolkit/array";
import { sumBy } from "es-toolkit/math";
import { inflateSync, strFromU8 } from "fflate";
import { z } from "zod";
import { phaseDuring, solunarPeriods } from "../conditions/almanac";
import type { Bounds, LatLon } from "../geo";
import { colAt, type Geometry, rowAt } from "../geo/grid";
import { nearestRegion, regionAt } from "../geo/regions";
import type { Tile } from "../ocean/tiles";
import { blockAt, blockCount } from "../ocean/tiles/blocks";
import { decodeCells } from "../ocean/tiles/codec";
import {
  finalScores,
  leastKnownShare,
  type OutlookQuery,
  SOLUNAR_BONUS,
  type TimedScore,
  type Verdict,
  weightedFactors,
} from "../scoring/fishScore";
import { resolveSpecies } from "../species";
import { HOUR_MS } from "../time";
import { lerp } from "../util/math";

// A score tile holds one species' FishScore over one square degree, for each hour ahead, and no
// value or fit of any factor. Its rows and columns are cut wherever a cell of any scored layer ends,
// so all the water in one of its cells scores exactly alike. The phone adds the solunar bonus.
//
// Its parts, block by block: each cell's code in the first hour; each cell's course, as a place in
// its block's list, counted from 1; and that list. A course is the change from the first code at
// each hour. The last part is the header.

const SCORE_PLANES = { firstCode: 0, course: 1, courseList: 2, header: 3 };
/**
 * The codes that each verdict takes up. A code is 1 + the points + this × the verdict's index in
 * the header.
 */
export const CODES_PER_VERDICT = 101;
/** Stands for "no change" in a course, which cannot hold a negative number. */
export const NO_CHANGE = 32_768;

export interface ScoreTileHeader {
  hours: number[];
  lattices: Geometry[];
  /** A tile in a pack from an earlier version has no `knownShare`. */
  verdicts: (Omit<Verdict, "knownShare"> & Partial<Verdict>)[];
}

/** A square degree, by its southwest corner. */
export const squareSchema = z.strictObject({
  south: z.int().min(-90).max(89),
  west: z.int().min(-180).max(179),
});
export type Square = z.infer<typeof squareSchema>;

export const squareName = ({ south, west }: Square) => `${south}_${west}`;

export function squareAt({ lat, lon }: LatLon): Square {
  return { south: Math.floor(lat), west: Math.floor(lon) };
}

export function boundsOfSquare({ south, west }: Square): Bounds {
  return { south, west, north: south + 1, east: west + 1 };
}

/** The squares of an area that lie in a region. */
export function squaresCovering(area: Bounds): Square[] {
  const squares = [];
  for (let south = Math.floor(area.south); south <= area.north; south++) {
    for (let west = Math.floor(area.west); west <= area.east; west++) {
      if (regionAt({ lat: south + 0.5, lon: west + 0.5 })) squares.push({ south, west });
    }
  }
  return squares;
}

/** A point's scores, as `scoreOutlook` gave them when the tile was made. A time between two hours is blended. */
export function readScoreTile(tile: Tile, { point, speciesId, time }: OutlookQuery): TimedScore[] {
  const partOf = (plane: number, block = 0) => tile.packed(plane * blockCount(tile) + block);
  const header: ScoreTileHeader = JSON.parse(strFromU8(inflateSync(partOf(SCORE_PLANES.header))));
  const { hours, lattices, verdicts } = header;

  const { south, west } = squareAt(point);
  const row = sumBy(lattices, (lattice) => rowAt(lattice, point.lat) - rowAt(lattice, south));
  const col = sumBy(lattices, (lattice) => colAt(lattice, point.lon) - colAt(lattice, west));
  const firstCode = tile.codeAt(SCORE_PLANES.firstCode, row, col);
  const courseEnd = tile.codeAt(SCORE_PLANES.course, row, col) * hours.length;
  const courseList = partOf(SCORE_PLANES.courseList, blockAt(tile, row, col).index);
  const hourly = Array.from(decodeCells(courseList, courseEnd).slice(-hours.length), (change) => {
    const code = firstCode - 1 + change - NO_CHANGE;
    return {
      points: code % CODES_PER_VERDICT,
      verdict: verdicts[Math.floor(code / CODES_PER_VERDICT)],
    };
  });

  const span = { start: hours[0], end: hours[hours.length - 1] };
  const periods = solunarPeriods(point, span);
  const species = resolveSpecies(speciesId, { region: nearestRegion(point) });
  const factorsTotal = weightedFactors(species).length;
  return uniq([time, ...hours])
    .filter((at) => at >= span.start && at <= span.end)
    .sort((a, b) => a - b)
    .map((at) => {
      const elapsed = (at - span.start) / HOUR_MS;
      const { points, verdict } = hourly[Math.floor(elapsed)];
      const next = hourly[Math.ceil(elapsed)];
      const blended = next.verdict === verdict ? lerp(points, next.points, elapsed % 1) : points;
      const solunarBonus = SOLUNAR_BONUS[phaseDuring(periods, at)];
      const { factorsUsed, doubt, knownShare = leastKnownShare(species, factorsUsed) } = verdict;
      const scores = finalScores(Math.round(blended), { factorsUsed, knownShare }, solunarBonus);
      return { time: at, ...scores, factorsUsed, factorsTotal, solunarBonus, doubt };
    });
}
