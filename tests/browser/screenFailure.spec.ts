import { expect, test } from "./fixtures";

test("a screen that throws leaves the rest of the app working, and can be tried again", async ({
  phone,
  page,
}) => {
  await phone.open({ path: "/account" });
  // Conditions formats numbers as it renders, and an empty Logbook does not.
  const repair = await page.evaluateHandle(() => {
    const { toFixed } = Number.prototype;
    Object.assign(Number.prototype, { toFixed: null });
    return () => void Object.assign(Number.prototype, { toFixed });
  });

  await phone.tab("Conditions");
  await expect(phone.text("This screen hit a snag")).toBeVisible();
  await expect(page.locator("body")).not.toContainText(/TypeError|toFixed/);
  await phone.tab("Logbook");
  await expect(phone.text("Log your first catch from the map")).toBeVisible();

  await repair.evaluate((run) => run());
  await phone.tab("Conditions");
  await phone.button("Go back").click();
  await expect(phone.button("Log catch")).toBeVisible();
  await phone.tab("Conditions");
  await phone.button("Try again").click();
  await expect(phone.text("Sun and feeding periods")).toBeVisible();
});
