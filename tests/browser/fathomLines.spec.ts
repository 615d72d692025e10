import { expect, test } from "./fixtures";

test("a fathom line's label shows its rule and date", async ({ phone, page }) => {
  await phone.open();
  await phone.show({ south: 44.4, west: -124.7, north: 44.7, east: -123.9 });
  const panel = phone.panel("40 fm line");
  await expect(async () => {
    const { x, y, width, height } = await page
      .getByRole("img", { name: "40 fm line" })
      .first()
      .boundingBox();
    await page.mouse.click(x + width / 2, y + height / 2);
    await expect(panel).toBeVisible({ timeout: 2000 });
  }).toPass();
  await expect(panel).toContainText(/50 CFR 660.71\(o\).*2022-12-16.*The regulation governs/);
});

test("a trip keeps to a fathom line from the pickers or the chat, and No lifts it", async ({
  phone,
  page,
}) => {
  await phone.open({ as: "free", saved: { preferences: { homePortId: "newport-or" } } });
  await phone.button("Plan trip").click();
  await phone.button("Fathom line: Any depth").click();
  await page.getByRole("radio", { name: "Outside", exact: true }).click();
  await page.getByRole("radio", { name: /^Outside the 100 fm line/ }).click();
  await phone.button("Find stops").click();
  const card = phone.panel("Chart this trip?");
  await expect(card).toContainText("Stops are outside the 100 fm line");

  await page.getByLabel("Message").fill("lingcod inside the 40 fathom line");
  await page.getByLabel("Send", { exact: true }).click();
  await expect(card).toContainText(/Lingcod.*Stops are inside the 40 fm line/);

  await phone.button("No").click();
  await expect(phone.button("Fathom line: Any depth")).toBeVisible();
});
