import type { ScoreTilesRequest } from "@core/api/scoring";
import type { OceanSource } from "@core/ocean/sampling";
import { encodeTile } from "@core/ocean/tiles";
import { type Block, blocksUnder } from "@core/ocean/tiles/blocks";
import { encodeCells } from "@core/ocean/tiles/codec";
import { CODES_PER_VERDICT, NO_CHANGE, type ScoreTileHeader, squareName } from "@core/offline";
import type { Verdict } from "@core/scoring/fishScore";
import { resolveSpecies } from "@core/species";
import { delay } from "es-toolkit/promise";
import { deflateSync, strToU8, zipSync } from "fflate";
import { type HourlyScore, scoreSquare, type SquareQuery } from "./squareScores";

interface CodedScore {
  firstCode: number;
  /**
   * The change from `firstCode` at each hour, as one character per hour (or one for all), so that
   * it can be a map key.
   */
  course: string;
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
    const query = { square, species: resolveSpecies(speciesId), surface };
    tiles[squareName(square)] ??= await buildScoreTile(ocean, query, now);
    // Lets the instance answer other requests between tiles.
    await delay(0);
  }
  return zipSync(tiles, { level: 0 });
}

async function buildScoreTile(ocean: OceanSource, query: SquareQuery, now: number) {
  const verdicts: Verdict[] = [];
  const square = await scoreSquare(ocean, query, now, (scores) => encodeScores(scores, verdicts));
  const blocks = blocksUnder(square).map((block) =>
    encodeBlock(block, square.hours.length, square.resultAt),
  );
  const header: ScoreTileHeader = { hours: square.hours, lattices: square.lattices, verdicts };
  return encodeTile(square.rows, square.cols, [
    ...blocks.map(({ firstCodes }) => firstCodes),
    ...blocks.map(({ courses }) => courses),
    ...blocks.map(({ courseList }) => courseList),
    deflateSync(strToU8(JSON.stringify(header))),
  ]);
}

/** Encodes a cell's hourly scores, and adds each new verdict to `listed`. */
function encodeScores({ points, verdicts }: HourlyScore, listed: Verdict[]): CodedScore {
  let place = 0;
  const codes = verdicts.map((verdict, hour) => {
    if (verdict !== verdicts[hour - 1]) {
      const { factorsUsed, knownShare, doubt } = verdict;
      place = listed.findIndex(
        (other) =>
          other.factorsUsed === factorsUsed &&
          other.knownShare === knownShare &&
          other.doubt === doubt,
      );
      if (place < 0) place = listed.push({ factorsUsed, knownShare, doubt }) - 1;
    }
    return 1 + place * CODES_PER_VERDICT + points[hour];
  });
  const changes = codes.map((code) => NO_CHANGE + code - codes[0]);
  return { firstCode: codes[0], course: String.fromCharCode(...changes) };
}

function encodeBlock(
  block: Block,
  hourCount: number,
  scoreAt: (row: number, col: number) => CodedScore,
) {
  const firstCodes = new Uint16Array(block.rows * block.cols);
  const courses = new Uint16Array(firstCodes.length);
  const places = new Map<string, number>();
  for (let row = 0, cell = 0; row < block.rows; row++) {
    for (let col = 0; col < block.cols; col++, cell++) {
      const { firstCode, course } = scoreAt(block.firstRow + row, block.firstCol + col);
      let place = places.get(course);
      if (place === undefined) places.set(course, (place = places.size + 1));
      firstCodes[cell] = firstCode;
      courses[cell] = place;
    }
  }
  const list = [...places.keys()].map((course) => course.padEnd(hourCount, course)).join("");
  return {
    firstCodes: encodeCells(firstCodes),
    courses: encodeCells(courses),
    courseList: encodeCells(new Uint16Array(list.length).map((_, at) => list.charCodeAt(at))),
  };
}
