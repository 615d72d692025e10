import { bundledLegalAreas } from "@core/chart";
import { boundsAround } from "@core/geo";
import { drawn } from "./controls";
import { expect, test } from "./fixtures";

const STONEWALL_BANK = { lat: 44.55, lon: -124.4 };

test("Best water lists three open spots for the heatmap, and then for WaterMatch", async ({
  phone,
}) => {
  const saved = {
    preferences: { homePortId: "newport-or" },
    "target-species": { speciesId: "lingcod" },
    layers: { shown: ["heatmap"] },
    "dev-boat": { position: null },
  };
  const spots = phone.panel("Best water").getByRole("listitem");
  await phone.open({ as: "pro", saved });
  await phone.show(boundsAround([STONEWALL_BANK], 12));
  await phone.button("Best water in view").click();
  await expect(phone.text("Best lingcod water in view")).toBeVisible();
  await expect(spots).toHaveText([/\d fm.*° M from Newport/, /\d fm/, /\d fm/]);
  await expect.poll(() => drawn(phone, "markers", "selectedPoint")).toHaveLength(3);
  for (const { point } of await drawn(phone, "markers", "selectedPoint"))
    expect(bundledLegalAreas().closedAreaAt(point, "lingcod")).toBeUndefined();

  await spots.first().getByRole("button").first().click();
  await phone.button("Use as WaterMatch reference").click();
  await phone.button("Best water in view").click();
  await expect(phone.text("Best matching water in view")).toBeVisible();
  await expect(spots).toHaveText([/\d%/, /\d%/, /\d%/]);
  await spots.last().getByRole("button").first().click();
  await expect(phone.panel("Point").getByText(/^\d+% alike$/)).toBeVisible();
});
