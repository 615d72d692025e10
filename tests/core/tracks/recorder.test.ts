import { readMarks, writeGpx } from "@core/exchange";
import { travel } from "@core/geo";
import { planImport } from "@core/saved";
import { loadTrackPoints } from "@core/sync";
import { DAY_MS, HOUR_MS } from "@core/time";
import { isOver, Recorder, segmentsOf, fastestLegKt } from "@core/tracks";
import { freshDevice, holdingsOf, NO_CHOICES } from "@tests/support/importing";
import { memoryFiles } from "@tests/support/memoryFiles";
import { launchOn, memoryStorage, MORNING, ROOT, SPOT } from "@tests/support/memorySync";
import { randomUUID } from "node:crypto";

const HEAD = { id: randomUUID(), name: "Tuna run", startedAt: MORNING };
const JOURNAL = `${ROOT}recording`;

/** Due south at 12 kt, which is a mile every 300 seconds. */
const fixAt = (seconds, fields = {}) => ({
  ...travel(SPOT, 180, seconds / 300),
  time: MORNING + seconds * 1000,
  accuracyM: 5,
  ...fields,
});
const run = (from, to) =>
  Array.from({ length: (to - from) / 5 + 1 }, (_, n) => fixAt(from + n * 5));

const newPhone = () => ({ ...freshDevice(), files: memoryFiles() });

function launch(device) {
  const app = launchOn(device);
  const onStopped = jest.fn(async () => {});
  const recorder = new Recorder({
    journalPath: JOURNAL,
    files: device.files,
    createTrack: (draft) => app.create("tracks", [draft]),
    updateTrack: (id, patch) => app.update("tracks", id, patch),
    addChunk: app.addTrackChunk,
    onStopped,
  });
  const saved = async () => ({
    points: await loadTrackPoints(app.replica, HEAD.id),
    track: app.list("tracks")[0],
  });
  return { app, recorder, saved, onStopped };
}

async function record(fixes) {
  const launched = launch(newPhone());
  await launched.recorder.start(HEAD);
  for (const fix of fixes) await launched.recorder.add([fix]);
  await launched.recorder.stop();
  return { ...launched, ...(await launched.saved()) };
}

describe("fixes", () => {
  const WILD = { lon: SPOT.lon + 0.02 };

  test("that stop for minutes leave a break, which adds no miles", async () => {
    const { track, points } = await record([...run(0, 300), ...run(900, 1200)]);
    expect(segmentsOf(points).map(({ length }) => length)).toEqual([61, 61]);
    expect(track).toMatchObject({
      start: SPOT,
      endedAt: MORNING + 1_200_000,
      distanceNm: expect.closeTo(2, 2),
    });
    expect(fastestLegKt(points)).toBeCloseTo(12, 0);
  });

  test.each([
    ["one leap", [...run(0, 150), fixAt(152, WILD), ...run(155, 300)], 1],
    [
      "two leaps in a row",
      [...run(0, 150), fixAt(151, WILD), fixAt(153, WILD), ...run(155, 300)],
      1,
    ],
    [
      "a vague fix",
      [...run(0, 300), fixAt(360, { accuracyM: 900 }), fixAt(365, { accuracyM: -1 })],
      1,
    ],
    ["repeats and yesterday's fix", [fixAt(-80_000), ...run(0, 200), ...run(100, 300)], 1],
    ["a wild first fix", [fixAt(-15, WILD), ...run(-10, 300)], 2],
  ])("with %s still make one mile", async (_, fixes, segments) => {
    const { track, points } = await record(fixes);
    expect(track.distanceNm).toBeCloseTo(1, 2);
    expect(segmentsOf(points)).toHaveLength(segments);
  });

  test("that wander at anchor make neither miles nor a break", async () => {
    const { track, points } = await record(
      run(0, 3600).map((fix, n) => ({ ...fix, ...travel(SPOT, n * 77, 0.004) })),
    );
    expect(track.distanceNm).toBeCloseTo(0, 2);
    expect(segmentsOf(points).map(({ length }) => length)).toEqual([61]);
  });
});

