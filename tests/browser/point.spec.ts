import { CLOUD_GAP, TUNA_WATER } from "@dev/ocean/landmarks";
import { openPoint } from "./controls";
import { expect, test } from "./fixtures";

const OLYMPIC_FOREST = { lat: 47.4, lon: -123.9 };

const ringOf = (phone) => phone.panel("Point").getByRole("img", { name: /^FishScore \d+/ });
const valueOf = (phone, name) => phone.panel("Point").getByRole("group", { name });

test("acceptance 4: a long-press scores water, and asks for water on land", async ({
  phone,
  page,
}) => {
  await phone.open();
  await phone.button("Species: Albacore").click();
  await expect(page.getByRole("dialog").getByRole("radio")).toHaveCount(8);
  await page.getByRole("radio", { name: "Coho" }).click();

  await openPoint(phone, TUNA_WATER);
  await expect(ringOf(phone)).toHaveText(/^(100|[1-9]?\d)$/);
  await expect(phone.text(/^FishScore · 5 of 5 factors/)).toBeVisible();
  await expect(phone.text(/coho/)).toBeVisible();
  await expect(
    valueOf(phone, /^Sea temperature, [\d.]+ °F, Sample data · \d+ h old$/),
  ).toBeAttached();
  await expect(phone.panel("Point")).not.toContainText(/Chlorophyll|Nearest break/);

  await phone.button("Close").click();
  await openPoint(phone, OLYMPIC_FOREST);
  await expect(phone.text("Tap on water")).toBeVisible();
  await expect(ringOf(phone)).toHaveCount(0);
  await expect(phone.button("Plan trip here")).toHaveCount(0);
});

test("Pro sees each factor, and gaps stay gaps", async ({ phone }) => {
  await phone.open({ as: "pro" });
  await openPoint(phone, TUNA_WATER);
  await expect(phone.panel("Point").getByRole("progressbar", { name: / fit$/ })).toHaveCount(5);
  await expect(phone.text("35 of 35")).toBeVisible();
  await expect(phone.text("Best 58.1–64.4 °F")).toBeVisible();
  await expect(phone.text(/^Best \w{3} \d\d:00–\d\d:00$/)).toBeAttached();

  await phone.button("Close").click();
  await openPoint(phone, CLOUD_GAP);
  await expect(phone.text("No temperature here")).toBeVisible();
  await expect(phone.text(/2 of 5 factors/)).toBeVisible();
  await expect(ringOf(phone)).toHaveText("—");
  await expect(valueOf(phone, /^Sea temperature, —$/)).toBeAttached();

  await phone.button("Close").click();
  await openPoint(phone, { lat: 45, lon: -140 });
  await expect(phone.text("Insufficient data")).toBeVisible();
  await expect(ringOf(phone)).toHaveCount(0);
});
