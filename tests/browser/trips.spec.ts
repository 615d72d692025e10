import { TUNA_WATER } from "@dev/ocean/landmarks";
import {
  answerDialog,
  close,
  drawn,
  expectInView,
  exported,
  openPoint,
  recordsOnServer,
} from "./controls";
import { expect, test } from "./fixtures";

const cardOf = (phone) => phone.panel("Chart this trip?");

/** Taps badges that several stops share until the first stop has its own, and resolves to that. */
async function zoomToFirstStop({ page }) {
  const own = page.getByRole("button", { name: /^Stop 1: / });
  await expect(async () => {
    if (!(await own.isVisible()))
      await page.getByRole("button", { name: /^Stops 1/ }).click({ timeout: 2000 });
    await expect(own).toBeVisible({ timeout: 2000 });
  }).toPass();
  return own;
}

async function drawnRoutes(phone) {
  return (await drawn(phone, "lines", "route")).map(({ points }) => points);
}

async function tripsOnServer(phone) {
  return (await recordsOnServer(phone, "trips")).sort((a, b) => a.createdAt - b.createdAt);
}

const expectStatuses = (phone, statuses) =>
  expect
    .poll(async () => (await tripsOnServer(phone)).map(({ status }) => status))
    .toEqual(statuses);

async function say({ page }, message) {
  await page.getByLabel("Message").fill(message);
  await page.getByLabel("Send", { exact: true }).click();
}

async function enterBoat(phone, changes = {}) {
  const boat = {
    Name: "Reel Time",
    Length: "26",
    "Cruise speed": "22",
    "Cruising burn": "11,5",
    "Trolling burn": "2",
    Tank: "60",
    "Wind limit": "18",
    "Sea limit": "8",
    ...changes,
  };
  for (const [name, text] of Object.entries(boat))
    await phone.page.getByRole("textbox", { name }).fill(text);
  await phone.button("Save").click();
}

