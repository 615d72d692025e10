import { forgetAccountOnSignOut } from "@/account/sessionEnd";
import { changeUnits, chooseHomePort } from "@/preferences";
import { offerBoat, readBoat, saveBoat, useBoat } from "@/preferences/boat";
import { readMyWater, saveOwnRanges } from "@/preferences/myWater";
import { homePort } from "@/preferences/ports";
import { followSettings } from "@/preferences/settings";
import { provideServices } from "@/services";
import { resetAccountState } from "@/services/accountState";
import { currentUid } from "@/services/session";
import { accountPath, saveValue, storedStatesLoaded } from "@/services/storedState";
import { entitlementState, phoneBoatState, preferencesState } from "@/services/storedStates";
import { syncNow } from "@/sync";
import { startSync } from "@/sync/start";
import { syncRecords } from "@core/api/sync";
import { systemClock } from "@core/time";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, renderHook } from "@testing-library/react-native";
import { memoryFiles } from "@tests/support/memoryFiles";
import { memoryServer } from "@tests/support/memorySync";
import { givePro, signInAs } from "@tests/support/phone";
import { NOW } from "@tests/support/ocean";
import { BOAT } from "@tests/support/planning";
import axios from "axios";

jest.mock("expo-crypto", () => jest.requireActual("node:crypto"));
jest.useFakeTimers();

const DEFAULTS = { units: "imperial", depthUnit: "fathoms", temperatureUnit: "fahrenheit" };
const FASTER = { ...BOAT, cruiseKt: 30 };
const auth = {
  authStateReady: async () => {},
  get currentUser() {
    return { uid: currentUid(), getIdToken: async () => currentUid() };
  },
};

let servers, hasSignal, stops;
/** Runs once, after the server has taken the next sync and before its reply arrives. */
let beforeReply;

axios.defaults.adapter = async ({ url, data, headers }): Promise<any> => {
  let reply: unknown = { name: "blueseam" };
  if (hasSignal && url === syncRecords.path) {
    reply = await servers[String(headers.Authorization).split(" ")[1]].send(JSON.parse(data));
    const interruption = beforeReply;
    beforeReply = null;
    await interruption?.();
  }
  if (!hasSignal) throw new Error("Network Error");
  return { status: 200, data: reply };
};

const settle = () => jest.advanceTimersByTimeAsync(100);
const inAccount = (uid = "ann") => servers[uid].records.get(`settings/${uid}`)?.fields;

async function signIn(uid = "ann") {
  signInAs(uid);
  await settle();
}

/** Changes Ann's settings from another phone. */
async function changeElsewhere(fields) {
  const edits = [{ writer: "tablet", number: 1, fields: { ...DEFAULTS, ...fields } }];
  const change = { kind: "settings", id: "ann", isDeleted: false, edits };
  await servers.ann.send({ changes: [change], cursor: {} });
}

async function regainSignal() {
  hasSignal = true;
  await syncNow();
  await settle();
}

beforeEach(async () => {
  provideServices({ auth, files: memoryFiles(), clock: systemClock } as any);
  await storedStatesLoaded();
  await AsyncStorage.clear();
  resetAccountState();
  const serverOf = (uid) => memoryServer(undefined, undefined, uid);
  servers = { ann: serverOf("ann"), bob: serverOf("bob") };
  hasSignal = true;
  stops = [forgetAccountOnSignOut(), followSettings(), startSync()];
});

afterEach(async () => {
  await signIn(null);
  stops.forEach((stop) => stop());
});

test("My water is saved with no signal, outlasts Pro unused, and stays with its account", async () => {
  const ranges = { temperature: { low: 15, high: 17 } };
  jest.setSystemTime(NOW);
  await signIn();
  givePro();
  hasSignal = false;
  await saveOwnRanges("albacore", ranges);
  await saveOwnRanges("coho", ranges);
  await saveOwnRanges("coho", { temperature: undefined });
  expect(readMyWater()).toEqual({ albacore: ranges });

  entitlementState.entitlement = null;
  await regainSignal();
  expect(readMyWater()).toBeUndefined();
  expect(inAccount().myWater).toEqual({ albacore: ranges });

  for (const [uid, myWater] of [
    ["bob", undefined],
    ["ann", { albacore: ranges }],
  ] as const) {
    await signIn(null);
    await signIn(uid);
    givePro();
    expect(readMyWater()).toEqual(myWater);
  }
});

describe("signing in", () => {
  beforeEach(() => {
    changeUnits({ depth: "feet" });
    chooseHomePort("ilwaco-wa");
    return saveBoat(FASTER);
  });

  test("carries a guest's units, home port and boat into a new account", async () => {
    expect([preferencesState.units.depth, homePort().id]).toEqual(["feet", "ilwaco-wa"]);
    await signIn();
    expect(inAccount()).toMatchObject({ depthUnit: "feet", homePortId: "ilwaco-wa", boat: FASTER });
  });

  test("replaces them with an existing account's, and brings its boat", async () => {
    const own = { depthUnit: "meters", homePortId: "newport-or", boat: BOAT };
    await changeElsewhere(own);
    await signIn();
    expect([preferencesState.units.depth, homePort().id, readBoat()]).toEqual(Object.values(own));
    expect(inAccount()).toMatchObject(own);
  });

  test("gives the home port and the boat to an account that has neither", async () => {
    await changeElsewhere({ depthUnit: "meters" });
    await signIn();
    expect(inAccount()).toMatchObject({
      depthUnit: "meters",
      homePortId: "ilwaco-wa",
      boat: FASTER,
    });
    expect(phoneBoatState.boat).toBeNull();
  });

  test("keeps the phone's unit where only a newer app knows the account's", async () => {
    phoneBoatState.boat = null;
    await changeElsewhere({ units: "metric" });
    const newer = { depthUnit: "leagues", boat: { hulls: 2 } };
    Object.assign(inAccount(), newer);
    await signIn();
    expect(preferencesState.units).toMatchObject({ system: "metric", depth: "feet" });
    expect(readBoat()).toBeNull();
    expect(inAccount()).toMatchObject(newer);
  });
});

