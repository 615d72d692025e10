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

test.each([
  ["san-diego-ca", "the 43", "43 Fathom Spot"],
  ["san-diego-ca", "302", "302 Bank"],
  ["san-diego-ca", "302 spot", "302 Bank"],
  ["san-diego-ca", "9mile", "9 Mile Bank"],
  ["san-diego-ca", "nine mile", "9 Mile Bank"],
  ["san-diego-ca", "san quintín", "San Quintín, BCN"],
  ["montauk-ny", "Hudson canyon", "Hudson Canyon"],
  ["montauk-ny", "the hudson", "Hudson Canyon"],
  ["montauk-ny", "poormans", "Poor Man's Canyon"],
  ["montauk-ny", "freeport", "Freeport, NY"],
  ["venice-la", "freeport", "Freeport, TX"],
  ["venice-la", "freeport, ny", "Freeport, NY"],
  ["venice-la", "midnight lump", "Midnight Lump"],
  ["venice-la", "midnite lump", "Midnight Lump"],
  ["venice-la", "canyon", "Mississippi Canyon"],
  ["hatteras-nc", "the point", "The Point"],
  ["hatteras-nc", "charleston", "Charleston, SC"],
  ["hatteras-nc", "rock pile", "Hatteras Rock Pile"],
  ["hatteras-nc", "the rockpile", "Hatteras Rock Pile"],
  ["dana-point-ca", "newport", "Newport Beach, CA"],
  ["westport-wa", "charleston", "Charleston, OR"],
  ["westport-wa", "kona", "Kailua-Kona, HI"],
])("from %s, %s finds %s first", (portId, text, name) => {
  expect(searchPlaces(text, [], portById(portId)).places[0].name).toBe(name);
});

test("another number is another bank, and a position is no bank", () => {
  expect(namesFor("303 bank")).toEqual([]);
  expect(namesFor("43 30 125 03")).toEqual(["43°30.00′N 125°03.00′W"]);
});

test("a position that a model placed is called approximate, and a published one is not", () => {
  expect(["the 302", "grays canyon"].map((text) => search(text).places[0])).toMatchObject([
    { description: "Bank, approximate", isModelLabelled: true },
    { description: "Canyon", isModelLabelled: undefined },
  ]);
});
