import { boundsAround, travel } from "@core/geo";
import { CLOUD_GAP, TUNA_WATER } from "@dev/ocean/landmarks";
import { close, expectInView, exported, field, picture } from "./controls";
import { expect, test } from "./fixtures";
import { flipLayers, legend, unfoldLegends } from "./oceanImage";

const readout = ({ page }) => page.getByRole("status", { name: "Water readout" });

test("a tap reads the water out, a gap stays a gap, and the position can be passed on", async ({
  phone,
  page,
  context,
}) => {
  await context.grantPermissions(["clipboard-read", "clipboard-write"]);
  await phone.open({ as: "pro" });
  await phone.show(boundsAround([CLOUD_GAP], 30));
  await phone.tapMap(CLOUD_GAP);
  await expect(readout(phone)).toContainText(/Temp — No data.*Color — No data.*Depth \d+ fm/);

  await phone.show(boundsAround([TUNA_WATER], 30));
  await phone.button("Close readout").click();
  await phone.tapMap(TUNA_WATER);
  await expect(readout(phone)).toContainText(/Temp [\d.]+ °F · \d+ h old.*Color Blue/);
  await expect(readout(phone)).toContainText(/14 nm · 18\d° M from the boat/);
  await expect(phone.button(/^Log catch/)).toBeVisible();

  await readout(phone).getByRole("button", { name: /^Temp/ }).click();
  const position = await phone.panel("Point").getByRole("heading").first().innerText();
  await expect(readout(phone)).toHaveCount(0);
  await phone.button("Copy or share position").click();
  await phone.button(/^Copy degrees and minutes/).click();
  await expect(phone.text("Position copied")).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(position);
  await phone.button("Copy or share position").click();
  expect(await exported(phone, /^Share/)).toBe(position);
});

test("search, the ruler and range rings work with no signal", async ({ phone, page }) => {
  await phone.setSignal("off");
  await phone.open();
  await phone.button("Search").click();
  await field(phone, "Place or position").fill("46 75.0N 125 03W");
  await expect(page.getByRole("dialog")).toContainText(/minutes/i);
  await field(phone, "Place or position").fill("gr");
  await phone.button(/^Grays Canyon/).click();
  await expect(readout(phone)).toContainText(/Grays Canyon.*Temp — No data/);
  await expect(readout(phone)).not.toContainText("Color");

  await phone.button("More tools").click();
  await phone.button("Search").click();
  await field(phone, "Place or position").fill("44 30 125 03");
  await phone.button(/^44°30.00′N 125°03.00′W/).click();
  await expectInView(phone, [{ lat: 44.5, lon: -125.05 }]);
  await expect(phone.button("Go to 44°30.00′N 125°03.00′W")).toBeVisible();

  await phone.show(boundsAround([{ lat: 46.5, lon: -124.6 }], 35));
  await phone.button("Ruler").click();
  await phone.button("Start at the boat").click();
  await phone.tapMap(TUNA_WATER);
  await expect(phone.panel("Ruler").getByRole("heading")).toHaveText(/^14 nm · 18\d° M$/);
  await phone.tapMap({ ...TUNA_WATER, lon: -124.61 });
  await expect(phone.panel("Ruler").getByRole("heading")).toHaveText("32 nm in 2 legs");
  await expect(readout(phone)).toHaveCount(0);
  await page.getByRole("switch", { name: "Range rings from Westport" }).click();
  await close(phone);
  await expect(phone.button("Ruler point 1")).toHaveCount(0);
  await expect(picture(phone, /^[1-6]0 nm$/).first()).toBeAttached();
  await expect(picture(phone, /^Scale: \d+ nm$/)).toBeVisible();
});

test("sea-surface height names an eddy in the Gulf, on the map and under a tap", async ({
  phone,
}) => {
  const ring = { lat: 26.3, lon: -91.4 };
  await phone.open({ as: "pro" });
  await phone.show(boundsAround([ring], 120));
  await flipLayers(phone, "Sea-surface height");
  await unfoldLegends(phone);
  await expect(legend(phone, "Sea-surface height")).toContainText(/Cold −\d+.*Warm \+\d+ in/);
  await expect(phone.page.getByLabel("Warm eddy ↻").first()).toBeVisible();
  await phone.tapMap(travel(ring, 180, 25));
  await expect(readout(phone)).toContainText(/Height \+\d\d in · \d+ h old.*Inside a warm eddy/);
});
