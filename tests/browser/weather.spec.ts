import { isAtSea } from "@core/chart";
import { formatRangeAndBearing } from "@core/format/navigation";
import { distanceNm } from "@core/geo";
import { fromScreen } from "@core/geo/viewport";
import { BLOW_HOURS, CLEAR_WATER, TUNA_WATER } from "@dev/ocean/landmarks";
import { degreesApart, headingOf, lengthOf, marksOf } from "@tests/support/flowMarks";
import { expectInView } from "./controls";
import { expect, test } from "./fixtures";
import { expectImage, flipLayers, legend, placeOnRamp, unfoldLegends } from "./oceanImage";

const OFF_WESTPORT = { south: 45.6, west: -126.3, north: 48, east: -123.6 };
/** Where the sample ocean's wind blows toward. */
const FAIR_WEATHER = 145;
const BLOW = 25;

/** The topmost path of a layer holds the heads of its particles. */
const heads = ({ page }, id) => page.getByTestId(`${id}-particles`).locator("path").last();

/** The path data of all the heads or arrows, which have round ends and a path for each color. */
const allMarks = ({ page }, testId) =>
  page
    .getByTestId(testId)
    .locator('path[stroke-linecap="round"]')
    .evaluateAll((paths) => [...new Set(paths.map((path) => path.getAttribute("d")))].join(""));

const allHeads = (phone, id) => allMarks(phone, `${id}-particles`);
const allArrows = (phone, id) => allMarks(phone, `${id}-arrows`);

async function expectWindToward(phone, heading) {
  let streaks;
  await expect(async () => {
    streaks = marksOf(await allHeads(phone, "wind"));
    const onCourse = streaks.filter(
      ([head, tail]) =>
        lengthOf(tail, head) > 3 && degreesApart(headingOf(tail, head), heading) < 45,
    );
    expect(onCourse.length).toBeGreaterThan(Math.max(50, 0.75 * streaks.length));
  }).toPass({ timeout: 25_000, intervals: [100] });
  return streaks;
}

async function expectMoving(phone, id) {
  await expect.poll(() => allHeads(phone, id)).toMatch(/^M/);
  await expect.poll(() => allHeads(phone, id)).not.toBe(await allHeads(phone, id));
}

function setVisibility({ page }, state) {
  return page.evaluate((value) => {
    Object.defineProperty(document, "visibilityState", { value, configurable: true });
    document.dispatchEvent(new Event("visibilitychange"));
  }, state);
}

test("acceptance 3: a free user switches on SST, wind and lightning, and all three are drawn", async ({
  phone,
  page,
}) => {
  await phone.open({ as: "free", saved: { layers: { shown: [] } } });
  await phone.show(OFF_WESTPORT);
  await phone.hook("moveBoat", CLEAR_WATER);
  expect((await phone.hook("drawn")).images).toEqual([]);
  await flipLayers(phone, "Sea temperature");
  await expectImage(phone, (image) =>
    expect(placeOnRamp(image.colorAt(TUNA_WATER))).toBeGreaterThan(0.5),
  );
  await flipLayers(phone, "Wind", "Lightning");

  await expect(legend(phone, "Wind")).toBeVisible();
  await expectImage(phone, (image) => {
    expect(image.isIndexed).toBe(false);
    expect(placeOnRamp(image.colorAt(TUNA_WATER)), "the water keeps its color").toBeGreaterThan(
      0.5,
    );
  });

  const viewport = await phone.hook("viewport");
  const streaks = await expectWindToward(phone, FAIR_WEATHER);
  const atSea = streaks.filter(([head]) => isAtSea(fromScreen(viewport, head)));
  expect(atSea.length / streaks.length, "all but one passing a rock").toBeGreaterThan(0.98);
  await expectMoving(phone, "wind");

  await expect(page.getByRole("img", { name: /^Nearest strike/ })).toBeVisible();
  const tracker = page.getByRole("status", { name: "Storm tracker" });
  let strikes;
  // A new report can arrive between the two readings.
  await expect(async () => {
    strikes = (await phone.hook("drawn")).markers
      .filter(({ label }) => /strike in the last/i.test(label))
      .sort((a, b) => distanceNm(CLEAR_WATER, a.point) - distanceNm(CLEAR_WATER, b.point));
    expect(strikes.length).toBeGreaterThan(1);
    expect(strikes[0].label).toMatch(/^Nearest/);
    expect(await tracker.textContent()).toContain(
      `Lightning ${formatRangeAndBearing(CLEAR_WATER, strikes[0].point, { north: "magnetic", time: Date.now() })}From the boat`,
    );
  }).toPass({ timeout: 25_000 });
  await unfoldLegends(phone);
  await expect(legend(phone, "Lightning")).toContainText(/30 min.*\d+ min old/);
  await expect(page).not.toHaveURL(/paywall/);

  await phone.show({ south: 33, west: -122, north: 35, east: -120 });
  await tracker.getByRole("button").click();
  await expectInView(phone, [strikes[0].point]);

  // Off Monterey, where the 100 nm reach into a second region.
  await phone.hook("moveBoat", { lat: 36.5, lon: -122.5 });
  await expect(tracker).toContainText("No lightningWithin 100 nm of the boat");
});

