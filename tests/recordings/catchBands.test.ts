import { REGIONS } from "@core/geo/regions";
import { scoreWater } from "@core/scoring/fishScore";
import { resolveSpecies, SPECIES } from "@core/species";
import bands from "@core/species/bands.json";
import { recording } from "@tests/support/recordings";
import { z } from "zod";
import {
  BAND_SOURCES,
  bandAuc,
  fitBand,
  isHeldOut,
  readEfforts,
} from "../../scripts/catches/bandFit";
import { readRows } from "../../scripts/catches/rows";
import { aucOf } from "../../scripts/catches/statistics";

const folder = recording("");
const print = (line) => process.stdout.write(`${line}\n`);
const bandOf = ({ prefTempMinC: low, prefTempMaxC: high }) => ({ low, high });
const NO_BETTER_THAN_CHANCE = ["hawaii albacore", "hawaii yellowfin", "hawaii blueMarlin"];
const FITTED: any[][] = Object.entries(BAND_SOURCES).flatMap(([basin, sources]) =>
  Object.entries(sources).map(([id, source]) => [basin, id, source]),
);

test.each(FITTED)(
  "the %s %s band is its fit, and is labelled by the years held out",
  (basin, id, source) => {
    const efforts = readEfforts(folder, source);
    expect(bands[basin][id]).toEqual(fitBand(id, efforts));

    const region = REGIONS.findLast((one) => one.basin === basin);
    const species = resolveSpecies(id, { region });
    const { low, high } = bandOf(species);
    const auc = bandAuc({ low, high }, efforts.heldOut);
    const caught = efforts.heldOut.filter(({ isCaught }) => isCaught).length;
    const pacific = species.basins.includes("pacific")
      ? `; the Pacific band has ${bandAuc(bandOf(SPECIES[id]), efforts.heldOut).toFixed(3)}`
      : "";
    print(
      `${basin} ${id}, ${low}–${high} °C: AUC ${auc.toFixed(3)} on ${efforts.heldOut.length} rows held out, ${caught} with fish${pacific}`,
    );
    const isWeak = NO_BETTER_THAN_CHANCE.includes(`${basin} ${id}`);
    expect([species.basis, auc >= 0.6]).toEqual(isWeak ? ["chance", false] : ["fitted", true]);
  },
  60_000,
);

test.each(["cod", "blackSeaBass"] as const)("the whole %s score ranks the tows held out", (id) => {
  const { count } = BAND_SOURCES.atlantic[id];
  const number = z.number().nullable();
  const columns = {
    date: z.coerce.string(),
    depth_m: number,
    bottom_temp_c: number,
    [count]: number,
  };
  const tows: any[] = readRows(recording("catches/atlantic-trawls.csv"), z.object(columns));
  const scored = tows
    .filter((tow) => isHeldOut(parseInt(tow.date)) && tow[count] !== null)
    .map((tow) => ({
      ...scoreWater(SPECIES[id], { depth: tow.depth_m, temperature: tow.bottom_temp_c }, "none"),
      isCaught: tow[count] > 0,
    }))
    .filter(({ score }) => score !== null);
  print(
    `${id}, depth and temperature together: AUC ${aucOf(scored).toFixed(3)} on ${scored.length} tows`,
  );
  expect(aucOf(scored)).toBeGreaterThanOrEqual(0.7);
});
