import { deleteMyAccount } from "@/account/deletion";
import { forgetQueriesOnSignOut } from "@/account/sessionEnd";
import { provideServices } from "@/services";
import { callApi } from "@/services/api";
import { OfflineError } from "@/services/connection";
import { queryClient } from "@/services/queries";
import { accountPath, savedStatesLoaded } from "@/services/savedState";
import { currentUid, followSession, sessionState, signOut } from "@/services/session";
import { ApiError } from "@core/api/errors";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { memoryFiles } from "@tests/support/memoryFiles";
import { onAuthStateChanged } from "firebase/auth";

jest.mock("@/services/api");
jest.mock("firebase/auth", () => ({ onAuthStateChanged: jest.fn() }));

const auth = { signOut: jest.fn() };
const files = memoryFiles();
const server = jest.mocked(callApi);
const ENDED = new ApiError("sign-in-required", "Your sign-in has ended. Sign in again.");
// One uid begins with the other, as a careless prefix would miss.
const [ANNS, ANNAS] = ["ann", "anna"].map((uid) => accountPath(uid, "catches/1"));

async function onPhone() {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith("accounts/"));
  return { keys: keys.sort(), files: [...files.stored.keys()].sort() };
}

beforeEach(async () => {
  provideServices({ auth, files } as any);
  await savedStatesLoaded();
  auth.signOut.mockReset().mockResolvedValue(undefined);
  Object.assign(sessionState, { account: { uid: "ann", email: null }, isSigningOut: false });
  for (const path of [ANNS, ANNAS]) {
    await AsyncStorage.setItem(path, "{}");
    await files.write(path, new Uint8Array(1));
  }
});

describe("signing out", () => {
  test("holds while Firebase still reports the user, and is asked for again at the next launch", () => {
    auth.signOut.mockReturnValue(new Promise(() => {}));
    signOut();
    followSession();
    (jest.mocked(onAuthStateChanged).mock.lastCall[1] as any)({ uid: "ann", email: null });
    expect(currentUid()).toBeNull();
    expect(auth.signOut).toHaveBeenCalledTimes(2);
  });

  test("drops the account's queries and keeps the rest", () => {
    const stop = forgetQueriesOnSignOut();
    queryClient.setQueryData(["boat", "ann"], {});
    queryClient.setQueryData(["tides", "westport-wa"], {});
    signOut();
    expect(queryClient.getQueriesData({})).toEqual([[["tides", "westport-wa"], {}]]);
    stop();
    queryClient.clear();
  });
});

describe("deleting", () => {
  test("erases the account's keys and files, and nobody else's", async () => {
    server.mockResolvedValueOnce({});
    await deleteMyAccount("ann");
    expect(currentUid()).toBeNull();
    expect(await onPhone()).toEqual({ keys: [ANNAS], files: [ANNAS] });
  });

  test("with no signal changes nothing", async () => {
    server.mockRejectedValueOnce(new OfflineError());
    await expect(deleteMyAccount("ann")).rejects.toThrow(OfflineError);
    expect(currentUid()).toBe("ann");
    expect(await onPhone()).toEqual({ keys: [ANNS, ANNAS], files: [ANNS, ANNAS] });
  });

  test("does not take an ended sign-in for a deleted account", async () => {
    server.mockRejectedValueOnce(ENDED).mockResolvedValueOnce({ isDeleted: false });
    await expect(deleteMyAccount("ann")).rejects.toBe(ENDED);
    expect(await onPhone()).toEqual({ keys: [ANNS, ANNAS], files: [ANNS, ANNAS] });
  });
});
