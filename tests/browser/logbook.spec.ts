import { CLEAR_WATER, TUNA_WATER } from "@dev/ocean/landmarks";
import { choose, close, exported, field, picture, recordsOnServer, row } from "./controls";
import { expect, test } from "./fixtures";

const GROUNDS = { south: 46.2, west: -125.4, north: 47, east: -124.5 };
const POSITION_TAG = "Exif\0\0GPS 46.72N 124.95W";

const figure = (phone, label) => phone.page.getByRole("group", { name: new RegExp(`^${label}: `) });

/** A JPEG larger than the app keeps, with a position in its metadata. */
async function cameraRollPhoto({ page }) {
  const url = await page.evaluate(() =>
    Object.assign(document.createElement("canvas"), { width: 3000, height: 1500 }).toDataURL(
      "image/jpeg",
    ),
  );
  const jpeg = Buffer.from(url.split(",")[1], "base64");
  const segment = Buffer.from([
    0xff,
    0xe1,
    0,
    POSITION_TAG.length + 2,
    ...Buffer.from(POSITION_TAG),
  ]);
  const buffer = Buffer.concat([jpeg.subarray(0, 2), segment, jpeg.subarray(2)]);
  return { name: "fish.jpg", mimeType: "image/jpeg", buffer };
}

test("acceptance 5: one tap saves a catch whose snapshot has the map's temperature", async ({
  phone,
}) => {
  await phone.open({ as: "pro" });
  await phone.tab("Logbook");
  await expect(phone.text("Log your first catch from the map")).toBeVisible();
  await phone.button("Open the map").click();
  await phone.show(GROUNDS);
  await phone.longPress(CLEAR_WATER);
  const onMap = await phone
    .panel("Point")
    .getByText(/^[\d.]+ °F$/)
    .first()
    .innerText();
  await close(phone);

  await phone.button("Log catch").click();
  await phone.tab("Logbook");
  await row(phone, "Albacore").click();
  await expect(figure(phone, "Sea temperature")).toHaveAccessibleName(`Sea temperature: ${onMap}`);

  await phone.button("Find this water today").click();
  await expect(phone.page.getByRole("button", { name: /Clear WaterMatch/ })).toBeVisible();
});

test("acceptance 6: catches logged with no signal are local, then synced", async ({
  phone,
  secondPhone,
}) => {
  await phone.open({ as: "free" });
  await phone.setSignal("off");
  await phone.button("Log catch").click({ clickCount: 4 });
  await expect(phone.button("4 fish")).toBeAttached();
  await phone.button("Undo").click();
  await phone.show(GROUNDS);
  await phone.button("3 fish").click();
  await expect(row(phone, "Albacore")).toHaveCount(3);

  await phone.restart("/logbook");
  await expect(picture(phone, "Local")).toHaveCount(3);
  await expect(phone.text(/changes saved on this phone/).first()).toBeVisible();
  await phone.setSignal("on");
  await expect(picture(phone, "Synced")).toHaveCount(3);

  await secondPhone.open({ as: phone.account, path: "/logbook" });
  await expect(row(secondPhone, "Albacore")).toHaveCount(3);
  await row(secondPhone, "Albacore").first().click();
  for (const label of [
    "Chlorophyll",
    "Nearest break",
    "Water at 16 fm",
    "Salinity",
    "Wind",
    "Tide",
  ]) {
    await expect(figure(secondPhone, label)).not.toHaveAccessibleName(/—/);
  }
  await secondPhone.button("Delete").click();
  await secondPhone.button("Delete catch").click();
  await expect.poll(() => recordsOnServer(phone, "catches")).toHaveLength(2);
  await phone.restart("/logbook");
  await expect(row(phone, "Albacore")).toHaveCount(2);
});

