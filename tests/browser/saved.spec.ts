import { readMarks } from "@core/exchange";
import { toScreen } from "@core/geo/viewport";
import { CLEAR_WATER } from "@dev/ocean/landmarks";
import { truncateSync, writeFileSync } from "node:fs";
import { ASHORE, choose, drawn, expectInView, exported, field, pickFile, row } from "./controls";
import { expect, test } from "./fixtures";

const GROUNDS = { south: 46.2, west: -125.4, north: 47, east: -124.5 };
const near = ({ lat, lon }) => ({ lat: expect.closeTo(lat, 1), lon: expect.closeTo(lon, 1) });

test("a guest's waypoint is saved after signing in, and deleting it keeps its catch", async ({
  phone,
}) => {
  await phone.open();
  await phone.tab("Saved");
  await expect(phone.text("Sign in to keep your waypoints")).toBeVisible();
  await phone.tab("Map");
  await phone.show(GROUNDS);
  await phone.longPress(CLEAR_WATER);
  await phone.button("Save waypoint").click();
  await expect(phone.text(/^Sign in to save a waypoint/)).toBeVisible();
  await phone.signIn("free");
  await expect(field(phone, "Name")).toHaveValue("Waypoint 1");
  await phone.button("Save").click();

  await phone.show(GROUNDS);
  await phone.button("Waypoint: Waypoint 1").click();
  const [{ lat, lon }] = (await readMarks("a.gpx", await exported(phone, "Export as GPX")))
    .waypoints;
  expect({ lat, lon }).toEqual(near(CLEAR_WATER));
  await phone.hook("moveBoat", { lat, lon });
  await field(phone, "Name").fill("Rockpile");
  await choose(phone, "green");
  await phone.button("Save").click();
  await phone.button("Log catch").click();

  await phone.tab("Saved");
  await row(phone, "Rockpile", "Synced").click();
  await expect(phone.page.getByRole("radio", { name: "green" })).toBeChecked();
  const { waypoints } = await readMarks("a.gpx", await exported(phone, "Export as GPX"));
  expect(waypoints).toMatchObject([{ name: "Rockpile", lat, lon }]);
  await expect(phone.text("1 catch here")).toBeVisible();
  await phone.button("Delete").click();
  await phone.button("Delete waypoint").click();
  await expect(phone.text("No waypoints yet")).toBeVisible();
  await phone.tab("Logbook");
  await expect(row(phone, "Albacore")).toBeVisible();
});

test("a waypoint is typed in with no signal, and a doubtful position is questioned", async ({
  phone,
}) => {
  await phone.open({ as: "free", path: "/saved" });
  await phone.setSignal("off");
  await phone.button("Add waypoint").click();
  await field(phone, "Position").fill("46 54.3N");
  await phone.button("Save").click();
  await expect(phone.text(/half a position/)).toBeVisible();
  await phone.button("Close").click();
  await phone.button("Keep editing").click();
  await field(phone, "Position").fill("46.10 x 125.30");
  await phone.page.getByRole("radio", { name: /As degrees and minutes/ }).click();
  await expect(field(phone, "Position")).toHaveValue("46°10.00′N 125°30.00′W");
  await field(phone, "Position").fill("46,905 124,753");
  await expect(phone.text(/46°54.30′N 124°45.18′W\s+\d+ nm/)).toBeVisible();
  await phone.button("Save").click();

  await expect(row(phone, "Waypoint 1", "Local")).toContainText("46°54.30′N 124°45.18′W");
  await row(phone, "Waypoint 1").click();
  await phone.button("Show on map").click();
  await phone.button("Waypoint: Waypoint 1").click();
  await phone.button("FishScore here").click();
  await expect(phone.panel("Point")).toContainText("46°54.30′N 124°45.18′W");
});

