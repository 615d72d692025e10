import { portById } from "@core/chart";
import { travel } from "@core/geo";
import { memoryFiles } from "@tests/support/memoryFiles";
import { randomUUID } from "node:crypto";

// A launch loads the app's modules afresh, over the same storage and files.
const mockStorage = jest.requireMock("@react-native-async-storage/async-storage");
jest.mock("firebase/auth", () => ({}));
jest.mock("expo-router", () => ({}));

const MORNING = Date.UTC(2027, 7, 14, 13);
const { entrance } = portById("westport-wa");
const fixAt = (minutes, nmOut = minutes / 4) => ({
  ...travel(entrance, 270, nmOut),
  time: MORNING + minutes * 60_000,
  accuracyM: 5,
});
const signedIn = (uid) => ({ uid, email: null });

let files;
let receiver;
let stopJobs = () => {};

/** Only what the entry point runs, with no screen. */
function wake() {
  stopJobs();
  jest.resetModules();
  jest.doMock("@react-native-async-storage/async-storage", () => mockStorage);
  const modules = [
    "services",
    "services/log",
    "services/session",
    "services/storedState",
    "services/storedStates",
    "sync",
    "tracks/background",
    "tracks/recording",
    "tracks/start",
  ];
  const app = Object.assign({}, ...modules.map((name) => jest.requireActual(`@/${name}`)));
  app.rootLog.disable();
  app.provideServices({ files, backgroundLocation: receiver, clock: { now: () => MORNING } });
  app.receiveTrackFixes();
  return app;
}

async function open() {
  const app = wake();
  await app.storedStatesLoaded();
  app.sessionState.account = signedIn("ann");
  stopJobs = app.startTracks();
  await app.resumeRecording();
  await app.loadRecords();
  return app;
}

beforeEach(async () => {
  await mockStorage.clear();
  files = memoryFiles();
  receiver = {
    isOn: false,
    onFixes: (receive) => (receiver.deliver = receive),
    start: async () => void (receiver.isOn = true),
    stop: async () => void (receiver.isOn = false),
  };
});
afterEach(() => stopJobs());

test("fixes that wake a killed app, before its stored stores are read, join the track", async () => {
  await (await open()).startRecording();
  await receiver.deliver([fixAt(0), fixAt(1)]);

  expect(wake().currentUid()).toBeNull();
  await Promise.all([receiver.deliver([fixAt(2)]), receiver.deliver([fixAt(4), fixAt(3)])]);

  const app = await open();
  expect([receiver.isOn, app.recordingState.journal.points.length]).toEqual([true, 5]);
  await app.stopRecording();
  expect(app.readRecords("tracks")).toMatchObject([
    { distanceNm: expect.closeTo(1, 2), endedAt: fixAt(4).time },
  ]);
  expect(receiver.isOn).toBe(false);
});

test("signing out ends the recording, which the next account never sees and its own gets back", async () => {
  const app = await open();
  await app.startRecording();
  await receiver.deliver([fixAt(0), fixAt(1)]);
  app.sessionState.account = signedIn("bob");
  await receiver.deliver([fixAt(2)]);
  await app.loadRecords();
  expect([receiver.isOn, app.recordingState.journal, app.readRecords("tracks")]).toEqual([
    false,
    null,
    [],
  ]);

  const later = await open();
  expect(later.readRecords("tracks")).toMatchObject([{ endedAt: fixAt(1).time }]);
  expect(receiver.isOn).toBe(false);
});

test("a fix on its way to the disk does not bring back a deleted account's files", async () => {
  const app = await open();
  await app.startRecording();
  const delivering = app.recordFixes([fixAt(0)]);
  await Promise.resolve();
  app.sessionState.account = null;
  files.stored.clear();
  await delivering;
  await app.resumeRecording();
  expect([receiver.isOn, files.stored.size]).toEqual([false, 0]);
  expect(app.recordingState).toEqual({ journal: null, trouble: null });
  // Every toast is also announced to screen readers.
  const { AccessibilityInfo } = jest.requireActual("react-native");
  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
});

test("two taps start one track, and one that fails to start or gets no fix leaves nothing", async () => {
  const app = await open();
  await Promise.all([app.startRecording(), app.startRecording()]);
  expect(app.readRecords("tracks")).toHaveLength(1);
  await app.stopRecording();
  receiver.start = () => Promise.reject(new Error("Location services are disabled"));
  await expect(app.startRecording()).rejects.toThrow(/Turn on location/);
  expect([app.readRecords("tracks"), files.stored.size]).toEqual([[], 0]);
});

test.each([
  ["completed", [0, 2, 4, 2, 0]],
  ["charted", [0, 2, 4, 6, 8]],
])("stopping leaves the trip under way %s after a track %j nm out", async (status, miles) => {
  const run = {
    start: MORNING,
    end: MORNING,
    distanceNm: 4,
    worstHour: null,
    crossing: { time: MORNING, tide: null },
  };
  const stop = {
    ...entrance,
    label: "Reef",
    reason: "",
    speciesId: "coho",
    score: 80,
    arrival: MORNING,
    depthM: null,
  };
  const trip = {
    id: randomUUID(),
    userId: "ann",
    status: "charted",
    createdAt: MORNING,
    departure: MORNING,
    speciesIds: ["coho"],
    originPortId: "westport-wa",
    destination: entrance,
    destinationName: null,
    stops: [stop],
    route: [entrance, entrance],
    cruiseKt: 20,
    fuelL: null,
    runOut: run,
    runHome: run,
    turnForHome: { time: MORNING, limit: "sunset", limitTime: MORNING },
    fishingMs: 0,
    betterDeparture: null,
    cautions: [],
  };
  const app = await open();
  await app.adoptRecord("trips", trip);
  await app.startRecording();
  await receiver.deliver(miles.map((nm, index) => fixAt(10 * index, nm)));
  await app.stopRecording();
  expect(app.readRecords("tracks")).toMatchObject([
    { name: expect.stringMatching(/from Westport/), tripId: trip.id },
  ]);
  expect(app.readRecords("trips")).toMatchObject([{ status }]);
});
