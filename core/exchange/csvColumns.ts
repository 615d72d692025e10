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
  let previous = NaN;
  headings.forEach((heading, index) => {
    const words = heading.split(" ");
    const rest = words.filter((one) => !word.test(one));
    const has = (pattern: RegExp) => rest.some((one) => pattern.test(one));
    const isKnown = (one: string) =>
      [DEGREES, MINUTES, SECONDS, HEMISPHERE, FORMAT, letter].some((pattern) => pattern.test(one));
    if (!rest.every(isKnown)) return;

    const isEither = either.test(rest.join(" "));
    let part: Exclude<keyof AngleColumns, "headedLetter"> = "degrees";
    if (isEither || has(HEMISPHERE)) part = "letter";
    else if (has(MINUTES) && !has(DEGREES)) part = "minutes";
    else if (has(SECONDS) && !has(DEGREES)) part = "seconds";
    // A bare "Min" belongs to the angle on its left.
    const isOwn =
      rest.length < words.length || isEither || (index === previous + 1 && part !== "degrees");
    if (!isOwn) return;
    found[part].push(index);
    previous = index;
    if (part !== "letter")
      found.headedLetter ||= rest.find((one) => letter.test(one))?.[0].toUpperCase() ?? "";
  });
  // Alone, "Latitude (N/S)" is the angle itself.
  if (
    found.degrees.length === 0 &&
    found.letter.some((index) => headings[index].split(" ").some((one) => word.test(one)))
  ) {
    return { ...found, degrees: found.letter, letter: [] };
  }
  return found;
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
