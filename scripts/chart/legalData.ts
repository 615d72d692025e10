import {
  type Border,
  type FathomLine,
  fathomsSchema,
  type LegalData,
  legalDataSchema,
  type LegalFeature,
  type Shape,
} from "@core/chart/legalSchemas";
import { shapeContains } from "@core/chart/shapes";
import { bearingTo, type LatLon, travel } from "@core/geo";
import { keysOf } from "@core/util/collections";
import { groupBy, partition } from "es-toolkit/array";
import { sumBy } from "es-toolkit/math";
import { kebabCase } from "es-toolkit/string";
import { z } from "zod";
import { isRing } from "./lines";
import { CommandError } from "../command";
import { type GeoFeature, parseAt } from "./geoJson";
import { readRuling } from "./rulings";
import { packAreaShape, packFillShape, packLineShape } from "./shapes";

/** Reefs are grouped in squares of this many degrees, so that a phone unpacks only those in view. */
const REEF_GROUP_DEGREES = 0.25;
/** How far to each side of a border to look for US waters. */
const SIDE_PROBE_NM = 1;
const NEIGHBORS = { Canada: "CA", Mexico: "MX", Cuba: "CU", Bahamas: "BS" } as const;

export interface AreaFile {
  name: string;
  /** The publisher and the date. Without it, each feature's `coordinates_from` applies. */
  source?: string;
  features: GeoFeature[];
}

/** Turns agencies' features into the app's own form. Anything that it cannot place is an error. */
export function buildLegalData(allFiles: AreaFile[]): LegalData {
  const [outlines, files] = partition(allFiles, ({ name }) => /^us-waters\./i.test(name));
  const usWaters = outlines.flatMap(({ features }) => features.map(polygonsOf).map(packAreaShape));
  const data: LegalData = { areas: [], fathomLines: [], borders: [], reefs: [], nonBindingIds: [] };

  for (const file of files) {
    const [reefs, others] = partition(file.features, (feature) => isReef(feature, file));
    data.reefs.push(...groupReefs(reefs, file));
    for (const feature of others) {
      if (feature.lines.length === 0) {
        const ruling = readRuling(feature);
        const heading = readHeading(feature, file);
        if (ruling)
          data.areas.push({ ...heading, ...ruling, shape: packAreaShape(feature.polygons) });
        else data.nonBindingIds.push(heading.id);
      } else if ("neighbor" in feature.properties)
        data.borders.push(readBorder(feature, file, usWaters));
      else data.fathomLines.push(readFathomLine(feature, file));
    }
  }
  return parseAt("The folder", legalDataSchema, data);
}

function polygonsOf({ where, polygons }: GeoFeature): LatLon[][][] {
  if (polygons.length === 0) throw new CommandError(`${where}: It must be a polygon.`);
  return polygons;
}

const optionalText = z.string().trim().max(500).nullish();
const headingSchema = z.object({
  name: z.string("Every area and line needs a name").trim().min(1).max(200),
  short_name: optionalText,
  citation: optionalText,
  text_date: optionalText,
  coordinates_from: optionalText,
});

function readHeading(
  { where, properties }: GeoFeature,
  file: AreaFile,
): Omit<LegalFeature, "shape"> {
  const heading = parseAt(where, headingSchema, properties);
  const name =
    heading.short_name || heading.name.replace("Yelloweye Rockfish Conservation Area", "YRCA");
  return {
    id: kebabCase(name),
    name: properties.kind === "GEA" ? `${name} Groundfish Exclusion Area` : name,
    source: file.source ?? heading.coordinates_from ?? "",
    citation: heading.citation || undefined,
    textDate: heading.text_date || undefined,
  };
}

/** Reefs carry no properties that mark them, so the file's name does. A stated rule outranks it. */
function isReef({ properties }: GeoFeature, file: AreaFile): boolean {
  return (
    /reefs\.\w+$/i.test(file.name) &&
    !["restricts", "type", "kind"].some((key) => key in properties)
  );
}

function groupReefs(reefs: GeoFeature[], { name, source = "" }: AreaFile): LegalFeature[] {
  const squares = groupBy(reefs.flatMap(polygonsOf), ([[{ lat, lon }]]) =>
    [lat, lon].map((degrees) => Math.floor(degrees / REEF_GROUP_DEGREES)).join(),
  );
  return Object.entries(squares).map(([square, polygons]) => ({
    id: `${name} ${square}`,
    name: "Rocky reef",
    source,
    shape: packFillShape(polygons),
  }));
}

const depthSchema = z.object({
  fathoms: z.number('A line needs "fathoms" as a number, or "neighbor"').pipe(fathomsSchema),
});

function readFathomLine(feature: GeoFeature, file: AreaFile): FathomLine {
  const { fathoms } = parseAt(feature.where, depthSchema, feature.properties);
  const heading = readHeading(feature, file);
  const lines = feature.lines.map((line) => (hasShallowsOnLeft(line) ? line : [...line].reverse()));
  return { ...heading, id: `${fathoms}-${heading.id}`, fathoms, shape: packLineShape(lines) };
}

/** True for a line that runs south along the West Coast, or counterclockwise around a bank. */
function hasShallowsOnLeft(line: LatLon[]): boolean {
  if (!isRing(line)) return line[0].lat > line[line.length - 1].lat;
  return sumBy(edgesOf(line), ([from, to]) => (from.lon - to.lon) * (from.lat + to.lat)) > 0;
}

const neighborSchema = z.object({ neighbor: z.enum(keysOf(NEIGHBORS)), status: optionalText });

function readBorder(feature: GeoFeature, file: AreaFile, usWaters: Shape[]): Border {
  const { neighbor, status } = parseAt(feature.where, neighborSchema, feature.properties);
  const countUsSide = (line: LatLon[], turn: number) =>
    edgesOf(line)
      .map(([from, to]) => travel(from, bearingTo(from, to) + turn, SIDE_PROBE_NM))
      .filter((point) => usWaters.some((shape) => shapeContains(shape, point))).length;

  const lines = feature.lines.map((line) => {
    const [left, right] = [countUsSide(line, -90), countUsSide(line, 90)];
    if (left !== right) return left > right ? line : [...line].reverse();
    throw new CommandError(
      `${feature.where}: A border needs us-waters.geojson to show which of its sides is the US one.`,
    );
  });
  return {
    ...readHeading(feature, file),
    neighbor: NEIGHBORS[neighbor],
    isAgreed: status === "agreed",
    shape: packLineShape(lines),
  };
}

function edgesOf(line: LatLon[]): LatLon[][] {
  return line.slice(1).map((to, index) => [line[index], to]);
}
