import { HEATMAP_RAMP, MATCH_RAMP } from "@/layers/scales";
import { chatAboutTrip } from "@core/api/trips";
import { portById } from "@core/chart";
import { boundsAround, travel } from "@core/geo";
import { HOUR_MS, MINUTE_MS } from "@core/time";
import { choose, picture } from "./controls";
import { expect, test } from "./fixtures";
import {
  expectImage,
  flipLayers,
  isHatched,
  legend,
  placeOnRamp,
  unfoldLegends,
} from "./oceanImage";
import { ALL_SECTIONS, expectSections } from "./reportPage";

const OFFLINE = /^Offline – data as of \d\d:\d\d/;
const RETURN_CLOCK = /^Return clock\. .* Leave now: entrance \d\d:\d\d/;

// With a short run and no bar to cross, there is time to fish on any date.
async function chartTrip(phone, plan) {
  const { page } = phone;
  const saved = {
    preferences: { homePortId: "neah-bay-wa" },
    "target-species": { speciesId: "coho" },
    "dev-boat": { position: portById("neah-bay-wa") },
  };
  await phone.open({ as: plan, saved });
  await phone.button("Plan trip").click();
  await page.getByLabel("Message").fill("coho tomorrow at 8");
  const proposal = page.waitForResponse(
    (reply) => reply.url().endsWith(chatAboutTrip.path) && reply.request().method() === "POST",
  );
  await phone.button("Send").click();
  await phone.button("Yes").click();
  return (await (await proposal).json()).trip;
}

/** Sets the clock to the first stop's hour, spoils the ID token and cuts the server off. */
async function wakeAtSea(phone, [first]: any) {
  await phone.hook("setClockOffset", first.arrival - Date.now());
  await phone.hook("moveBoat", travel(first, 90, 3));
  await phone.setSignal("hanging");
  await phone.page.evaluate(() => {
    const key = Object.keys(localStorage).find((name) => name.startsWith("firebase:authUser"));
    const user = JSON.parse(localStorage[key]);
    user.stsTokenManager.expirationTime = 1;
    localStorage[key] = JSON.stringify(user);
  });
  await phone.restart();
}

async function press(phone, point) {
  await phone.show(boundsAround([point], 1));
  // Beside the stop's marker, which takes its own presses.
  await phone.longPress(travel(point, 180, 0.2));
}

async function listOnly(phone, kind) {
  await phone.button(/^Type: /).click();
  await choose(phone, kind);
}

test.afterEach(({ phone }) => phone.hook("setClockOffset", 0));

