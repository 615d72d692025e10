import { TUNA_WATER } from "@dev/ocean/landmarks";
import { ASHORE, openPoint } from "./controls";
import { expect, test } from "./fixtures";
import { legend } from "./oceanImage";

test.use({ viewport: { width: 320, height: 568 } });

/** The share of the map's area in which a finger reaches the chart. */
const openChartShare = (phone) =>
  phone.panel("Ocean map").evaluate((chart) => {
    const reached = [];
    for (let x = 5; x < chart.clientWidth; x += 10) {
      for (let y = 5; y < chart.clientHeight; y += 10)
        reached.push(chart.contains(document.elementFromPoint(x, y)));
    }
    return reached.filter(Boolean).length / reached.length;
  });

test("a tip teaches the long-press until it has been used once, and the main buttons are in reach", async ({
  phone,
}) => {
  const tip = phone.text("Press and hold for FishScore");
  await phone.open({ saved: ASHORE });
  await expect(tip).toBeVisible();
  await openPoint(phone, TUNA_WATER);
  for (const name of ["Save waypoint", "Use as WaterMatch reference", "Plan trip here"])
    await expect(phone.button(name)).toBeInViewport({ ratio: 1 });
  await phone.button("Use as WaterMatch reference").click();
  for (const part of [
    phone.text(/^14 days free, then .* a year\.$/),
    phone.button("Subscribe in app"),
    phone.text(/^Pick a spot that is producing/),
  ])
    await expect(part).toBeInViewport({ ratio: 1 });

  await phone.restart();
  await expect(legend(phone, "Sea temperature")).toContainText("h old");
  await expect(tip).toBeHidden();
});

test("banners and legends fold, so that the chart stays usable", async ({ phone, page }) => {
  const tracker = page.getByRole("status", { name: "Storm tracker" });
  await phone.open({
    as: "pro",
    saved: {
      layers: { shown: ["sst", "temperatureBreaks", "colorBreaks", "lightning"] },
      // Far from the storm, since a close strike never folds away.
      "dev-boat": { position: { lat: 45, lon: -125 } },
    },
  });
  await expect(tracker).toContainText("the boat");
  await openPoint(phone, TUNA_WATER);
  await phone.button("Use as WaterMatch reference").click();
  await expect(phone.button("Clear WaterMatch")).toBeVisible();
  await expect(tracker).toBeHidden();

  await phone.button("Storm tracker").click();
  await expect(tracker).toBeVisible();
  await expect(phone.button("Clear WaterMatch")).toBeHidden();
  await phone.button("Storm tracker").click();
  await expect(tracker).toBeHidden();
  await expect.poll(() => openChartShare(phone)).toBeGreaterThan(0.5);

  await phone.text("+3").click();
  await expect(legend(phone, "Color breaks")).toContainText("Sample data");
});
