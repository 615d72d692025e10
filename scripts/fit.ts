import { mapValues } from "es-toolkit/object";
import { writeFileSync } from "node:fs";
import path from "node:path";
import { BAND_SOURCES, fitBand, readEfforts } from "./catches/bandFit";
import { readSeabed } from "./catches/seabed";
import { fitSurveys, FITTED_IDS, readTows } from "./catches/surveyFit";
import { CommandError, runCommand } from "./command";

const DEPTH_GRIDS = ["ocean/depth.nc", "depth/depth-california.nc", "ocean/depth-west.nc"];

function write(name: string, json: string): void {
  writeFileSync(path.join(__dirname, "..", name), `${json}\n`);
  console.log(`Wrote ${name}`);
}

runCommand(async () => {
  const [folder] = process.argv.slice(2);
  if (!folder) throw new CommandError("Name the recordings' folder: npm run fit -- DIR");
  const bands = mapValues(BAND_SOURCES, (sources) =>
    mapValues(sources, (source, id) => fitBand(id, readEfforts(folder, source))),
  );
  write("core/species/bands.json", JSON.stringify(bands, null, 2));

  const tows = readTows(folder);
  const seabed = readSeabed(folder, DEPTH_GRIDS);
  for (const id of FITTED_IDS)
    write(`core/ocean/bottom/data/${id}.json`, JSON.stringify(fitSurveys(id, tows, seabed)));
});
