import { pointsOf } from "@core/sync";
import { fromDocument } from "@functions/records/documents";
import { headSchema } from "@functions/records/ledger";
import { memoryFiles } from "@tests/support/memoryFiles";
import { launchOn, memoryServer, memoryStorage, MORNING, SPOT } from "@tests/support/memorySync";
import { randomUUID } from "node:crypto";
import written from "./format-1.json";

// Phones and Firestore hold data like this for good. If this fails, migrate it; never rewrite the file.
test("a store in format 1 opens, and its queued changes reach another device", async () => {
  const server = memoryServer();
  for (const [path, text] of Object.entries(written.firestore)) {
    const [kind, id] = path.split("/");
    server.records.set(
      path,
      fromDocument(kind as any, { id, data: () => JSON.parse(text) } as any),
    );
  }
  await server.ledger.transact(async ({ write }) => write(headSchema.parse(written.head), []));
  const [old, fresh] = [written, { storage: {}, files: {} }].map(({ storage, files }) =>
    launchOn({
      storage: memoryStorage(new Map(Object.entries(storage))),
      files: memoryFiles(
        new Map(Object.entries<string>(files).map(([path, text]) => [path, Buffer.from(text)])),
      ),
      newId: randomUUID,
    }),
  );

  for (const app of [old, fresh]) {
    await app.sync(server.send);
    expect(app.list("catches")).toMatchObject([
      { speciesId: "albacore", lure: "Cedar plug", photos: ["a.jpg"], snapshot: { sst: 16.5 } },
    ]);
    expect(app.list("observations")).toMatchObject([{ type: "baitBall" }]);
    expect(app.list("waypoints")).toMatchObject([{ name: "Rockpile" }]);
    expect(app.list("zones")).toMatchObject([{ name: "Flats" }]);
    expect(await pointsOf(app.replica, app.list("tracks")[0].id)).toEqual([
      { ...SPOT, t: MORNING },
    ]);
  }
});
