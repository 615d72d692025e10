import { portById } from "@core/chart";
import { boundsAround, travel } from "@core/geo";
import { STORM } from "@dev/ocean/landmarks";
import { ASHORE, choose, close } from "./controls";
import { coveredShare } from "./coveredShare";
import { expect, test } from "./fixtures";
import { legend } from "./oceanImage";

const STONEWALL = { lat: 44.55, lon: -124.4 };

async function expectCovered(phone, most, parts) {
  for (const part of parts) await expect(part).toBeInViewport({ ratio: 0.95 });
  // A toast may be passing.
  await expect.poll(() => coveredShare(phone), `with ${parts}`).toBeLessThanOrEqual(most);
}

test("controls and banners cover at most 30% of the chart when planning", async ({ phone }) => {
  await phone.open({ saved: ASHORE });
  await expectCovered(phone, 0.3, [phone.button("Passes"), phone.text(/^Press and hold/)]);

  await phone.signIn("pro");
  await choose(phone, "Score");
  await expect(legend(phone, "Albacore FishScore")).toContainText(/\d h/);
  await phone.setSignal("off");
  await phone.restart();
  await expectCovered(phone, 0.3, [
    legend(phone, "Albacore FishScore"),
    phone.button("Best water in view"),
    phone.text(/^Offline – data as of/),
  ]);
});

test("they cover at most 45% at the helm, also where a lightning banner stays all day", async ({
  phone,
}) => {
  const offSitka = travel(portById("sitka-ak").entrance, 250, 12);
  await phone.open({
    as: "pro",
    saved: {
      preferences: { homePortId: "sitka-ak" },
      layers: { shown: ["sst", "lightning"] },
      "dev-boat": { position: offSitka },
    },
  });
  await phone.button("Helm view").click();
  await expectCovered(phone, 0.45, [
    phone.button(/^Return clock/),
    phone.text("Lightning: not watched"),
  ]);
});

test("both limits hold at sea as banners stack up, with every warning still in words", async ({
  phone,
}) => {
  test.slow();
  const clock = phone.button(/^Return clock/);
  const offline = phone.text(/^Offline – /);
  async function expectBothViews(...warnings) {
    await expectCovered(phone, 0.3, [clock, ...warnings]);
    await phone.button("Helm view").click();
    await expectCovered(phone, 0.45, [clock, ...warnings]);
    await phone.button("Leave helm view").click();
  }
  const layers = { shown: ["heatmap", "temperatureBreaks", "lightning"] };
  await phone.open({ as: "pro", saved: { layers, "dev-boat": { position: STORM } } });
  await expectBothViews(phone.text(/^Lightning [\d.]+ nm/));
  const restingPlace = await phone.button("Log catch").boundingBox();

  await phone.hook("moveBoat", STONEWALL);
  await phone.setSignal("off");
  await phone.restart();
  const closedArea = phone.text("In a closed area");
  await expectBothViews(closedArea, offline);

  await phone.button("Log catch").click();
  await expect(phone.button("Undo")).toBeVisible();
  await expectBothViews(closedArea, offline);

  await phone.show(boundsAround([STONEWALL], 20));
  await phone.tapMap(travel(STONEWALL, 200, 9));
  await expectBothViews(closedArea, offline, phone.button("Close readout"));

  await test.step("Log catch has not moved, and one tap brings back what folded", async () => {
    expect((await phone.button("Log catch").boundingBox()).y).toBe(restingPlace.y);
    await phone.button("More tools").click();
    await expect(legend(phone, "Albacore FishScore")).toBeVisible();
    await expect(phone.button("Undo")).toBeVisible();
    await choose(phone, "Temp");
    await phone.button("Plan trip").click();
    await close(phone);
  });
});
