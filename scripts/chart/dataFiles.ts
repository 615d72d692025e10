import { centerOf } from "@core/geo";
import { nearestRegion } from "@core/geo/regions";
import { mapValues } from "es-toolkit/object";
import { mkdirSync, rmSync, writeFileSync } from "node:fs";
import path from "node:path";
import type { packLand } from "./land";
import type { PackedParcel } from "./parcels";

export const DATA_FOLDER = path.join(__dirname, "../../core/chart/data");

/** One line per entry of a list, so that a change to one port is one line of a diff. */
function toJson(data: object): string {
  if (!Array.isArray(data)) return JSON.stringify(data).replaceAll("},{", "},\n{");
  return `[\n${data.map((entry) => JSON.stringify(entry)).join(",\n")}\n]`;
}

export function writeData(name: string, data: object): void {
  const text = `${toJson(data)}\n`;
  writeFileSync(path.join(DATA_FOLDER, `${name}.json`), text);
  console.log(`${name}.json: ${Math.round(text.length / 1000)} kB`);
}

/**
 * Writes the index of the land's and the contours' parcels, and their text in a file for each
 * region, which a phone loads only when it looks there.
 */
export function writeOutlines(
  land: ReturnType<typeof packLand>,
  contours: { fathoms: number; detail: PackedParcel[]; overview: PackedParcel[] }[],
): void {
  const texts: Record<string, string[]> = {};
  const store = (parcels: PackedParcel[], zoom: "detail" | "overview") =>
    parcels.map(({ text, ...heading }) => {
      const file = zoom === "overview" ? zoom : nearestRegion(centerOf(heading.bounds)).id;
      return { ...heading, file, at: (texts[file] ??= []).push(text) - 1 };
    });

  writeData("outlines", {
    land: mapValues(land, (kinds, zoom) => mapValues(kinds, (parcels) => store(parcels, zoom))),
    contours: contours.map(({ fathoms, ...byZoom }) => ({ fathoms, ...mapValues(byZoom, store) })),
  });
  rmSync(path.join(DATA_FOLDER, "outlines"), { recursive: true, force: true });
  mkdirSync(path.join(DATA_FOLDER, "outlines"));
  for (const [file, list] of Object.entries(texts)) writeData(`outlines/${file}`, list);

  const loaders = Object.keys(texts)
    .sort()
    .map((file) => `  "${file}": () => require("./outlines/${file}.json"),\n`);
  writeFileSync(
    path.join(DATA_FOLDER, "files.ts"),
    "// Written by `npm run chart`.\n" +
      `export const OUTLINE_FILES: Record<string, () => string[]> = {\n${loaders.join("")}};\n`,
  );
}