test("offshore day", async ({ phone, secondPhone, page }) => {
  test.slow();
  const trip = await chartTrip(phone, "pro");
  const [first, second] = trip.stops;

  await test.step("saves the trip, across a dropped connection", async () => {
    await expectSections(phone, ALL_SECTIONS);
    const fetched = [];
    let hasDropped = false;
    await page.route(/\/tiles\?/, async (route) => {
      const ids = new URL(route.request().url()).searchParams.get("ids");
      if (!hasDropped && ids.includes("temperature50")) {
        hasDropped = true;
        return phone.setSignal("off").then(() => route.abort());
      }
      fetched.push(...ids.split(","));
      await route.continue();
    });
    await phone.button("Save for offshore").click();
    await expect(phone.text(/^Not finished\. It carries on/)).toBeVisible();
    await phone.setSignal("on");
    await phone.button("See what is aboard").click();
    await expect(phone.text(/old · ages out \w{3} \d\d:\d\d$/).first()).toBeVisible();
    await expect(phone.text(/unavailable|Not written/)).toHaveCount(0);
    await page.getByRole("switch", { name: "Feeding periods too" }).click();
    expect(fetched.splice(0).join()).toContain("temperature50");
    await phone.button("Refresh").click();
    await expect(phone.button("Refresh")).toBeEnabled();
    expect(fetched, "tiles that a refresh fetched, with nothing new").toEqual([]);
    await expect
      .poll(() => phone.hook("reminders"))
      .toEqual(
        expect.arrayContaining(
          [0, 15].map((minutes) =>
            expect.objectContaining({ time: trip.turnForHome.time - minutes * MINUTE_MS }),
          ),
        ),
      );
  });

  await test.step("opens on the chart with a hanging connection", async () => {
    await wakeAtSea(phone, trip.stops);
    await expect(phone.button(RETURN_CLOCK)).toBeVisible();
    await phone.show(boundsAround([first], 15));
    await expectImage(phone, (image) => expect(placeOnRamp(image.colorAt(first))).not.toBeNaN());
    await expect(phone.text(OFFLINE)).toBeVisible();
  });

  await test.step("shows layers, the slider, FishScore, the heatmap and WaterMatch", async () => {
    await flipLayers(phone, "Sea temperature", "Waves");
    await unfoldLegends(phone);
    await expect(legend(phone, "Waves")).toContainText("Sample data");
    const before = await expectImage(phone, (image) =>
      expect(placeOnRamp(image.colorAt(first))).toBeNaN(),
    );
    await page.getByRole("slider", { name: "Forecast time" }).click();
    await expectImage(phone, (image) => {
      expect(image.uri).not.toBe(before.uri);
      expect(isHatched(image, first)).toBe(false);
    });
    await phone.button("Now").click();

    await flipLayers(phone, "Waves", "Species heatmap");
    await expectImage(phone, (image) =>
      expect(placeOnRamp(image.colorAt(first), HEATMAP_RAMP)).toBeCloseTo(first.score / 100, 1),
    );

    await press(phone, first);
    await expect(phone.text(/^FishScore · 5 of 5 factors/)).toBeVisible();
    await phone.button("Use as WaterMatch reference").click();
    await phone.show(boundsAround([first], 15));
    await expectImage(phone, (image) =>
      expect(placeOnRamp(image.colorAt(first), MATCH_RAMP)).toBeGreaterThan(0.8),
    );
    await phone.button("Clear WaterMatch").click();
  });

  await test.step("shows Conditions and the report, and says what needs a signal", async () => {
    await phone.tab("Conditions");
    await expect(
      page.getByRole("group", { name: /^High \d\d:\d\d: [\d.]+ ft/ }).first(),
    ).toBeVisible();
    await expect(page.getByRole("slider", { name: "Wind and wave forecast" })).toHaveAttribute(
      "aria-valuetext",
      /Wind \d+ kt/,
    );
    await expect(phone.panel(/^Zone forecast/).first()).toContainText(/wind/i);
    await phone.tab("Map");
    await phone.button(RETURN_CLOCK).click();
    await expect(phone.text(/^No (tide table|forecast)\./)).toHaveCount(0);
    await phone.button(/^Coho from Neah Bay/).click();
    await phone.button("Report").click();
    await expectSections(phone, ALL_SECTIONS);
    await expect(page.getByText(/Turn for home by \d\d:\d\d,/)).toHaveCount(0);
    await phone.button("Show on map").last().click();
    await phone.button("Plan trip").click();
    await expect(phone.text(/needs? a signal/).first()).toBeVisible();
    await phone.button("Close").click();
  });

  await test.step("logs ten catches and a track", async () => {
    await phone.button("Record track").click();
    await phone.button("Continue").click();
    await phone.button("Stop track").waitFor();
    await phone.hook("moveBoat", { lat: first.lat, lon: first.lon });
    await phone.button("Log catch").click({ clickCount: 10 });
    await expect(phone.button("Log catch")).toContainText("· 10");
    await phone.restart();
    await expect(phone.button("Log catch")).toContainText("· 10");
    await phone.hook("moveBoat", { lat: second.lat, lon: second.lon });
    await phone.button("Stop track").click();
    await phone.button("Stop and save").click();
    await expect(phone.button("Stop track")).toHaveCount(0);
    await phone.setSignal("off");
    await phone.restart("/logbook");
    await expect(picture(phone, "Local").first()).toBeVisible();
  });

  await test.step("finds everything on a second device", async () => {
    await phone.setSignal("on");
    await expect(picture(phone, "Local")).toHaveCount(0);
    await secondPhone.page.setViewportSize({ width: 820, height: 1400 });
    await secondPhone.open({ as: phone.account, path: "/logbook" });
    await listOnly(secondPhone, "Catches");
    await expect(picture(secondPhone, "Synced")).toHaveCount(10);
    await listOnly(secondPhone, "Tracks");
    await expect(secondPhone.button(/[1-9][\d.]* nm/)).toHaveCount(1);
    await listOnly(secondPhone, "Trips");
    await secondPhone.button(/^Coho/).click();
    await secondPhone.button("Report").click();
    await expectSections(secondPhone, ALL_SECTIONS);
  });
});

test("a free user keeps the whole score over the trip's area, and elsewhere reads Partial", async ({
  phone,
}) => {
  const { stops } = await chartTrip(phone, "free");
  await phone.button("Save for offshore").click();
  await expect(phone.text("FishScore for coho is aboard.")).toBeVisible();
  await wakeAtSea(phone, stops);

  await press(phone, stops[0]);
  await expect(phone.text(/^FishScore · 5 of 5 factors/)).toBeVisible();
  await phone.button("Close").click();
  await press(phone, { lat: 44.6, lon: -124.6 });
  await expect(phone.text(/^Partial · \d of 5 factors/)).toBeVisible();
});

test("weak signal: a trip says which of its saved data has aged out", async ({ phone }) => {
  const trip = await chartTrip(phone, "free");
  await phone.button("Save for offshore").click();
  await phone.button("See what is aboard").waitFor();
  await phone.setSignal("off");
  await phone.hook("setClockOffset", 71 * HOUR_MS);
  await phone.restart(`/trip/${trip.id}`);
  await expect(phone.text(/^Out of date or missing: sea temperature/)).toBeVisible();
});
