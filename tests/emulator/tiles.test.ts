import { getTides } from "@core/api/conditions";
import { getManifest, getTiles, MAX_TILES_PER_REQUEST } from "@core/api/tiles";
import { LAYER_IDS, LAYERS } from "@core/ocean/layers";
import { frameId, isIntactTile, tileIdsOf } from "@core/ocean/tiles";
import { URLS } from "@dev/stack/place";
import { tileRoutes } from "@functions/tiles/routes";
import { newStore } from "@tests/support/ingest";
import { NOW } from "@tests/support/ocean";
import { productOf } from "@tests/support/products";
import { call, callerAt, newAccount, serveRoutes } from "@tests/support/stack";
import { unzipSync } from "fflate";
import { Query } from "firebase-admin/firestore";

afterEach(() => jest.restoreAllMocks());

const PNW = { regions: "pnw" };
let frames;
beforeAll(async () => ({ frames } = (await call(getManifest, PNW)).data));

const frameOf = (layerId) => frames.find((frame) => frame.layerId === layerId);
const tileOf = (layerId) => tileIdsOf(frameOf(layerId))[0];
const callTiles = callerAt(URLS.tiles);
const fetchTiles = (ids, account?) => callTiles(getTiles, { ids: ids.join() }, account);
const refusalOf = ({ status, data }) => ({ status, ...JSON.parse(data).error });

test("a guest gets every free layer, in a reply that any cache may keep", async () => {
  const ids = LAYER_IDS.filter((id) => !LAYERS[id].isPremium).map(tileOf);
  const { data, headers } = await fetchTiles(ids);
  expect(Object.keys(unzipSync(data))).toEqual(ids);
  expect(Object.values(unzipSync(data)).every(isIntactTile)).toBe(true);
  expect(headers["cache-control"]).toMatch(/^public, max-age=\d+, immutable$/);
});

test("the function for tiles serves nothing else, and apps that know only `api` get the same tiles", async () => {
  const ids = tileOf("sst");
  const { status, data } = await call(getTiles, { ids });
  expect([status, data]).toEqual([200, (await fetchTiles([ids])).data]);
  expect((await callTiles(getTides, { portId: "westport-wa" })).status).toBe(404);
});

test("a guest is refused each premium layer, also among free tiles", async () => {
  for (const layerId of LAYER_IDS.filter((id) => LAYERS[id].isPremium)) {
    const reply = await fetchTiles([tileOf("sst"), tileOf(layerId)]);
    expect(refusalOf(reply)).toMatchObject({ status: 403, code: "pro-required" });
  }
});

test.each([
  ["free", 403],
  ["expired", 403],
  ["trial", 200],
  ["pro", 200],
])(
  "on the %s plan a premium tile gets a %d that no shared cache may keep",
  async (plan, status) => {
    const account = await newAccount(plan);
    for (const layerId of ["chlorophyll", "seaHeight"]) {
      const reply = await fetchTiles([tileOf(layerId)], account);
      expect(reply.status).toBe(status);
      expect(reply.headers["cache-control"]).toMatch(status === 200 ? /^private/ : /no-store/);
    }
  },
);

test.each([
  ["no id", () => [""]],
  ["a path", () => ["../manifests/sst.pnw"]],
  ["an unknown layer", () => ["tuna.pnw.a1.0.0.0"]],
  ["an unknown region", () => ["sst.atlantis.a1.0.0.0"]],
  ["a row beyond the frame", () => [`${frameId(frameOf("sst"))}.0.2.0`]],
  ["a level beyond the frame", () => [`${frameId(frameOf("sst"))}.2.0.0`]],
  ["a column beyond any frame", () => ["sst.pnw.a1.0.0.99"]],
  ["a second tile of points", () => [`${frameId(frameOf("lightning"))}.0.0.1`]],
  ["too many tiles", () => Array(MAX_TILES_PER_REQUEST + 1).fill(tileOf("sst"))],
])("%s gets a 400 that names the field", async (_, ids) => {
  expect(refusalOf(await fetchTiles(ids()))).toMatchObject({ status: 400, field: "ids" });
});

test("a tile that is gone is left out, and that reply is not cached", async () => {
  const { data, headers } = await fetchTiles([tileOf("sst"), "sst.pnw.gone.0.0.0"]);
  expect(Object.keys(unzipSync(data))).toEqual([tileOf("sst")]);
  expect(headers["cache-control"]).toContain("no-store");
});

test("a superseded tile is still served, and repeated requests are answered from memory", async () => {
  const { platform, ingest, listedTileIds } = newStore();
  await ingest(productOf("depth", NOW - 1, [100]));
  const ids = (await listedTileIds()).join();
  await ingest(productOf("depth", NOW, [200]));

  const callOwn = await serveRoutes(tileRoutes(platform));
  const queries = jest.spyOn(Query.prototype, "get");
  const tileReads = jest.spyOn(platform.db, "getAll");
  await Promise.all(Array.from({ length: 10 }, () => callOwn(getManifest, PNW)));
  expect(queries).toHaveBeenCalledTimes(1);
  for (let repeat = 0; repeat < 3; repeat++) {
    expect(Object.keys(unzipSync((await callOwn(getTiles, { ids })).data))).toEqual([ids]);
  }
  expect(tileReads).toHaveBeenCalledTimes(1);
});

test("made-up ids are never looked up", async () => {
  const { platform, ingest, listedTileIds } = newStore();
  await ingest(productOf("depth", NOW, [100]));
  const [real] = await listedTileIds();
  const madeUp = Array.from({ length: 63 }, (_, version) => `sst.pnw.${version}.0.0.0`);

  const callOwn = await serveRoutes(tileRoutes(platform));
  const tileReads = jest.spyOn(platform.db, "getAll");
  const { data } = await callOwn(getTiles, { ids: [real, ...madeUp].join() });
  expect(Object.keys(unzipSync(data))).toEqual([real]);
  expect(tileReads.mock.calls.flat().map(({ id }: any) => id)).toEqual([real]);
});

test("a caller past the day's megabytes is refused, and no other is", async () => {
  const { platform, ingest, listedTileIds } = newStore();
  await ingest(productOf("depth", NOW, [100]));
  const ids = (await listedTileIds()).join();
  const { length } = (await (await serveRoutes(tileRoutes(platform)))(getTiles, { ids })).data;

  const callOwn = await serveRoutes(tileRoutes(platform, (2.5 * length) / 1e6));
  const statuses = [];
  for (let count = 0; count < 4; count++) statuses.push((await callOwn(getTiles, { ids })).status);
  expect(statuses).toEqual([200, 200, 200, 429]);
  expect((await callOwn(getTiles, { ids }, await newAccount())).status).toBe(200);
});
