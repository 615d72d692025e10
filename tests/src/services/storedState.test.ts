import { saveValue, storedState, storedStatesLoaded } from "@/services/storedState";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { z } from "zod";

const schema = z.object({ port: z.string().default("none"), trips: z.int().default(0) });
const settle = () => storedStatesLoaded().then(() => new Promise((resolve) => setTimeout(resolve)));
const storedValue = async (key) => JSON.parse(await AsyncStorage.getItem(key)).value;

test("a change made while loading is kept, with every other saved field", async () => {
  await saveValue("early", { port: "Westport", trips: 3 });
  const state = storedState("early", schema);
  state.port = "Newport";
  await settle();
  expect(await storedValue("early")).toEqual({ port: "Newport", trips: 3 });
});

test("unreadable text is set aside before anything replaces it", async () => {
  await AsyncStorage.setItem("torn", '{"formatVersion":1,"val');
  const state = storedState("torn", schema);
  await settle();
  state.trips = 1;
  await settle();
  expect(await AsyncStorage.getItem("torn.unreadable")).toBe('{"formatVersion":1,"val');
  expect(await storedValue("torn")).toEqual({ port: "none", trips: 1 });
});

test("a failed read is never followed by a write", async () => {
  await saveValue("locked", { port: "Ilwaco", trips: 9 });
  jest.mocked(AsyncStorage.getItem).mockRejectedValueOnce(new Error("database is locked"));
  const state = storedState("locked", schema);
  await settle();
  state.trips = 1;
  await settle();
  expect(await storedValue("locked")).toEqual({ port: "Ilwaco", trips: 9 });
});
