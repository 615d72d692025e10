import { STACKING } from "@/map/stacking";
import AxeBuilder from "@axe-core/playwright";
import { readFileSync } from "node:fs";
import { expect } from "./fixtures";

export const field = (phone, name) => phone.page.getByRole("textbox", { name, exact: true });
export const choose = (phone, name) => phone.page.getByRole("radio", { name, exact: true }).click();
export const row = (phone, title, state = "Synced|Local") =>
  phone.page.getByRole("button", { name: new RegExp(`^${title} (${state})`) });

export async function drawn(phone, shapes, feature) {
  return (await phone.hook("drawn"))[shapes].filter(({ zIndex }) => zIndex === STACKING[feature]);
}

/** The text of the file that a button shares. */
export async function exported(phone, button) {
  const download = phone.page.waitForEvent("download");
  await phone.button(button).click();
  return readFileSync(await (await download).path(), "utf8");
}

/** `file` is a path, or a name that goes with `text`. */
export async function pickFile(phone, file, text?) {
  const chooser = phone.page.waitForEvent("filechooser");
  await phone.button("Choose a file").click();
  await (
    await chooser
  ).setFiles(text ? { name: file, mimeType: "text/plain", buffer: Buffer.from(text) } : file);
}

export async function expectAccessible({ page }) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  expect(violations.filter(({ impact }) => ["serious", "critical"].includes(impact))).toEqual([]);
}
