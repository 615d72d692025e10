import { getManifest, getTiles } from "@core/api/tiles";
import { boundsAround, centerOf } from "@core/geo";
import { REGIONS } from "@core/geo/regions";
import { createTileOpener, tileIdsOf, unpackFeatures } from "@core/ocean/tiles";
import { HOUR_MS, MINUTE_MS } from "@core/time";
import { ingestFeed, retireOtherRegions } from "@functions/ingest";
import { tileRoutes } from "@functions/tiles/routes";
import { newStore } from "@tests/support/ingest";
import { NOW } from "@tests/support/ocean";
import { feedOf, productOf } from "@tests/support/products";
import { serveRoutes } from "@tests/support/stack";
import { range } from "es-toolkit/math";
import { unzipSync } from "fflate";
import { FieldValue } from "firebase-admin/firestore";

afterEach(() => delete process.env.SERVED_REGIONS);

const regionOf = (id) => REGIONS.find((region) => region.id === id);

async function newServer() {
  const store = newStore();
  const call = await serveRoutes(tileRoutes(store.platform));
  const add = (regionId, feedId, product) =>
    ingestFeed(store.platform, feedOf(feedId, product), regionOf(regionId));
  function addGrid(regionId, layerId = "depth", time = NOW, value = 1.1) {
    const bounds = boundsAround(
      [{ ...centerOf(regionOf(regionId).bounds), lon: regionOf(regionId).bounds.west + 2 }],
      5,
    );
    return add(regionId, layerId, productOf(layerId, time, [value], { bounds }));
  }
  const listed = async (regions?) =>
    (await call(getManifest, { regions })).data.frames.map(
      ({ layerId, regionId }) => `${layerId}.${regionId}`,
    );
  return { ...store, call, add, addGrid, listed };
}

test("a manifest lists the regions asked for, and is a 304 until one of those changes", async () => {
  const { call, addGrid, listed } = await newServer();
  for (const id of ["pnw", "gulf", "hawaii"]) await addGrid(id, "depth", NOW - 1);
  expect(await listed("gulf,pnw,atlantis")).toEqual(["depth.pnw", "depth.gulf"]);

  const ask = (headers?) => call(getManifest, { regions: "pnw" }, undefined, headers);
  const held = {
    "If-None-Match": `W/"${(await ask()).data.version}"`,
    "Cache-Control": "no-cache",
  };
  await addGrid("gulf");
  expect(await ask(held)).toMatchObject({ status: 304, data: "" });
  await addGrid("pnw");
  expect((await ask(held)).status).toBe(200);
});

test.each(["", "pnw,", "../pnw", Array(65).fill("pnw").join()])(
  "the regions %j get a 400",
  async (regions) => {
    const { status, data } = await (await newServer()).call(getManifest, { regions });
    expect([status, data.error.field]).toEqual([400, expect.stringMatching(/^regions/)]);
  },
);

test("a region that is no longer served is not listed, and then is cleared out", async () => {
  const { platform, clock, call, addGrid, listed, storedTileIds } = await newServer();
  for (const id of ["pnw", "gulf"]) await addGrid(id);
  process.env.SERVED_REGIONS = "pnw";
  expect(await listed("gulf,pnw")).toEqual(["depth.pnw"]);
  expect((await call(getManifest, { regions: "gulf" })).data.servedIds).toEqual(["pnw"]);

  for (const hours of [0, 2]) {
    clock.time = NOW + hours * HOUR_MS;
    await retireOtherRegions(platform, "depth", [regionOf("pnw")]);
  }
  expect(await storedTileIds()).toEqual([expect.stringMatching(/^depth\.pnw/)]);
  expect((await platform.db.doc("tileLeases/depth.gulf").get()).exists).toBe(false);
});

test("of a day's hourly scans, the newest and one in six stay listed", async () => {
  const { addGrid, frames } = await newServer();
  for (const hours of range(13, -1, -1)) await addGrid("pnw", "sst", NOW - hours * HOUR_MS, 14);
  const scans = (await frames()).filter(
    ({ layerId, form }) => layerId === "sst" && form === "steps",
  );
  expect(scans.map(({ sourceTime }) => (NOW - sourceTime) / HOUR_MS)).toEqual([0, 2, 8]);
});

describe("the first release", () => {
  test("its server's listings are served as they are, until each feed names its region", async () => {
    const { platform, addGrid, listed } = await newServer();
    await addGrid("pnw");
    const manifest = platform.db.doc("manifests/depth.pnw");
    await manifest.update("regionId", FieldValue.delete());
    expect(await listed("pnw,gulf")).toEqual(["depth.pnw"]);
    expect((await manifest.get()).get("regionId")).toBeUndefined();

    await ingestFeed(platform, feedOf("depth"), regionOf("pnw"));
    expect((await manifest.get()).get("regionId")).toBe("pnw");
    expect(await listed("pnw")).toEqual(["depth.pnw"]);
  });

  test("its app gets the West Coast, and no layer that it would refuse", async () => {
    const { addGrid, listed } = await newServer();
    for (const id of ["pnw", "socal", "gulf"]) await addGrid(id);
    await addGrid("pnw", "seaHeight", NOW, 0.1);
    expect(await listed("pnw")).toContain("seaHeight.pnw");
    expect(await listed()).toEqual(["depth.pnw", "depth.socal"]);
  });

  test("its app gets San Diego's lightning as California's, and none while half is unwatched", async () => {
    const { call, add, listed } = await newServer();
    const strikes = [
      { lat: 37, lon: -123, time: NOW - 2 * MINUTE_MS },
      { lat: 32.6, lon: -117.6, time: NOW - MINUTE_MS },
    ];
    const report = (minutes) => {
      const lightning = { watched: { start: NOW - minutes * MINUTE_MS, end: NOW }, strikes };
      return { key: "report", source: "Test", sourceTime: NOW, lightning };
    };
    await add("california", "lightning", report(20));
    expect(await listed()).toEqual([]);

    await add("socal", "lightning", report(5));
    expect(await listed()).toEqual(["lightning.california"]);
    const [ids] = tileIdsOf((await call(getManifest)).data.frames[0]);
    const tile = createTileOpener(1e6)(ids, unzipSync((await call(getTiles, { ids })).data)[ids]);
    expect(unpackFeatures(tile)).toEqual(report(5).lightning);
  });
});
