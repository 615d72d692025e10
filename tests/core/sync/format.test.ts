import { entitlementSchema, tierAt } from "@core/account/entitlement";
import { userSchema } from "@core/account/user";
import { loadTrackPoints } from "@core/sync";
import { readJournal } from "@core/tracks/journal";
import { headSchema } from "@functions/records/accountRecords";
import { fromDocument } from "@functions/records/documents";
import written from "@tests/fixtures/format-1.json";
import { memoryFiles } from "@tests/support/memoryFiles";
import { launchOn, memoryServer, memoryStorage, MORNING, SPOT } from "@tests/support/memorySync";
import { randomUUID } from "node:crypto";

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
  await server.account.transact(async ({ write }) => write(headSchema.parse(written.head), []));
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
    expect(app.list("trips")).toMatchObject([{ status: "charted", originPortId: "westport-wa" }]);
    expect(app.list("reports")).toMatchObject([{ tripId: app.list("trips")[0].id, full: true }]);
    expect(await loadTrackPoints(app.replica, app.list("tracks")[0].id)).toEqual([
      { ...SPOT, t: MORNING },
    ]);
  }
});

test("a user, an entitlement and a track still recording in format 1 can be read", () => {
  expect(userSchema.parse(written.user).homePortId).toBe("westport-wa");
  expect(tierAt(entitlementSchema.parse(written.entitlement), MORNING)).toBe("pro");
  expect(readJournal(written.journal).points).toEqual([{ ...SPOT, t: MORNING }]);
});
