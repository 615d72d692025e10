import { createLegalAreas } from "@core/chart";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { readAreaFolder } from "../../scripts/chart/areaFolder";

const folders: string[] = [];
afterAll(() => folders.forEach((folder) => rmSync(folder, { recursive: true })));

export const ringAround = ({ south, west, north, east }) => [
  [west, south],
  [east, south],
  [east, north],
  [west, north],
  [west, south],
];

export const polygon = (properties, ...rings) => ({
  type: "Feature",
  properties,
  geometry: { type: "Polygon", coordinates: rings },
});

export const line = (properties, coordinates) => ({
  type: "Feature",
  properties,
  geometry: { type: "LineString", coordinates },
});

/** A no-take reserve in the form of CDFW's file. */
export const reserve = (bounds, name = "Test SMR") =>
  polygon({ name, type: "SMR" }, ringAround(bounds));

/** Writes an operator's folder. A file is a list of features, or its whole text. */
export function areaFolder(files: Record<string, object[] | string>): string {
  const folder = mkdtempSync(path.join(tmpdir(), "blueseam-areas-"));
  folders.push(folder);
  const rows = Object.keys(files).map((name) => `| \`${name}\` | Test agency, 2026-05-01 |`);
  for (const [name, features] of Object.entries({ "SOURCES.md": rows.join("\n"), ...files })) {
    const collection = JSON.stringify({ type: "FeatureCollection", features });
    writeFileSync(path.join(folder, name), typeof features === "string" ? features : collection);
  }
  return folder;
}

export const legalDataOf = (files) => readAreaFolder(areaFolder(files));

export const editionOf = (files, version = "1") => ({
  ...legalDataOf(files),
  version,
  publishedAt: 1,
});

/** The bundled legal areas with these features published over them. */
export const legalWith = (...features) =>
  createLegalAreas(editionOf({ "areas.geojson": features }));
