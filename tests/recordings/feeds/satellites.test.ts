import { valueAt } from "@core/geo/grid";
import { readDas } from "@functions/feeds/formats/dap";
import { readNetcdf } from "@functions/feeds/formats/netcdf3";
import { evenAxis } from "@functions/feeds/formats/plane";
import { inLayerUnits } from "@functions/feeds/units";
import { axesOf, axisArray, writeNetcdf3 } from "@tests/support/feeds/arrays";
import { bandsAt, hosts, iso } from "@tests/support/feeds/harness";
import { gridIn, near, PNW, readNewest, recorded, serve } from "@tests/support/feeds/recorded";
import { NetCDFReader } from "netcdfjs";

const offerTime = (stamp) => serve(/\.json/, JSON.stringify({ table: { rows: [[stamp]] } }));

it("ACSPO: reads the recorded day from its recorded address", async () => {
  serve(/\.ascii/, recorded("thredds/acspo-l3s-2026-10-23.ascii"));
  const reunion = { south: -21.46, west: 55.14, north: -20.78, east: 55.92 };
  const pass = await readNewest("acspo", reunion, "2026-10-24T06:00Z");
  expect(hosts.requests[1]).toContain("/gridLEODYNRTL3SWW00/2026/296/20261023120000-STAR-L3S");
  expect(iso(pass.sourceTime)).toBe("2026-10-23T12:00");
  expect(bandsAt(pass, "sst", { lat: -20.79, lon: 55.17 })).toEqual(near(25.17));
  expect(bandsAt(pass, "sst", { lat: -20.87, lon: 55.41 })).toEqual([NaN]);
});

it("MUR: reads the recorded temperatures, and drops the cells that the recorded mask calls land", async () => {
  const [{ grid, units, time }] = readNetcdf(
    recorded("erddap/jplMURSST41-2026-10-07.nc"),
    "analysed_sst",
  );
  const celsius = inLayerUnits("sstAnalysis", { grid, units });
  expect(iso(time)).toBe("2026-10-07T09:00");
  expect(valueAt(celsius, { lat: 36.4, lon: -122.59 })).toBeCloseTo(18.032, 3);

  const file = "jplmursst41-sst-mask-subset-2026-11-17.json";
  await expectTable("mur", "sstAnalysis", 0.01, file, (row) =>
    row.mask & 2 ? null : row.analysed_sst,
  );
});

it("Kd490: takes the newest recorded time, and reads the recorded cells", async () => {
  serve(/\.json/, recorded("erddap/noaacwn21viirskd490nswusdaily-time-2026-10-20-to-last.json"));
  const pass = await readNewest("noaa-21-clarity", { ...PNW, north: 40.1 }, "2026-11-16T12:00Z");
  expect(iso(pass.sourceTime)).toBe("2026-11-14T19:22:22");

  const file = "noaacwn21viirskd490nswusdaily-kd490-ny-subset-2026-11-11.json";
  await expectTable("noaa-21-clarity", "clarity", 0.0075, file, (row) => row.kd_490);
});

/** For a reply recorded only as strided JSON: serves its names, units and cells side by side as NetCDF. */
async function expectTable(sourceId, layerId, step, file, expectedIn) {
  const { columnNames, columnUnits, rows } = JSON.parse(String(recorded(`erddap/${file}`))).table;
  const cells = rows.map((row) =>
    Object.fromEntries(row.map((cell, at) => [columnNames[at], cell])),
  );
  const [lats, lons] = ["latitude", "longitude"].map((name) =>
    evenAxis(cells[0][name], step, new Set(cells.map((cell) => cell[name])).size),
  );
  const [{ time }] = cells;
  const axes = [
    axisArray("time", [Date.parse(time) / 1000], "seconds since 1970-01-01T00:00:00Z"),
    axisArray("latitude", lats),
    axisArray("longitude", lons),
  ];
  const variables = columnNames.slice(columnNames.indexOf("longitude") + 1).map((name) => ({
    name,
    type: "Float64",
    axes: axesOf(...axes),
    values: cells.map((cell) => cell[name] ?? NaN),
    attributes: { units: columnUnits[columnNames.indexOf(name)] ?? "" },
  }));
  offerTime(time);
  serve(/\.nc/, writeNetcdf3([...axes, ...variables]));

  const box = { south: lats[0], north: lats.at(-1), west: lons[0], east: lons.at(-1) };
  const { values } = gridIn(await readNewest(sourceId, box, time), layerId);
  expect(values).toEqual(Float32Array.from(cells, (cell) => expectedIn(cell) ?? NaN));
}

it.each([
  ["noaa-21", "noaacwN21VIIRSchlaSectorUSDaily-north-coast-2026-10-01.nc"],
  ["noaa-21", "noaacwN21VIIRSchlaSectorUSDaily-2026-10-03.nc"],
  ["noaa-20", "noaacwN20VIIRSchlaSectorUSDaily-2026-10-03.nc"],
])("%s chlorophyll: reads every cell of %s", async (satellite, file) => {
  const bytes = recorded(`erddap/${file}`);
  const [[seconds], lats, lons, values] = ["time", "latitude", "longitude", "chlor_a"].map(
    (name) => new NetCDFReader(bytes).getDataVariable(name) as number[],
  );
  const stamp = new Date(1000 * Math.floor(seconds)).toJSON();
  offerTime(stamp);
  serve(/\.nc/, bytes);
  const box = { north: lats[0], south: lats.at(-1), west: lons[0], east: lons.at(-1) };
  const grid = gridIn(await readNewest(`${satellite}-chlorophyll`, box, stamp), "chlorophyll");
  const found = lats.flatMap((lat) => lons.map((lon) => valueAt(grid, { lat, lon })));
  expect(found).toEqual(values.map((value) => (value === -999 ? NaN : value)));
});

it("ERDDAP: passes on the words of its error", async () => {
  hosts.intercept(/./, (response) => response.writeHead(404).end(recorded("erddap/error-404.txt")));
  await expect(readNewest("mur", PNW, "2026-11-16")).rejects.toThrow(
    /^not-found: .*no matching results/,
  );
});

it.each([
  ["erdmh1kd4901day-r2022nrt.das", "Kd_490", { units: "m-1", _FillValue: [NaN] }],
  ["noaacwn21viirskd490nswusdaily.das", "kd_490", { units: "m^-1", _FillValue: near(-32.768) }],
  ["jplmursst41.das", "mask", { flag_masks: [1, 2, 4, 8, 16] }],
])("OPeNDAP: reads the attributes in %s", (file, variable, attributes) => {
  expect(readDas(String(recorded(`erddap/${file}`)))[variable]).toMatchObject(attributes);
});

it("NOAA-21 granules: reads the recorded list, and the recorded pixels unchanged", async () => {
  serve(/list-type/, recorded("s3/list-n21-chlorophyll-excerpt.xml"));
  serve(/s202612152122429/, recorded("s3/n21-chlorophyll-8x8-crop.nc"));
  const box = { south: 35.4551, west: -121.1898, north: 35.6, east: -121 };
  const pass = await readNewest("noaa-21-granules", box, "2026-12-16T12:00Z");
  expect(iso(pass.sourceTime)).toBe("2026-12-15T21:22:42");
  expect(bandsAt(pass, "chlorophyll", { lat: 35.5339, lon: -121.1486 })).toEqual(near(0.6974));
  expect(bandsAt(pass, "chlorophyll", { lat: 35.5278, lon: -121.1486 })).toEqual(near(0.5607));
  expect(bandsAt(pass, "chlorophyll", { lat: 35.545, lon: -121.1486 })).toEqual([NaN]);
});
