import { REGIONS } from "@core/geo/regions";
import { widenRegion } from "@core/ocean/tiles";
import { HOUR_MS } from "@core/time";
import { readDapBinary, readDapText } from "@functions/feeds/formats/dap";
import { axesOfMap, timesOf } from "@functions/feeds/formats/dataset";
import { readGrib } from "@functions/feeds/formats/grib";
import { writeDapBinary } from "@tests/support/feeds/arrays";
import { bandsAt, hosts, iso, status } from "@tests/support/feeds/harness";
import { gridIn, near, PNW, readNewest, recorded, serve } from "@tests/support/feeds/recorded";

it("GFS: asks for the byte ranges that the recorded index gives", async () => {
  const ranges = new Set();
  const allAsked = new Promise((resolve) =>
    hosts.intercept(/f084$/, (response) => {
      if (ranges.add(response.req.headers.range).size === 3) resolve(ranges);
      status(404)(response);
    }),
  );
  serve(/\.idx/, recorded("grib/gfs-0p25-f006.idx"));
  await expect(readNewest("gfs", PNW, "2026-12-22T19:00Z")).rejects.toThrow("not-found");
  expect(await allAsked).toEqual(
    new Set(["bytes=418940693-419909462", "bytes=419909463-420862275", "bytes=6622725-7240936"]),
  );
});

it("GFS-Wave: reads the three wave trains of a whole file", async () => {
  // The recording is hour 0 of its run. A probe asks for hour 84, so of the run 84 hours before.
  const file = recorded("grib/gdaswave.t00z.wcoast.0p16.f000.grib2");
  serve(/wcoast/, file);
  const now = readGrib(file)[0].validTime - 77 * HOUR_MS;
  const step = await readNewest("waves-wcoast", PNW, new Date(now).toJSON());
  const point = { lat: 46, lon: -125 };
  expect(gridIn(step, "waves")).toMatchObject({ rows: 61, cols: 49 });
  expect(bandsAt(step, "waves", point)).toEqual(near(1.78, 10.04, 266.18));
  expect(bandsAt(step, "swell", point)[0]).toBeLessThanOrEqual(1.78);
  expect(bandsAt(step, "waves", { lat: 47.7, lon: -122.4 })).toEqual([NaN, NaN, NaN]);
  for (const region of REGIONS.filter(({ sources }) => sources.waves === "wcoast.0p16")) {
    const whole = await readNewest(
      "waves-wcoast",
      widenRegion(region).bounds,
      new Date(now).toJSON(),
    );
    const { south, west } = region.bounds;
    expect(bandsAt(whole, "waves", { lat: south + 4, lon: west + 2 })[0]).toBeGreaterThan(0);
  }
});

describe("WCOFS", () => {
  const RECORDED_BOX = { south: 32.36, north: 42.12, west: -125.04, east: -117 };

  it("agrees with the server's own reply for a point", async () => {
    serve(/catalog/, recorded("wcofs/catalog-20261114.xml"));
    // The recording has no salinity and no deeper level, so only those are made up.
    const real = readDapBinary(recorded("wcofs/20261114-f024.dods"), {});
    hosts.intercept(/u_eastward/, (response, body) => {
      const madeUp = readDapBinary(body, {});
      const arrays = ["time", "u_eastward", "v_northward", "temp", "salt"].map((name) => {
        const { raw, type, dimensions, shape }: any = madeUp(name);
        if (name !== "time" && name !== "salt") raw.set(real(name).raw);
        const axes = Object.fromEntries(dimensions.map((axis, at) => [axis, shape[at]]));
        return { name, type, axes, values: raw };
      });
      response.end(writeDapBinary(arrays));
    });
    const step = await readNewest("wcofs", RECORDED_BOX, "2026-11-14T12:00Z");
    const [, row] = String(recorded("wcofs/ncss-point-f024.csv")).split("\n");
    const [lat, lon, , east, north] = row.split(",").slice(2).map(Number);
    expect(bandsAt(step, "currents", { lat, lon })).toEqual(
      near(east * 1.943844, north * 1.943844),
    );
    expect(bandsAt(step, "currents", { lat: 38, lon: -120 })).toEqual([NaN, NaN]);
  });

  it.each([
    ["n024", "2026-11-14T03:00"],
    ["f024", "2026-11-15T03:00"],
  ])("step %s is for %s", (step, time) => {
    const units = "seconds since 2016-01-01 00:00:00";
    const reply = readDapBinary(recorded(`wcofs/20261114-${step}.dods`), { time: { units } });
    expect(timesOf(reply("time")).map(iso)).toEqual([time]);
  });

  it("gives its coordinates as a north-up map", () => {
    const reply = readDapText(String(recorded("wcofs/20261101-f018.ascii")), {});
    const { lats, lons } = axesOfMap(reply("Latitude"), reply("Longitude"));
    expect([lats[0], lats[1], lons[0], lons[1]]).toEqual(near(35.1, 35.14, -121.18, -121.14));
  });
});
