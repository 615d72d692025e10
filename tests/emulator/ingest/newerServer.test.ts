import { getManifest, getTiles } from "@core/api/tiles";
import { HOUR_MS } from "@core/time";
import { forgetListings } from "@functions/tiles/listings";
import { openOceanHistory } from "@functions/tiles/ocean";
import { tileRoutes } from "@functions/tiles/routes";
import { newStore } from "@tests/support/ingest";
import { NOW } from "@tests/support/ocean";
import { productOf } from "@tests/support/products";
import { serveRoutes } from "@tests/support/stack";
import { unzipSync } from "fflate";
import { FieldValue } from "firebase-admin/firestore";

/** A store as a newer server left it before a rollback, with entries that this one does not know. */
async function rolledBackStore() {
  const store = newStore();
  const { db } = store.platform;
  await store.ingest(productOf("sst", NOW - HOUR_MS, [14]));
  const [known] = await store.frames();
  const newer = [
    { ...known, layerId: "oxygen" },
    { ...known, form: "contours" },
  ];
  const lists: [string, string, object[]][] = [
    ["manifests", "frames", newer],
    ["oceanHistory", "frames", newer],
    ["tileLeases", "leases", newer.map((frame) => ({ frame, endsAt: NOW }))],
  ];
  for (const [collection, field, entries] of lists) {
    await db.doc(`${collection}/test.pnw`).update(field, FieldValue.arrayUnion(...entries));
    await db.doc(`${collection}/oxygen.pnw`).set({ [field]: entries });
  }
  forgetListings(db);
  return { ...store, lists };
}

test("newer server: after a rollback the ocean, its history and its tiles are still served", async () => {
  const { platform, sample, listedTileIds } = await rolledBackStore();
  expect((await sample("sst")).value).toBe(14);
  expect((await openOceanHistory(platform, NOW)).frames).toMatchObject([
    { layerId: "sst" },
    { layerId: "breakDistance" },
  ]);

  const call = await serveRoutes(tileRoutes(platform));
  expect((await call(getManifest)).status).toBe(200);
  const id = (await listedTileIds()).find((tile) => tile.startsWith("sst."));
  const { data } = await call(getTiles, { ids: `${id},sst.pnw.gone.0.0.0` });
  expect(Object.keys(unzipSync(data))).toEqual([id]);
});

test("newer server: after a rollback the ingest goes on, and keeps that server's entries for it", async () => {
  const { platform, ingest, sample, lists } = await rolledBackStore();
  expect((await ingest(productOf("sst", NOW, [15]))).failures).toEqual([]);
  expect((await sample("sst")).value).toBe(15);
  for (const [collection, field, entries] of lists) {
    const stored = await platform.db.doc(`${collection}/test.pnw`).get();
    expect(stored.get(field)).toEqual(expect.arrayContaining(entries));
  }
});
