import { getLegalAreas, publishLegalAreas } from "@core/api/legalAreas";
import { proposeTrip, recheckTrip } from "@core/api/trips";
import { boundsAround, boundsContain } from "@core/geo";
import { HOUR_MS } from "@core/time";
import { openRequest } from "@core/trips/planner";
import { devServices } from "@dev/functions/services";
import { serveInProcess } from "@dev/stack/calls";
import { fetchRecord, writeRecord } from "@functions/records/store";
import { allRoutes } from "@functions/routes";
import { writeTiles } from "@functions/tiles/tileStore";
import { bundleLikeFunctions } from "@tests/support/feeds/bundled";
import { areaFolder, legalDataOf, reserve } from "@tests/support/legalAreas";
import { NOW } from "@tests/support/ocean";
import { LAYERS } from "@tests/support/reporting";
import { callerAt, emptyPlatform, newAccount, settableClock } from "@tests/support/stack";
import { range } from "es-toolkit/math";

jest.mock("firebase-functions/logger");

const BOX = { south: 36, west: -122.2, north: 36.2, east: -122 };
const FILES = { "areas.geojson": [reserve(BOX)] };
const OPERATOR_KEY = devServices.operatorKey();

let platform, server, ask;
beforeEach(async () => {
  platform = emptyPlatform(settableClock(NOW));
  server = await serveInProcess(platform.auth, allRoutes(platform, devServices));
  ask = callerAt(server.url);
});
afterEach(() => server.close());

const publish = (data) => ask(publishLegalAreas, { data }, { idToken: OPERATOR_KEY });
const download = async (input = {}) => (await ask(getLegalAreas, input)).data;

test("the command publishes a folder, and a bad file or key replaces nothing", async () => {
  const runBundle = bundleLikeFunctions("scripts/publishAreas.ts");
  const run = (files, key = OPERATOR_KEY) =>
    runBundle([areaFolder(files)], { BLUESEAM_API_URL: server.url, OPERATOR_KEY: key });
  expect(await download()).toEqual({ version: null });

  const { code, stdout } = await run(FILES);
  const published = await download();
  expect([code, stdout]).toEqual([
    0,
    expect.stringContaining(`Published version ${published.version}`),
  ]);
  expect(published.edition.areas).toMatchObject([
    { name: "Test SMR", source: "Test agency, 2026-05-01" },
  ]);

  const other = { "other.geojson": [reserve(BOX, "Other SMR")] };
  expect(await run({ ...other, "torn.geojson": "{" })).toMatchObject({
    code: 1,
    stderr: expect.stringMatching(/^torn.geojson is not JSON/),
  });
  expect(await run(other, "a-wrong-key")).toMatchObject({
    code: 1,
    stderr: "The server refused: Publishing needs the operator's key.\n",
  });
  expect(await download()).toEqual(published);
});

test("a phone that holds the edition is not sent it again, even after it is published again", async () => {
  const { version } = (await publish(legalDataOf(FILES))).data;
  await publish(legalDataOf(FILES));
  expect(await download({ heldVersion: version })).toEqual({ version });
});

test("an edition larger than a document comes back whole, and a smaller one replaces all of it", async () => {
  const small = legalDataOf(FILES);
  const areas = range(4000).map((index) => ({ ...small.areas[0], name: `Área ${index}` }));
  await publish({ ...small, areas });
  expect((await platform.db.collection("legalAreas").get()).size).toBeGreaterThan(1);
  expect((await download()).edition.areas.map(({ name }) => name)).toEqual(
    areas.map(({ name }) => name),
  );
  await publish(small);
  expect((await download()).edition.areas).toHaveLength(1);
});

test("the server refuses a broken shape", async () => {
  const data = legalDataOf(FILES);
  data.areas[0].shape.paths = data.areas[0].shape.paths.slice(0, 9);
  const { status, data: reply } = await publish(data);
  expect([status, reply.error.message]).toEqual([400, "data: The shape of Test SMR is broken."]);
  expect(await download()).toEqual({ version: null });
});

test("a caller's downloads are limited, and its checks of the version still pass", async () => {
  const { version } = (await publish(legalDataOf(FILES))).data;
  const replies = await Promise.all(range(101).map(() => ask(getLegalAreas)));
  expect(replies.filter(({ status }) => status === 429)).toHaveLength(1);
  expect(await download({ heldVersion: version })).toEqual({ version });
});

test("a published closure moves new stops out of it, and warns a charted trip", async () => {
  const layers = Object.values(LAYERS);
  await writeTiles(
    platform.db,
    layers.flatMap(({ tiles }) => [...tiles]),
  );
  await platform.db.doc("manifests/test.pnw").set({ frames: layers.map(({ frame }) => frame) });
  const account = await newAccount("free", platform);
  const request = { ...openRequest("westport-wa", ["albacore"]), departure: NOW + HOUR_MS };
  const propose = async () => (await ask(proposeTrip, { request }, account)).data.trip;

  const charted = { ...(await propose()), status: "charted" };
  await writeRecord(platform.db, "trips", charted);
  const closed = boundsAround([charted.stops[0]], 2);
  await publish(legalDataOf({ "areas.geojson": [reserve(closed)] }));

  expect((await propose()).stops.filter((stop) => boundsContain(closed, stop))).toEqual([]);
  await ask(recheckTrip, { tripId: charted.id }, account);
  const { cautions } = await fetchRecord(platform.db, account.uid, "trips", charted.id);
  expect(cautions).toContainEqual(
    expect.objectContaining({
      level: "warning",
      lead: "Stop 1 lies in the Test SMR, which is closed for albacore.",
    }),
  );
});
