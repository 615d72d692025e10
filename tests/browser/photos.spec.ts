import { choose, picture, row } from "./controls";
import { expect, test } from "./fixtures";

/** Picks photos of pure noise, which make the largest JPEG that their size can. */
async function pickPhotos(phone, count, size) {
  const url = await phone.page.evaluate((size) => {
    const canvas = Object.assign(document.createElement("canvas"), size);
    const pixels = new ImageData(size.width, size.height);
    const colors = new Uint32Array(pixels.data.buffer);
    for (let at = 0; at < colors.length; at++) colors[at] = 0xff000000 | (Math.random() * 2 ** 24);
    canvas.getContext("2d").putImageData(pixels, 0, 0);
    return canvas.toDataURL("image/jpeg");
  }, size);
  const buffer = Buffer.from(url.split(",")[1], "base64");
  const chooser = phone.page.waitForEvent("filechooser");
  await phone.button("Library").click();
  await (
    await chooser
  ).setFiles(Array(count).fill({ name: "a.jpg", mimeType: "image/jpeg", buffer }));
  await expect(phone.button(`Remove photo ${count}`)).toBeVisible();
}

async function save(phone) {
  await phone.button("Save").click();
  await expect(phone.button("Save")).toBeHidden();
}

test("photos reach a second phone, and merge with those that it added", async ({
  phone,
  secondPhone,
}) => {
  await phone.open({ as: "free" });
  await phone.button("Log catch").click();
  await phone.tab("Logbook");
  await row(phone, "Albacore", "Synced").click();
  await secondPhone.open({ as: phone.account, path: "/logbook" });
  await row(secondPhone, "Albacore").click();
  await secondPhone.button("Edit").click();
  await pickPhotos(secondPhone, 3, { width: 300, height: 200 });

  await phone.page.route("**/photos/upload", (route) => route.abort());
  await phone.button("Edit").click();
  await pickPhotos(phone, 2, { width: 3000, height: 600 });
  const upload = phone.page.waitForRequest("**/photos/upload");
  await save(phone);
  await upload;
  await expect(phone.text(/^2 photos not synced yet/).first()).toBeVisible();
  await expect(picture(phone, "Local")).toBeVisible();

  await save(secondPhone);
  await expect(secondPhone.text("Still on the other phone")).toHaveCount(2);
  await expect(picture(secondPhone, "Synced")).toBeVisible();

  await phone.page.unroute("**/photos/upload");
  await phone.restart("/logbook");
  await row(phone, "Albacore", "Synced").click();
  await expect(picture(phone, "Photo 1")).toHaveJSProperty("naturalWidth", 2048);
  await expect(picture(phone, "Photo 5")).toHaveJSProperty("naturalWidth", 300);

  await secondPhone.button("Edit").click();
  await expect(secondPhone.text("5 from your phones")).toBeVisible();
  await expect(picture(secondPhone, "Photo 1")).toHaveJSProperty("naturalWidth", 1600);
  await secondPhone.setSignal("off");
  await secondPhone.restart("/logbook");
  await row(secondPhone, "Albacore").click();
  await expect(picture(secondPhone, "Photo 1")).toHaveJSProperty("naturalWidth", 1600);
});

test("an observation's photo syncs even if it compresses badly", async ({ phone }) => {
  await phone.open({ as: "free" });
  await phone.button("Observation").click();
  await choose(phone, "Bait ball");
  await pickPhotos(phone, 1, { width: 1600, height: 1600 });
  const upload = phone.page.waitForResponse((reply) => reply.url().endsWith("/photos/upload"));
  await save(phone);
  expect((await upload).status()).toBe(200);
  await phone.tab("Logbook");
  await expect(row(phone, "Bait ball", "Synced")).toBeVisible();
});
