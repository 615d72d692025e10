import { PositionError } from "../position";

/** How a heading such as "Lat (DD.MMmm)" says that degrees and minutes are written. */
export interface Notation {
  /** Whether the point stands between the degrees and the minutes, as in DD.MMmm. */
  isDotted: boolean;
  /** How many digits follow the degrees with nothing between: 2 for DDMM.mm and 4 for DDMMSS. */
  packedDigits: number;
  /** Whether the digits after the minutes are seconds, and not decimals. */
  hasSeconds: boolean;
}

const TEMPLATE = /(?:^|[^a-z])d+([^a-z]*)(m+s*)((?:[^a-z]*(?:m+|s+)(?![a-z]))*)(?![a-z])/;
const WITH_POINTS = /\d+(\.\d+)*/g;
const WITH_COMMAS = /\d+(,\d+)?/g;

/** The notation that a heading names. Undefined if it does not mention degrees and minutes. */
export function notationIn(heading: string): Notation | undefined {
  const letters = heading
    .toLowerCase()
    .replace(/(deg(ree)?s?\W*)?dec(imal)?\W*min(ute)?s?/, "ddm")
    .replace(/lat(itude)?|lon(g(itude)?)?|\band\b|\bn\W?s\b/g, " ")
    .replace(/deg(ree)?s?(\. )?/g, "d ")
    .replace(/min(ute)?s?/g, " m")
    .replace(/sec(ond)?s?/g, " ss");
  const [, between, joined, rest] = TEMPLATE.exec(letters) ?? [];
  if (!joined) return undefined;
  return {
    isDotted: between.trim() === ".",
    packedDigits: between === "" && joined.startsWith("mm") ? joined.length : 0,
    hasSeconds: joined.includes("s") || rest.includes("ss"),
  };
}

/**
 * Rewrites a cell of one or two angles so that degrees, minutes and seconds stand apart: "46.5430"
 * under DD.MMmm becomes "46 54.30". A cell that parts them itself stays as it is.
 */
export function applyNotation(cell: string, notation: Notation, angleCount: number): string {
  const numbers = cell.includes(".") ? WITH_POINTS : WITH_COMMAS;
  if (cell.match(numbers)?.length !== angleCount) return cell;
  return cell.replace(/°/g, " ").replace(numbers, (number) => splitNumber(number, notation));
}

function splitNumber(number: string, { isDotted, packedDigits, hasSeconds }: Notation): string {
  const [whole, ...groups] = number.split(/[.,]/);
  if (packedDigits > 0 && whole.length > Math.max(packedDigits, 3)) {
    const digits = whole.slice(-packedDigits) + groups.join("");
    return `${whole.slice(0, -packedDigits)} ${spellMinutes(digits, hasSeconds)}`;
  }
  if (whole.length > 3 || groups.length === 0) return number;
  if (isDotted) {
    const digits = groups.length > 1 ? groups[0].padStart(2, "0") : groups[0];
    return `${whole} ${spellMinutes(digits + groups.slice(1).join(""), hasSeconds)}`;
  }
  if (/^[6-9]/.test(groups[0])) return number;
  throw new PositionError(
    `Under this heading, ${number} could be degrees and minutes or decimal degrees. Put (DD.MMmm) or (DD.dddd) in the heading.`,
  );
}

/**
 * Writes packed digits as minutes and any seconds. A spreadsheet drops trailing zeros, so "5" is 50
 * minutes.
 */
function spellMinutes(digits: string, hasSeconds: boolean): string {
  const withPoint = (some: string) => some.padEnd(2, "0").replace(/^\d\d(?=\d)/, "$&.");
  return hasSeconds
    ? `${withPoint(digits.slice(0, 2))} ${withPoint(digits.slice(2))}`
    : withPoint(digits);
}
