import { writeReport } from "@core/api/reports";
import { expect, test } from "./fixtures";
import { ALL_SECTIONS, chartUsualTrip, expectSections, proposeUsualTrip } from "./reportPage";

test("acceptance 8: a free user's report has only Conditions, with an upgrade banner", async ({
  phone,
  page,
}) => {
  await phone.open({ as: "free" });
  await chartUsualTrip(phone);
  await expectSections(phone, ["Conditions"]);
  await expect(phone.panel("Conditions")).toContainText(/\d\skt from the \w+.*\d\d\.\d\s°F/);
  await expect(phone.panel("Sources")).toContainText(/Sample data.*\w{3} \d+, \d\d:\d\d/);
  await expect(phone.text(/^Not for navigation\. Seasons/)).toBeVisible();

  await phone.panel("Get the full report").getByRole("button").click();
  await expect(page).toHaveURL(/\/paywall/);
  await phone.hook("setPlan", "pro");
  await phone.button("Close").click();
  await phone.button("Write the full report").click();
  await expectSections(phone, ALL_SECTIONS);

  await phone.hook("setPlan", "expired");
  await phone.button("Write a fresh report").click();
  await expectSections(phone, ["Conditions"]);
  await page.getByRole("radio", { name: /^Full report/ }).click();
  await expectSections(phone, ALL_SECTIONS);
});

test("a report outlasts a lost reply, and then reads with no signal", async ({ phone, page }) => {
  await phone.open({ as: "pro" });
  await proposeUsualTrip(phone);
  const isReport = ({ pathname }) => pathname.endsWith(writeReport.path);
  const held = new Promise<any>((resolve) => page.route(isReport, resolve, { times: 1 }));
  await phone.button("Yes").click();
  const request = await held;
  await expect(phone.text("Writing your report")).toBeVisible();
  await request.fetch();
  await page.route(isReport, (route) => route.abort());
  await request.abort();
  await expect(phone.text("No signal")).toBeVisible();

  await page.unroute(isReport);
  const address = page.url();
  await phone.restart(address);
  await expectSections(phone, ALL_SECTIONS);
  await expect(phone.text("Reports for this trip")).toHaveCount(0);

  await phone.setSignal("off");
  await phone.restart(address);
  await expectSections(phone, ALL_SECTIONS);
  await expect(phone.panel("Where to work")).toContainText(/Stop 1: .*Stop 3: /);
  // At sea, the return clock would take the place of the plan's time.
  await phone.hook("moveBoat", { lat: 46.98, lon: -123.6 });
  await expect(phone.panel("Safety")).toContainText(/Turn for home by|no time to fish/);

  await phone.button("Write a fresh report").click();
  await expect(page.getByRole("alert")).toContainText("needs a signal");
  await expectSections(phone, ALL_SECTIONS);
  await phone.button("Trip plan").click();
  await expect(page).toHaveURL(/\/trip\//);
});
