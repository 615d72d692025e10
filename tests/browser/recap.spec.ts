import { PALETTES } from "@/ui/palettes";
import { proposeTrip } from "@core/api/trips";
import { dayAt } from "@core/logbook";
import { DAY_MS, HOUR_MS, PACIFIC_ZONE } from "@core/time";
import { openRequest } from "@core/trips/planner";
import { URLS } from "@dev/stack/place";
import { seedRecords } from "@tests/support/seedRecords";
import { TUNA_BOAT, tunaDay } from "@tests/support/tunaDay";
import { decode } from "fast-png";
import { randomUUID } from "node:crypto";
import { readFile } from "node:fs/promises";
import {
  answerDialog,
  ASHORE,
  choose,
  close,
  field,
  picture,
  recordsOnServer,
  row,
} from "./controls";
import { expect, test } from "./fixtures";

/** The latest day whose fishing, which ends at 13:00, is over. */
const lastDay = (daysBefore = 0) =>
  dayAt(Date.now() - 14 * HOUR_MS - daysBefore * DAY_MS, PACIFIC_ZONE);

const expectFigure = ({ page }, name) =>
  expect(page.getByRole("group", { name, exact: true }).last()).toBeVisible();

async function callAs({ page, account }, { path }, data) {
  const headers = { Authorization: `Bearer ${account.idToken}` };
  return (await page.request.post(URLS.api + path, { headers, data })).json();
}

/** The shared PNG's kinds of chunk, and whether any of its pixels has the color of land. */
async function sharedPicture(phone) {
  const download = phone.page.waitForEvent("download");
  await phone.button("Share picture").click();
  const file = await readFile(await (await download).path());
  const chunks = new Set<string>();
  for (let at = 8; at < file.length; at += 12 + file.readUInt32BE(at)) {
    chunks.add(file.toString("latin1", at + 4, at + 8));
  }
  const land = Buffer.from(`${PALETTES.day.land.slice(1)}FF`.repeat(4), "hex");
  return { chunks: [...chunks], showsLand: Buffer.from(decode(file).data).includes(land) };
}

test("trip recap: a completed trip leads to its day's figures, which are shared with no position", async ({
  phone,
}) => {
  const { page } = phone;
  await phone.open({ as: "pro", path: "/logbook", saved: ASHORE });
  const request = openRequest("westport-wa", ["albacore"]);
  const tripId = (await callAs(phone, proposeTrip, { request })).trip.id;
  const { track, points, catches } = tunaDay(lastDay());
  const trackId = randomUUID();
  await seedRecords(phone, [["trips", { status: "charted" }, tripId]]);
  await seedRecords(phone, [
    ["trips", { status: "completed" }, tripId],
    ["settings", { boat: TUNA_BOAT }, phone.account.uid],
    ["tracks", { ...track, tripId }, trackId],
    ["trackChunks", { trackId, index: 0, points }, `${trackId}_0`],
    ...catches.map((one) => ["catches", one]),
  ]);

  await test.step("the day's water is kept before its recap is opened", async () => {
    await phone.restart("/logbook");
    await expect
      .poll(() => recordsOnServer(phone, "days"), { timeout: 45_000 })
      .toMatchObject([{ water: { source: "Sample data" } }]);
  });

  await phone.setSignal("off");
  await phone.restart(`/trip/${tripId}`);
  await phone.button("See the day’s recap").click();
  await expect(picture(phone, "Map of the day")).toBeVisible();
  await expect(phone.text(/^(Sea temperature|Cloud-free estimate): Sample data/)).toBeVisible();

  await test.step("the figures are those worked out by hand", async () => {
    // 18 fish in 4 h. 40 + 24 + 40 nm. 80 nm at 20 kt burns 4 × 18 gal, and the troll 4 × 2.5.
    for (const figure of ["Albacore: 18", "Per hour: 4.5", "Run: 104 nm", "Fuel, est.: 82 gal"]) {
      await expectFigure(phone, figure);
    }
    await expect(phone.text(/^4 h 0 min fishing\. Fuel is estimated/)).toBeVisible();
    for (const bar of ["07:00: 2 fish", "08:00: 7 fish", "09:00: 6 fish", "10:00: 3 fish"]) {
      await expect(picture(phone, bar)).toBeVisible();
    }
    // 2 fish in 1 h, 13 in 2 h, and 3 in 1 h.
    for (const bar of [/^60–62 °F: 2\.0/, /^62–64 °F: 6\.5/, /^64–66 °F: 3\.0/]) {
      await expect(picture(phone, bar)).toBeVisible();
    }
    await expect(phone.text("Cedar plug took 11 of 18.")).toBeVisible();
    await expect(phone.text("13 kept · 5 released")).toBeVisible();
  });

  await phone.button("Add crew, notes and fuel").click();
  await field(phone, "Crew").fill("Ann, Bo");
  await field(phone, "Notes").fill("Birds on the warm edge");
  await field(phone, "Fuel used (gal)").fill("88");
  await phone.button("Save").click();
  await expectFigure(phone, "Fuel: 88 gal");
  await expect(phone.text("Ann, Bo")).toBeVisible();

  await test.step("the picture has no metadata, and a map only when asked", async () => {
    const chunks = ["IHDR", "IDAT", "IEND"];
    await phone.button("Share").click();
    expect(await sharedPicture(phone)).toEqual({ chunks, showsLand: false });
    await page.getByRole("switch", { name: "Show where I fished" }).click();
    expect(await sharedPicture(phone)).toEqual({ chunks, showsLand: true });
    await close(phone);
  });

  await phone.setSignal("on");
  await phone.button("Find this water today").click();
  await expect(phone.button(/Clear WaterMatch/)).toBeVisible();
  await expect.poll(() => recordsOnServer(phone, "days")).toMatchObject([{ crew: "Ann, Bo" }]);
});

