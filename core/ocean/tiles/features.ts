import { inflateSync, strFromU8 } from "fflate";
import type { LatLon } from "../../geo";
import type { Span } from "../../time";
import type { Tile } from "./tile";

export interface BreakLine {
  points: LatLon[];
  /** 0 for the weakest line that is kept, 1 for a very sharp one. */
  strength: number;
  /** The time of the pass in which the line was found. */
  time: number;
}

export interface Strike extends LatLon {
  time: number;
}

export interface Lightning {
  /** The time that was watched without a break: no strikes in it means no lightning. */
  watched: Span;
  strikes: Strike[];
}

/** What the single tile of each layer of lines or points holds. */
export interface Features {
  temperatureBreaks: BreakLine[];
  colorBreaks: BreakLine[];
  lightning: Lightning;
}

export function unpackFeatures<L extends keyof Features>(tile: Tile): Features[L] {
  return JSON.parse(strFromU8(inflateSync(tile.packed(0))));
}
