import { expect, test } from "./fixtures";

test("a screen that throws leaves the rest of the app working, and can be tried again", async ({
  phone,
  page,
}) => {
  await phone.open({ path: "/account" });
  // Without this nothing can draw SVG, which Conditions does and the Logbook does not.
  await page.evaluate(() => (document.createElementNS = null));

  await phone.tab("Conditions");
  await expect(phone.text("This screen hit a snag")).toBeVisible();
  await expect(page.locator("body")).not.toContainText(/TypeError|createElementNS/);
  await phone.tab("Logbook");
  await expect(phone.text("Log your first catch from the map")).toBeVisible();

  await page.evaluate(() => delete document.createElementNS);
  await phone.tab("Conditions");
  await phone.button("Go back").click();
  await expect(phone.button("Log catch")).toBeVisible();
  await phone.tab("Conditions");
  await phone.button("Try again").click();
  await expect(phone.text("Sun and feeding periods")).toBeVisible();
});
