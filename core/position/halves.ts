import { axisOf, PositionError } from "./angle";
import { type Token, tokensOfKind } from "./tokens";

/** The tokens of a position's two angles. */
export type Halves = Record<"lat" | "lon", Token[]>;

export const EXAMPLES = "46 54.3N 124 45.2W or 46.905, -124.753";

const PACKED_MINUTES = { lat: /^(\d\d)(\d\d(?:\.\d+)?)$/, lon: /^(\d{2,3})(\d\d(?:\.\d+)?)$/ };
const PACKED_SECONDS = {
  lat: /^(\d\d)(\d\d)(\d\d(?:\.\d+)?)$/,
  lon: /^(\d{2,3})(\d\d)(\d\d(?:\.\d+)?)$/,
};
const DOTTED_MINUTES = /^(\d{1,3})\.([0-5]\d)(\d*)$/;

/** Splits a whole position into its latitude and its longitude. */
export function splitHalves(tokens: Token[]): Halves {
  const cut = findCut(tokens);
  const halves = [tokens.slice(0, cut), tokens.slice(cut)].map((half) =>
    half.filter(({ kind }) => kind !== "separator"),
  );
  const [lat, lon] =
    axisOf(halves[0]) === "lon" || axisOf(halves[1]) === "lat" ? halves.reverse() : halves;
  return { lat, lon };
}

/** Splits the degrees from the minutes in 4654.3N 12445.2W, as a GPS writes it. */
export function unpackDigits(halves: Halves): Halves {
  // Without letters, six or seven digits are more likely a survey grid's feet or meters.
  const hasLetters = tokensOfKind(halves.lon, "hemisphere").length > 0;
  const partsOf = ({ text, mark }: Token, axis: keyof Halves) => {
    const match =
      PACKED_MINUTES[axis].exec(text) ?? (hasLetters && PACKED_SECONDS[axis].exec(text));
    return match && mark !== "°" ? match.slice(1) : undefined;
  };
  return splitNumbers(halves, partsOf) ?? halves;
}

/** Takes 46.10 x 125.30 as 46°10′ x 125°30′. Undefined where the text cannot mean that. */
export function asDottedMinutes(halves: Halves): Halves | undefined {
  return splitNumbers(halves, ({ text, sign, mark }) => {
    const [, degrees, minutes, decimals] = DOTTED_MINUTES.exec(text) ?? [];
    return degrees && !sign && !mark ? [degrees, `${minutes}.${decimals}0`] : undefined;
  });
}

/** Replaces the one number of each angle with its parts. Undefined unless both angles have parts. */
function splitNumbers(
  halves: Halves,
  partsOf: (number: Token, axis: keyof Halves) => string[] | undefined,
): Halves | undefined {
  const [lat, lon] = (["lat", "lon"] as const).map((axis) => {
    const [number, ...more] = tokensOfKind(halves[axis], "number");
    const parts = number && more.length === 0 ? partsOf(number, axis) : undefined;
    const numbers = parts?.map((text, index): Token => ({
      kind: "number",
      text,
      sign: index ? undefined : number.sign,
    }));
    return numbers && halves[axis].flatMap((token) => (token === number ? numbers : token));
  });
  return lat && lon && { lat, lon };
}

/** The index of the second angle's first token. */
function findCut(tokens: Token[]): number {
  const indexesOf = (matches: (token: Token) => unknown) =>
    tokens.flatMap((token, index) => (matches(token) ? [index] : []));
  const numbers = indexesOf(({ kind }) => kind === "number");
  const inside = (index: number) => index > numbers[0] && index <= numbers[numbers.length - 1];

  const label = indexesOf(({ kind }) => kind === "label").find(inside);
  if (label) return label;
  const letters = indexesOf(({ kind }) => kind === "hemisphere");
  const letter = letters.find(inside);
  if (letter) {
    const leadsItsAngle =
      letters[0] < numbers[0] || (letters.length === 1 && tokens[letter - 1].kind === "separator");
    return leadsItsAngle ? letter : letter + 1;
  }
  const separators = indexesOf(({ kind }) => kind === "separator").filter(inside);
  const degrees = indexesOf(({ sign, mark }) => sign || mark === "°").find(inside);
  if (!degrees && isOneAngle(tokens)) {
    throw new PositionError(
      `That is half a position. It needs both a latitude and a longitude, such as ${EXAMPLES}.`,
    );
  }
  if (separators.length === 1) return separators[0];
  if (degrees) return degrees;
  if (numbers.length % 2 === 0) return numbers[numbers.length / 2];
  throw new PositionError(
    "It is unclear where the latitude ends and the longitude starts. Add N and W.",
  );
}

/** Whether the numbers read as degrees, minutes and seconds, with nothing to say that they are two angles. */
function isOneAngle(tokens: Token[]): boolean {
  const [degrees, ...rest] = tokensOfKind(tokens, "number");
  if (rest.length === 0) return true;
  const isParted = tokens
    .slice(tokens.indexOf(degrees), tokens.indexOf(rest[rest.length - 1]))
    .some(({ kind }) => kind === "separator");
  const letters = tokensOfKind(tokens, "hemisphere").length;
  return (
    (isParted ? letters === 1 : letters <= 1) &&
    rest.length <= 2 &&
    !degrees.text.includes(".") &&
    rest.every(({ text }) => Number(text) < 60)
  );
}