test("a catch gets its details and photos, moves, and is charted, filtered and exported", async ({
  phone,
}) => {
  const { page } = phone;
  await phone.open({ as: "free" });
  await phone.button("Log catch").click();
  await phone.button("Details").click();
  await field(phone, "Count").fill("3");
  await field(phone, "Weight (lb)").fill("1,234");
  await field(phone, "Lure").fill("=Cedar plug");
  await phone.button("Save").click();
  await expect(phone.text(/Is that 1234 or 1.234/)).toBeVisible();
  await field(phone, "Weight (lb)").fill("22,5");
  await close(phone);
  await phone.button("Keep editing").click();

  await phone.button("Camera").click();
  await expect(phone.button("Open Settings")).toBeVisible();
  await page.context().grantPermissions(["camera"]);
  await phone.button("Camera").click();
  await expect(page.locator("video")).toHaveJSProperty("readyState", 4);
  await phone.button("Take photo").click();
  await expect(phone.text("1 of 3")).toBeVisible();
  const chooser = page.waitForEvent("filechooser");
  await phone.button("Library").click();
  await (await chooser).setFiles(Array(3).fill(await cameraRollPhoto(phone)));
  await expect(phone.text("3 of 3")).toBeVisible();
  await phone.button("Save").click();
  await expect(phone.button("Save")).toBeHidden();

  await phone.restart("/logbook");
  await row(phone, "Albacore × 3").click();
  await expect(figure(phone, "Weight")).toHaveAccessibleName("Weight: 22.5 lb");
  await expect(picture(phone, "Photo 3")).toHaveJSProperty("naturalWidth", 2048);
  const stored = await picture(phone, "Photo 3").evaluate(async ({ src }) =>
    (await fetch(src)).text(),
  );
  expect(stored).not.toContain(POSITION_TAG);

  const depth = await figure(phone, "Water depth").getAttribute("aria-label");
  await phone.button("Edit").click();
  await field(phone, "Position").fill(`${TUNA_WATER.lat}, ${-TUNA_WATER.lon}`);
  await phone.button("Save").click();
  await phone.button("Save and replace").click();
  await expect(phone.text("46°30.00′N 125°03.00′W")).toBeVisible();
  await expect(figure(phone, "Water depth")).toHaveAccessibleName(/\d fm/);
  await expect(figure(phone, "Water depth")).not.toHaveAccessibleName(depth);
  await close(phone);

  await phone.button(/^Recap of/).click();
  await expect(phone.text("=Cedar plug took 3 of 3.")).toBeVisible();
  await expect(page.getByRole("img", { name: /°F: 3 fish/ })).toBeVisible();
  await expect(picture(phone, "Photo 3")).toBeAttached();
  await close(phone);

  await phone.button("Species: All species").click();
  await choose(phone, "Coho");
  await phone.button("Clear filters").click();
  await phone.button("Date: Any date").click();
  await choose(phone, "Choose dates…");
  await field(phone, "From").fill("6/1/2020");
  await field(phone, "To").fill("Jun 30, 2020");
  await phone.button("Show these days").click();
  await phone.button("Clear filters").click();

  expect(await exported(phone, "Export as CSV")).toContain(`Albacore,3,Kept,,22.5,,"'=Cedar plug"`);
});

test("with location denied, a guest's catch and an observation are placed by a tap", async ({
  phone,
}) => {
  await phone.open({ saved: { "dev-boat": { isAllowed: false } } });
  await phone.button("Log catch").click();
  await expect(phone.text(/^Sign in to log a catch/)).toBeVisible();
  await phone.signIn("free");
  const clock = (await phone.text(/^No position at/).innerText()).slice(-5);

  await phone.restart();
  await expect(phone.text("Tap the map to place your catch")).toBeVisible();
  await phone.show(GROUNDS);
  await phone.tapMap(TUNA_WATER);
  await expect(phone.button("Albacore")).toBeVisible();

  await phone.button("Observation").click();
  await expect(phone.text("Tap the map to place your observation")).toBeVisible();
  await phone.tapMap({ lat: 46.7, lon: -124.7 });
  await phone.button("Save").click();
  await expect(phone.text("Choose what you saw")).toBeVisible();
  await choose(phone, "Bait ball");
  await field(phone, "Note").fill("Anchovies on top");
  await phone.button("Save").click();

  await phone.button("Bait ball").click();
  await phone.button("Edit").click();
  await choose(phone, "Birds working");
  await phone.button("Save").click();
  await expect(phone.button("Edit")).toBeVisible();
  await close(phone);
  await phone.tab("Logbook");
  await expect(row(phone, "Birds working")).toContainText("Anchovies on top");
  await expect(row(phone, "Albacore")).toContainText(clock);
});

test("Undo takes back what was saved last", async ({ phone }) => {
  await phone.open({ as: "free" });
  await phone.button("Log catch").click();
  await expect(phone.text("Catch logged")).toBeVisible();
  await phone.button("Observation").click();
  await choose(phone, "Bait ball");
  expect(await phone.button("Undo").count()).toBe(0);
  await phone.button("Save").click();
  await expect(phone.text("Observation saved")).toBeVisible();
  await phone.button("Undo").click();
  await phone.tab("Logbook");
  await expect(row(phone, "Albacore")).toBeVisible();
  await expect(row(phone, "Bait ball")).toBeHidden();
});

test("a toast in a sheet leaves Close in view", async ({ phone }) => {
  await phone.open({ as: "pro" });
  await phone.button("Observation").click();
  await choose(phone, "Debris");
  await field(phone, "Position").fill("40, -140");
  await phone.button("Save").click();
  await phone.tab("Logbook");
  await row(phone, "Debris").click();
  await phone.button("Find this water today").click();
  const toast = await phone
    .text(/^Too little is known/)
    .locator("..")
    .boundingBox();
  const { y, height } = await phone.button("Close").boundingBox();
  expect(toast.y).toBeGreaterThanOrEqual(y + height);
});
