import { syncRecords } from "@core/api/sync";
import { URLS } from "@dev/stack/place";
import { fahrenheit, trackThrough } from "@tests/support/seasons";
import { catchOf } from "@tests/support/memorySync";
import { DAY_MS, MINUTE_MS } from "@core/time";
import { range } from "es-toolkit/math";
import { randomUUID } from "node:crypto";
import { close, field, openPoint, recordsOnServer } from "./controls";
import { expect, test } from "./fixtures";

const OFF_WESTPORT = { lat: 46.75, lon: -125.2 };

test("My water rescores and labels the Point sheet and the heatmap, until it is reset", async ({
  phone,
}) => {
  const sheet = phone.panel("Point");
  const kept = async () => (await recordsOnServer(phone, "settings"))[0].myWater;
  await phone.open({
    as: "pro",
    saved: { layers: { shown: ["heatmap"], surface: "sstAnalysis" } },
  });
  await openPoint(phone, OFF_WESTPORT);
  await expect(sheet.getByText("Best 58.1–64.4 °F")).toBeVisible();

  await phone.button("My water for albacore").click();
  await field(phone, "From (°F)").fill("80");
  await phone.button("Save").click();
  await expect(phone.text("Enter both ends, or neither")).toBeVisible();
  await field(phone, "To (°F)").fill("86");
  await phone.button("Save").click();
  await expect(sheet.getByText("Too cold for albacore")).toBeVisible();
  await expect(sheet.getByText("My water", { exact: true })).toBeVisible();
  await expect.poll(kept).toEqual({
    albacore: { temperature: { low: expect.closeTo(26.67), high: expect.closeTo(30) } },
  });
  await close(phone);
  await expect(phone.page.getByText(/My water/)).toBeVisible();

  await phone.page.getByRole("tab", { name: "Account" }).click();
  await phone.button(/^My water Albacore/).click();
  await phone.button(/^Albacore 80.0–86.0 °F/).click();
  await phone.button("Reset to standard").click();
  await phone.button("Save").click();
  await expect(phone.button(/^Albacore Standard/)).toBeVisible();
  await expect.poll(kept).toEqual({});
});

test("My water offers the range in which the log's fish came, and one tap accepts it", async ({
  phone,
}) => {
  // Every fish comes in the warmest of three waters, which the boat crosses in another order each day.
  const records = range(12).flatMap((day) => {
    const start = Date.UTC(2026, 7, 1, 14) + day * DAY_MS;
    const degrees = range(27).map((stint) => [57, 59, 61][(day + Math.floor(stint / 3)) % 3]);
    const fish = degrees.flatMap((water, stint) =>
      water === 61 && stint % 3 === 1
        ? catchOf({ time: start + (10 * stint + 5) * MINUTE_MS, speciesId: "albacore" })
        : [],
    );
    const track = trackThrough(
      start,
      degrees.map((water) => ({ sst: fahrenheit(water) })),
    );
    return [
      { kind: "tracks", fields: track },
      ...fish.map((fields) => ({ kind: "catches", fields })),
    ];
  });
  const changes = records.map(({ kind, fields }, index) => ({
    kind,
    id: randomUUID(),
    isDeleted: false,
    edits: [{ writer: "tablet", number: index + 1, fields }],
  }));
  await phone.open({ as: "pro" });
  await phone.page.request.post(URLS.api + syncRecords.path, {
    headers: { Authorization: `Bearer ${phone.account.idToken}` },
    data: { changes, cursor: {} },
    failOnStatusCode: true,
  });
  await phone.restart("/my-water/albacore");
  await phone.button("Use my log’s range").click();
  await expect(field(phone, "From (°F)")).toHaveValue("60");
  await expect(field(phone, "To (°F)")).toHaveValue("62");
});
