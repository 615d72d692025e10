import { getTides } from "@core/api/conditions";
import { portById } from "@core/chart";
import { travel } from "@core/geo";
import { formatClock, HOUR_MS, localTime, PACIFIC_ZONE } from "@core/time";
import { tidesWithHighAt } from "@tests/support/planning";
import { close, field, radio } from "./controls";
import { expect, test } from "./fixtures";

const WESTPORT = portById("westport-wa");
const offshore = (nm) => travel(WESTPORT.entrance, 270, nm);
// No sample weather passes these limits.
const BOAT = {
  "Length (ft)": "28",
  "Cruise speed (kt)": "20",
  "Cruising burn (gal/h)": "10",
  "Trolling burn (gal/h)": "3",
  "Tank (gal)": "240",
  "Wind limit (kt)": "50",
  "Sea limit (ft)": "26",
};

test.afterEach(({ phone }) => phone.hook("setClockOffset", 0));

test("return clock: a day at sea with no signal, no trip and no pack", async ({ phone, page }) => {
  test.slow();
  const noon = localTime(Date.now(), PACIFIC_ZONE)
    .plus({ days: 1 })
    .set({ hour: 12 })
    .startOf("hour");
  const at = (hour) => Math.round(noon.toMillis() + (hour - 12) * HOUR_MS);
  const setHour = (hour) => phone.hook("setClockOffset", at(hour) - Date.now());
  const clock = phone.button(/^Return clock/);
  const expectClock = (words) => expect(clock).toHaveAccessibleName(words);
  async function turnReminder() {
    const reminder = (await phone.hook<any[]>("reminders")).find(({ id }) => id.endsWith("/now"));
    return reminder && formatClock(reminder.time, PACIFIC_ZONE);
  }
  async function runTo(nm, hour) {
    await phone.hook("driveBoat", [offshore(nm)], 20);
    await setHour(hour);
  }

  await test.step("leaves the dock with the tides and the forecast", async () => {
    // The ebb runs from 14:30 until after sunset, whatever the season.
    const json = { table: tidesWithHighAt(at(14)) };
    await page.route(
      (url) => url.pathname.endsWith(getTides.path),
      (route) => route.fulfill({ json, headers: { "Access-Control-Allow-Origin": "*" } }),
    );
    const forecast = page.waitForResponse(/\/tiles\?.*waves/, { timeout: 0 });
    await phone.open({
      as: "free",
      path: "/account",
      saved: { "dev-boat": { position: WESTPORT } },
    });
    await forecast;
    await phone.button(/^Your boat/).click();
    for (const [label, text] of Object.entries(BOAT)) await field(phone, label).fill(text);
    await phone.button("Save").click();
    await phone.tab("Map");
    await phone.setSignal("off");
    await setHour(5.5);
    await expect(clock).toHaveCount(0);
    await phone.hook("moveBoat", offshore(0));
    await expectClock(/Turn by 13:2\d/);
  });

  await test.step("turns sooner the farther it runs, and so do the reminders", async () => {
    for (const [nm, hour, time] of [
      [11.9, 6.1, "12:50"],
      [34.9, 7.3, "11:41"],
      [61.9, 8.7, "10:20"],
    ]) {
      await runTo(nm, hour);
      await expectClock(new RegExp(`Turn by ${time}, in .* Leave now: bar .* \\d+ gal`));
      await expect.poll(turnReminder).toBe(time);
    }
    await expect(clock).not.toHaveAccessibleName(/forecast|tide table/);
  });

  await test.step("gets earlier with no GPS, also across a restart", async () => {
    await phone.hook("moveBoat", null);
    await setHour(9.2);
    await phone.restart();
    await expectClock(/Turn by 09:[45]\d.* No GPS for \d\d min/);
    await phone.hook("moveBoat", offshore(61.9));
    await expectClock(/Turn by 10:20/);
  });

  await test.step("takes the skipper's speed and fuel, and offers other harbors", async () => {
    await clock.click();
    await expect(phone.panel("Fuel and speed")).toContainText(/full tank: 6\d nm run/);
    await expect(radio(phone, /^Ilwaco, WA · 7\d nm.*Bar \d\d:\d\d/)).toBeVisible();
    async function correct(label, text) {
      await field(phone, label).fill(text);
      await phone.button("Correct the clock").click();
    }
    await correct("Speed home (kt)", "18");
    await expect(page.getByRole("heading", { name: "Turn by 09:55" })).toBeVisible();
    await correct("Fuel left (gal)", "100");
    await expect(phone.panel("If you leave now")).toContainText("41 gal, into the reserve");
    await expect(page.getByRole("heading", { name: "Turn for home" })).toBeVisible();
    await correct("Fuel left (gal)", "200");
    await close(phone);
    await expectClock(/Turn by 09:55/);
  });

  await test.step("gives the next chance once the time is missed, and stops at the dock", async () => {
    await setHour(12);
    await expectClock(/Turn for home, 2:0\d h late\. Leave now: bar 15:\d\d in the ebb to avoid/);
    await clock.click();
    await expect(phone.panel("If you leave now")).toContainText("Next chance at the bar: 21:12");
    await close(phone);
    await phone.hook("moveBoat", { lat: WESTPORT.lat, lon: WESTPORT.lon });
    await expect(clock).toHaveCount(0);
    await expect.poll(() => phone.hook("reminders")).toEqual([]);
  });
});
