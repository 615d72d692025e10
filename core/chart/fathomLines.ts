import { sumBy } from "es-toolkit/math";
import { upperFirst } from "es-toolkit/string";
import { z } from "zod";
import type { LatLon } from "../geo";
import { type FathomLine, fathomsSchema } from "./legalSchemas";
import { endsOf, isClosedPath } from "./paths";
import { unpackShape, windingAt } from "./shapes";

/** One side of a legal fathom line. "Inside" is the shallow side: toward the shore, or on a bank. */
export const lineLimitSchema = z.object({
  fathoms: fathomsSchema,
  side: z.enum(["inside", "outside"]),
});
export type LineLimit = z.infer<typeof lineLimitSchema>;

/** Regulations name their lines in fathoms, so the name does not follow the user's depth unit. */
export function lineName(fathoms: number): string {
  return `${fathoms} fm line`;
}

/** As in "inside the 40 fm line". */
export function describeLineLimit({ fathoms, side }: LineLimit): string {
  return `${side} the ${lineName(fathoms)}`;
}

/** A limit, or the lack of one, as the label of a choice. */
export function labelLineLimit(limit: LineLimit | null): string {
  return limit ? upperFirst(describeLineLimit(limit)) : "Any depth";
}

/**
 * The side of a line on which a point lies, given all the line's stretches and rings. Null north or
 * south of where the line ends.
 */
export function sideOf(stretches: readonly FathomLine[], point: LatLon): LineLimit["side"] | null {
  const paths = stretches
    .filter(({ shape: { bounds } }) => point.lat >= bounds.south && point.lat <= bounds.north)
    .flatMap(({ shape }) => unpackShape(shape).paths);
  const abreast = paths.filter((path) => {
    const [first, last] = endsOf(path);
    return first.lat > point.lat !== last.lat > point.lat;
  });
  const deciding = abreast.length > 0 ? paths : paths.filter(isClosedPath);
  if (sumBy(deciding, (path) => windingAt(path, point)) > 0) return "inside";
  return abreast.length > 0 ? "outside" : null;
}
