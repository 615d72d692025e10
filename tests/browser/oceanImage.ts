import { SCALES } from "@/layers/scales";
import { PALETTES } from "@/ui/palettes";
import { parseColor, shadesOf } from "@core/render/raster/colors";
import { anchoredView } from "@core/render/raster/view";
import { imageOf } from "@tests/support/images";
import { expect } from "./fixtures";

const apart = (a, b) => Math.hypot(a[0] - b[0], a[1] - b[1], a[2] - b[2]);

/** Runs a check on the image that is on the map until it passes, and resolves to that image. */
export async function expectImage(phone, check: (image) => unknown = () => {}) {
  let image;
  await expect(async () => {
    const [{ uri, bounds }] = (await phone.hook("drawn")).images;
    const base64 = await phone.page.evaluate(async (address) => {
      const reader = new FileReader();
      reader.readAsDataURL(await (await fetch(address)).blob());
      await new Promise((resolve) => (reader.onload = resolve));
      return String(reader.result).split(",")[1];
    }, uri);
    image = { uri, ...imageOf(Buffer.from(base64, "base64"), bounds) };
    await check(image);
  }).toPass({ timeout: 40_000, intervals: [100, 250] });
  return image;
}

/** Node and Chromium may round the last digit of a power differently. */
export async function expectToFitView(phone, image) {
  const { bounds } = anchoredView(await phone.hook("viewport"));
  for (const edge of Object.keys(bounds)) expect(image.bounds[edge]).toBeCloseTo(bounds[edge], 9);
}

/** In the day theme, for a layer at full opacity. */
export function isHatched(image, point) {
  return image
    .colorsFrom(point)
    .some((color) => apart(color, parseColor(PALETTES.day.gapHatch)) < 4);
}

/** How far along a ramp a color lies, from 0 to 1, or NaN if it is not one of the ramp's. */
export function placeOnRamp(color, ramp: readonly string[] = SCALES.sst.ramp) {
  const distances = shadesOf(ramp, 501).map((shade) => apart(shade, color));
  const least = Math.min(...distances);
  return least < 3 ? distances.indexOf(least) / 500 : NaN;
}

export function layerSwitch(phone, name) {
  return phone.panel("Layers").getByRole("switch", { name, exact: true });
}

/** Opens the Layers sheet, flips each named switch and closes it again. */
export async function flipLayers(phone, ...names) {
  await phone.button("Layers").click();
  for (const name of names) await layerSwitch(phone, name).click();
  await phone.button("Close").click();
}

export function legend(phone, title) {
  return phone.panel("Legend").getByRole("group", { name: title, exact: true });
}

/** Opens the legends, which fold to a line or two beside banners or each other. */
export function unfoldLegends(phone) {
  return phone.panel("Legend").getByRole("button", { expanded: false }).first().click();
}
