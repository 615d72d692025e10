import { boundsAround } from "@core/geo";
import { answerDialog, close } from "./controls";
import { expect, test } from "./fixtures";
import { expectImage, flipLayers, placeOnRamp } from "./oceanImage";

const OFF_MONTEREY = { lat: 36.6, lon: -122.6 };

test("a view saved by a guest who signs in survives a restart mid-save, and shows with no signal", async ({
  phone,
  page,
}) => {
  await phone.open({ saved: { layers: { shown: ["contours"], surface: "sstAnalysis" } } });
  await phone.show(boundsAround([OFF_MONTEREY], 600));
  await phone.button("Save for offshore").click();
  await phone.signIn("free");
  await expect(phone.text("Zoom in first. A saved area is at most 400 nm across.")).toBeVisible();
  await close(phone);

  await phone.show(boundsAround([OFF_MONTEREY], 30));
  await page.route(/\/tiles\?/, () => {});
  await phone.button("Save for offshore").click();
  await expect(page.getByRole("progressbar", { name: "Saving for offshore" })).toBeVisible();
  await phone.setSignal("off");
  await phone.restart("/offshore");
  await expect(phone.text(/^Not finished\./)).toBeVisible();
  await page.unroute(/\/tiles\?/);
  await phone.setSignal("on");
  await expect(phone.text(/ MB · saved just now$/)).toBeVisible();

  await phone.setSignal("off");
  await phone.restart();
  await flipLayers(phone, "Sea temperature");
  await expectImage(phone, (image) =>
    expect(placeOnRamp(image.colorAt(OFF_MONTEREY))).not.toBeNaN(),
  );

  await phone.button("Save for offshore").click();
  await phone.button("Remove").click();
  await answerDialog(phone, "Remove");
  await expect(phone.text("Nothing aboard yet")).toBeVisible();
});
