import { syncRecords } from "@core/api/sync";
import { sourceOfBytes } from "@core/exchange/byteSource";
import { blankSnapshot } from "@core/logbook/snapshot";
import { importArchive, openArchive, writeArchive } from "@core/saved/archive";
import { PACIFIC_ZONE } from "@core/time";
import { listRecords, writeRecord } from "@functions/records/store";
import written from "@tests/fixtures/format-1.json";
import { freshDevice } from "@tests/support/importing";
import { launchOn, MORNING } from "@tests/support/memorySync";
import { call, newAccount, platform } from "@tests/support/stack";

const { db } = platform;
const skip = async () => null;

async function newAngler() {
  const account = await newAccount();
  const app = launchOn(freshDevice(), account.uid);
  const sync = () =>
    app.sync(async (request) =>
      syncRecords.reply.parse((await call(syncRecords, request, account)).data),
    );
  return { uid: account.uid, replica: app.replica, editor: app, sync };
}

test("a trip, its report and a catch with gaps reach another account's documents unchanged", async () => {
  const [first, second] = [await newAngler(), await newAngler()];
  for (const kind of ["trips", "reports"] as const) {
    const [, text] = Object.entries(written.firestore).find(([path]) => path.startsWith(kind));
    await writeRecord(db, kind, { ...JSON.parse(text), userId: first.uid });
  }
  const snapshot = blankSnapshot(null, MORNING);
  await first.editor.create("catches", [
    { time: MORNING, isUntimed: true, timeZone: PACIFIC_ZONE, count: 1, snapshot },
  ]);
  await first.sync();

  const pieces = [];
  const append = async (bytes) => void pieces.push(bytes);
  await writeArchive(first.replica, { now: MORNING, append, readPhoto: skip, beforeStep: skip });
  await importArchive(await openArchive(sourceOfBytes(Buffer.concat(pieces))), second, {
    takesSettings: true,
    hasPhoto: skip,
    queuePhotos: skip,
    writePhoto: skip,
    beforeStep: skip,
  });
  await second.sync();

  for (const kind of ["trips", "reports", "catches"] as const) {
    const [original] = await listRecords(db, first.uid, kind);
    expect(await listRecords(db, second.uid, kind)).toEqual([{ ...original, userId: second.uid }]);
  }
});
