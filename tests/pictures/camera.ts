import type { Phone } from "@dev/stack/phone";
import { expect } from "@playwright/test";
import path from "node:path";

const FOLDER = path.join(__dirname, "../../docs/images");
const HIDE_DEV_PANEL = '[aria-label="Dev panel"] { visibility: hidden }';
const ROW_STYLE = `
  main { display: inline-flex; gap: 20px; padding: 20px; background: #1b2430 }
  img { width: 390px; border-radius: 28px }`;

/** The phone's screen, once it has looked the same for a second and a half. */
export async function screenAtRest({ page }: Phone) {
  let screen: Buffer = Buffer.alloc(0);
  async function isAtRest() {
    const before = screen;
    screen = await page.screenshot({ style: HIDE_DEV_PANEL });
    return screen.equals(before);
  }
  await expect.poll(isAtRest, { intervals: [1500] }).toBe(true);
  return screen;
}

/** Lays screens side by side, as one picture in docs/images. */
export async function savePicture({ page }: Phone, name: string, screens: Buffer[]) {
  const images = screens.map(
    (png) => `<img src="data:image/png;base64,${png.toString("base64")}">`,
  );
  const row = await page.context().newPage();
  await row.setContent(`<style>${ROW_STYLE}</style><main>${images.join("")}</main>`);
  await row.locator("main").screenshot({ path: path.join(FOLDER, `${name}.webp`), quality: 80 });
  await row.close();
}
