import { close, field, openPoint, recordsOnServer } from "./controls";
import { expect, test } from "./fixtures";

const OFF_WESTPORT = { lat: 46.75, lon: -125.2 };

test("My water rescores and labels the Point sheet and the heatmap, until it is reset", async ({
  phone,
}) => {
  const sheet = phone.panel("Point");
  const kept = async () => (await recordsOnServer(phone, "settings"))[0].myWater;
  const shot = (n) => phone.page.screenshot({ path: `/work/team/shots/score-${n}.png` }); //SHOT
  await phone.open({
    as: "pro",
    saved: { layers: { shown: ["heatmap"], surface: "sstAnalysis" } },
  });
  await openPoint(phone, OFF_WESTPORT);
  await expect(sheet.getByText("Best 58.1–64.4 °F")).toBeVisible();

  await phone.button("Your ranges for albacore").click();
  await field(phone, "From (°F)").fill("80");
  await phone.button("Save").click();
  await expect(phone.text("Enter both ends, or neither")).toBeVisible();
  await field(phone, "To (°F)").fill("86");
  await shot("editor"); //SHOT
  await phone.button("Save").click();
  await expect(sheet.getByText("Too cold for albacore")).toBeVisible();
  await expect(sheet.getByText("My water", { exact: true })).toBeVisible();
  await sheet.getByText("My water", { exact: true }).scrollIntoViewIfNeeded();
  await shot("point"); //SHOT
  await expect
    .poll(kept)
    .toEqual({
      albacore: { temperature: { low: expect.closeTo(26.67), high: expect.closeTo(30) } },
    });
  await close(phone);
  await expect(phone.page.getByText(/My water/)).toBeVisible();
  await shot("map"); //SHOT

  await phone.page.getByRole("tab", { name: "Account" }).click();
  await phone.button(/^My water Albacore/).click();
  await phone.button(/^Albacore 80.0–86.0 °F/).waitFor();
  await shot("list"); //SHOT
  await phone.button(/^Albacore 80.0–86.0 °F/).click();
  await phone.button("Reset to standard").click();
  await phone.button("Save").click();
  await expect(phone.button(/^Albacore Standard/)).toBeVisible();
  await expect.poll(kept).toEqual({});
});
