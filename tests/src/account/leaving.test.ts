import { deleteMyAccount, followDeletions } from "@/account/deletion";
import { forgetAccountOnSignOut } from "@/account/sessionEnd";
import { lastView, setViewport } from "@/map/camera";
import { rememberPort } from "@/preferences/ports";
import { selectPoint, useSelectedPoint } from "@/scoring/selectedPoint";
import { provideServices } from "@/services";
import { accountState } from "@/services/accountState";
import { OfflineError } from "@/services/connection";
import { SCRATCH_FOLDER } from "@/services/files";
import { queryClient } from "@/services/queries";
import { currentUid, followSession, signOut } from "@/services/session";
import { accountPath, storedStatesLoaded } from "@/services/storedState";
import { preferencesState, sessionState } from "@/services/storedStates";
import { checkDeletion, deleteAccount } from "@core/api/account";
import { ping } from "@core/api/ping";
import { systemClock } from "@core/time";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { renderHook, waitFor } from "@testing-library/react-native";
import { memoryFiles } from "@tests/support/memoryFiles";
import { signInAs } from "@tests/support/phone";
import axios from "axios";
import { onAuthStateChanged } from "firebase/auth";

jest.mock("firebase/auth", () => ({ onAuthStateChanged: jest.fn() }));
jest.useFakeTimers();

const auth = {
  signOut: jest.fn(),
  authStateReady: async () => {},
  currentUser: { uid: "ann", getIdToken: async () => "token" },
};
const files = memoryFiles();
// One uid begins with the other, as a careless prefix would miss.
const [ANNS, ANNAS] = ["ann", "anna"].map((uid) => accountPath(uid, "catches/1"));

const granted = (data) => ({ status: 200, data });
const refused = (status, code) => ({ status, data: { error: { code, message: code } } });

/** The server's reply at each path. A call to any other path is lost. */
let replies;
axios.defaults.adapter = async ({ url }) => replies[url] ?? Promise.reject(new Error("No reply"));

async function onPhone() {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith("accounts/"));
  return { keys: keys.sort(), files: [...files.stored.keys()].sort() };
}

let stop;
beforeEach(async () => {
  provideServices({ auth, files, clock: systemClock } as any);
  await storedStatesLoaded();
  replies = { [ping.path]: granted({ name: "blueseam" }) };
  auth.signOut.mockReset().mockResolvedValue(undefined);
  Object.assign(sessionState, { account: { uid: "ann", email: null }, isSigningOut: false });
  for (const path of [ANNS, ANNAS]) {
    await AsyncStorage.setItem(path, "{}");
    await files.write(path, new Uint8Array(1));
  }
  stop = forgetAccountOnSignOut();
});
afterEach(() => stop());

test("signing out holds while Firebase still reports the user, and is asked for again at the next launch", () => {
  auth.signOut.mockReturnValue(new Promise(() => {}));
  signOut();
  followSession();
  (jest.mocked(onAuthStateChanged).mock.lastCall[1] as any)({ uid: "ann", email: null });
  expect(currentUid()).toBeNull();
  expect(auth.signOut).toHaveBeenCalledTimes(2);
});

describe("what an account saw and chose", () => {
  const bounds = { south: 44.123, west: -125.5, north: 45, east: -124.5 };

  test.each([null, "bob"])(
    "is gone from memory and storage once %s has the phone",
    async (next) => {
      preferencesState.homePortId = "newport-or";
      rememberPort("ilwaco-wa");
      setViewport({ bounds, width: 390, height: 780 });
      selectPoint({ lat: 44.5, lon: -125 });
      queryClient.setQueryData(["point-samples", bounds], {});
      await files.write(`${SCRATCH_FOLDER}/shared/spots.gpx`, new Uint8Array(1));
      const stored = async () =>
        String(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
      await waitFor(async () => expect(await stored()).toContain("44.123"));

      signInAs(next);
      expect(renderHook(useSelectedPoint).result.current).toBeNull();
      expect(lastView()).toBeNull();
      expect(queryClient.getQueriesData({})).toEqual([]);
      await waitFor(async () => expect(await stored()).not.toMatch(/44\.123|newport|ilwaco/));
      expect(await onPhone()).toEqual({ keys: [ANNS, ANNAS], files: [ANNS, ANNAS] });
    },
  );

  test("includes fields that a store gained later", () => {
    const store = accountState<Record<string, string>>(() => ({}));
    store.area = "44.1,-125.5";
    signOut();
    expect(store).toEqual({});
  });

  test("as a guest is still there after signing in", () => {
    signOut();
    setViewport({ bounds, width: 390, height: 780 });
    signInAs("bob");
    expect(lastView()).toEqual(bounds);
  });
});

describe("deleting", () => {
  test.each([
    ["is granted", granted({})],
    ["is lost", undefined],
    ["reports a step that the server will repeat", refused(500, "internal")],
    ["is refused because an earlier try worked", refused(401, "sign-in-required")],
  ])("erases the account, and nobody else's, when the reply %s", async (_, reply) => {
    replies[deleteAccount.path] = reply;
    replies[checkDeletion.path] = granted({ isDeleted: true });
    await deleteMyAccount("ann");
    expect(currentUid()).toBeNull();
    expect(await onPhone()).toEqual({ keys: [ANNAS], files: [ANNAS] });
  });

  test("does not take an ended sign-in for a deleted account", async () => {
    replies[deleteAccount.path] = refused(401, "sign-in-required");
    replies[checkDeletion.path] = granted({ isDeleted: false });
    await expect(deleteMyAccount("ann")).rejects.toThrow("sign-in-required");
    expect(await onPhone()).toEqual({ keys: [ANNS, ANNAS], files: [ANNS, ANNAS] });
  });

  test("is finished when the session ends later", async () => {
    replies[checkDeletion.path] = granted({ isDeleted: true });
    const stopFollowing = followDeletions();
    signOut();
    await waitFor(async () => expect(await onPhone()).toEqual({ keys: [ANNAS], files: [ANNAS] }));
    stopFollowing();
  });

  test("with no signal changes nothing", async () => {
    replies = {};
    await expect(deleteMyAccount("ann")).rejects.toThrow(OfflineError);
    expect(currentUid()).toBe("ann");
    expect(await onPhone()).toEqual({ keys: [ANNS, ANNAS], files: [ANNS, ANNAS] });
  });
});
