import { nearestRegion } from "@core/geo/regions";
import { bottomRater } from "@core/ocean/bottom";
import { bottomField, FIELDS } from "@core/ocean/layers";
import { NO_SCORE } from "@core/scoring/fishScore";
import { describeOutOfRange, resolveSpecies, SPECIES_IDS, speciesIdSchema } from "@core/species";
import { readRows } from "./catches/rows";
import { readSeabed, scoreSounding, soundingSchema } from "./catches/seabed";
import { CommandError, runCommand } from "./command";

runCommand(async () => {
  const [name, file, folder] = process.argv.slice(2);
  if (!folder) throw new CommandError("Usage: npm run score -- SPECIES FILE.csv RECORDINGS_DIR");
  const id = speciesIdSchema.safeParse(name).data;
  if (!id) throw new CommandError(`The species must be one of ${SPECIES_IDS.join(", ")}.`);

  const soundings = readRows(file, soundingSchema);
  const seabed = readSeabed(folder);
  const { ratedFor } = FIELDS[bottomField(id) ?? "depth"];
  const rate = ratedFor && bottomRater(ratedFor);
  const lines = soundings.map((row) => {
    const species = resolveSpecies(id, { region: nearestRegion(row) });
    return `${scoreSounding(species, rate, seabed, row) ?? describeOutOfRange(species) ?? NO_SCORE}\n`;
  });
  // The process ends next, which would cut a long write to a pipe short.
  await new Promise((resolve) => process.stdout.write(lines.join(""), resolve));
});
