import { type Notation, notationIn } from "./csvNotation";
import { ImportError, quoted } from "./refusals";

/** The columns that together hold an angle, or the one column that holds both angles. */
export interface AngleColumns {
  /** Degrees, then any minutes and seconds. */
  parts: number[];
  /** Columns of N or S, or of E or W. */
  letters: number[];
  /** The hemisphere from a heading such as "Longitude (W)". */
  headedLetter?: string;
  notation?: Notation;
}

/**
 * The columns of one spelling of a row's position, such as decimal degrees. A table may have
 * several side by side.
 */
export type PositionColumns = [lat: AngleColumns, lon: AngleColumns] | [both: AngleColumns];

type Axis = keyof typeof AXES;

/** A heading that names a part of an angle. */
interface AngleHeading {
  index: number;
  part: "degrees" | "minutes" | "seconds" | "letter";
  /** False for a bare "Min" or "N/S". */
  namesAxis: boolean;
  /** Its other words, as in "Start Lat". */
  qualifier: string;
  letter?: string;
}

const AXES = {
  lat: {
    word: /^(lat+(itude?)?|y)$/,
    letter: /^(n|north|s|south)$/,
    either: /^(n ?s|north south)$/,
  },
  lon: {
    word: /^(lng|lon(g|gt?itude?)?|x)$/,
    letter: /^(e|east|w|west)$/,
    either: /^(e ?w|w ?e|east west)$/,
  },
};
const POSITION = /^(lat(itude)? ?(and )?(lng|lon(g|gitude)?)|gps|pos(ition)?|coord(inate)?s?)\b/;
const DEGREES = /^deg(ree)?s?$/;
const MINUTES = /^min(ute)?s?$/;
const SECONDS = /^sec(ond)?s?$/;
const HEMISPHERE = /^(hem(i|isphere)?|dir(ection)?|ref|ns|ew)$/;
/** Matches the other words that a position's heading may have. */
const FORMAT =
  /^(d*m*s*|dec(imal)?|gps|wgs|84|pos(ition)?|coord(inate)?s?|numbers|waypoint|wpt?|in|and)$/;
const DEGREES_AND_MINUTES = /\d[^\d.,]+\d/;

/** Normalizes a heading: "lat deg" for "Lat. (Deg)", "LAT_DEG" or "latDeg". */
export function plainHeading(heading: string): string {
  const spaced = heading.replace(/([a-z])([A-Z])/g, "$1 $2").replace("#", " number");
  return (spaced.toLowerCase().match(/[a-z]+|\d+/g) ?? []).join(" ");
}

/** An angle, or a whole position, in a single column. */
export function singleColumn(index: number, heading = ""): AngleColumns {
  return { parts: [index], letters: [], notation: notationIn(heading) };
}

export function indexesOf(position: PositionColumns): number[] {
  return position.flatMap(({ parts, letters }) => [...parts, ...letters]);
}

/** The columns whose headings name a latitude or a longitude. Empty unless there are both. */
export function findAngleColumns(headings: readonly string[]): number[] {
  if (!headings.some((heading) => /lat|(\b|_)y\b|^n(orth)?$/i.test(heading))) return [];
  return (findAngleHeadings(headings) ?? []).flat().map(({ index }) => index);
}

/** The columns whose headings, such as "Position" or "Lat/Lon", promise both angles. */
export function findWholePositions(headings: readonly string[]): number[] {
  return headings.flatMap((heading, index) => {
    const plain = /lat|gps|pos|coord/i.test(heading) ? plainHeading(heading) : "";
    const isPosition = POSITION.test(plain) && plain.replace(POSITION, "").split(" ").every(isUnit);
    return isPosition ? index : [];
  });
}

/** Whether a cell says only how an angle is written, as "DD.MMmm", "Min" or "W" do. */
export function isUnitsCell(cell: string): boolean {
  const isLetter = (word: string) => AXES.lat.letter.test(word) || AXES.lon.letter.test(word);
  const plain = plainHeading(cell);
  return plain !== "" && plain.split(" ").every((word) => isUnit(word) || isLetter(word));
}

/** Every spelling of the position that the headings name. `sample` is some of the rows below them. */
export function findHeadedPositions(
  headings: readonly string[],
  sample: readonly string[][],
): PositionColumns[] {
  const found = findAngleHeadings(headings) ?? [[], []];
  const [lats, lons] = found.map((angle) => groupParts(angle, headings, sample));
  if (lats.length !== lons.length) {
    const rivals = lats.length > lons.length ? lats : lons;
    const [first, second] = rivals.map(({ parts }) => quoted(headings[parts[0]]));
    throw new ImportError(
      `The columns ${first} and ${second} could each be the position. Remove one.`,
    );
  }
  return [
    ...lats.map((lat, index) => pairAngles([lat, lons[index]], headings)),
    ...findWholePositions(headings).map((index): PositionColumns => [
      singleColumn(index, headings[index]),
    ]),
  ];
}

