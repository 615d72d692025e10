import { valueAt } from "@core/geo/grid";
import { readGrib } from "@functions/feeds/formats/grib";
import { gridOf } from "@functions/feeds/formats/plane";
import { recording } from "@tests/support/recordings";
import { readFileSync } from "node:fs";
import { gunzipSync } from "node:zlib";
import { parse } from "papaparse";

function recordsOf(file) {
  const bytes = readFileSync(recording(`feeds/${file}`));
  return readGrib(file.endsWith(".gz") ? gunzipSync(bytes) : bytes);
}

const EXPECTED = parse<any>(readFileSync(recording("feeds/grib-expected.tsv"), "utf8"), {
  header: true,
  dynamicTyping: true,
  skipEmptyLines: true,
}).data;

/** No feed uses these grids. They have to fail, and not give wrong values. */
const REFUSED = {
  "grib/hrrr-nomads-subset-20261209t18z-f03.grib2": "not rows of latitude",
  "grib/gfswave-global0p25-2026093000-f024-htsgw.grib2": "of 584269 values",
};

function statisticsOf({ lats, lons, valueAt }) {
  const found = { points: lats.length * lons.length, missing: 0, min: Infinity, max: -Infinity };
  let total = 0;
  for (let row = 0; row < lats.length; row++) {
    for (let col = 0; col < lons.length; col++) {
      const value = valueAt(row, col);
      if (value < found.min) found.min = value;
      if (value > found.max) found.max = value;
      if (value >= found.min) total += value;
      else found.missing++;
    }
  }
  return { ...found, mean: total / (found.points - found.missing) };
}

const FILES = [...new Set(EXPECTED.map(({ file }) => file))].filter((file) => !(file in REFUSED));

it.each(FILES)("decodes %s as ecCodes does", async (file) => {
  const found = [];
  for (const { level, unpack } of recordsOf(file))
    found.push({ level, ...statisticsOf(await unpack()) });
  expect(found).toEqual(
    EXPECTED.filter((row) => row.file === file).map(
      ({ level, points, missing, min, max, mean }) => ({
        level,
        points,
        missing,
        min: expect.closeTo(min, 3),
        max: expect.closeTo(max, 3),
        mean: expect.closeTo(mean, 3),
      }),
    ),
  );
});

it.each(Object.entries(REFUSED))("refuses %s", async (file, words) => {
  await expect(recordsOf(file)[0].unpack()).rejects.toThrow(words);
});

it("puts a global GFS field the right way up, at the right time", async () => {
  const [record] = recordsOf("grib/gfs-1p00-2026100100-f012-ugrd10m.grib2");
  expect(record).toMatchObject({ parameter: "0.2.2", validTime: Date.parse("2026-10-01T12:00Z") });
  expect(valueAt(gridOf(await record.unpack()), { lat: 46, lon: -125 })).toBeCloseTo(-1.273, 3);
});
