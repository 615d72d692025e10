import { PORTS } from "@core/chart";
import { approachesTo } from "@core/conditions";
import { nearestRegion } from "@core/geo/regions";
import { splitRecords } from "@functions/feeds/formats/grib/sections";
import { recording } from "@tests/support/recordings";
import { readFileSync } from "node:fs";

/** Whether a wave model has a value at a point. Only the bitmap is read, as the global grid is too large to unpack. */
function readSeaMask(file) {
  const [{ grid, bitmap }] = splitRecords(readFileSync(recording(file)));
  const [north, west, step] = [46, 50, 63].map((offset) => grid.readUInt32BE(offset) / 1e6);
  return ({ lat, lon }) => {
    const [row, col] = [north - lat, lon + 360 - west].map((degrees) => Math.round(degrees / step));
    const cell = row * grid.readUInt32BE(30) + col;
    return (bitmap[6 + (cell >> 3)] & (128 >> (cell % 8))) > 0;
  };
}

test.each([
  ["wcoast.0p16", "feeds/grib/gdaswave.t00z.wcoast.0p16.f000.grib2"],
  ["atlocn.0p16", "feeds-more/grib/gfswave-atlocn0p16-2023082318-f001.grib2"],
  ["global.0p25", "feeds/grib/gfswave-global0p25-2026093000-f024-htsgw.grib2"],
])("the real %s grid has waves off each of its ocean ports", (model, file) => {
  const hasWaves = readSeaMask(file);
  const ports = PORTS.filter(
    (port) => port.waters === "ocean" && nearestRegion(port).sources.waves === model,
  );
  expect(ports.length).toBeGreaterThan(0);
  expect(ports.filter((port) => !approachesTo(port).some(hasWaves))).toEqual([]);
  expect(hasWaves({ lat: 40, lon: model === "atlocn.0p16" ? -90 : -115 })).toBe(false);
});
