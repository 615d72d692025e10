import { memoize } from "es-toolkit/function";
import { type Bounds, boundsOverlap } from "../geo";
import { type PathSection, splitSection } from "./paths";

// A search by water asks a hundred thousand questions within a few miles. So the shore is looked up
// once for each square of the map, and once more, in short pieces, for each small square within it.
const LARGE_SIDE = 1 / 8;
const SMALL_SIDE = 1 / 32;
/** How far a square reaches over its neighbors to the north and east, as a share of its side. */
const OVERLAP = 2 / 3;
const EDGES_PER_PIECE = 12;
const KEPT_SQUARES = 20_000;

type SectionsFor = (box: Bounds) => PathSection[];

function rememberBySquare(side: number, sectionsFor: SectionsFor) {
  const squares = new Map<number, PathSection[]>();
  const perRow = 360 / side;
  const reach = side * (1 + OVERLAP);
  return (lat: number, lon: number): PathSection[] => {
    const row = Math.floor(lat / side);
    const col = Math.floor(lon / side);
    let sections = squares.get(row * perRow + col);
    if (!sections) {
      const south = row * side;
      const west = col * side;
      sections = sectionsFor({ south, west, north: south + reach, east: west + reach });
      if (squares.size >= KEPT_SQUARES) squares.clear();
      squares.set(row * perRow + col, sections);
    }
    return sections;
  };
}

/** Answers for points and small boxes from what `sectionsFor` gives for the squares around them. */
export function createSquares(sectionsFor: SectionsFor) {
  const piecesOf = memoize((section: PathSection) => splitSection(section, EDGES_PER_PIECE));
  const inLarge = rememberBySquare(LARGE_SIDE, sectionsFor);
  const inSmall = rememberBySquare(SMALL_SIDE, (box) => {
    const westward = { ...box, west: -Infinity };
    const matters = ({ bounds }: PathSection) => boundsOverlap(bounds, westward);
    return inLarge(box.south, box.west)
      .filter(matters)
      .flatMap((one) => (one.bounds.east < box.west ? one : piecesOf(one).filter(matters)));
  });

  /** Null for a box that is too large for a square. */
  function sectionsIn({ south, west, north, east }: Bounds): PathSection[] | null {
    const side = Math.max(north - south, east - west);
    if (side < OVERLAP * SMALL_SIDE) return inSmall(south, west);
    return side < OVERLAP * LARGE_SIDE ? inLarge(south, west) : null;
  }

  return { sectionsAt: inSmall, sectionsIn };
}
