import { followUser } from "@/account/userSync";
import { changeUnits } from "@/preferences";
import { loadBoat, saveBoat } from "@/preferences/boat";
import { callApi } from "@/services/api";
import { OfflineError } from "@/services/connection";
import { queryClient } from "@/services/queries";
import { storedStatesLoaded } from "@/services/storedState";
import { preferencesState, sessionState } from "@/services/storedStates";
import { DEFAULT_UNITS } from "@core/format/units";
import { BOAT } from "@tests/support/planning";

jest.mock("@/services/api");
jest.mock("firebase/auth", () => ({}));

const settle = () => new Promise((resolve) => setTimeout(resolve));
const signIn = (uid) => void (sessionState.account = { uid, email: null });

let calls, stop;

/** Answers the oldest open call with its own settings, and whatever else the account holds. */
async function answer(held = {}) {
  await settle();
  const { input, resolve } = calls.shift();
  resolve({ user: { id: "any", ...input.settings, boat: input.boat, ...held } });
  await settle();
  return input;
}

beforeEach(async () => {
  await storedStatesLoaded();
  calls = [];
  jest
    .mocked(callApi)
    .mockImplementation(
      (_endpoint, input) =>
        new Promise((resolve, reject) => calls.push({ input, resolve, reject })),
    );
  changeUnits(DEFAULT_UNITS);
  sessionState.account = null;
  stop = followUser();
});

afterEach(async () => {
  stop();
  while (calls.length > 0) await answer();
  queryClient.clear();
});

test("an account's settings replace what a guest had chosen, and are not sent back", async () => {
  changeUnits({ depth: "feet" });
  await settle();
  signIn("ann");
  expect((await answer({ depthUnit: "meters" })).changed).toEqual([]);
  expect(preferencesState.units.depth).toBe("meters");
  expect(calls).toEqual([]);
});

test("a change made while a call is under way survives its reply", async () => {
  signIn("ann");
  await settle();
  changeUnits({ depth: "feet" });
  await answer({ temperatureUnit: "celsius" });
  expect(preferencesState.units).toMatchObject({ depth: "feet", temperature: "celsius" });
  expect((await answer()).changed).toEqual(["depthUnit"]);
});

test("a change that is taken back after its reply was lost is sent too", async () => {
  await settle();
  signIn("ann");
  await answer();
  changeUnits({ depth: "feet" });
  await settle();
  calls.shift().reject(new OfflineError());
  changeUnits({ depth: "fathoms" });
  expect(await answer()).toMatchObject({
    changed: ["depthUnit"],
    settings: { depthUnit: "fathoms" },
  });
});

test("one account's late reply does not reach the next account", async () => {
  signIn("ann");
  await settle();
  signIn("bob");
  await answer({ depthUnit: "meters" });
  expect(await answer()).toMatchObject({ changed: [], settings: { depthUnit: "fathoms" } });
});

test("a new phone takes the account's boat, unless one is entered during the call", async () => {
  signIn("cat");
  await answer({ boat: BOAT });
  expect(await loadBoat()).toEqual(BOAT);

  changeUnits({ depth: "feet" });
  await settle();
  const faster = { ...BOAT, cruiseKt: 30 };
  await saveBoat("cat", faster);
  expect((await answer({ boat: BOAT })).boat).toBeNull();
  expect(await loadBoat()).toEqual(faster);
  expect((await answer()).boat).toEqual(faster);
});

test("a boat entered with no signal waits for its own account, and reaches no other", async () => {
  signIn("dan");
  await answer();
  await saveBoat("dan", BOAT);
  await settle();
  calls.shift().reject(new OfflineError());

  signIn("eve");
  expect((await answer()).boat).toBeNull();
  expect(await loadBoat()).toBeNull();
  signIn("dan");
  expect((await answer()).boat).toEqual(BOAT);
});
