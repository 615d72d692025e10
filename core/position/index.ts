import type { LatLon } from "../geo";
import { type Axis, axisOf, PositionError, readAngle } from "./angle";
import { type Token, tokenize } from "./tokens";

export { PositionError };

const EXAMPLES = "46 54.3N 124 45.2W or 46.905, -124.753";

/** Reads a position as people type or paste it. Throws a `PositionError` that names the cause. */
export function parsePosition(text: string): LatLon {
  const tokens = tokensOf(text);
  if (tokens.length === 0) throw new PositionError(`Enter a position, such as ${EXAMPLES}.`);
  const cut = findCut(tokens);
  const halves = [tokens.slice(0, cut), tokens.slice(cut)].map((half) =>
    half.filter(({ kind }) => kind !== "separator"),
  );
  const [lat, lon] =
    axisOf(halves[0]) === "lon" || axisOf(halves[1]) === "lat" ? halves.reverse() : halves;
  const position = { lat: readAngle(lat, "lat"), lon: readAngle(lon, "lon") };

  // Over the radio the W is left off, so bare degrees and minutes cannot be taken as east.
  const hasMinutes = lon.filter(({ kind }) => kind === "number").length > 1;
  if (
    hasMinutes &&
    !lon.some(({ kind }) => kind === "hemisphere") &&
    !tokens.some(({ sign }) => sign)
  ) {
    throw new PositionError("Add W or E to the longitude, so that its hemisphere is clear.");
  }
  return position;
}

/** Reads a latitude or a longitude that stands alone, as in a spreadsheet's cell. */
export function parseAngle(text: string, axis: Axis): number {
  return readAngle(tokensOf(text), axis);
}

function tokensOf(text: string): Token[] {
  const tokens = tokenize(text);
  const stray = tokens.find(({ kind }) => kind === "stray");
  if (stray)
    throw new PositionError(
      `"${stray.text.slice(0, 20)}" is not part of a position. Write it as ${EXAMPLES}.`,
    );
  return tokens;
}

/** The index of the second angle's first token. */
function findCut(tokens: Token[]): number {
  const indexesOf = (matches: (token: Token) => unknown) =>
    tokens.flatMap((token, index) => (matches(token) ? [index] : []));
  const numbers = indexesOf(({ kind }) => kind === "number");
  if (numbers.length < 2)
    throw new PositionError(
      `A position needs both a latitude and a longitude, such as ${EXAMPLES}.`,
    );
  const inside = (index: number) => index > numbers[0] && index <= numbers[numbers.length - 1];

  const label = indexesOf(({ kind }) => kind === "label").find(inside);
  if (label) return label;
  const letter = indexesOf(({ kind }) => kind === "hemisphere").find(inside);
  if (letter)
    return tokens[0].kind === "hemisphere" || tokens[letter - 1].kind === "separator"
      ? letter
      : letter + 1;
  const separators = indexesOf(({ kind }) => kind === "separator").filter(inside);
  if (separators.length === 1) return separators[0];
  const degrees = indexesOf(({ sign, mark }) => sign || mark === "°").find(inside);
  if (degrees) return degrees;
  if (numbers.length % 2 === 0) return numbers[numbers.length / 2];
  throw new PositionError(
    "It is unclear where the latitude ends and the longitude starts. Add N and W.",
  );
}
