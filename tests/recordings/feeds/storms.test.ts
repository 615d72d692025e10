import { readNetcdf } from "@functions/feeds/formats/netcdf3";
import { iso } from "@tests/support/feeds/harness";
import { gridIn, near, PNW, readNewest, recorded, serve } from "@tests/support/feeds/recorded";
import { recording } from "@tests/support/recordings";
import { readFileSync } from "node:fs";

const offerKey = (key) =>
  serve(
    /list-type/,
    String(recorded("s3/list-n21-chlorophyll-excerpt.xml")).replace(/(?<=<Key>)[^<]*/g, key),
  );

it("MRMS: each cell is the strongest of the four that another decoder read from the same scan", async () => {
  const file = "MRMS_ReflectivityAtLowestAltitude_00.50_20230406-120039.grib2.gz";
  offerKey(file);
  serve(/\.gz/, recorded(`mrms/${file}`));
  const scan = await readNewest("mrms-conus", PNW, "2023-04-06T12:05Z");
  const [{ grid: fine, time }] = readNetcdf(
    readFileSync(recording("ocean/radar.nc")),
    "reflectivity",
  );
  const { values, cols } = gridIn(scan, "radar");
  const wrong = values.filter((value, cell) => {
    const corner = 2 * (Math.floor(cell / cols) * fine.cols + (cell % cols));
    const four = [0, 1, fine.cols, fine.cols + 1].map((offset) => fine.values[corner + offset]);
    const covered = four.filter(Number.isFinite);
    return !Object.is(value, covered.length > 0 ? Math.max(0, ...covered) : NaN);
  });
  expect([scan.sourceTime, values.length, wrong.length]).toEqual([time, 500 * 400, 0]);
});

describe("GLM", () => {
  const WORLD = { south: -90, west: -180, north: 90, east: 180 };

  it("reads the good flashes of a GOES-West file", async () => {
    const file = "OR_GLM-L2-LCFA_G18_s20262811818400_e20262811819000_c20262811819015.nc";
    offerKey(file);
    serve(/\.nc/, recorded(`glm/${file}`));
    const { watched, strikes } = (await readNewest("glm-west", WORLD, "2026-10-08T18:20Z"))
      .lightning;
    expect([watched.start, watched.end].map(iso)).toEqual([
      "2026-10-08T18:18:40",
      "2026-10-08T18:19",
    ]);
    expect(strikes).toHaveLength(16);
    expect(Object.values(strikes[0])).toEqual(near(10.0213, -84.232, watched.start - 425));
  });

  it("reads late flashes as late, though their offsets overflow a signed number", async () => {
    offerKey("OR_GLM-L2-LCFA_G19_s20262011300000_e20262011300200_c0.nc");
    serve(/\.nc/, recorded("glm/GLM_LCFA_G19_2026-07-20T1300.nc"));
    const { watched, strikes } = (await readNewest("glm-east", WORLD, "2026-07-20T13:01Z"))
      .lightning;
    const seconds = strikes.map(({ time }) => (time - watched.start) / 1000);
    expect(Math.min(...seconds)).toBeGreaterThan(-5);
    expect(Math.max(...seconds)).toBeGreaterThan(15);
  });
});
