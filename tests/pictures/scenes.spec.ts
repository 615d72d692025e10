import { portById } from "@core/chart";
import { boundsAround } from "@core/geo";
import { dayAt } from "@core/logbook";
import { DAY_MS, HOUR_MS, MINUTE_MS, PACIFIC_ZONE } from "@core/time";
import { TUNA_WATER } from "@dev/ocean/landmarks";
import {
  ASHORE,
  choose,
  close,
  field,
  openPoint,
  picture,
  recordsOnServer,
} from "@tests/browser/controls";
import { expect, test } from "@tests/browser/fixtures";
import { FLOAT_PLAN_DETAILS } from "@tests/support/floatPlan";
import { seedRecords } from "@tests/support/seedRecords";
import { TUNA_BOAT, tunaDay } from "@tests/support/tunaDay";
import { randomUUID } from "node:crypto";
import { savePicture, screenAtRest } from "./camera";

const WESTPORT = portById("westport-wa");
const SETTINGS = {
  boat: { ...TUNA_BOAT, cruiseKt: 28 },
  floatPlan: FLOAT_PLAN_DETAILS,
};

test.beforeEach(async ({ phone }) => {
  const saved = {
    ...ASHORE,
    point: { hasOpened: true },
    layers: { shown: ["sst", "temperatureBreaks", "contours"], hasIsotherms: false },
  };
  await phone.open({ as: "pro", saved });
  await expect.poll(() => recordsOnServer(phone, "settings")).toHaveLength(1);
  await seedRecords(phone, [["settings", SETTINGS, phone.account.uid]]);
  await phone.restart();
});

test.afterEach(({ phone }) => phone.hook("setClockOffset", 0));

test("a trip, from choosing the day to the helm", async ({ phone, page }) => {
  const setClock = (time) => phone.hook("setClockOffset", time - Date.now());
  async function screenWith(part) {
    await part.first().waitFor({ timeout: 90_000 });
    return screenAtRest(phone);
  }

  await phone.tab("Conditions");
  await phone.panel("Which day?").getByRole("radio").last().waitFor();
  const week = await screenAtRest(phone);
  await phone.panel("Which day?").getByRole("radio").nth(1).click();
  const day = await screenWith(phone.panel("The day’s window"));
  await savePicture(phone, "choosing-the-day", [week, day]);

  await phone.tab("Map");
  await phone.show(boundsAround([TUNA_WATER, WESTPORT], 25));
  const map = await screenWith(phone.text(/Sample data/));
  await openPoint(phone, TUNA_WATER);
  const point = await screenWith(phone.text(/FishScore/));
  await close(phone);
  await phone.button("Plan trip").click();
  await page.getByLabel("Message").fill("Tuna out of Westport tomorrow");
  await phone.button("Send").click();
  const plan = await screenWith(phone.panel("Chart this trip?"));
  await savePicture(phone, "the-night-before", [map, point, plan]);

  await phone.button("Yes").click();
  await phone.button("Save for offshore").click();
  await phone.button("See what is aboard").click({ timeout: 90_000 });
  const aboard = await screenWith(phone.text(/ages out/));
  await close(phone);
  await phone.restart(`/trip/${page.url().split("/").pop()}`);
  const trip = await screenWith(phone.button("Float plan"));
  await phone.button("Float plan").click();
  const floatPlan = await screenWith(phone.button("Share float plan"));
  await savePicture(phone, "at-the-dock", [trip, aboard, floatPlan]);

  const [{ stops }] = await recordsOnServer(phone, "trips");
  await phone.hook("moveBoat", WESTPORT);
  await setClock(stops[0].arrival - 2 * HOUR_MS);
  await phone.restart();
  await phone.hook("driveBoat", [WESTPORT.entrance, stops[0]], 35);
  await setClock(stops[0].arrival);
  await phone.hook("driveBoat", stops.slice(1), 6);
  await phone.panel("Instruments").waitFor();
  await setClock(stops[0].arrival + 12 * MINUTE_MS);
  // The run out passed with no fixes, so the clock asks for the gauge.
  await phone.button(/^Return clock/).click();
  await field(phone, "Fuel left (gal)").fill("145");
  await phone.button("Correct the clock").click();
  await close(phone);
  await phone.button(/^Return clock/).click();
  const clock = await screenWith(phone.panel("If you leave now"));
  await close(phone);
  await phone.show(boundsAround(stops, 8));
  await phone.button("Log catch").click();
  await phone.button("Change lure: none").click();
  await choose(phone, "Cedar plug");
  const helm = await screenWith(phone.button("Change lure: Cedar plug"));
  await phone.button("Where next?").click();
  const whereNext = await screenWith(phone.panel("Where next").getByRole("listitem"));
  await savePicture(phone, "at-sea", [helm, clock, whereNext]);
  await savePicture(phone, "screens", [map, week, plan, helm]);
});

test("a logbook", async ({ phone }) => {
  for (const [index, daysAgo] of [0, 6, 13, 15, 22, 29, 35, 41].entries()) {
    const day = dayAt(Date.now() - 14 * HOUR_MS - daysAgo * DAY_MS, PACIFIC_ZONE);
    const { track, points, catches } = tunaDay(day);
    const trackId = randomUUID();
    await seedRecords(phone, [
      ["tracks", track, trackId],
      ["trackChunks", { trackId, index: 0, points }, `${trackId}_0`],
      ...catches.slice(index % 3, 6 - (index % 2)).map((one) => ["catches", one]),
    ]);
  }
  await phone.restart("/logbook");
  await expect.poll(() => recordsOnServer(phone, "days"), { timeout: 60_000 }).not.toEqual([]);
  const days = await screenAtRest(phone);
  await phone
    .button(/^Recap/)
    .first()
    .click();
  await picture(phone, "Map of the day").waitFor();
  const recap = await screenAtRest(phone);
  await close(phone);
  await phone.button(/^Season/).click();
  await savePicture(phone, "afterwards", [days, recap, await screenAtRest(phone)]);
});
