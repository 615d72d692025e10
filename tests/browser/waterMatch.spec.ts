import { MATCH_RAMP } from "@/layers/scales";
import { boundsContain } from "@core/geo";
import { CLOUD_GAP, TUNA_WATER } from "@dev/ocean/landmarks";
import { expect, test } from "./fixtures";
import { expectImage, expectToFitView, legend, placeOnRamp } from "./oceanImage";

const OFF_WESTPORT = { south: 45.6, west: -126.2, north: 47.4, east: -124 };
const OFF_COOS_BAY = { south: 42.4, west: -126.4, north: 44.2, east: -124.2 };
const OFFSHORE = { lat: 43.6, lon: -125.4 };
const INSHORE = { lat: 43.6, lon: -124.3 };

const likeness = (image, point) => placeOnRamp(image.colorAt(point), MATCH_RAMP);

test("acceptance 10: WaterMatch recomputes for the new view when the map is panned", async ({
  phone,
}) => {
  await phone.open({ as: "pro", saved: { layers: { shown: ["chlorophyll"] } } });
  await expect(legend(phone, "Chlorophyll")).toBeVisible();
  await phone.show(OFF_WESTPORT);
  await phone.longPress(TUNA_WATER);
  await phone.button("Use as WaterMatch reference").click();

  await expect(legend(phone, "WaterMatch")).toContainText("100% alike");
  await phone.show(OFF_WESTPORT);
  await expectImage(phone, (image) => {
    expect(likeness(image, TUNA_WATER)).toBeGreaterThan(0.85);
    expect(image.colorAt(CLOUD_GAP)[3], "blank under cloud").toBe(0);
    expect(boundsContain(image.bounds, OFFSHORE)).toBe(false);
  });

  await phone.show(OFF_COOS_BAY);
  await expectImage(phone, async (image) => {
    await expectToFitView(phone, image);
    expect(likeness(image, OFFSHORE)).toBeGreaterThan(likeness(image, INSHORE) + 0.2);
  });

  await phone.button("Clear WaterMatch").click();
  await expect(legend(phone, "Chlorophyll")).toBeVisible();
  await expectImage(phone, (image) => expect(likeness(image, OFFSHORE)).toBeNaN());
});
