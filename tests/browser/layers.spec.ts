import { HEATMAP_RAMP, SCALES } from "@/layers/scales";
import { distanceNm } from "@core/geo";
import { CLEAR_WATER, CLOUD_GAP, STORM, TUNA_WATER } from "@dev/ocean/landmarks";
import { ASHORE, choose, drawn, openPoint, picture } from "./controls";
import { expect, test } from "./fixtures";
import {
  expectImage,
  expectToFitView,
  flipLayers,
  isHatched,
  layerSwitch,
  legend,
  placeOnRamp,
  unfoldLegends,
} from "./oceanImage";

const OFF_WESTPORT = { south: 45.4, west: -126.5, north: 48.2, east: -123.7 };
const MID_PACIFIC = { south: 30, west: -150, north: 35, east: -143 };

function tileRequests({ page }) {
  const urls = [];
  page.on("request", (request) => request.url().includes("/tiles") && urls.push(request.url()));
  return urls;
}

test("acceptance 2: a free user's tap on Chlorophyll opens the Paywall, and the layer stays off", async ({
  phone,
}) => {
  const requests = tileRequests(phone);
  await phone.open({ as: "free" });
  await phone.button("Layers").click();
  const sheet = phone.panel("Layers");
  await expect(sheet.getByRole("heading")).toHaveText([
    "Layers",
    "Temperature",
    "Color",
    "Weather",
    "Physical",
    "Storms",
  ]);
  await expect(
    sheet.getByRole("group", { name: "Color", exact: true }).getByRole("img", { name: "Locked" }),
  ).toHaveCount(4);

  await layerSwitch(phone, "Chlorophyll").click();
  await expect(phone.page).toHaveURL(/\/paywall/);
  await phone.button("Close").click();
  await expect(layerSwitch(phone, "Chlorophyll")).not.toBeChecked();
  await expectImage(phone, (image) => {
    expect(image.isIndexed).toBe(true);
    expect(placeOnRamp(image.colorAt(TUNA_WATER))).toBeGreaterThan(0.5);
  });
  expect(requests.join()).not.toContain("chlorophyll");
});

test("SST shows with its legend and gaps, and keeps the choices made for it", async ({ phone }) => {
  await phone.open({ saved: ASHORE });
  await phone.show(OFF_WESTPORT);
  await expect(legend(phone, "Sea temperature")).toHaveText(
    /Sample data · \d+–\d+ h old\d\d°\d\d °F/,
  );
  await expectImage(phone, async (image) => {
    await expectToFitView(phone, image);
    expect([CLOUD_GAP, CLEAR_WATER].map((point) => isHatched(image, point))).toEqual([true, false]);
    const labels = (await phone.hook("drawn")).markers.filter(
      ({ label }) => label === "No data: Temp",
    );
    expect(labels.some(({ point }) => distanceNm(point, CLOUD_GAP) < 8)).toBe(true);
  });

  await expect(picture(phone, /^\d\d°$/).first()).toBeVisible();

  await phone.button("Show only").click();
  for (const name of ["54 °F", "57 °F"]) await phone.page.getByRole("checkbox", { name }).click();
  await phone.button("Close").click();
  await expect(legend(phone, "Sea temperature")).toContainText("54°57 °F");
  await expectImage(phone, (image) => expect(placeOnRamp(image.colorAt(TUNA_WATER))).toBeNaN());
  await phone.button("Show all water").click();

  await phone.button("Passes").click();
  await phone.button("Earlier pass").click({ clickCount: 3 });
  await expect(phone.button("Earlier pass")).toBeDisabled();
  await expect(legend(phone, "Temp, one pass")).toContainText(/· 3\d h old/);
  await choose(phone, "Bottom");
  await expect(legend(phone, "Depth")).toContainText("fm");
  await choose(phone, "Temp");
  await expect(legend(phone, "Sea temperature")).toBeVisible();

  await phone.button("Layers").click();
  await choose(phone, "Cloud-free");
  await phone.page.getByRole("slider", { name: "Sea temperature opacity" }).click();
  await phone.restart();
  await phone.show(OFF_WESTPORT);
  await expect(legend(phone, "Sea temperature (estimate)")).toBeVisible();
  await expectImage(phone, (image) => {
    expect(placeOnRamp(image.colorAt(CLOUD_GAP))).not.toBeNaN();
    expect(image.colorAt(CLOUD_GAP)[3] / 255).toBeCloseTo(0.55, 0.7);
  });

  await phone.show(MID_PACIFIC);
  await expect(legend(phone, "Sea temperature")).toContainText("Outside coverage");
  await expect(phone.page.getByRole("img", { name: "Outside coverage" }).first()).toBeVisible();
});

