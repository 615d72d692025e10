import { boundsAround, distanceNm, travel } from "@core/geo";
import { toScreen } from "@core/geo/viewport";
import { ASHORE, drawn, field, recordsOnServer } from "./controls";
import { expect, test } from "./fixtures";

test("a proposal is edited as a list, then on the map with no signal, and the server catches up", async ({
  phone,
  page,
}) => {
  const rows = phone.panel("Stops").getByRole("listitem");
  async function onServer() {
    let trips;
    // A sync that overlaps a function's write leaves that record to the next one.
    await expect.poll(async () => (trips = await recordsOnServer(phone, "trips"))).toHaveLength(1);
    return trips[0];
  }
  const markers = async () => (await drawn(phone, "markers", "stops")).map(({ point }) => point);
  await phone.open({ as: "free", saved: ASHORE });
  await phone.button("Plan trip").click();
  await phone.button("Find stops").click();
  await expect(phone.button("Yes")).toBeInViewport({ ratio: 1 });
  const { stops } = await onServer();

  await test.step("before charting", async () => {
    await phone.button("Edit stops").click();
    await phone.button("Move stop 2 earlier").click();
    await expect(rows.first()).toContainText(stops[1].label);
    await phone.button("Remove stop 2").click();
    await phone.button("Add a stop").click();
    await phone.button("Type a position").click();
    await field(phone, "Position").fill("47 06.0N 123 54.0W");
    await phone.button("Use this position").click();
    await expect(phone.text(/is on land\.$/)).toBeVisible();
    await phone.button("Add a stop").click();
    await page.getByRole("radio", { name: /^Grays Canyon/ }).click();
    await expect(rows).toHaveCount(stops.length);
    expect(await markers()).toEqual([]);
    await phone.button("Yes").click();
    await expect(phone.panel("Sources")).toBeVisible();
    await expect(page.getByRole("img", { name: /^The route, with/ })).toBeVisible();
    expect((await onServer()).stops.map(({ label }) => label)).toContain("Grays Canyon");
  });

  const [dropped, tapped] = [0, 90].map((bearing) => travel(stops[1], bearing, 1));
  await test.step("after charting", async () => {
    await phone.setSignal("off");
    await phone.button("Trip plan").click();
    await phone.button("Edit stops").click();
    await phone.button("Use the map").click();
    await expect(phone.panel("Edit stops")).toBeVisible();
    await phone.show(boundsAround([stops[1]], 3));
    const view = await phone.hook<any>("viewport");
    const [from, to] = [stops[1], dropped].map((point) => toScreen(view, point));
    await page.mouse.move(from.x, from.y);
    await page.mouse.down();
    await page.mouse.move(to.x, to.y, { steps: 4 });
    await page.mouse.up();
    await expect(phone.panel("Edit stops")).toContainText("Your spot");
    await phone.tapMap(tapped);
    await expect(phone.panel("Edit stops")).toContainText(`${stops.length + 1} stops`);
    await phone.button("Done").click();
    await expect(page).toHaveURL(/\/trip\//);

    await phone.restart(page.url());
    await expect(rows).toHaveCount(stops.length + 1);
    await expect(phone.text(/only on this phone/).first()).toBeVisible();
    await phone.button("Report").click();
    await expect(phone.text(/stops, times and fuel are out of date/).first()).toBeVisible();
  });

  await phone.setSignal("on");
  await phone.restart();
  await expect.poll(async () => (await onServer()).stops.length).toBe(stops.length + 1);
  const saved = (await onServer()).stops;
  for (const point of [dropped, tapped])
    expect(saved.filter((stop) => distanceNm(stop, point) < 0.1)).toMatchObject([{ isOwn: true }]);
});