test("acceptance 7: no route is drawn until Yes, and No discards the trip", async ({
  phone,
  page,
}) => {
  await phone.open({ as: "free" });
  await phone.button("Plan trip").click();
  await phone.button("Port: Westport").click();
  await page.getByRole("radio", { name: /^Newport, OR/ }).click();
  await phone.button("Species: Albacore").click();
  for (const name of ["Halibut", "Albacore"]) await page.getByRole("checkbox", { name }).click();
  await phone.button("Done").click();
  await phone.button("Grounds: Best water in range").click();
  await page.getByLabel("Search grounds").fill("ranch");
  await page.getByRole("radio", { name: /^Chicken Ranch/ }).click();
  await page.getByRole("button", { name: /^Departure/ }).click();
  await page.getByRole("radiogroup", { name: "Day" }).getByRole("radio").nth(1).click();
  await page.getByRole("radio", { name: "09:00" }).click();
  await phone.button("Find stops").click();

  await expect(cardOf(phone)).toContainText(/Halibut · Newport · \w{3} 09:00/);
  await expect(phone.text(/^Chicken Ranch is \d+ nm WSW of Newport/)).toBeVisible();
  await expect(phone.text(/^Not for navigation. Seasons and depth limits/)).toBeVisible();
  await expect(page.getByRole("link", { name: "Oregon fishing rules" })).toBeVisible();
  expect(await drawnRoutes(phone)).toEqual([]);
  await expectStatuses(phone, ["proposed"]);

  await phone.button("No").click();
  await expect(cardOf(phone)).toHaveCount(0);
  await expectStatuses(phone, ["discarded"]);
  expect(await drawnRoutes(phone)).toEqual([]);

  await say(phone, "closer, tomorrow at 8");
  await expect(cardOf(phone)).toContainText(/Halibut · Newport · \w{3} 08:00/);
  await phone.button("Yes").click();
  await expect(page).toHaveURL(/\/report\//);
  await phone.button("Close").click();

  await expectStatuses(phone, ["discarded", "charted"]);
  const [declined, { route, stops, runHome }] = await tripsOnServer(phone);
  expect(runHome.distanceNm).toBeLessThan(declined.runHome.distanceNm);
  await expect.poll(() => drawnRoutes(phone)).toEqual([route]);
  const lastBadge = new RegExp(`^Stops? [^:]*${stops.length}`);
  await expect(page.getByRole("button", { name: lastBadge })).toBeVisible();
  await expect(phone.button("Species: Halibut")).toBeVisible();
  await expect(page.getByRole("img", { name: "Not for navigation" })).toBeInViewport();
  await expectInView(phone, route);
});

test("a guest plans a trip to a point, adds a boat, and finishes it with no signal", async ({
  phone,
  page,
}) => {
  await phone.open();
  await openPoint(phone, TUNA_WATER);
  await phone.button("Plan trip here").click();
  await expect(phone.text(/^Sign in to plan a trip/)).toBeVisible();
  await phone.signIn("free");
  await expect(cardOf(phone)).toContainText("Albacore · Westport");
  await expect(cardOf(phone)).not.toContainText("fuel");

  await page.getByRole("button", { name: /^Add your boat/ }).click();
  await phone.button("Save").click();
  await expect(phone.text("Enter a number")).toHaveCount(7);
  await enterBoat(phone);
  await expect(cardOf(phone)).toContainText(/\d+ gal fuel.*no time to fish.*Not enough fuel/);

  await phone.setSignal("off");
  await say(phone, "closer");
  await expect(phone.text(/Planning needs a signal/)).toBeVisible();
  await expect(page.getByLabel("Message")).toHaveValue("closer");
  await phone.button("Yes").click();
  await expect(page).toHaveURL(/\/report\//);

  await phone.restart(`/trip/${page.url().split("/").pop()}`);
  expect(await exported(phone, "Export as GPX")).toMatch(/<rte>.*Not for navigation.*<rtept/s);
  await phone.button("Float plan").click();
  expect(await exported(phone, "Share float plan")).toMatch(/Reel Time, 26 ft/);
  await close(phone);
  await phone.button("Show on map").click();
  await page.getByRole("button", { name: /^Stops? 1/ }).waitFor();
  const stops = (await drawn(phone, "markers", "stops")).map(({ point }) => point);
  await expectInView(phone, stops);
  await (await zoomToFirstStop(phone)).click();
  await phone.button("Complete trip").click();
  await answerDialog(phone, "Complete trip");
  await expect(phone.text(/^Completed · /)).toBeVisible();
  await expect.poll(() => drawnRoutes(phone)).toEqual([]);

  await phone.setSignal("on");
  await phone.restart(page.url());
  await expectStatuses(phone, ["discarded", "completed"]);
  await phone.button("Delete").click();
  await phone.button("Delete trip").click();
  await expectStatuses(phone, ["discarded"]);
});

test("a question leaves the card, a typed yes charts it, and a boat re-times it with no signal", async ({
  phone,
  page,
}) => {
  await phone.open({ as: "free" });
  await phone.button("Plan trip").click();
  await say(phone, "halibut within 30 miles tomorrow at 11 pm");
  await expect(cardOf(phone)).toContainText("You cross the bar in the dark.");
  await say(phone, "how much fuel does that take?");
  await expect(phone.text(/Add your boat, and I can/)).toBeVisible();
  await expect(cardOf(phone)).toBeVisible();
  await phone.button("Choose from the list").click();
  await expect(phone.button("Grounds: Best water within 30 nm")).toBeVisible();
  await say(phone, "yes");
  await expect(phone.panel("Sources")).toBeVisible();

  await phone.setSignal("off");
  await phone.button("Trip plan").click();
  await page.getByRole("button", { name: /^Your boat/ }).click();
  await enterBoat(phone, { Tank: "20" });
  await expect(page.getByRole("region").filter({ hasText: "last checked" })).toContainText(
    /\d+ gal fuel.*no time to fish.*Not enough fuel/,
  );
  await phone.button("Report").click();
  await expect(phone.text(/times and fuel are out of date/).first()).toBeVisible();
  await expect(page.getByText(/^Turn for home by/)).toHaveCount(0);
});
