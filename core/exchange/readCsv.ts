import Papa from "papaparse";
import { unique } from "../collections";
import { parseAngles, parsePosition } from "../position";
import {
  type AngleColumns,
  type Columns,
  columnsOf,
  hasAngles,
  headingScore,
  refuseRivals,
} from "./csvColumns";
import {
  type MarkPoint,
  type Marks,
  MarksError,
  MAX_WAYPOINTS,
  noMarks,
  positionAt,
  quoted,
} from "./marks";

const DELIMITERS = [",", ";", "\t", "|"];
/** How far down the headings may lie, under titles, blank rows or Excel's "sep=" line. */
const HEADING_LINES = 30;
const LONGEST_HEADING_LINE = 5000;
const OWN_LETTER = /(^|[^a-z])(n(orth)?|s(outh)?|e(ast)?|w(est)?)($|[^a-z])/i;

/** A row is a waypoint. Columns are known only by their headings, since files differ in which angle comes first. */
export function readCsv(text: string): Marks {
  // Its rows come in three shapes, and those of its routes look like marks at 0, 0.
  if (/^\*+ RAYTECH /.test(text)) {
    throw new MarksError("This is RayTech’s own format, not a table. Export your marks as GPX.");
  }
  const { headings, columns, delimiter, line, end } = findHeadings(text);
  refuseRivals(columns, headings);

  const marks = noMarks();
  let rowNumber = line;
  Papa.parse<string[]>(text.slice(end), {
    delimiter,
    newline: "\n",
    step({ data, errors }, parser) {
      const place = `Row ${++rowNumber}`;
      const cells = data.map(tidy);
      if (errors.length > 0) throw new MarksError(`${place} has a quotation mark out of place.`);
      if (cells.every((cell, index) => cell === "" || cell === headings[index])) return;
      if (cells.slice(headings.length).some(Boolean)) {
        throw new MarksError(
          `${place}, ${quoted(data.join(delimiter))}, has more cells than there are headings. Put quotation marks around any value with ${quoted(delimiter)} in it.`,
        );
      }
      if (delimiter === "," && isSplitAtDecimalCommas(cells, columns)) {
        throw new MarksError(
          `${place}, ${quoted(data.join(delimiter))}, seems to use commas both between cells and before decimals. Use decimal points.`,
        );
      }
      marks.waypoints.push(waypointOf(cells, columns, place));
      if (marks.waypoints.length > MAX_WAYPOINTS) parser.abort();
    },
  });
  return marks;
}

function findHeadings(text: string) {
  let end = 0;
  const candidates = text.split("\n", HEADING_LINES).flatMap((content, index) => {
    end += content.length + 1;
    return DELIMITERS.map((delimiter) => {
      const [row = []] = Papa.parse<string[]>(content.slice(0, LONGEST_HEADING_LINE), {
        delimiter,
      }).data;
      const headings = row.map(tidy);
      return { headings, columns: columnsOf(headings), delimiter, line: index + 1, end };
    });
  });
  const best = candidates.reduce((a, b) =>
    headingScore(b.columns) > headingScore(a.columns) ? b : a,
  );
  if (headingScore(best.columns) > 0) return best;
  throw new MarksError(
    'No columns are headed "Latitude" and "Longitude", or "Position". Add those headings above the marks.',
  );
}

/** Under enough headings, "46,9,-124,7" would otherwise pass for 46°N 9°E. */
function isSplitAtDecimalCommas(cells: string[], { lat, lon }: Columns): boolean {
  const first = Math.min(lat.degrees[0], lon.degrees[0]);
  const isAdjacent = Math.abs(lat.degrees[0] - lon.degrees[0]) === 1;
  const split = /^(\d+\n\d+\n-\d+(\n|$)|-\d+\n\d+\n\d+\n\d+$)/;
  return isAdjacent && split.test(cells.slice(first, first + 4).join("\n"));
}

// After a comma and a space, the parser takes quotation marks as part of the text.
function tidy(cell: string): string {
  return cell.replace(/^\s+"(.*)"\s*$/, "$1").trim();
}

function waypointOf(cells: string[], columns: Columns, place: string): MarkPoint {
  const filled = (indexes: number[]) => indexes.map((index) => cells[index]).filter(Boolean);
  function spelled({ degrees, minutes, seconds, letter, headedLetter }: AngleColumns): string {
    const parts = [...degrees, ...minutes, ...seconds].map((index) => cells[index] ?? "");
    if (parts.some((part, index) => part !== "" && parts[index - 1] === "")) {
      throw new MarksError(`${place} has an empty cell where its degrees or minutes belong.`);
    }
    const text = [...parts, ...filled(letter)].join(" ").trim();
    return text === "" || OWN_LETTER.test(text) ? text : `${text} ${headedLetter}`.trim();
  }

  const texts = hasAngles(columns)
    ? [columns.lat, columns.lon].map(spelled)
    : filled(columns.position);
  const { lat, lon } = positionAt(
    () => `${place}, ${quoted((texts.some(Boolean) ? texts : cells).filter(Boolean).join(", "))}`,
    () => (texts.length === 2 ? parseAngles(texts[0], texts[1]) : parsePosition(texts[0] ?? "")),
  );
  const note = unique(filled(columns.note)).join("\n") || undefined;
  return { lat, lon, name: filled(columns.name).at(0), note };
}