describe("the depth unit", () => {
  function depthUnitAt(portId) {
    chooseHomePort(portId);
    return preferencesState.units.depth;
  }

  test("follows the home port's region until the user chooses one", async () => {
    await signIn();
    expect(["venice-la", "sitka-ak"].map(depthUnitAt)).toEqual(["feet", "fathoms"]);
    changeUnits({ depth: "fathoms" });
    expect(depthUnitAt("venice-la")).toBe("fathoms");
  });

  test("stays for someone who had a home port in the first release", () => {
    preferencesState.homePortId = "venice-la";
    expect(depthUnitAt("destin-fl")).toBe("fathoms");
  });
});

describe("answers given on a new phone that lost the signal as it signed in", () => {
  async function answerOffline() {
    hasSignal = false;
    await signIn();
    await offerBoat(FASTER);
    chooseHomePort("venice-la");
    await settle();
    expect([homePort().id, readBoat()]).toEqual(["venice-la", FASTER]);
    await regainSignal();
  }

  test("give way to the account's own", async () => {
    const own = { depthUnit: "meters", homePortId: "sitka-ak", boat: BOAT };
    await changeElsewhere(own);
    await answerOffline();
    expect(inAccount()).toMatchObject(own);
    expect([homePort().id, readBoat()]).toEqual(["sitka-ak", BOAT]);
  });

  test("fill an account that has none", async () => {
    await answerOffline();
    await regainSignal();
    expect(inAccount()).toMatchObject({ homePortId: "venice-la", boat: FASTER });
  });
});

test("a change and a boat entered while a call is under way survive its reply", async () => {
  await changeElsewhere({ temperatureUnit: "celsius", boat: BOAT });
  beforeReply = () => {
    changeUnits({ depth: "feet" });
    return saveBoat(FASTER);
  };
  await signIn();
  expect(preferencesState.units).toMatchObject({ depth: "feet", temperature: "celsius" });
  expect(readBoat()).toEqual(FASTER);
  expect(inAccount()).toMatchObject({
    depthUnit: "feet",
    temperatureUnit: "celsius",
    boat: FASTER,
  });
});

test("a change that is taken back after its reply was lost is sent too", async () => {
  await signIn();
  beforeReply = () => (hasSignal = false);
  changeUnits({ depth: "feet" });
  await settle();
  expect(inAccount().depthUnit).toBe("feet");
  changeUnits({ depth: "fathoms" });
  await settle();
  await regainSignal();
  expect([inAccount().depthUnit, preferencesState.units.depth]).toEqual(["fathoms", "fathoms"]);
});

test("one account's late reply does not reach the next account", async () => {
  await changeElsewhere({ depthUnit: "meters" });
  beforeReply = () => signInAs("bob");
  await signIn();
  expect([inAccount("bob").depthUnit, preferencesState.units.depth]).toEqual([
    "fathoms",
    "fathoms",
  ]);
});

test("a boat entered with no signal waits for its own account, and reaches no other", async () => {
  await signIn();
  hasSignal = false;
  await saveBoat(BOAT);
  await settle();
  const { result, unmount } = renderHook(useBoat);
  expect(result.current).toEqual(BOAT);

  hasSignal = true;
  await act(() => signIn("bob"));
  expect([result.current, inAccount("bob").boat]).toEqual([null, undefined]);
  await act(() => signIn());
  expect([result.current, inAccount().boat]).toEqual([BOAT, BOAT]);
  unmount();
});

describe("a phone updated from the first release", () => {
  const KEYS = ["agreed-settings", accountPath("ann", "boat"), accountPath("ann", "boat-is-sent")];

  /** Opens with no signal, in feet and with a boat. Another phone has since changed the account. */
  async function update({ isSent }) {
    await changeElsewhere({ depthUnit: "meters", temperatureUnit: "celsius", boat: FASTER });
    preferencesState.units.depth = "feet";
    const settings = { ...DEFAULTS, depthUnit: isSent ? "feet" : "fathoms", homePortId: null };
    const values = [{ uid: "ann", settings }, BOAT, isSent];
    for (const [index, key] of KEYS.entries()) await saveValue(key, values[index]);
    hasSignal = false;
    await signIn();
  }

  test.each([
    ["sends what it had not sent", false, "feet", BOAT],
    ["undoes nothing with what it had sent", true, "meters", FASTER],
  ])("opens whole with no signal, and %s", async (_, isSent, depth, boat) => {
    await update({ isSent });
    expect([preferencesState.units.depth, readBoat()]).toEqual(["feet", BOAT]);
    expect((await AsyncStorage.getAllKeys()).filter((key) => KEYS.includes(key))).toEqual([]);

    await regainSignal();
    expect(preferencesState.units).toMatchObject({ depth, temperature: "celsius" });
    expect(readBoat()).toEqual(boat);
    expect(inAccount()).toMatchObject({ depthUnit: depth, temperatureUnit: "celsius", boat });
  });
});

test("an account's depth unit outlasts a change of port, though the guest's region gave the same", async () => {
  await changeElsewhere({ depthUnit: "feet" });
  chooseHomePort("venice-la");
  await signIn();
  chooseHomePort("westport-wa");
  await settle();
  expect([preferencesState.units.depth, inAccount().depthUnit]).toEqual(["feet", "feet"]);
});
