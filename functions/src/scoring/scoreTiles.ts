import type { ScoreTilesRequest } from "@core/api/scoring";
import { centerOf } from "@core/geo";
import { nearestRegion } from "@core/geo/regions";
import type { OceanSource } from "@core/ocean/sampling";
import { encodeTile } from "@core/ocean/tiles";
import { type Block, blocksUnder } from "@core/ocean/tiles/blocks";
import { encodeCells } from "@core/ocean/tiles/codec";
import {
  boundsOfSquare,
  CODES_PER_VERDICT,
  NO_CHANGE,
  type ScoreTileHeader,
  squareName,
} from "@core/offline";
import { resolveSpecies } from "@core/species";
import { delay } from "es-toolkit/promise";
import { deflateSync, strToU8, zipSync } from "fflate";
import { type HourlyScore, scoreSquare, type SquareQuery } from "./squareScores";

interface CodedScore {
  firstCode: number;
  /** The change from `firstCode` at each hour. Equal courses in a tile are one array. */
  course: Uint16Array;
}

/**
 * Builds a zip of score tiles, each named after its square. `core/offline/scoreTiles.ts` has the
 * format.
 */
export async function zipScoreTiles(
  ocean: OceanSource,
  { squares, speciesId, surface }: ScoreTilesRequest,
  now: number,
): Promise<Uint8Array> {
  const tiles: Record<string, Uint8Array> = {};
  for (const square of squares) {
    const region = nearestRegion(centerOf(boundsOfSquare(square)));
    const query = { square, species: resolveSpecies(speciesId, { region }), surface };
    tiles[squareName(square)] ??= await buildScoreTile(ocean, query, now);
    // Lets the instance answer other requests between tiles.
    await delay(0);
  }
  return zipSync(tiles, { level: 0 });
}

async function buildScoreTile(ocean: OceanSource, query: SquareQuery, now: number) {
  const courses = new Map<string, Uint16Array>();
  const square = await scoreSquare(ocean, query, now, (scores) => encodeScores(scores, courses));
  const { hours, lattices, verdicts } = square;
  const blocks = blocksUnder(square).map((block) =>
    encodeBlock(block, hours.length, square.resultAt),
  );
  const header: ScoreTileHeader = { hours, lattices, verdicts };
  return encodeTile(square.rows, square.cols, [
    ...blocks.map(({ firstCodes }) => firstCodes),
    ...blocks.map(({ coursePlaces }) => coursePlaces),
    ...blocks.map(({ courseList }) => courseList),
    deflateSync(strToU8(JSON.stringify(header))),
  ]);
}

/** Encodes a cell's hourly scores, and adds its course to `courses` if it is new. */
function encodeScores(
  { points, verdictPlaces }: HourlyScore,
  courses: Map<string, Uint16Array>,
): CodedScore {
  const codeAt = (hour: number) => 1 + verdictPlaces[hour] * CODES_PER_VERDICT + points[hour];
  const firstCode = codeAt(0);
  const changes = new Array<number>(points.length);
  for (let hour = 0; hour < points.length; hour++)
    changes[hour] = NO_CHANGE + codeAt(hour) - firstCode;
  const key = String.fromCharCode(...changes);
  let course = courses.get(key);
  if (!course) courses.set(key, (course = new Uint16Array(changes)));
  return { firstCode, course };
}

function encodeBlock(
  block: Block,
  hourCount: number,
  scoreAt: (row: number, col: number) => CodedScore,
) {
  const firstCodes = new Uint16Array(block.rows * block.cols);
  const coursePlaces = new Uint16Array(firstCodes.length);
  const places = new Map<Uint16Array, number>();
  let lastCourse, place;
  for (let row = 0, cell = 0; row < block.rows; row++) {
    for (let col = 0; col < block.cols; col++, cell++) {
      const { firstCode, course } = scoreAt(block.firstRow + row, block.firstCol + col);
      if (course !== lastCourse) place = places.get((lastCourse = course));
      if (place === undefined) places.set(course, (place = places.size + 1));
      firstCodes[cell] = firstCode;
      coursePlaces[cell] = place;
    }
  }
  const list = new Uint16Array(places.size * hourCount);
  places.forEach((place, course) => list.set(course, (place - 1) * hourCount));
  return {
    firstCodes: encodeCells(firstCodes),
    coursePlaces: encodeCells(coursePlaces),
    courseList: encodeCells(list),
  };
}
