import { unpackPaths } from "@core/chart/paths";
import { shorelineOf } from "@core/chart/shoreline";
import { writeFileSync } from "node:fs";
import path from "node:path";
import { parseArgs } from "node:util";
import { CommandError, runCommand } from "../command";
import { buildContours } from "./contours";
import { readDepths } from "./depths";
import { readFeatures } from "./geoJson";
import { buildLand } from "./land";
import { buildLegalData } from "./legalData";
import { readGrounds, readPorts } from "./places";
import { readSource } from "./sources";

const DATA_FOLDER = path.join(__dirname, "../../core/chart/data");
const LEGAL_FILES = ["closed-areas.geojson", "fathom-lines.geojson"];

/** One line per entry of a list, so that a change to one port is one line of a diff. */
function toJson(data: object): string {
  if (!Array.isArray(data)) return JSON.stringify(data, null, 2);
  return `[\n${data.map((entry) => JSON.stringify(entry)).join(",\n")}\n]`;
}

function writeData(name: string, data: object): void {
  const text = `${toJson(data)}\n`;
  writeFileSync(path.join(DATA_FOLDER, `${name}.json`), text);
  console.log(`${name}.json: ${Math.round(text.length / 1000)} kB`);
}

function paragraphsOf(name: string): string[] {
  const paragraphs = readSource(DATA_FOLDER, name)
    .toString()
    .trim()
    .split(/\n\s*\n/);
  return paragraphs.map((paragraph) => paragraph.trim().replace(/\s+/g, " "));
}

runCommand(async () => {
  const { positionals } = parseArgs({ allowPositionals: true });
  if (positionals.length !== 2)
    throw new CommandError("Usage: npm run chart -- CHART_FOLDER DEPTH_FOLDER");
  const [chartFolder, depthFolder] = positionals;

  const land = buildLand(chartFolder);
  const shoreline = shorelineOf(() => unpackPaths(land.detail));
  const files = {
    land,
    ports: readPorts(chartFolder, shoreline),
    grounds: readGrounds(chartFolder),
    legal: buildLegalData(
      LEGAL_FILES.map((name) => ({ name, features: readFeatures(chartFolder, name) })),
    ),
    contours: buildContours(readDepths(depthFolder), shoreline),
    license: ["COPYING.LESSER", "COPYING"].flatMap(paragraphsOf),
  };

  for (const [name, data] of Object.entries(files)) writeData(name, data);

  // The router reads the bundled chart, so it is loaded only once that has been written.
  const { measureHarborRuns } = await import("./harborRuns");
  writeData("harborRuns", measureHarborRuns());
});
