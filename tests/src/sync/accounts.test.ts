import { saveSettings } from "@/preferences/settings";
import {
  createRecord,
  loadRecords,
  readRecords,
  syncNow,
  useAwaitsFirstSync,
  useRecords,
  useUnsyncedCount,
} from "@/sync";
import { syncRecords } from "@core/api/sync";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, renderHook } from "@testing-library/react-native";
import { catchOf, UID } from "@tests/support/memorySync";
import { newPhone, signInAs } from "@tests/support/phone";
import { server } from "@tests/support/phone/network";

test("sign-out keeps an account's unsynced records, and the next account sees and sends none", async () => {
  const { uid } = newPhone();
  await createRecord("catches", catchOf());
  const { result, unmount } = renderHook(() => [useRecords("catches").length, useUnsyncedCount()]);
  expect(result.current).toEqual([1, 1]);

  await act(async () => {
    signInAs("deckhand");
    await syncNow();
  });
  expect([result.current, server.records.size]).toEqual([[0, 0], 0]);

  await act(async () => {
    signInAs(uid);
    await loadRecords();
  });
  expect(result.current).toEqual([1, 1]);
  await act(syncNow);
  expect(result.current).toEqual([1, 0]);
  unmount();
});

test("a reply that arrives after its account was erased writes nothing", async () => {
  const { uid } = newPhone();
  await createRecord("catches", catchOf());
  server.handlers[syncRecords.path] = async (request) => {
    signInAs(null);
    await AsyncStorage.clear();
    return server.send(request);
  };
  await syncNow();
  expect((await AsyncStorage.getAllKeys()).filter((key) => key.includes(uid))).toEqual([]);
  expect(readRecords("catches")).toEqual([]);
});

test("an account awaits its first sync until the server has answered, and a guest never does", async () => {
  newPhone();
  signInAs(UID);
  server.hasSignal = false;
  const { result, unmount } = renderHook(useAwaitsFirstSync);
  await act(() => saveSettings({}).then(syncNow));
  expect(result.current).toBe(true);

  server.hasSignal = true;
  await act(syncNow);
  await act(() => saveSettings({ depthUnit: "meters" }));
  expect(result.current).toBe(false);
  await act(async () => signInAs(null));
  expect(result.current).toBe(false);
  unmount();
});

test("a guest cannot save", async () => {
  signInAs(null);
  await expect(createRecord("catches", catchOf())).rejects.toThrow("Sign in");
});
