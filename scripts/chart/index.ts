import { parseArgs } from "node:util";
import { CommandError, runCommand } from "../command";
import { buildBorders } from "./borders";
import { buildContours } from "./contours";
import { DATA_FOLDER, writeData, writeOutlines } from "./dataFiles";
import { readDepths } from "./depths";
import { readFeatures } from "./geoJson";
import { openShoreline, packLand, readLand } from "./land";
import { buildLegalData } from "./legalData";
import { packBySquare, packByZoom } from "./parcels";
import { readGrounds, readPorts } from "./places";
import { readSource } from "./sources";

const LEGAL_FILES = ["closed-areas.geojson", "fathom-lines.geojson"];

function paragraphsOf(name: string): string[] {
  const paragraphs = readSource(DATA_FOLDER, name)
    .toString()
    .trim()
    .split(/\n\s*\n/);
  return paragraphs.map((paragraph) => paragraph.trim().replace(/\s+/g, " "));
}

function rebuildOutlines(chartFolder: string, depthFolder: string): void {
  const land = packLand(readLand(chartFolder));
  const contours = buildContours(readDepths(depthFolder), openShoreline(land));
  writeOutlines(
    land,
    contours.map(({ fathoms, lines }) => ({ fathoms, ...packByZoom(lines, packBySquare) })),
  );
}

runCommand(async () => {
  const { positionals } = parseArgs({ allowPositionals: true });
  if (positionals.length < 1 || positionals.length > 2)
    throw new CommandError("Usage: npm run chart -- CHART_FOLDER [DEPTH_FOLDER]");
  const [chartFolder, depthFolder] = positionals;
  if (depthFolder) rebuildOutlines(chartFolder, depthFolder);

  // Each step reads the bundled chart, so it is loaded only once its part has been written.
  writeData("ports", readPorts(chartFolder, await import("@core/chart/outlines")));
  writeData("grounds", readGrounds(chartFolder));
  writeData("borders", buildBorders());
  writeData(
    "legal",
    buildLegalData(
      LEGAL_FILES.map((name) => ({ name, features: readFeatures(chartFolder, name) })),
    ),
  );
  writeData("license", ["COPYING.LESSER", "COPYING"].flatMap(paragraphsOf));

  const { measureHarborRuns } = await import("./harborRuns");
  writeData("harborRuns", measureHarborRuns());
});