test("a 14-hour track survives a restart, with no large value in AsyncStorage", async () => {
  const stored = new Map();
  const device = { ...newPhone(), storage: memoryStorage(stored) };
  const before = launch(device).recorder;
  await before.start(HEAD);
  for (let hour = 0; hour < 13; hour++) await before.add(run(hour * 3600, (hour + 1) * 3600));
  const { recorder } = launch(device);
  await recorder.add(run(13 * 3600, 14 * 3600));
  await recorder.stop();

  const { track, points } = await launch(device).saved();
  expect(segmentsOf(points).map(({ length }) => length)).toEqual([10_081]);
  expect(track).toMatchObject({
    endedAt: MORNING + 14 * HOUR_MS,
    distanceNm: expect.closeTo(168, 0),
  });
  expect(Math.max(...[...stored.values()].map(({ length }) => length))).toBeLessThan(64_000);
  expect(device.files.stored.has(JOURNAL)).toBe(false);
});

test.each(["is killed", "finds the disk full"])(
  "nothing is lost or doubled when the app %s in any write",
  async (fault) => {
    const batches = [run(0, 1500), run(1505, 2600), run(2605, 2700)];
    const whole = await record(batches.flat());
    let hasFailed = true;
    for (let failAt = 0; hasFailed; failAt++) {
      let writes = 0;
      hasFailed = false;
      function beforeWrite() {
        if (writes++ !== failAt) return;
        hasFailed = true;
        throw new Error(fault);
      }
      const { files, newId } = newPhone();
      const failing =
        (step) =>
        async (...inputs) => (beforeWrite(), step(...inputs));
      const device = {
        newId,
        storage: memoryStorage(new Map(), beforeWrite),
        files: {
          ...files,
          write: failing(files.write),
          remove: failing(files.remove),
          async append(path, bytes) {
            await files.append(path, bytes.slice(0, bytes.length / 2));
            await failing(files.append)(path, bytes.slice(bytes.length / 2));
          },
        },
      };

      let { recorder } = launch(device);
      const steps = [
        async () => (await recorder.current()) ?? recorder.start(HEAD),
        ...batches.map((fixes) => () => recorder.add(fixes)),
        () => recorder.stop(),
      ];
      for (const step of steps) {
        await step().catch(() => {
          if (fault === "is killed") ({ recorder } = launch(device));
          return step();
        });
      }
      const { track, points } = await launch(device).saved();
      expect(points).toEqual(whole.points);
      expect(track).toEqual({
        ...whole.track,
        distanceNm: expect.closeTo(whole.track.distanceNm, 6),
      });
      expect(files.stored.has(JOURNAL)).toBe(false);
    }
  },
);

test("a recording that was killed while stopping takes no more fixes", async () => {
  const device = newPhone();
  const first = launch(device);
  await first.recorder.start(HEAD);
  await first.recorder.add(run(0, 50));
  first.onStopped.mockRejectedValue(new Error("Killed"));
  await expect(first.recorder.stop()).rejects.toThrow();

  const { recorder, saved, onStopped } = launch(device);
  expect(isOver(await recorder.current(), MORNING)).toBe(true);
  await recorder.add(run(55, 100));
  await recorder.stop();
  expect((await saved()).track.endedAt).toBe(MORNING + 50_000);
  expect(onStopped).toHaveBeenCalledTimes(1);
});

test("a recording ends when it is forgotten, or its track is deleted elsewhere", async () => {
  const { app, recorder } = launch(newPhone());
  await recorder.start(HEAD);
  await recorder.add(run(0, 50));
  const journal = await recorder.current();
  expect([20 * HOUR_MS, 2 * DAY_MS].map((later) => isOver(journal, MORNING + later))).toEqual([
    false,
    true,
  ]);
  await app.delete("tracks", HEAD.id);
  await recorder.add(run(55, 400));
  expect([await recorder.current(), app.list("tracks")]).toEqual([null, []]);
});

test("a journal that cannot be understood is set aside", async () => {
  const device = newPhone();
  const bytes = new TextEncoder().encode('{"formatVersion":99}');
  await device.files.write(JOURNAL, bytes);
  await launch(device).recorder.start(HEAD);
  expect(device.files.stored.get(`${JOURNAL}.unreadable`)).toEqual(bytes);
});

test("importing a recorded track's own export adds nothing", async () => {
  const { app, points } = await record([...run(0, 300), ...run(900, 1200)]);
  const segments = segmentsOf(points.map((point) => ({ ...point, time: point.t })));
  const marks = await readMarks("a.gpx", writeGpx({ tracks: [{ segments }] }));
  expect(await planImport(marks, await holdingsOf(app), NO_CHOICES, MORNING)).toMatchObject({
    tracks: [],
    knownCount: 1,
  });
});
