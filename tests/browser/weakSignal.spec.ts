import { getScores } from "@core/api/scoring";
import { getManifest, getTiles } from "@core/api/tiles";
import { boundsAround } from "@core/geo";
import { formatClock, HOUR_MS, MINUTE_MS, PACIFIC_ZONE } from "@core/time";
import { TUNA_WATER } from "@dev/ocean/landmarks";
import { answerDialog, choose, close, openPoint } from "./controls";
import { expect, test } from "./fixtures";
import { expectImage, placeOnRamp } from "./oceanImage";

const SHELF = { lat: 46.85, lon: -124.45 };

const banner = ({ page }) => page.getByRole("status", { name: "Signal" });

async function saveAround(phone, point) {
  await phone.show(boundsAround([point], 35));
  await phone.button("Save for offshore").click();
  await expect(phone.text(/ MB · saved just now$/)).toBeVisible();
}

/** For this phone alone, ten hours pass and the server lists a newer edition of every layer. */
async function skipToMorning({ page }) {
  await page.route("**/clock", (route) => route.fulfill({ json: { offsetMs: 10 * HOUR_MS } }));
  await page.route(`**${getManifest.path}?*`, async (route) => {
    const response = await route.fetch({ headers: {} });
    const frames = (await response.json()).frames.map((frame) => ({
      ...frame,
      version: `${frame.version}new`,
      sourceTime: frame.sourceTime + 1,
    }));
    await route.fulfill({ json: { frames } });
  });
}

for (const fault of ["hanging", 500] as const) {
  test(`weak signal: saved layers and FishScore show under their own date, with tiles ${fault}`, async ({
    phone,
    page,
  }) => {
    await phone.open({ as: "pro" });
    const start = Date.now();
    await saveAround(phone, TUNA_WATER);
    const clocks = [];
    for (let time = start; time < Date.now() + MINUTE_MS; time += MINUTE_MS)
      clocks.push(formatClock(time, PACIFIC_ZONE));

    await skipToMorning(phone);
    await phone.breakEndpoint(getTiles, fault);
    const timedOut = [];
    await phone.restart();
    page.on("requestfailed", (request) => timedOut.push(request.url()));
    await phone.show(boundsAround([TUNA_WATER], 30));
    await expect(banner(phone)).toContainText(
      new RegExp(`Not updating – data as of (${clocks.join("|")})`),
    );
    await expectImage(phone, (image) =>
      expect(placeOnRamp(image.colorAt(TUNA_WATER))).not.toBeNaN(),
    );
    await phone.longPress(TUNA_WATER);
    await expect(phone.text(/^FishScore · 5 of 5 factors/)).toBeVisible();
    await expect(phone.text(/Saved 10 h ago/)).toBeVisible();
    expect(timedOut.join(), "downloads that gave up first").not.toContain(getTiles.path);
  });
}

test("weak signal: a free user ticks species at the dock, and has their whole score at sea", async ({
  phone,
  page,
}) => {
  await phone.open({ as: "free", saved: { "target-species": { speciesId: "chinook" } } });
  await saveAround(phone, SHELF);
  await phone.button("Choose species").click();
  await page.getByRole("checkbox", { name: "Lingcod" }).click();
  await answerDialog(phone, "Save");
  await expect(phone.text("FishScore for chinook and lingcod")).toBeVisible();

  await phone.setSignal("off");
  await phone.restart();
  await openPoint(phone, SHELF);
  await expect(phone.text(/^FishScore · [3-5] of 5 factors/)).toBeVisible();
  await close(phone);

  await phone.setSignal("on");
  const mend = await phone.breakEndpoint(getScores, "hanging");
  await expect(banner(phone)).toHaveCount(0);
  await phone.button(/Chinook/).click();
  await choose(phone, /^Lingcod/);
  await openPoint(phone, SHELF);
  await expect(phone.text(/^FishScore · [23] of 3 factors/)).toBeVisible();
  await expect(phone.text(/ · Saved /)).toBeVisible();
  await mend();
  await expect(phone.text(/ · Saved /)).toHaveCount(0);
});
