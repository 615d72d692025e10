import { getTides } from "@core/api/conditions";
import { expect, test } from "./fixtures";

test.afterEach(({ phone }) => phone.standIn("/ocean", { failing: [] }));

test("the week names each failing source, and gives no hours without a forecast", async ({
  phone,
}) => {
  await phone.standIn("/ocean", { failing: ["waveOutlook"] });
  await phone.breakEndpoint(getTides, 503);
  await phone.open({ path: "/conditions" });
  const week = phone.panel("Which day?");
  await expect(week).toContainText(/Wave outlook: data unavailable.*Bar current: data unavailable/);
  await expect(week.getByRole("radio").nth(1)).toHaveAccessibleName(/h on the grounds/);
  await expect(week.getByRole("radio").last()).toHaveText(/\d+ kt— No forecast$/);
});
