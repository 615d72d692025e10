import { bundledLegalAreas, portById } from "@core/chart";
import { boundsAround, distanceNm, travel } from "@core/geo";
import { DAY_MS, HOUR_MS, localTime, MINUTE_MS } from "@core/time";
import { usableLight } from "@core/trips/planner";
import { choose, close, drawn } from "./controls";
import { expect, test } from "./fixtures";

// With a short run and no bar to cross, there is time to fish on any date.
const PORT = portById("neah-bay-wa");
const OFF_THE_CAPE = { lat: 48.44, lon: -124.78 };
const GROUNDS = { lat: 48.38, lon: -124.95 };

function nextMorning() {
  const nine = localTime(Date.now(), PORT.timeZone).set({ hour: 9, minute: 0 }).toMillis();
  return nine > Date.now() ? nine : nine + DAY_MS;
}

test.afterEach(({ phone }) => phone.hook("setClockOffset", 0));

test("where next: a hot bite dies with no signal, and the boat moves while there is time", async ({
  phone,
}) => {
  test.slow();
  const start = nextMorning();
  const setClock = (time) => phone.hook("setClockOffset", time - Date.now());
  const places = phone.panel("Where next").getByRole("listitem");

  await test.step("saves the grounds at the dock, and runs out", async () => {
    const saved = {
      preferences: { homePortId: PORT.id },
      "target-species": { speciesId: "coho" },
      "dev-boat": { position: { lat: PORT.lat, lon: PORT.lon } },
    };
    await phone.open({ as: "pro", saved });
    await phone.show(boundsAround([GROUNDS], 25));
    await phone.button("Save for offshore").click();
    await expect(phone.text(/ MB · saved just now$/)).toBeVisible({ timeout: 90_000 });
    await close(phone);
    await setClock(start);
    await phone.setSignal("off");
    await phone.restart();
    await phone.hook("driveBoat", [PORT.entrance, OFF_THE_CAPE, GROUNDS], 20);
    await setClock(start + HOUR_MS);
    await phone.hook("driveBoat", [travel(GROUNDS, 200, 1)], 6);
  });

  await test.step("logs ten fish in a few more taps than that", async () => {
    await phone.button("Log catch").click();
    await phone.button("Change lure: none").click();
    await choose(phone, "Hoochie");
    await phone.button("Change lure: Hoochie").waitFor();
    await phone.button("Log catch").click({ clickCount: 10 });
    await expect(phone.text("Log catch · 11")).toBeVisible();
    await expect(phone.button("Change lure: Hoochie")).toBeVisible();
    await phone.button("Undo").click();
    await expect(phone.text("Log catch · 10")).toBeVisible();
  });

  await test.step("lists three places by each ranking, none in Canada", async () => {
    await setClock(start + 2 * HOUR_MS);
    await phone.button("Where next?").click();
    for (const ranking of ["FishScore", "Like today’s fish"]) {
      await choose(phone, ranking);
      const facts = /\d nm · \d{3}° M.*Turn by \d\d:\d\d, .* to fish/;
      await expect(places).toHaveText([facts, facts, facts]);
      await expect.poll(() => drawn(phone, "markers", "selectedPoint")).toHaveLength(3);
      for (const { point } of await drawn(phone, "markers", "selectedPoint")) {
        expect(bundledLegalAreas().countryAt(point)).toBe("US");
        expect(distanceNm(GROUNDS, point)).toBeLessThan(21);
      }
    }
    await expect(places.first()).toContainText(/\d%/);
  });

  await test.step("steers for the first", async () => {
    const go = places.first().getByRole("button", { name: /^Go to / });
    const name = (await go.getAttribute("aria-label")).replace("Go to ", "");
    const [{ point }] = await drawn(phone, "markers", "selectedPoint");
    await go.click();
    await expect(phone.panel("Where next")).toBeHidden();
    await expect(phone.page.getByText(name).filter({ visible: true }).first()).toBeVisible();
    await phone.hook("driveBoat", [point], 20);
  });

  await test.step("offers only the way home once it is time to turn", async () => {
    await setClock(usableLight(PORT, start).end - 45 * MINUTE_MS);
    await phone.button("Where next?").click();
    await expect(phone.text(/^No place leaves time to fish/).first()).toBeVisible();
    await expect(places).toHaveCount(0);
    await phone.button(`Head in to ${PORT.name}`).click();
    await expect(phone.button(/^Harbor entrance: [\d.]+ nm/)).toBeVisible();
  });
});
