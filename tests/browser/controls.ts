import { STACKING } from "@/map/stacking";
import { FIRST_VERSION, syncRecords } from "@core/api/sync";
import { boundsAround, boundsContain } from "@core/geo";
import { URLS } from "@dev/stack/place";
import { readFile } from "node:fs/promises";
import { expect } from "./fixtures";

/** Stored state for a phone in Westport town. At sea, the return clock folds the legend at some hours. */
export const ASHORE = { "dev-boat": { position: { lat: 46.88, lon: -124.11 } } };

export const field = ({ page }, name) => page.getByRole("textbox", { name, exact: true });
export const radio = ({ page }, name) => page.getByRole("radio", { name, exact: true });
export const picture = ({ page }, name) => page.getByRole("img", { name, exact: true });

/** A record in the Logbook or in Saved. */
export const row = (phone, title, state = "Synced|Local") =>
  phone.button(new RegExp(`^${title} (${state})`));

export const choose = (phone, name) => radio(phone, name).click();

/** Answers the first launch's questions with a port, such as "Newport, OR", its default fish and no boat. */
export async function answerSetup(phone, port) {
  await field(phone, "Search ports").fill(port);
  await phone.text(port).click();
  await phone.button("Continue").click();
  await phone.button("Skip").click();
}

/** Closes the topmost dialog, sheet or panel. */
export const close = (phone) => phone.button("Close").last().click();

export const answerDialog = ({ page }, name) =>
  page.getByRole("dialog").getByRole("button", { name }).click();

/** Brings a point into view and opens its Point sheet. */
export async function openPoint(phone, point) {
  await phone.show(boundsAround([point], 30));
  await phone.longPress(point);
}

/** One feature's "lines", "polygons" or "markers" on the map. */
export async function drawn(phone, shapes, feature: keyof typeof STACKING) {
  return (await phone.hook("drawn"))[shapes].filter(({ zIndex }) => zIndex === STACKING[feature]);
}

/** The text of the file that a button shares. */
export async function exported(phone, button) {
  const download = phone.page.waitForEvent("download");
  await phone.button(button).click();
  return readFile(await (await download).path(), "utf8");
}

/** `file` is a path, or a name that goes with `text`. */
export async function pickFile(phone, file, text?) {
  const picked = text ? { name: file, mimeType: "text/plain", buffer: Buffer.from(text) } : file;
  const chooser = phone.page.waitForEvent("filechooser");
  await phone.button("Choose a file").click();
  await (await chooser).setFiles(picked);
}

/** Waits until the map has moved to show all of these points. */
export function expectInView(phone, points) {
  async function pointsOutOfView() {
    const view = await phone.hook("viewport");
    return points.filter((point) => !view || !boundsContain(view.bounds, point));
  }
  return expect.poll(pointsOutOfView).toEqual([]);
}

/** The account's records of one kind, as a new phone would get them from the server. */
export async function recordsOnServer({ page, account }, kind) {
  const reply = await page.request.post(URLS.api + syncRecords.path, {
    headers: { Authorization: `Bearer ${account.idToken}` },
    data: { changes: [], cursor: {}, version: FIRST_VERSION },
  });
  const { copies } = await reply.json();
  return copies.flatMap((copy) => (copy.kind === kind && copy.fields) || []);
}
