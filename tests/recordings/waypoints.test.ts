import { readMarks, writeGpx } from "@core/exchange";
import { planImport, saveImport } from "@core/saved";
import { freshDevice, holdingsOf, NO_CHOICES } from "@tests/support/importing";
import { launchOn, MORNING } from "@tests/support/memorySync";
import { recording } from "@tests/support/recordings";
import { readFileSync } from "node:fs";

const read = (name) => readMarks(name, readFileSync(recording(`waypoints/${name}`), "utf8"));

// Waypoints; routes and their points; tracks, their segments and their points.
test.each([
  ["garmin-basecamp.gpx", [2, 1, 2, 1, 1, 2]],
  ["navionics-route.gpx", [0, 1, 24, 0, 0, 0]],
  ["lowrance-converted.gpx", [69, 0, 0, 2, 9, 3258]],
  ["opencpn.gpx", [0, 1, 16, 0, 0, 0]],
  ["bom-no-encoding.gpx", [1, 0, 0, 0, 0, 0]],
  ["google-earth-route.kml", [0, 1, 2, 0, 0, 0]],
  ["humminbird-converted.csv", [24, 0, 0, 0, 0, 0]],
  ["coordinate-spellings.csv", [19, 0, 0, 0, 0, 0]],
])("%s is read whole, and imports once", async (name, counts) => {
  const marks = await read(name);
  const { waypoints, routes, tracks } = marks;
  const segments = tracks.flatMap((track) => track.segments);
  const parts = [
    waypoints,
    routes,
    routes.flatMap(({ points }) => points),
    tracks,
    segments,
    segments.flat(),
  ];
  expect(parts.map(({ length }) => length)).toEqual(counts);

  const app = launchOn(freshDevice());
  const plan = async (file) => planImport(file, await holdingsOf(app), NO_CHOICES, MORNING);
  await saveImport(await plan(marks), "red", app, async () => {});
  // Garmin's route runs through its two waypoints, and the other routes come with none.
  expect([app.list("waypoints").length, app.list("tracks").length]).toEqual([
    counts[0] || counts[2],
    counts[3],
  ]);
  for (const again of [marks, await readMarks("export.gpx", writeGpx(marks))]) {
    expect(await plan(again)).toMatchObject({ waypoints: [], tracks: [] });
  }
});

test("names stay as they were written", async () => {
  expect(
    (await read("lowrance-converted.gpx")).waypoints.filter(({ name }) => name === "012"),
  ).toHaveLength(2);
  expect((await read("bom-no-encoding.gpx")).waypoints[0].name).toBe("bom noencoding ő");
});

test("every spelling of a position is the same place", async () => {
  for (const { lat, lon } of (await read("coordinate-spellings.csv")).waypoints) {
    expect([lat, lon]).toEqual([expect.closeTo(-1.234, 9), expect.closeTo(-5.678, 9)]);
  }
});

test("RayTech's export is refused by name", async () => {
  await expect(read("raymarine-raytech.csv")).rejects.toThrow(/RayTech.*GPX/);
});
