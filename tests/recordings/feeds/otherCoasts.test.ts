import { KNOTS_PER_MPS } from "@core/geo";
import { valueAt } from "@core/geo/grid";
import { REGIONS } from "@core/geo/regions";
import { widenRegion } from "@core/ocean/tiles";
import { expectGrid } from "@functions/feeds/checks";
import { readGrib } from "@functions/feeds/formats/grib";
import { splitRecords } from "@functions/feeds/formats/grib/sections";
import { gridOf } from "@functions/feeds/formats/plane";
import { bandsAt, hosts, iso, regionNamed, run } from "@tests/support/feeds/harness";
import { near, readNewest, serve } from "@tests/support/feeds/recorded";
import { recording } from "@tests/support/recordings";
import { NetCDFReader } from "netcdfjs";
import { readFileSync } from "node:fs";
import { gunzipSync } from "node:zlib";

jest.mock("firebase-functions/logger");

// The expected values were read from the same files with ecCodes and ncdump.
const recorded = (file) => readFileSync(recording(`feeds-more/${file}`));

describe("ESPC", () => {
  const BOX = { south: 25, north: 26.16, west: -90, east: -87.68 };
  const cellAt = (row, col) => ({ lat: BOX.south + 0.04 * row, lon: BOX.west + 0.08 * col });

  /** The reply holds every twelfth cell off India, so only its coordinates are written over. */
  function movedToBox(set) {
    const bytes = recorded(`espc/ncss-${set}-2026090612-crop.nc`);
    const offsetOf = (axis) =>
      new NetCDFReader(bytes).variables.find(({ name }) => name === axis).offset;
    const [lats, lons] = ["lat", "lon"].map(offsetOf);
    for (let index = 0; index < 30; index++) {
      const { lat, lon } = cellAt(index, index);
      bytes.writeDoubleBE(lat, lats + 8 * index);
      bytes.writeDoubleBE(lon + 360, lons + 8 * index);
    }
    return bytes;
  }

  it("pairs the two components of the current, which lie on different time axes", async () => {
    const now = Date.parse("2026-09-08T13:00Z");
    hosts.change({ now });
    serve(/uv3z.*time_end=2026-09-07T12/, movedToBox("uv3z"));
    const region = { ...regionNamed("gulf"), bounds: BOX };
    const [product] = (await run("oceanModel", { region, now })).products;
    expect(iso(product.layers.currents[0].time)).toBe("2026-09-07T12:00");
    expect(bandsAt(product, "currents", cellAt(3, 2))).toEqual(
      near(0.105 * KNOTS_PER_MPS, 0.09 * KNOTS_PER_MPS),
    );
  });

  it("reads salinity, temperature at depth, and the seabed's on the shelf alone", async () => {
    serve(/ts3z_RUN/, movedToBox("ts3z"));
    const step = await readNewest("espc", BOX, "2026-09-07T01:00Z");
    const valuesAt = (point) =>
      ["temperature100", "seabedTemperature"].flatMap((layerId) => bandsAt(step, layerId, point));
    expect(bandsAt(step, "salinity", cellAt(3, 2))).toEqual(near(36.654));
    expect(valuesAt(cellAt(3, 2))).toEqual([...near(22.098), NaN]);
    expect(valuesAt(cellAt(22, 2))).toEqual([NaN, ...near(26.311)]);
  });
});

describe("GFS-Wave", () => {
  /** Reads the recorded Atlantic file, labeled as the hour that a probe asks for. */
  function readAtlantic(region) {
    const file = recorded("grib/gfswave-atlocn0p16-2023082318-f001.grib2");
    for (const { product } of splitRecords(file)) product.writeUInt32BE(84, 18);
    serve(/atlocn/, file);
    return readNewest("waves-atlocn", widenRegion(region).bounds, "2023-08-24T01:00Z");
  }

  it("reads swell alone off Venice, and wind waves alone off Hatteras", async () => {
    const trainsAt = async (regionId, point) => {
      const step = await readAtlantic(regionNamed(regionId));
      return ["waves", "windWaves", "swell"].map((layerId) => bandsAt(step, layerId, point));
    };
    const none = [NaN, NaN, NaN];
    expect(await trainsAt("gulf", { lat: 28.5, lon: -89.5 })).toEqual([
      near(0.95, 7.02, 130.46),
      none,
      near(0.95, 7.02, 134.45),
    ]);
    expect(await trainsAt("southeast", { lat: 35, lon: -75 })).toEqual([
      near(2.52, 7.81, 45.33),
      near(2.52, 7.81, 47.74),
      none,
    ]);
  });

  it("reaches the Gulf of Maine", async () => {
    const step = await readAtlantic(regionNamed("northeast"));
    expect(bandsAt(step, "waves", { lat: 44, lon: -67.5 })[0]).toBeGreaterThan(0);
  });

  it("reads the filter's reply, whose rows run northward", async () => {
    const values = [];
    for (const { unpack } of readGrib(recorded("grib/gfswave-nomads-subset-2026081300-f024.grib2")))
      values.push(valueAt(gridOf(await unpack()), { lat: 7, lon: -80 }));
    expect(values).toEqual(near(1, 13.83, 209.05));
  });
});

it.each([
  ["ALASKA", "01H_Pass1_00.00_20221024-015800.grib2.gz", 0.01],
  ["HAWAII", "72H_Pass2_00.00_20220601-230000.grib2", 0.005],
])("MRMS: the %s grid holds the whole of each region that reads it", async (domain, file, step) => {
  const bytes = recorded(`mrms/${domain}-MRMS_MultiSensor_QPE_${file}`);
  const plane = await readGrib(file.endsWith(".gz") ? gunzipSync(bytes) : bytes)[0].unpack();
  const regions = REGIONS.filter(({ sources }) => sources.radar === domain).map(widenRegion);
  expect(regions).not.toEqual([]);
  for (const { bounds } of regions)
    expect(() => expectGrid(gridOf(plane, bounds), bounds, step)).not.toThrow();
});
