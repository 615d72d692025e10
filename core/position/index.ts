import { z } from "zod";
import { formatPosition } from "../format/navigation";
import type { LatLon } from "../geo";
import { PositionError, readAngle } from "./angle";
import { asDottedMinutes, EXAMPLES, type Halves, splitHalves, unpackDigits } from "./halves";
import { anglesInLink } from "./links";
import { type Token, tokenize, tokensOfKind } from "./tokens";

export { PositionError };

const PLAIN_DEGREES = /^[-+]?(\d+(\.\d*)?|\.\d+)(e[-+]\d+)?$/i;
/** For a text that `Number` reads, as it does a blank and hexadecimal. Neither has a point. */
const isDecimal = (text: string) => text.includes(".") || PLAIN_DEGREES.test(text);
const LONGEST_TEXT = 200;
const LONGEST_LINK = 2000;
const TOO_LONG = "That is too long to be a position.";

/** What a typed position can mean. */
export interface Readings {
  asWritten: LatLon;
  /** Set where the decimals could also be minutes, as in 46.10N 125.30W. */
  asMinutes?: LatLon;
  /** Whether both readings are equally likely. Anglers write 46.10 x 125.30 for both. */
  needsChoice: boolean;
}

/**
 * Reads a position as people type or paste it. One with no hemisphere takes that of `near`.
 * Throws a `PositionError` that names the cause.
 */
export function parsePosition(text: string, near?: LatLon): LatLon {
  const { asWritten, asMinutes, needsChoice } = parseReadings(text, near);
  if (!asMinutes || !needsChoice) return asWritten;
  throw new PositionError(
    `That could be degrees and minutes, ${formatPosition(asMinutes)}, or decimal degrees, ${formatPosition(asWritten)}. Which do you mean?`,
  );
}

/** Like `parsePosition`, but gives both readings of a text that has two. */
export function parseReadings(text: string, near?: LatLon): Readings {
  if (text.length > LONGEST_LINK) throw new PositionError(TOO_LONG);
  const linked = anglesInLink(text);
  if (linked) return { asWritten: parseAngles(...linked), needsChoice: false };

  const tokens = tokensOf(text);
  if (tokensOfKind(tokens, "number").length === 0)
    throw new PositionError(`Enter a position, such as ${EXAMPLES}.`);
  const halves = splitHalves(tokens);
  const asWritten = positionOf(halves, near);
  const dotted = asDottedMinutes(halves);
  const isWhole = Number.isInteger(asWritten.lat) && Number.isInteger(asWritten.lon);
  if (!dotted || isWhole) return { asWritten, needsChoice: false };
  const needsChoice = tokensOfKind(tokens, "separator").some((token) => token.text === "x");
  return { asWritten, asMinutes: positionOf(dotted, needsChoice ? near : asWritten), needsChoice };
}

/**
 * Reads a latitude and a longitude that stand apart, as in a spreadsheet's cells. Throws a
 * `PositionError`.
 */
export function parseAngles(latText: string, lonText: string, near?: LatLon): LatLon {
  // A track has hundreds of thousands of these, nearly all written by a machine.
  const [lat, lon] = [Number(latText), Number(lonText)];
  const isInRange = lat >= -90 && lat <= 90 && lon >= -180 && lon <= 180;
  if (isInRange && !near && isDecimal(latText) && isDecimal(lonText)) return { lat, lon };
  return positionOf({ lat: tokensOf(latText), lon: tokensOf(lonText) }, near);
}

/** The result of one of the parsers above, or undefined where it refuses the text. */
export function unlessRefused<Result>(parse: () => Result): Result | undefined {
  try {
    return parse();
  } catch (error) {
    if (error instanceof PositionError) return undefined;
    throw error;
  }
}

/**
 * The schema of a form's position field. The field rounds to about 18 m, so text that still reads
 * as `original` did gives its exact value.
 */
export function positionFieldSchema(near: LatLon | undefined, original?: LatLon) {
  return z.string().transform((text, context) => {
    try {
      const typed = parsePosition(text, near);
      return original ? exactUnlessRetyped(typed, original) : typed;
    } catch (error) {
      if (!(error instanceof PositionError)) throw error;
      context.addIssue(error.message);
      return z.NEVER;
    }
  });
}

function exactUnlessRetyped(typed: LatLon, original: LatLon): LatLon {
  const shown = parsePosition(formatPosition(original));
  const { lat, lon } = typed.lat === shown.lat && typed.lon === shown.lon ? original : typed;
  return { lat, lon };
}

function positionOf(written: Halves, near?: LatLon): LatLon {
  const halves = unpackDigits(written);
  // Whoever signs one angle means the other, if it has no sign, to be north or east.
  const isSigned = [...halves.lat, ...halves.lon].some(({ sign }) => sign);
  const isBare = (axis: keyof Halves) =>
    !isSigned && tokensOfKind(halves[axis], "hemisphere").length === 0;
  const [lat, lon] = (["lat", "lon"] as const).map((axis) => {
    const angle = readAngle(halves[axis], axis);
    return near && near[axis] < 0 && angle > 0 && isBare(axis) ? -angle : angle;
  });
  // Over the radio the W is left off, so bare degrees and minutes cannot be taken as east.
  if (!near && isBare("lon") && tokensOfKind(halves.lon, "number").length > 1) {
    throw new PositionError("Add W or E to the longitude, so that its hemisphere is clear.");
  }
  return { lat, lon };
}

function tokensOf(text: string): Token[] {
  if (text.trim().length > LONGEST_TEXT) throw new PositionError(TOO_LONG);
  // A spreadsheet's accounting format writes -124.7 as (124.7).
  if (/\(\s*\d+([.,]\d+)?\s*\)/.test(text))
    throw new PositionError("A number in brackets may be negative. Use a minus sign, or W or S.");
  const tokens = tokenize(text.trim());
  const [stray] = tokensOfKind(tokens, "stray");
  if (!stray) return tokens;
  throw new PositionError(
    stray.text === "\uFFFD"
      ? "An unreadable character before a number may have been a minus sign. Use a plain -, or W or S."
      : `"${stray.text.slice(0, 20)}" is not part of a position. Write it as ${EXAMPLES}.`,
  );
}
