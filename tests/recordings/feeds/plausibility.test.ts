import { boundsOfGrid } from "@core/geo/grid";
import { LAYERS } from "@core/ocean/layers";
import { readNetcdf } from "@functions/feeds/formats/netcdf3";
import { cropGrid } from "@functions/feeds/formats/plane";
import { expectEveryField, expectFewZeros, expectPlausible } from "@functions/feeds/plausibility";
import { recording } from "@tests/support/recordings";
import { readFileSync } from "node:fs";

const slicesIn = (file, variable) => readNetcdf(readFileSync(recording(file)), variable);
const train = (name) => ["height", "period", "direction"].map((band) => `${name}_${band}`);

const RECORDED: [layerId: any, file: string, variables: string[]][] = [
  ["sst", "ocean/sst.nc", ["sst"]],
  ["sst", "ocean-east/sst_hatteras.nc", ["sst"]],
  // One of these passes is solid cloud.
  ["chlorophyll", "ocean/chlorophyll.nc", ["chlor_a"]],
  ["chlorophyll", "ocean/pace_optics.nc", ["chlor_a"]],
  ["clarity", "ocean/kd490.nc", ["kd_490"]],
  ["wind", "ocean/wind.nc", ["u10", "v10"]],
  ["wind", "ocean/wind_fine.nc", ["u10", "v10"]],
  ["currents", "ocean/currents.nc", ["u", "v"]],
  ["currents", "ocean/currents_summer.nc", ["u", "v"]],
  ["currents", "ocean-east/currents.nc", ["u", "v"]],
  ["salinity", "ocean/ocean_3d.nc", ["salinity"]],
  ["seabedTemperature", "ocean-east/model_fields.nc", ["bottom_temperature"]],
  ["waves", "ocean/waves.nc", train("wave")],
  ["waves", "ocean/waves_fine.nc", train("wave")],
  ["windWaves", "ocean/waves.nc", train("wind_wave")],
  ["swell", "ocean/waves.nc", train("swell")],
  ["swell", "ocean/waves_fine.nc", train("swell2")],
  ["depth", "ocean/depth.nc", ["elevation"]],
  ["sst", "ocean-east/sst.nc", ["sst"]],
  ["chlorophyll", "ocean-east/chlorophyll_2024.nc", ["chlor_a"]],
  ["chlorophyll", "ocean-east/chlorophyll_hatteras.nc", ["chlor_a"]],
  ["salinity", "ocean-east/model_fields.nc", ["salinity"]],
];

test.each(RECORDED)("no real %s in %s is taken for bad feed data", (layerId, file, variables) => {
  const bands = variables.map((variable) => slicesIn(file, variable));
  const steps = bands[0].map(({ time }, step) => ({ time, bands: bands.map((b) => b[step].grid) }));
  const products = LAYERS[layerId].kind === "forecast" ? [steps] : steps.map((step) => [step]);
  for (const product of products) {
    expect(() => expectPlausible(layerId, product)).not.toThrow();
    expect(() => expectEveryField({ layers: { [layerId]: product } } as any)).not.toThrow();
  }
});

test.each(["gulf", "atlantic", "alaska", "socal-baja"])(
  "nor is any strip of the %s relief, with its marshes and flats",
  (area) => {
    const [{ grid }] = slicesIn(`depth/depth-${area}.nc`, "elevation");
    const bounds = boundsOfGrid(grid);
    for (let south = bounds.south; south < bounds.north - 1; south++)
      expect(() =>
        expectFewZeros(cropGrid(grid, { ...bounds, south, north: south + 1 }), "depth"),
      ).not.toThrow();
  },
);

test("nor is a real radar scan", () => {
  const [{ grid }] = slicesIn("ocean/radar.nc", "reflectivity");
  expect(() => expectFewZeros(grid, "radar")).not.toThrow();
});

test("bad feed data: a real reply that lacks its last byte is refused", () => {
  const file = readFileSync(recording("feeds/erddap/jplMURSST41-2026-10-07.nc"));
  expect(() => readNetcdf(file.subarray(0, -1), "analysed_sst")).toThrow("truncated");
});
