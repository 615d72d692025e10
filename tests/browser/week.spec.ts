import { exported, recordsOnServer } from "./controls";
import { expect, test } from "./fixtures";

test("which day", async ({ phone, page }) => {
  const week = phone.panel("Which day?");
  const day = phone.panel("The day’s window");
  await phone.open({ path: "/conditions" });

  await test.step("a guest compares seven days on their grounds, and watches one", async () => {
    await phone.button(/Choose the grounds/).click();
    await page.getByRole("radio", { name: /^Guide Canyon/ }).click();
    await expect(phone.text(/^At Guide Canyon · /)).toBeVisible();
    await expect(week.getByRole("radio")).toHaveCount(7);
    await expect(week).toContainText(/Outlook, less certain.*Last checked \w+ \d\d:\d\d/);
    await week
      .getByRole("radio", { name: /outlook\. \d+ h on the grounds/ })
      .last()
      .click();
    await expect(day).toBeInViewport();
    await expect(day).toContainText(/Bar windows: /);
    await expect(page.getByRole("slider", { name: "Wind and wave forecast" })).toHaveAttribute(
      "aria-valuetext",
      /Wind \d+ kt \w+, .*Seas \d+ ft at \d+ s/,
    );
    await phone.button("Watch").click();
    await expect(phone.panel("Watched days")).toContainText(
      /Guide Canyon from Westport.*Last checked/,
    );
    await expect.poll(() => phone.hook("wakeForCheck")).toBe(true);
  });

  await test.step("its plan leaves when the week said, and is marked less certain", async () => {
    await phone.signIn("free");
    const [leave] = /\d\d:\d\d/.exec(await day.getByRole("group", { name: /^Leave/ }).innerText());
    await phone.button("Plan this day").click();
    await expect(phone.panel("Chart this trip?")).toContainText(leave);
    await expect(phone.panel("Chart this trip?")).toContainText("less certain");
  });

  await test.step("it is edited, charted and shared", async () => {
    const [proposed] = await recordsOnServer(phone, "trips");
    const kept = proposed.stops.slice(1).map(({ lat, lon }) => ({ lat, lon }));
    await phone.button("Edit stops").click();
    await phone.button("Remove stop 1").click();
    await expect(phone.panel("Stops").getByRole("listitem")).toHaveCount(kept.length);
    await phone.button("Yes").click();
    await expect
      .poll(() => recordsOnServer(phone, "trips"))
      .toMatchObject([{ status: "charted", stops: kept }]);

    await phone.restart("/conditions");
    await phone
      .panel("Watched days")
      .getByRole("button", { name: /Albacore from Westport/ })
      .click();
    expect((await exported(phone, "Share stops")).match(/^\d{4}-\d /gm)).toHaveLength(kept.length);
  });
});
