import { compact } from "es-toolkit/array";
import { isAtSea } from "../../chart";
import type { LatLon } from "../../geo";
import { flatDistanceNm } from "./plane";
import { hasSeaRoom } from "./seaRoom";

// One step is an eighth of a mile each way at the latitude of the Strait.
const LAT_STEP = 1 / 480;
const LON_STEP = 1 / 320;
const STRIDES = [16, 4, 1];
/**
 * The limit on a lattice's nodes. Testing a node's strides against the shoreline is most of a
 * search's cost. Olympia to Hein Bank takes 5,300.
 */
const MAX_NODES = 6000;
const HEADINGS = [-1, 0, 1]
  .flatMap((north) => [-1, 0, 1].map((east) => ({ north, east })))
  .filter(({ north, east }) => north || east);

interface Link {
  to: LatLon;
  nm: number;
}

/**
 * Creates a graph over the water that grows as it is searched. From any point it takes the longest
 * clear stride on each heading, so open water costs few nodes and a narrow channel still gets its
 * own.
 */
export function createLattice() {
  const rows = new Map<number, Map<number, LatLon | null>>();
  const links = new Map<LatLon, Link[]>();

  /** The node at a row and column, or null on land. */
  function nodeAt(row: number, col: number): LatLon | null {
    let nodes = rows.get(row);
    if (!nodes) rows.set(row, (nodes = new Map()));
    let node = nodes.get(col);
    if (node === undefined) {
      const point = { lat: row * LAT_STEP, lon: col * LON_STEP };
      nodes.set(col, (node = isAtSea(point) ? point : null));
    }
    return node;
  }

  function strideFrom(from: LatLon, { north, east }: (typeof HEADINGS)[number]): Link | null {
    const leadsBack = ({ to }: Link) => to === from;
    for (const stride of STRIDES) {
      const row = (Math.round(from.lat / LAT_STEP / stride) + north) * stride;
      const col = (Math.round(from.lon / LON_STEP / stride) + east) * stride;
      const to = nodeAt(row, col);
      // A stride that is clear one way is clear the other.
      if (to && (links.get(to)?.some(leadsBack) || hasSeaRoom(from, to)))
        return { to, nm: flatDistanceNm(from, to) };
    }
    return null;
  }

  const isFull = () => links.size >= MAX_NODES;

  /**
   * The strides from a point. A node is always the same object, so it can key a map. A full lattice
   * grows no further.
   */
  function linksFrom(point: LatLon): Link[] {
    let found = links.get(point);
    if (!found && !isFull())
      links.set(point, (found = compact(HEADINGS.map((heading) => strideFrom(point, heading)))));
    return found ?? [];
  }

  return { linksFrom, isFull };
}
