import { boundsContain } from "@core/geo";
import { drawn } from "./controls";
import { expect, test } from "./fixtures";

const NEWPORT = { lat: 44.63, lon: -124.04 };

async function portsOn(phone) {
  const { bounds } = await phone.hook("viewport");
  return (await drawn(phone, "markers", "ports"))
    .filter(({ point }) => boundsContain(bounds, point))
    .map(({ label }) => label);
}

/** Pairs of labels whose boxes overlap, as the browser has laid them out. */
function collisionsOn(phone) {
  const labels = phone.panel("Ocean map").getByRole("img").filter({ hasText: /\w/ });
  return labels.evaluateAll((elements) =>
    elements.flatMap((one, index) =>
      elements.slice(0, index).flatMap((other) => {
        const [a, b] = [one, other].map((element) => element.getBoundingClientRect());
        const overlap =
          a.left < b.right && b.left < a.right && a.top + 1 < b.bottom && b.top + 1 < a.bottom;
        return overlap ? `${one.ariaLabel} and ${other.ariaLabel}` : [];
      }),
    ),
  );
}

const shows = async (phone, point) => boundsContain((await phone.hook("viewport")).bounds, point);

test("acceptance 11: more ports are labeled as the chart zooms in", async ({ phone }) => {
  await phone.open();
  const river = ["Ilwaco", "Astoria", "Hammond", "Chinook"];
  for (const [reach, named] of [
    [4.6, river.slice(0, 1)],
    [0.9, river.slice(0, 2)],
    [0.15, river],
  ] as const) {
    await phone.show({ south: 46.2, north: 46.3, west: -123.93 - reach, east: -123.93 + reach });
    await expect(async () => {
      const ports = await portsOn(phone);
      expect(river.filter((name) => ports.includes(name))).toEqual(named);
      expect(await collisionsOn(phone)).toEqual([]);
    }).toPass({ timeout: 25_000 });
  }
});

test("a closed area shows its rule and date, and the chart reopens there with no signal", async ({
  phone,
}) => {
  await phone.open();
  await phone.show({ south: 44.4, west: -124.7, north: 44.7, east: -123.9 });
  await phone.tapMap({ lat: 44.55, lon: -124.4 });
  const panel = phone.panel("Closed area");
  await expect(panel).toContainText("Stonewall Bank YRCA");
  await expect(panel).toContainText("halibut is prohibited");
  await expect(panel).toContainText("2024-08-20");
  await expect(panel).toContainText("does not show every closed area");

  await phone.setSignal("off");
  await phone.restart();
  await expect.poll(() => portsOn(phone)).toContain("Waldport");
  await expect(phone.page.getByRole("img", { name: "30 fm" }).first()).toBeVisible();
});

test("My location finds the boat or, when denied, the last port used", async ({
  phone,
  secondPhone,
}) => {
  const boat = { lat: 42.5, lon: -125 };
  await phone.open({ saved: { "dev-boat": { position: boat } } });
  await phone.button("My location").click();
  await expect.poll(() => shows(phone, boat)).toBe(true);
  await expect(phone.page.getByRole("img", { name: "Your position" })).toBeInViewport();

  await secondPhone.open({
    saved: {
      "dev-boat": { isAllowed: false },
      preferences: { homePortId: "neah-bay-wa", lastPortId: "newport-or" },
    },
  });
  await secondPhone.show({ south: 48, west: -126, north: 49, east: -124 });
  await secondPhone.button("My location").click();
  await expect(secondPhone.text("Location is off. Showing Newport.")).toBeVisible();
  await expect.poll(() => shows(secondPhone, NEWPORT)).toBe(true);
});
