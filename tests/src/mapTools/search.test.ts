import { searchPlaces } from "@/mapTools/search";
import { portById } from "@core/chart";

const WESTPORT = portById("westport-wa");
const waypoints = (...names): any =>
  names.map((name) => ({ kind: "waypoints", record: { name, lat: 46, lon: -125 } }));
const search = (text, marks = []) => searchPlaces(text, marks, WESTPORT);
const namesFor = (text, marks?) => search(text, marks).places.map(({ name }) => name);

test.each([
  ["newport", "Newport, OR"],
  ["astoria", "Astoria, OR"],
  ["astoria can", "Astoria Canyon"],
  ["STONEWALL B", "Stonewall Bank"],
  ["stonewal bank", "Stonewall Bank"],
  ["joes", "Joe’s hole"],
  ["46 30 125 03", "46°30.00′N 125°03.00′W"],
  ["46.50000, -125.05000", "46°30.00′N 125°03.00′W"],
  ["Stop 2: the edge: 46°30.00′N 125°03.00′W", "46°30.00′N 125°03.00′W"],
])("%s finds %s first", (text, name) => {
  expect(namesFor(text, waypoints("Joe’s hole"))[0]).toBe(name);
});

test("a whole name is not crowded out by nearer waypoints that contain it", () => {
  const reefs = Array.from({ length: 100 }, (_, index) => `Reef ${200 + index}`);
  expect(namesFor("reef 2", waypoints(...reefs, "Reef 2"))[0]).toBe("Reef 2");
});

test("a position with two readings offers both, and a wrong one says why", () => {
  expect(namesFor("46.10 x 125.30")).toEqual(["46°10.00′N 125°30.00′W", "46°06.00′N 125°18.00′W"]);
  expect(search("46 75N 125 03W")).toEqual({
    places: [],
    refusal: expect.stringMatching(/minutes/i),
  });
});

test.each(["zzzzqq", "???", "(", "x".repeat(2000)])("nonsense finds nothing (%#)", (text) => {
  expect(search(text)).toEqual({ places: [] });
});

test("before anything is typed, it suggests waypoints and the nearest grounds", () => {
  const names = namesFor("", waypoints("Joe’s hole"));
  expect(names).toHaveLength(5);
  expect(names).toEqual(expect.arrayContaining(["Joe’s hole", "Grays Canyon"]));
});