test("a zone is drawn, named, reshaped and deleted", async ({ phone }) => {
  const [nw, ne, se, sw] = [
    [46.9, -125.2],
    [46.9, -124.8],
    [46.6, -124.8],
    [46.6, -125.2],
  ].map(([lat, lon]) => ({ lat, lon }));
  const expectOutlines = (...outlines) =>
    expect
      .poll(async () => (await drawn(phone, "polygons", "zones")).map(({ points }) => points))
      .toEqual(outlines.map((corners) => corners.map(near)));

  await phone.open({ as: "free", path: "/saved", saved: ASHORE });
  await choose(phone, "Zones");
  await phone.button("Draw a zone").click();
  await phone.show(GROUNDS);
  await expect(phone.button("Save zone")).toBeDisabled();
  for (const corner of [nw, ne, sw, se]) await phone.tapMap(corner);
  await expect(phone.text("The outline crosses itself")).toBeVisible();
  await phone.button("Undo").click();
  await expectOutlines([nw, ne, sw]);

  await phone.button("Close").click();
  await phone.button("Keep drawing").click();
  await phone.longPress(se);
  await phone.panel("Point").getByRole("button", { name: "Close" }).click();
  await phone.button("Save zone").click();
  await field(phone, "Name").fill("The Pen");
  await phone.button("Save").click();
  await phone.show(GROUNDS);
  await expect(phone.page.getByRole("img", { name: "The Pen" })).toBeVisible();

  await phone.tapMap({ lat: 46.85, lon: -125.1 });
  await phone.button("Edit outline").click();
  const onWestSide = { lat: 46.75, lon: -125.23 };
  await phone.tapMap(onWestSide);
  await expectOutlines([nw, ne, sw, onWestSide]);
  const { x, y } = toScreen(await phone.hook("viewport"), se);
  await phone.button("Corner 3").hover();
  await phone.page.mouse.down();
  await phone.page.mouse.move(x, y, { steps: 4 });
  await phone.page.mouse.up();
  await phone.button("Corner 1").click();
  await phone.button("Save zone").click();
  await expect(phone.text("Zone saved")).toBeVisible();
  await phone.restart();
  await expectOutlines([ne, se, onWestSide]);

  await phone.tab("Saved");
  await choose(phone, "Zones");
  await row(phone, "The Pen").click();
  await phone.button("Delete").click();
  await phone.button("Delete zone").click();
  await expectOutlines();
});

test("files import once after a preview, bad ones are refused, and the export adds nothing", async ({
  phone,
}, testInfo) => {
  const reefs = Array.from(
    { length: 1200 },
    (_, n) => `Reef ${n};46,${1000 + 7 * n};-124,${9000 - 37 * (n % 100)}`,
  );
  const sheet = ["\uFEFFDad’s numbers", "", "NAME;LAT;LONG", ...reefs].join("\r\n");
  const earth = `<kml><Document>
    <Placemark><name>Pen &amp; reef</name><Polygon><outerBoundaryIs><LinearRing>
      <coordinates>-125,46 -125,46.1 -124.9,46 -125,46</coordinates>
    </LinearRing></outerBoundaryIs></Polygon></Placemark>
    <Placemark><name>Troll</name><LineString><coordinates>-125,46.2 -125,46.3</coordinates></LineString></Placemark>
  </Document></kml>`;
  const huge = testInfo.outputPath("huge.gpx");
  writeFileSync(huge, "");
  truncateSync(huge, 50_000_001);

  await phone.open({ as: "free", path: "/saved" });
  await phone.setSignal("off");
  await phone.button("Import from a file").click();
  await pickFile(phone, huge);
  await expect(phone.text(/over the limit of 50 MB/)).toBeVisible();
  await pickFile(phone, "marks.csv", "Name,Lat,Lon\nReef,46 61.2N,124 10W");
  await expect(phone.text(/Row 2.*61\.2 minutes/)).toBeVisible();
  await pickFile(phone, "marks.csv", sheet);
  await expect(phone.text("46°06.00′N 124°54.00′W")).toBeVisible();
  await phone.button("Import 1,200 marks").click();
  await phone.button("Show on map").click();
  await expect(phone.page.getByRole("button", { name: /^\d+ waypoints$/ }).first()).toBeVisible();
  await expectInView(phone, [{ lat: 46.1, lon: -124.9 }]);
  expect((await drawn(phone, "markers", "waypoints")).length).toBeLessThan(80);

  await phone.tab("Saved");
  await row(phone, "Reef 2").hover();
  await expect(async () => {
    await phone.page.mouse.wheel(0, 3000);
    await expect(row(phone, "Reef \\d{3}").first()).toBeAttached({ timeout: 300 });
  }).toPass();
  await field(phone, "Search waypoints").pressSequentially(" REEF 1199");
  await expect(phone.text(/^1 waypoint · from/)).toBeVisible();
  await expect(row(phone, "Reef 1199")).toBeVisible();

  await phone.button("Import").click();
  await pickFile(phone, "marks.csv", sheet);
  await expect(phone.text("1,200 marks already saved")).toBeVisible();
  await phone.button("Choose another file").click();
  await pickFile(phone, "earth.kml", earth);
  await expect(phone.text("2 waypoints")).toBeVisible();
  await phone.page.getByRole("switch", { name: "Keep routes as tracks" }).click();
  await phone.button("Import 2 marks").click();
  await phone.button("Done").click();

  await phone.button("Export").click();
  const backup = await exported(phone, "Everything saved");
  await phone.button("Import").click();
  await pickFile(phone, "Blueseam.gpx", backup);
  await expect(phone.text("1,202 marks already saved")).toBeVisible();
  await expect(phone.text("Nothing new.")).toBeVisible();
  await phone.button("Close").click();
  await phone.tab("Logbook");
  await expect(row(phone, "Troll")).toContainText("6.0 nm · Imported with no times");
});
