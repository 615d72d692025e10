import { z } from "zod";
import type { LatLon } from "../geo";
import { formatPosition } from "../navigationText";
import { axisOf, PositionError, readAngle } from "./angle";
import { type Token, tokenize } from "./tokens";

export { PositionError };

const EXAMPLES = "46 54.3N 124 45.2W or 46.905, -124.753";
const PLAIN_DEGREES = /^[-+]?(\d+(\.\d*)?|\.\d+)(e[-+]\d+)?$/i;
const LONGEST_TEXT = 200;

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
  return positionOf(lat, lon);
}

/** Reads a latitude and a longitude that stand apart, as in a spreadsheet's cells. Throws likewise. */
export function parseAngles(latText: string, lonText: string): LatLon {
  // A track has hundreds of thousands of these, nearly all written by a machine.
  const [lat, lon] = [Number(latText), Number(lonText)];
  const isPlain = PLAIN_DEGREES.test(latText) && PLAIN_DEGREES.test(lonText);
  if (isPlain && Math.abs(lat) <= 90 && Math.abs(lon) <= 180) return { lat, lon };
  return positionOf(tokensOf(latText), tokensOf(lonText));
}

/** A text field's position. */
export const typedPositionSchema = z.string().transform((text, context) => {
  try {
    return parsePosition(text);
  } catch (error) {
    if (!(error instanceof PositionError)) throw error;
    context.addIssue(error.message);
    return z.NEVER;
  }
});

/** A field rounds a position to about 18 m, so one that still reads as it did keeps its exact value. */
export function exactUnlessRetyped(typed: LatLon, original: LatLon): LatLon {
  const shown = parsePosition(formatPosition(original));
  const { lat, lon } = typed.lat === shown.lat && typed.lon === shown.lon ? original : typed;
  return { lat, lon };
}

function positionOf(lat: Token[], lon: Token[]): LatLon {
  const position = { lat: readAngle(lat, "lat"), lon: readAngle(lon, "lon") };
  // Over the radio the W is left off, so bare degrees and minutes cannot be taken as east.
  const hasMinutes = lon.filter(({ kind }) => kind === "number").length > 1;
  const hasLetter = lon.some(({ kind }) => kind === "hemisphere");
  if (hasMinutes && !hasLetter && ![...lat, ...lon].some(({ sign }) => sign)) {
    throw new PositionError("Add W or E to the longitude, so that its hemisphere is clear.");
  }
  return position;
}

function tokensOf(text: string): Token[] {
  if (text.trim().length > LONGEST_TEXT)
    throw new PositionError("That is too long to be a position.");
  // A spreadsheet's accounting format writes -124.7 as (124.7).
  if (/\(\s*\d+([.,]\d+)?\s*\)/.test(text))
    throw new PositionError("A number in brackets may be negative. Use a minus sign, or W or S.");
  const tokens = tokenize(text.trim());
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
