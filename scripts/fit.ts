import { writeFileSync } from "node:fs";
import path from "node:path";
import { readSeabed } from "./catches/seabed";
import { fitSurveys, FITTED_IDS, readTows } from "./catches/surveyFit";
import { CommandError, runCommand } from "./command";

const DEPTH_GRIDS = ["ocean/depth.nc", "depth/depth-california.nc", "ocean/depth-west.nc"];
const DATA_FOLDER = path.join(__dirname, "../core/ocean/bottom/data");

runCommand(async () => {
  const [folder] = process.argv.slice(2);
  if (!folder) throw new CommandError("Name the recordings' folder: npm run fit -- DIR");
  const tows = readTows(folder);
  const seabed = readSeabed(folder, DEPTH_GRIDS);
  for (const id of FITTED_IDS) {
    const file = path.join(DATA_FOLDER, `${id}.json`);
    writeFileSync(file, `${JSON.stringify(fitSurveys(id, tows, seabed))}\n`);
    console.log(`Wrote ${path.relative(process.cwd(), file)}`);
  }
});
