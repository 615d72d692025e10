import { MarksError, quoted } from "./marks";

/** The columns that together spell one angle. */
export interface AngleColumns {
  degrees: number[];
  minutes: number[];
  seconds: number[];
  letter: number[];
  /** From a heading such as "Longitude (W)". */
  headedLetter: string;
}

export interface Columns {
  lat: AngleColumns;
  lon: AngleColumns;
  /** Both angles in one cell. */
  position: number[];
  /** The likeliest first. */
  name: number[];
  note: number[];
}

const NAMES = [
  /^((waypoint|wpt?|mark|spot|point|site|place) ?)?name$/,
  /^(title|label)$/,
  /^(waypoint|wpt?|mark|spot|site|place|location|ident)$/,
  /name$/,
];
const NOTES = [/^desc(ription)?$/, /^notes?$/, /^(comments?|cmt)$/, /^remarks?$/];
const POSITION = /^(gps|(gps )?(pos(ition)?|coord(inate)?s?)|lat(itude)? ?(lng|lon(g|gitude)?))$/;
const AXES = {
  lat: {
    word: /^(lat+(itude)?|y)$/,
    letter: /^(n|north|s|south)$/,
    either: /^(n ?s|north south)$/,
  },
  lon: {
    word: /^(lng|lon(g|gt?itude)?|x)$/,
    letter: /^(e|east|w|west)$/,
    either: /^(e ?w|w ?e|east west)$/,
  },
};
const MINUTES = /^min(ute)?s?$/;
const SECONDS = /^sec(ond)?s?$/;
const DEGREES = /^deg(ree)?s?$/;
const HEMISPHERE = /^(hem(i|isphere)?|dir(ection)?|ref|ns|ew)$/;
/** What else may stand in an angle's heading. */
const FORMAT =
  /^(d|dd+|dd?m+s*|m+|s+|dec(imal)?|gps|wgs|84|pos(ition)?|coord(inate)?|waypoint|wpt?|in|and)$/;

/** "lat deg" for "Lat. (Deg)", "LAT_DEG" or "latDeg". */
function plain(heading: string): string {
  const spaced = heading.replace(/([a-z])([A-Z])/g, "$1 $2");
  return (spaced.toLowerCase().match(/[a-z]+|\d+/g) ?? []).join(" ");
}

export function columnsOf(row: readonly string[]): Columns {
  const headings = row.map(plain);
  const matching = (pattern: RegExp) =>
    headings.flatMap((heading, index) => (pattern.test(heading) ? index : []));
  const [lat, lon] = [angleColumns(headings, "lat"), angleColumns(headings, "lon")];

  // A heading merged over a column of degrees and one of minutes is saved with a blank after it.
  const blanksAfter = ({ degrees: [index] }: AngleColumns) =>
    headings[index + 1] !== "" ? 0 : headings[index + 2] !== "" ? 1 : 2;
  const merged = Math.min(blanksAfter(lat), blanksAfter(lon));
  for (const { degrees, minutes, seconds } of [lat, lon]) {
    if (merged >= 1) minutes.push(degrees[0] + 1);
    if (merged === 2) seconds.push(degrees[0] + 2);
  }
  return {
    lat,
    lon,
    position: matching(POSITION),
    name: NAMES.flatMap(matching),
    note: NOTES.flatMap(matching),
  };
}

function angleColumns(headings: string[], axis: keyof typeof AXES): AngleColumns {
  const { word, letter, either } = AXES[axis];
  const found: AngleColumns = {
    degrees: [],
    minutes: [],
    seconds: [],
    letter: [],
    headedLetter: "",
  };
  const known = [DEGREES, MINUTES, SECONDS, HEMISPHERE, FORMAT, letter];
  const named: number[] = [];
  let previous = NaN;
  headings.forEach((heading, index) => {
    const words = heading.split(" ");
    const rest = words.filter((one) => !word.test(one));
    if (!rest.every((one) => known.some((pattern) => pattern.test(one)))) return;
    const isEither = either.test(rest.join(" "));
    const part = isEither ? "letter" : partNamed(rest);
    if (rest.length < words.length) named.push(index);
    // A bare "Min" belongs to the angle on its left.
    else if (!isEither && (index !== previous + 1 || part === "degrees")) return;

    found[part].push(index);
    previous = index;
    const hemisphere = isEither ? undefined : rest.find((one) => letter.test(one));
    if (hemisphere) found.headedLetter = hemisphere[0].toUpperCase();
  });
  // Alone, "Latitude (N/S)" or "Latitude (decimal minutes)" is the whole angle.
  if (found.degrees.length > 0 || named.length !== 1) return found;
  const others = (indexes: number[]) => indexes.filter((index) => index !== named[0]);
  return {
    ...found,
    degrees: named,
    minutes: others(found.minutes),
    seconds: others(found.seconds),
    letter: others(found.letter),
  };
}

function partNamed(words: string[]): Exclude<keyof AngleColumns, "headedLetter"> {
  const has = (pattern: RegExp) => words.some((word) => pattern.test(word));
  if (has(HEMISPHERE)) return "letter";
  if (has(DEGREES)) return "degrees";
  return has(MINUTES) ? "minutes" : has(SECONDS) ? "seconds" : "degrees";
}

export function hasAngles({ lat, lon }: Columns): boolean {
  return lat.degrees.length > 0 && lon.degrees.length > 0;
}

/** How much a row looks like the headings: 0 if it could not be them. */
export function headingScore(columns: Columns): number {
  const others = columns.name.length + columns.note.length;
  if (hasAngles(columns)) return 100 + others;
  return columns.position.length > 0 ? 1 + others : 0;
}

export function refuseRivals(columns: Columns, headings: readonly string[]): void {
  const groups = hasAngles(columns)
    ? [columns.lat, columns.lon].flatMap(({ degrees, minutes, seconds }) => [
        degrees,
        minutes,
        seconds,
      ])
    : [columns.position];
  const rivals = groups.find((indexes) => indexes.length > 1);
  if (!rivals) return;
  const [first, second] = rivals.map((index) => quoted(headings[index]));
  throw new MarksError(
    `The columns ${first} and ${second} could each be the position. Remove one.`,
  );
}