function isUnit(word: string): boolean {
  return [DEGREES, MINUTES, SECONDS, HEMISPHERE, FORMAT].some((pattern) => pattern.test(word));
}

/** The headings of the latitude and of the longitude. "North" and "West" do where there are no others. */
function findAngleHeadings(headings: readonly string[]): AngleHeading[][] | undefined {
  const plain = headings.map(plainHeading);
  const withAxis = (heading: string) =>
    heading.replace(AXES.lat.letter, "lat $&").replace(AXES.lon.letter, "lon $&");
  return pairHeadings(plain) ?? pairHeadings(plain.map(withAxis));
}

/**
 * Picks the plain latitude and longitude headings, or else the first pair such as "Start Lat" and
 * "Start Lon".
 */
function pairHeadings(plain: string[]): AngleHeading[][] | undefined {
  const angles = [readAngleHeadings(plain, "lat"), readAngleHeadings(plain, "lon")];
  const [ofLat, ofLon] = angles.map((angle) =>
    angle.flatMap(({ namesAxis, qualifier }) => (namesAxis ? qualifier : [])),
  );
  const shared = ofLat.filter((qualifier) => ofLon.includes(qualifier));
  if (shared.length === 0) return undefined;
  const wanted = shared.includes("") ? "" : shared[0];
  return angles.map((angle) => angle.filter(({ qualifier }) => qualifier === wanted));
}

function readAngleHeadings(headings: string[], axis: Axis): AngleHeading[] {
  const { word, letter, either } = AXES[axis];
  const found: AngleHeading[] = [];
  headings.forEach((heading, index) => {
    const words = heading.split(" ");
    const rest = words.filter((one) => !word.test(one));
    const namesAxis = rest.length < words.length;
    const isEither = either.test(rest.join(" "));
    const part = isEither ? "letter" : partNamed(rest);
    const others = rest.filter((one) => !isUnit(one) && !letter.test(one)).join(" ");
    // A bare "Min" belongs to the angle on its left.
    const previous = found.at(-1);
    const continues = previous?.index === index - 1 && part !== "degrees" && others === "";
    if (!namesAxis && !isEither && !continues) return;
    found.push({
      index,
      part,
      namesAxis,
      qualifier: namesAxis ? others : (previous?.qualifier ?? ""),
      letter: isEither ? undefined : rest.find((one) => letter.test(one))?.[0].toUpperCase(),
    });
  });
  return found;
}

function partNamed(words: string[]): AngleHeading["part"] {
  const has = (pattern: RegExp) => words.some((word) => pattern.test(word));
  if (has(HEMISPHERE)) return "letter";
  if (has(DEGREES)) return "degrees";
  return has(MINUTES) ? "minutes" : has(SECONDS) ? "seconds" : "degrees";
}

/** Sorts one axis's headings into angles: each column of degrees with the minutes and seconds after it. */
function groupParts(
  found: AngleHeading[],
  headings: readonly string[],
  sample: readonly string[][],
): AngleColumns[] {
  // "Latitude (decimal minutes)" is a whole angle where its cells show that, or it stands alone.
  const wholes = found.filter(
    ({ part, index }) =>
      part === "degrees" || sample.some((cells) => DEGREES_AND_MINUTES.test(cells[index] ?? "")),
  );
  const starts = wholes.length > 0 ? wholes : found.filter((one) => one.namesAxis).slice(0, 1);
  const rest = found.filter((one) => !starts.includes(one));
  const startOf = ({ index }: AngleHeading) =>
    starts.filter((start) => start.index < index).at(-1) ?? starts[0];
  const indexes = (some: AngleHeading[], wanted: AngleHeading["part"]) =>
    some.flatMap(({ part, index }) => (part === wanted ? index : []));

  return starts.map((start) => {
    const own = rest.filter((one) => startOf(one) === start);
    const parts = [start.index, ...indexes(own, "minutes"), ...indexes(own, "seconds")];
    return {
      parts,
      letters: indexes(rest, "letter"),
      headedLetter: [start, ...own].find(({ letter }) => letter)?.letter,
      notation: parts.length === 1 ? notationIn(headings[start.index]) : undefined,
    };
  });
}

/** Adds what only the pair shows: a notation in one of its headings, and columns under merged headings. */
function pairAngles(angles: AngleColumns[], headings: readonly string[]): PositionColumns {
  // A heading merged over a column of degrees and one of minutes is saved with a blank after it.
  const blanksAfter = ({ parts: [index] }: AngleColumns) =>
    headings[index + 1] !== "" ? 0 : headings[index + 2] !== "" ? 1 : 2;
  const offsets = [1, 2].slice(0, Math.min(...angles.map(blanksAfter)));
  const [lat, lon] = angles.map((angle) => ({
    ...angle,
    notation: angle.notation ?? angles.find(({ notation }) => notation)?.notation,
    parts: [...angle.parts, ...offsets.map((offset) => angle.parts[0] + offset)],
  }));
  return [lat, lon];
}