test("fishing through midnight makes two recaps, which lead to each other", async ({ phone }) => {
  const day = lastDay(3);
  const { track, points, catches } = tunaDay(day);
  // The troll runs from 22:00 to 02:00.
  const later = (time) => time + 15 * HOUR_MS;
  const times = { startedAt: later(track.startedAt), endedAt: later(track.endedAt) };
  const effort = { ...track.effort, start: later(track.effort.start) };
  const line = points.map((point) => ({ ...point, t: later(point.t) }));
  const trackId = randomUUID();
  await phone.open({ as: "free", path: "/logbook", saved: ASHORE });
  await seedRecords(phone, [
    ["tracks", { ...track, ...times, effort }, trackId],
    ["trackChunks", { trackId, index: 0, points: line }, `${trackId}_0`],
    ...catches.map((one) => ["catches", { ...one, time: later(one.time) }]),
  ]);
  await phone.restart(`/recap/${day}`);
  await phone.button("Open the next day").click();
  await expect(phone.text("7 kept · 2 released")).toBeVisible();
  await phone.button("Open the day before").click();
  await expect(phone.text("6 kept · 3 released")).toBeVisible();
});

test("the Logbook's days open to records, which are searched, and edited or deleted together", async ({
  phone,
}) => {
  const { page } = phone;
  await phone.open({ as: "free", path: "/logbook", saved: ASHORE });
  const catches = [10, 20].flatMap((daysBefore) => tunaDay(lastDay(daysBefore)).catches);
  await seedRecords(
    phone,
    catches.map((one) => ["catches", one]),
  );
  await phone.restart("/logbook");
  const days = phone.button(/18 fish · Albacore/);
  await expect(days).toHaveCount(2);
  await expect(row(phone, "Albacore.*")).toHaveCount(0);
  await days.first().click();
  await expect(row(phone, "Albacore.*")).toHaveCount(6);

  await phone.setSignal("off");
  await field(phone, "Search the logbook").fill("clone");
  await expect(row(phone, "Albacore.*")).toHaveCount(4);
  await phone.button("Select").click();
  await phone.button("Select all").click();
  await phone.button("Edit catches").click();
  await choose(phone, "Coho");
  await answerDialog(phone, "Save");
  await expect(row(phone, "Coho × 2", "Local")).toHaveCount(4);
  await phone.button("Clear search").click();
  await expect(phone.button(/18 fish · Albacore, Coho/)).toHaveCount(2);

  await phone.button("Select").click();
  await page
    .getByRole("checkbox", { name: /^All of/ })
    .last()
    .click();
  await phone.button("Delete").click();
  await expect(phone.text(/^This removes 6 catches/)).toBeVisible();
  await answerDialog(phone, "Delete");
  await expect(days).toHaveCount(1);
  await phone.setSignal("on");
  await expect.poll(() => recordsOnServer(phone, "catches")).toHaveLength(6);
});