test("the slider scrubs loaded hours without a request, plays, and returns to now", async ({
  phone,
}) => {
  await phone.open({ saved: { ...ASHORE, layers: { shown: ["waves"] } } });
  await expect(legend(phone, "Waves")).toContainText("Sample data");
  const calm = await expectImage(phone);
  const requests = tileRequests(phone);

  const slider = phone.page.getByRole("slider", { name: "Forecast time" });
  const { x, y, width, height } = await slider.boundingBox();
  await phone.page.mouse.move(x + 0.25 * width, y + height / 2);
  await phone.page.mouse.down();
  await phone.page.mouse.move(x + 0.85 * width, y + height / 2, { steps: 12 });
  await expectImage(phone, (image) => expect(image.uri).not.toBe(calm.uri));
  await phone.page.mouse.up();
  await expectImage(phone, (image) => {
    const [before, after] = [calm, image].map((one) =>
      placeOnRamp(one.colorAt(CLEAR_WATER), SCALES.waves.ramp),
    );
    expect(after).toBeGreaterThan(before + 0.1);
  });

  await phone.button("Now").click();
  await expect(slider).toHaveAttribute("aria-valuetext", /Now$/);
  await phone.button("Play").click();
  await expect
    .poll(async () => Number(await slider.getAttribute("aria-valuenow")))
    .toBeGreaterThan(1);
  await phone.button("Pause").click();
  expect(requests).toEqual([]);

  await phone.button("Now").click();
  await phone.button("One hour later").click({ clickCount: 2 });
  await phone.button("One hour earlier").click();
  await expect(slider).toHaveAttribute("aria-valuenow", "1");
  await phone.button("Play").click();
  await openPoint(phone, TUNA_WATER);
  await phone.button("Close").click();
  await expect(phone.button("Play")).toBeVisible();
  await expect(slider).not.toHaveAttribute("aria-valuenow", "72");
});

test("radar loops through the last hour, clear where there is no rain", async ({ phone }) => {
  await phone.open({ saved: { ...ASHORE, layers: { shown: ["radar"] } } });
  const rainyPixels = new Set();
  await expectImage(phone, (image) => {
    expect(image.colorAt({ ...STORM, lat: STORM.lat - 2 })[3]).toBeLessThan(2);
    rainyPixels.add(
      image.colors().filter(([, green, blue, alpha]) => alpha > 100 && green > blue).length,
    );
    expect(rainyPixels.size).toBeGreaterThan(2);
  });
  await expect(legend(phone, "Radar")).toContainText(/\d+ min old/);
});

test("Pro sees breaks by strength, the water at depth and the species heatmap", async ({
  phone,
}) => {
  await phone.open({
    as: "pro",
    saved: { layers: { shown: ["subsurface", "temperatureBreaks"] } },
  });
  await unfoldLegends(phone);
  await expect(legend(phone, "Temperature breaks")).toContainText("Sample data");
  const widths = async () => (await drawn(phone, "lines", "breaks")).map(({ width }) => width);
  await expect.poll(async () => new Set(await widths()).size).toBeGreaterThan(3);
  await expect(picture(phone, /^[\d.]+→[\d.]+°$/).first()).toBeVisible();

  await phone.button("Layers").click();
  await choose(phone, "Seabed");
  await phone.button("Close").click();
  await expect(legend(phone, "Seabed temperature")).toContainText("°F");
  await expectImage(phone, (image) => expect(isHatched(image, CLOUD_GAP)).toBe(true));

  await flipLayers(phone, "Subsurface temperature", "Species heatmap");
  await expect(legend(phone, "Albacore FishScore")).toContainText("Sample data");
  await expectImage(phone, (image) => {
    expect(placeOnRamp(image.colorAt(TUNA_WATER), HEATMAP_RAMP)).toBeGreaterThan(0.6);
    expect(placeOnRamp(image.colorAt(CLOUD_GAP), HEATMAP_RAMP), "faded under cloud").toBeNaN();
  });
});
