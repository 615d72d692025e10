import { boundsAround } from "@core/geo";
import { DAY_MS } from "@core/time";
import { CLEAR_WATER } from "@dev/ocean/landmarks";
import { expect, test } from "./fixtures";
import { expectImage, isHatched, layerSwitch, legend } from "./oceanImage";
import { ALL_SECTIONS, chartUsualTrip, expectSections } from "./reportPage";

const CHLOROPHYLL_ON = { layers: { shown: ["chlorophyll"] } };

test.describe("with the chlorophyll feed failing, and at first the model too", () => {
  test.beforeEach(async ({ phone }) => {
    await phone.standIn("/ocean", { failing: ["chlorophyll"] });
    await phone.standIn("/model", { down: true });
  });
  test.afterEach(async ({ phone }) => {
    await phone.standIn("/ocean", { failing: [] });
    await phone.standIn("/model", { down: false });
  });

  test("acceptance 9: the report says data unavailable, and the map hatches the gap", async ({
    phone,
  }) => {
    await phone.open({ as: "pro", saved: CHLOROPHYLL_ON });
    await chartUsualTrip(phone);
    await expect(phone.text("The report was not written")).toBeVisible();
    await phone.standIn("/model", { down: false });
    await phone.button("Try again").click();

    await expectSections(phone, ALL_SECTIONS);
    const water = phone.panel("Water and structure");
    await expect(water).toContainText("Chlorophyll: data unavailable.");
    await expect(water).not.toContainText("mg/m³");
    await expect(phone.panel("Sources")).not.toContainText(/chlorophyll/i);

    await phone.button("Show on map").click();
    await phone.show(boundsAround([CLEAR_WATER], 30));
    await expectImage(phone, (image) => expect(isHatched(image, CLEAR_WATER)).toBe(true));
  });
});

test.describe("with the clock moved", () => {
  test.afterEach(({ phone }) => phone.hook("setClockOffset", 0));

  test("acceptance 12: when a trial ends, premium layers lock and past reports stay viewable", async ({
    phone,
    page,
  }) => {
    await phone.open({ as: "trial", saved: CHLOROPHYLL_ON });
    await chartUsualTrip(phone);
    await expectSections(phone, ALL_SECTIONS);
    const water = await phone.panel("Water and structure").textContent();
    await phone.button("Close").click();
    await expect(legend(phone, "Chlorophyll")).toBeVisible();

    await phone.hook("setClockOffset", 15 * DAY_MS);
    await expect(legend(phone, "Chlorophyll")).toBeHidden();
    await phone.button("Layers").click();
    await expect(layerSwitch(phone, "Chlorophyll")).not.toBeChecked();
    await layerSwitch(phone, "Chlorophyll").click();
    await expect(page).toHaveURL(/\/paywall/);

    await phone.restart("/logbook");
    await page.getByRole("button", { name: /Albacore/ }).click();
    await phone.button("Report").click();
    await expectSections(phone, ALL_SECTIONS);
    await expect(phone.panel("Water and structure")).toHaveText(water);
    await expect(phone.text(/^Written 15 days ago\. Forecasts/)).toBeVisible();
  });
});
