import { isAtSea } from "../../chart";
import type { LatLon } from "../../geo";
import { hasSeaRoom } from "./seaRoom";

// One step is an eighth of a mile each way at the latitude of the Strait.
const LAT_STEP = 1 / 480;
const LON_STEP = 1 / 320;
const COLUMNS = 360 / LON_STEP;
const STRIDES = [16, 4, 1];
/**
 * The limit on a lattice's nodes. Testing a node's strides against the shoreline is most of a
 * search's cost. Olympia to Hein Bank takes 5,300.
 */
const MAX_NODES = 6000;
const HEADINGS = [-1, 0, 1]
  .flatMap((north) => [-1, 0, 1].map((east) => ({ north, east })))
  .filter(({ north, east }) => north || east);

/**
 * Creates a graph over the water that grows as it is searched. From any point it takes the longest
 * clear stride on each heading, so open water costs few nodes and a narrow channel still gets its
 * own.
 */
export function createLattice() {
  const nodes = new Map<number, LatLon | null>();
  const links = new Map<LatLon, LatLon[]>();

  /** The node at a row and column, or null on land. */
  function nodeAt(row: number, col: number): LatLon | null {
    const key = row * COLUMNS + col;
    if (!nodes.has(key)) {
      const point = { lat: row * LAT_STEP, lon: col * LON_STEP };
      nodes.set(key, isAtSea(point) ? point : null);
    }
    return nodes.get(key) ?? null;
  }

  function strideFrom(from: LatLon, { north, east }: (typeof HEADINGS)[number]): LatLon[] {
    for (const stride of STRIDES) {
      const row = (Math.round(from.lat / LAT_STEP / stride) + north) * stride;
      const col = (Math.round(from.lon / LON_STEP / stride) + east) * stride;
      const node = nodeAt(row, col);
      // A stride that is clear one way is clear the other.
      if (node && (links.get(node)?.includes(from) || hasSeaRoom(from, node))) return [node];
    }
    return [];
  }

  const isFull = () => links.size >= MAX_NODES;

  /**
   * The nodes one stride away. A node is always the same object, so it can key a map. A full
   * lattice grows no further.
   */
  function neighborsOf(point: LatLon): LatLon[] {
    if (!links.has(point) && !isFull())
      links.set(
        point,
        HEADINGS.flatMap((heading) => strideFrom(point, heading)),
      );
    return links.get(point) ?? [];
  }

  return { neighborsOf, isFull };
}
