import { portById } from "@core/chart";
import { travel } from "@core/geo";
import { ASHORE, choose } from "./controls";
import { coveredShare } from "./coveredShare";
import { expect, test } from "./fixtures";
import { legend } from "./oceanImage";

async function expectCovered(phone, most, parts) {
  for (const part of parts) await expect(part).toBeVisible();
  const share = await coveredShare(phone);
  expect.soft(share, `with ${parts}`).toBeLessThanOrEqual(most);
}

test("controls and banners cover at most 30% of the chart when planning", async ({ phone }) => {
  await phone.open({ saved: ASHORE });
  await expectCovered(phone, 0.3, [phone.button("Passes"), phone.text(/^Press and hold/)]);

  await phone.signIn("pro");
  await choose(phone, "Score");
  await expect(legend(phone, "Albacore FishScore")).toContainText("h old");
  await phone.setSignal("off");
  await phone.restart();
  await expectCovered(phone, 0.3, [
    phone.button("Show only"),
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
