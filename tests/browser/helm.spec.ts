import { travel } from "@core/geo";
import { choose, close, drawn, expectInView, field } from "./controls";
import { coveredShare } from "./coveredShare";
import { expect, test } from "./fixtures";

const OFF_NEWPORT = { lat: 44.6, lon: -124.6 };
const STONEWALL = { lat: 44.55, lon: -124.4 };

test("the helm view comes on under way, steers, warns and stays left, with no signal", async ({
  phone,
  page,
}) => {
  test.slow();
  const figure = (name) => page.getByRole("group", { name, exact: true });
  await phone.open({
    as: "free",
    saved: { "dev-boat": { position: OFF_NEWPORT }, preferences: { homePortId: "newport-or" } },
  });
  await expect(phone.button("Helm view")).toBeVisible();

  await test.step("it comes on, with the map on the boat", async () => {
    await phone.hook("driveBoat", [travel(OFF_NEWPORT, 253, 5)], 6.8);
    await expect(figure("Speed: 6.8 kt")).toBeVisible();
    await expect(figure(/^Course: 2(3[89]|40)° M$/)).toBeVisible();
    await expect(figure(/^Temp, .+ old: \d\d\.\d °F$/)).toBeVisible();
    await expect(phone.button("Plan trip")).toBeHidden();
    await expectInView(phone, [OFF_NEWPORT]);
    expect(await phone.hook("handset")).toEqual({ isAwake: true, buzzCount: 0 });
  });

  await test.step("it steers for a typed position, and back to the last fish", async () => {
    await phone.setSignal("off");
    await phone.button("Go to…").click();
    await field(phone, "Position").fill("44 30.0N 124 50.0W");
    await phone.button("Go to this position").click();
    await expect(phone.button(/^Typed position: 1\d nm, 22\d° M, arrive \d\d:\d\d/)).toBeVisible();
    expect(await drawn(phone, "lines", "steering")).toHaveLength(2);

    await phone.button("Log catch").click();
    await expect(page.getByRole("group", { name: "Last catch" })).toBeVisible();
    await expect(phone.text(/^Offline – /)).toBeVisible();
    // A toast may be passing.
    await expect.poll(() => coveredShare(phone)).toBeLessThanOrEqual(0.45);
    await phone.button("Go to the last fish").click();
    await expect(phone.button(/^Last fish: 0\.\d nm/)).toBeVisible();
  });

  await test.step("it warns inside a closure, and words the position for the radio", async () => {
    await phone.hook("moveBoat", STONEWALL);
    await expect(phone.text("In a closed area")).toBeVisible();
    await expectInView(phone, [STONEWALL]);
    await phone.button(/Open for a radio call$/).click();
    await expect(
      phone.text("four four degrees, three three decimal zero zero minutes north"),
    ).toBeVisible();
    await close(phone);
  });

  await test.step("the warnings and the buttons fit the smallest phone", async () => {
    await page.setViewportSize({ width: 320, height: 568 });
    const parts = [
      phone.text("In a closed area"),
      phone.text(/^Offline – /),
      phone.button("Log catch"),
      phone.button("Where next?"),
    ];
    for (const part of parts) await expect(part).toBeInViewport({ ratio: 0.95 });
  });

  await test.step("one tap leaves it, and it does not spring back", async () => {
    await phone.button("Leave helm view").click();
    await phone.hook("driveBoat", [travel(STONEWALL, 0, 3)], 20);
    const boatLat = async () => (await drawn(phone, "markers", "boat"))[0].point.lat;
    await expect.poll(boatLat).toBeGreaterThan(STONEWALL.lat + 0.0004);
    expect(await phone.hook("handset")).toEqual({ isAwake: false, buzzCount: 1 });

    await phone.tab("Account");
    await choose(phone, "True");
    await phone.tab("Map");
    await phone.button("Helm view").click();
    await expect(figure("Course: 000° T")).toBeVisible();
  });
});
