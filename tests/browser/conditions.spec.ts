import { portById } from "@core/chart";
import { sunTimes } from "@core/conditions/almanac";
import { extremesIn } from "@core/conditions/tides";
import { formatMeasure } from "@core/format/units";
import { formatClock, localDay, localTime, PACIFIC_ZONE } from "@core/time";
import { URLS } from "@dev/stack/place";
import { expect, test } from "./fixtures";

const METRIC = { system: "metric", depth: "meters", temperature: "celsius" } as const;
const inDays = (days) => localTime(Date.now(), PACIFIC_ZONE).plus({ days });
const clock = (time) => formatClock(time, PACIFIC_ZONE);
const chart = ({ page }, name) => page.getByRole("slider", { name });
const figure = ({ page }, name) => page.getByRole("group", { name });

async function choosePort(phone, search, name) {
  await phone.button(/Choose a port/).click();
  await phone.page.getByLabel("Search ports").fill(search);
  await phone.page.getByRole("radio", { name }).click();
}

test("a guest reads tomorrow's tides, sun and wind in the port's zone and their units", async ({
  phone,
  page,
}) => {
  await phone.open({
    path: "/conditions",
    saved: { preferences: { homePortId: "westport-wa", units: METRIC } },
  });
  const tomorrow = inDays(1);
  await page.getByRole("radio", { name: tomorrow.toFormat("ccc") }).click();

  const { table } = await (await page.request.get(`${URLS.api}/tides?portId=westport-wa`)).json();
  for (const { time, heightM } of extremesIn(table, localDay(tomorrow.toMillis(), PACIFIC_ZONE)))
    await expect(
      figure(phone, `${clock(time)}: ${formatMeasure("tideM", heightM, METRIC)}`),
    ).toBeVisible();
  const { sunrise, sunset } = sunTimes(portById("westport-wa"), tomorrow.toMillis(), PACIFIC_ZONE);
  await expect(phone.text(`${clock(sunrise)} · ${clock(sunset)}`)).toBeVisible();
  await expect(figure(phone, "Golden hour")).toHaveCount(2);
  await expect(figure(phone, "Major").first()).toBeVisible();

  const wind = chart(phone, "Wind and wave forecast");
  await expect(wind).toHaveAttribute(
    "aria-valuetext",
    /06:00, Wind \d+ kt \w+, Gusts \d+ kt, .*Swell \w+ [\d.]+ m .*, Wind waves [\d.]+ m/,
  );
  await wind.hover({ position: { x: 20, y: 50 } });
  const box = await wind.boundingBox();
  await page.mouse.down();
  await page.mouse.move(box.x + box.width - 2, box.y + 50, { steps: 5 });
  await page.mouse.up();
  await expect(wind).toHaveAttribute("aria-valuetext", /23:00, Wind \d+ kt/);

  await expect(phone.panel("Marine alerts")).toContainText("None issued");
  await expect(phone.panel("Bar report: Grays Harbor Entrance")).toContainText(
    /Reported \w+ \d\d:/,
  );
  await expect(phone.panel("Bar forecast")).toContainText("Combined seas");
  await expect(phone.panel(/^Zone forecast/)).toHaveCount(2);
  await expect(phone.panel("Buoy 46041")).toContainText(/°C.*nm .* from Westport/);

  await phone.button("Choose a date").click();
  await page.getByRole("radio", { name: inDays(25).toFormat("cccc, LLL d") }).click();
  await expect(wind).toBeHidden();
  await expect(chart(phone, "Tide curve")).toHaveAttribute("aria-valuetext", /06:00 · .*\d m/);
  await choosePort(phone, "ilwaco", "Ilwaco, WA");
  await expect(phone.text(/^Estimated curve/)).toBeVisible();
  await choosePort(phone, "tofino", "Tofino, BC");
  await expect(phone.text("Neaps tide database · above LLWLT")).toBeVisible();
});

test("conditions at the boat are still there when the connection hangs", async ({ phone }) => {
  await phone.open({ path: "/conditions?lat=95&lon=west" });
  await expect(phone.text("The link names no valid place, so this is Westport.")).toBeVisible();
  await phone.button("Conditions at my position").click();
  await expect(phone.text("46°43.20′N 124°57.00′W")).toBeVisible();

  async function expectConditions() {
    await expect(chart(phone, "Tide curve")).toBeVisible();
    await expect(chart(phone, "Wind and wave")).toHaveAttribute("aria-valuetext", /Wind \d+ kt/);
    await expect(phone.panel(/^Buoy/).first()).toContainText("from this point");
  }
  await expectConditions();
  await choosePort(phone, "newport or", "Newport, OR");
  await expect(phone.panel("Bar report: Yaquina Bay Bar")).toBeVisible();

  await phone.setSignal("hanging");
  await phone.restart("/conditions?lat=46.75&lon=-124.9");
  await expectConditions();
  await expect(phone.text(/^Offline. Alerts and reports are as of \w+ \d\d:\d\d/)).toBeVisible();
});
