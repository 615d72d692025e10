import { verifyPurchase } from "@core/api/billing";
import { DAY_MS, HOUR_MS } from "@core/time";
import { URLS } from "@dev/stack/place";
import { ASHORE, answerDialog } from "./controls";
import { expect, test } from "./fixtures";

const planCard = (phone) => phone.panel("Your plan").filter({ visible: true });

test("a guest starts a trial in the app, is reminded of its end, and cancels", async ({
  phone,
  page,
}) => {
  await phone.open({ path: "/account" });
  await phone.button("Try Pro free for 14 days").click();
  await expect(phone.text("14 days free, then $79.99 a year.")).toBeVisible();
  await expect(page.getByRole("radio", { name: /Yearly/ })).toContainText("Save 33%");

  await page.getByRole("link", { name: "Terms" }).click();
  await expect(phone.text("Pro renews until you cancel")).toBeVisible();
  await phone.button("Close").click();

  await page.getByRole("radio", { name: /Monthly/ }).click();
  await phone.button("Subscribe in app").click();
  await expect(phone.text(/^Sign in to subscribe/)).toBeVisible();
  await phone.signIn("free");
  await expect(phone.text("$9.99 monthly, after 14 days free")).toBeVisible();
  await phone.button("Pay").click();
  await phone.button("Done").click();
  await expect(planCard(phone)).toContainText(/14 days left.*Your monthly plan starts/);

  const trialReminder = async () =>
    (await phone.hook("reminders")).find(({ title }) => title === "Your Pro trial ends in 2 days");
  await expect.poll(trialReminder).toBeDefined();
  const reminder = await trialReminder();
  expect(Math.abs(reminder.time - Date.now() - 12 * DAY_MS)).toBeLessThan(HOUR_MS);

  await phone.button("Manage subscription").click();
  await phone.button("Stop renewing").click();
  await expect(planCard(phone)).toContainText("will not renew");
});

test("a refusing store changes nothing, the web sells with no second trial, and deleting cancels it first", async ({
  phone,
  page,
}) => {
  await phone.open({ as: "expired", path: "/account" });
  await phone.button("Get Pro again").click();
  await expect(phone.text("$79.99 a year.")).toBeVisible();
  await phone.button("Subscribe in app").click();
  await expect(phone.text(/You pay \$79\.99 today/)).toBeVisible();
  await answerDialog(phone, "Continue");
  await expect(phone.text("$79.99 yearly")).toBeVisible();
  await phone.button("Cancel").click();

  await phone.hook("setStoreManner", "refusing");
  await phone.button("Subscribe in app").click();
  await expect(page.getByRole("alert")).toContainText("Your plan has not changed");
  await phone.button("Close").click();
  await expect(planCard(phone)).toContainText("Pro has ended");

  await phone.button("Get Pro again").click();
  await expect(page.getByRole("alert")).toContainText("The store is not answering");
  await phone.button("Subscribe on web").click();
  const checkout = page.frameLocator("iframe");
  await expect(checkout.getByText("Blueseam Pro: $79.99 yearly", { exact: true })).toBeVisible();
  await checkout.getByRole("button", { name: "Pay" }).click();
  await phone.button("Done").click();
  await expect(planCard(phone)).toContainText(/Your yearly plan renews.*our website/);

  await phone.text("Delete account").click();
  await expect(phone.text("Cancel Pro first")).toBeVisible();
  await expect(phone.button("Continue without canceling")).toBeHidden();
  await phone.button("Cancel subscription").click();
  await checkout.getByRole("button", { name: "Cancel subscription" }).click();
  await expect(phone.button("Delete my account")).toBeVisible();
  await phone.button("Close").click();
  await expect(planCard(phone)).toContainText("will not renew");
});

test("Restore brings a store's subscription to one account only", async ({ phone, page }) => {
  const { receipt } = await phone.standIn("/store/sales", { plan: "yearly" });
  await phone.open({
    as: "free",
    path: "/paywall",
    saved: { "dev-store": { receipts: [receipt] } },
  });
  await phone.button("Restore").click();
  await expect(phone.text("You have Pro")).toBeVisible();

  await phone.signIn("free");
  await phone.restart("/paywall");
  await phone.button("Restore").click();
  await expect(page.getByRole("alert")).toContainText("belongs to another Blueseam account");
});

test("a purchase cut off before verification completes at the next launch", async ({
  phone,
  page,
}) => {
  await phone.open({ as: "free", path: "/paywall" });
  await page.route(`**${verifyPurchase.path}`, async (route) => {
    await phone.setSignal("off");
    await route.abort();
  });
  await phone.button("Subscribe in app").click();
  await phone.button("Pay").click();
  await expect(phone.text(/^Your purchase went through/)).toBeVisible();
  expect(await phone.hook("unfinishedPurchases")).toHaveLength(1);

  // Closes the app before the signal returns.
  await page.goto(`${URLS.standIns}/clock`);
  await page.unrouteAll();
  await phone.restart("/account");
  await expect(planCard(phone)).toContainText("Pro trial");
  await expect.poll(() => phone.hook("unfinishedPurchases")).toEqual([]);
});

test("a purchase that cannot be verified is not sold again, and then switches on its layer", async ({
  phone,
  page,
}) => {
  await phone.open({ as: "free" });
  const json = { error: { code: "internal", message: "Something went wrong on our side." } };
  await page.route(`**${verifyPurchase.path}`, (route) => route.fulfill({ status: 500, json }));
  await phone.button("Layers").click();
  const toggle = page.getByRole("switch", { name: "Chlorophyll" });
  await toggle.click();
  await phone.button("Subscribe in app").click();
  await phone.button("Pay").click();
  await expect(phone.text("Confirming your purchase")).toBeVisible();

  await phone.button("Close").click();
  await toggle.click();
  await expect(phone.text("Confirming your purchase")).toBeVisible();
  await expect(phone.button(/^Subscribe/)).toHaveCount(0);

  await page.unrouteAll();
  await page.evaluate(() => document.dispatchEvent(new Event("visibilitychange")));
  await phone.button("Done").click();
  await expect(toggle).toBeChecked();
});

test("expiry locks a cached layer, though not while a renewing plan is in its grace", async ({
  phone,
  page,
}) => {
  // Moves this phone's clock and leaves the stack's alone.
  async function restartAfter(offsetMs) {
    await page.route("**/clock", (route) => route.fulfill({ json: { offsetMs } }));
    await phone.hook("setClockOffset", offsetMs);
    await phone.restart();
  }
  const legend = phone.text("Chlorophyll");
  await phone.open({ as: "pro", saved: { ...ASHORE, layers: { shown: ["chlorophyll"] } } });
  await expect(legend).toBeVisible();
  await expect(phone.text(/Sample data/)).toBeVisible();

  await phone.setSignal("hanging");
  await restartAfter(365 * DAY_MS + 71 * HOUR_MS);
  await expect(legend).toBeVisible();
  await phone.tab("Account");
  await expect(planCard(phone)).toContainText("With no signal, Pro stays on until");

  await restartAfter(365 * DAY_MS + 73 * HOUR_MS);
  await phone.button("Layers").click();
  const toggle = page.getByRole("switch", { name: "Chlorophyll" });
  await expect(toggle).not.toBeChecked();
  await toggle.click();
  await expect(phone.button("Subscribe in app")).toBeVisible();
});
