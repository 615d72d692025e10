import { HOUR_MS, MINUTE_MS } from "@core/time";
import { decoding, FeedError } from "../../failure";
import { evenAxis, type Plane } from "../plane";
import { readSigned } from "./bits";
import { type GribSections, splitRecords } from "./sections";
import { unpackValues } from "./values";

interface GribRecord {
  /** Discipline, category and number, such as "10.0.3". */
  parameter: string;
  /** A height in meters, or which swell of several. */
  level: number;
  validTime: number;
  unpack(): Promise<Plane>;
}

const LEAD_UNITS_MS = [MINUTE_MS, HOUR_MS];
const LAT_LON_TEMPLATE = 0;
/**
 * The scanning modes that we read: row by row from the west, starting in the north or the south.
 */
const SCANNING_MODES = [0, 64];

/** Lists the records of a GRIB2 file without unpacking any. */
export function readGrib(file: Buffer): GribRecord[] {
  return decoding("GRIB", () => Array.from(splitRecords(file), recordOf));
}

function recordOf(sections: GribSections): GribRecord {
  const { header, origin, grid, product } = sections;
  const [month, day, hour, minute, second] = origin.subarray(14);
  const runTime = Date.UTC(origin.readUInt16BE(12), month - 1, day, hour, minute, second);
  return {
    parameter: [header[6], product[9], product[10]].join("."),
    level: product.readUInt32BE(24) / 10 ** readSigned(product, 23, 1),
    validTime: runTime + readSigned(product, 18, 4) * LEAD_UNITS_MS[product[17]],
    async unpack() {
      const { lats, lons } = axesOf(grid);
      const valueOf = await unpackValues(sections);
      return { lats, lons, valueAt: (row, col) => valueOf(row * lons.length + col) };
    },
  };
}

function axesOf(grid: Buffer) {
  if (grid.readUInt16BE(12) !== LAT_LON_TEMPLATE || !SCANNING_MODES.includes(grid[71]))
    throw new FeedError("changed-grid", "the GRIB grid is not rows of latitude");
  const axis = (countAt: number, firstAt: number, lastAt: number) => {
    const count = grid.readUInt32BE(countAt);
    const [first, last] = [firstAt, lastAt].map((offset) => readSigned(grid, offset, 4) / 1e6);
    return evenAxis(first, (last - first) / (count - 1), count);
  };
  return { lats: axis(34, 46, 55), lons: axis(30, 50, 59) };
}