test("particles follow the slider and the opacity, and stop during a gesture and off screen", async ({
  phone,
  page,
}) => {
  await phone.open({ saved: { layers: { shown: ["wind"] } } });
  await phone.show(OFF_WESTPORT);
  await expectWindToward(phone, FAIR_WEATHER);
  const { x, y, width, height } = await page
    .getByRole("slider", { name: "Forecast time" })
    .boundingBox();
  await page.mouse.click(x + (width * (24 + BLOW_HOURS.peak - 2)) / 96, y + height / 2);
  await expectWindToward(phone, BLOW);

  await phone.button("Layers").click();
  const inkOf = async () => Number(await heads(phone, "wind").getAttribute("stroke-opacity"));
  const ink = await inkOf();
  await page.getByRole("slider", { name: "Wind opacity" }).click();
  await expect.poll(inkOf).toBeLessThan(ink);
  await expectMoving(phone, "wind");
  await phone.button("Close").click();

  async function drag() {
    await page.mouse.move(150, 300);
    await page.mouse.down();
    await page.mouse.move(170, 320, { steps: 4 });
  }
  const pauses = [
    [drag, () => page.mouse.up()],
    [() => phone.tab("Logbook"), () => phone.tab("Map")],
    [() => phone.button("Plan trip").click(), () => page.goBack()],
    [() => setVisibility(phone, "hidden"), () => setVisibility(phone, "visible")],
  ];
  for (const [leave, comeBack] of pauses) {
    await leave();
    await expect(page.getByTestId("wind-particles")).toHaveCount(0);
    await comeBack();
    await expectMoving(phone, "wind");
  }
});

test("under reduced motion every flow is still arrows, and currents need Pro", async ({
  phone,
  page,
}) => {
  const expectArrows = (id) => expect.poll(() => allArrows(phone, id)).toMatch(/^M/);
  await page.emulateMedia({ reducedMotion: "reduce" });
  await phone.open({ saved: { layers: { shown: ["wind", "waves", "swell", "currents"] } } });
  for (const id of ["wind", "waves", "swell"]) await expectArrows(id);
  await expect(page.getByTestId(/-particles$|currents/)).toHaveCount(0);

  // The arrows are cleared while the opening view settles.
  await expect(async () => {
    const winds = marksOf(await allArrows(phone, "wind"));
    expect(winds.length).toBeGreaterThan(15);
    for (const [tail, tip] of winds)
      expect(degreesApart(headingOf(tail, tip), FAIR_WEATHER)).toBeLessThan(45);
  }).toPass({ timeout: 25_000 });

  await phone.signIn("pro");
  await expectArrows("currents");
});
