import { instantOf } from "@core/format/typedTime";
import { travel } from "@core/geo";
import { HOUR_MS, localTime, MINUTE_MS, PACIFIC_ZONE, startOfHour } from "@core/time";
import { lengthNm } from "@core/tracks";
import { TUNA_WATER } from "@dev/ocean/landmarks";
import { catchOf } from "@tests/support/memorySync";
import { fahrenheit, trackThrough } from "@tests/support/seasons";
import { seedRecords } from "@tests/support/seedRecords";
import { range } from "es-toolkit/math";
import { randomUUID } from "node:crypto";
import { ASHORE, choose, field, picture, recordsOnServer } from "./controls";
import { expect, test } from "./fixtures";

const YEAR = localTime(Date.now(), PACIFIC_ZONE).year - 1;
const at = (day, clock, year = YEAR) => instantOf(`${year}-08-${day}`, clock, PACIFIC_ZONE);

/** Four hours from 07:00. One is in 63 °F and gives 4 albacore, and the three in 61 °F give 1. */
function tunaTrip(day: number) {
  const [start, warmHour] = [at(day, "07:00"), day % 4];
  const waters = range(24).map((stint) => ({
    sst: fahrenheit(Math.floor(stint / 6) === warmHour ? 63 : 61),
  }));
  const minutes = [5, 15, 35, 55, 145].map((minute) => (60 * warmHour + minute) % 240);
  return [
    ["tracks", trackThrough(start, waters)],
    ...minutes.map((minute) => [
      "catches",
      catchOf({ time: start + minute * MINUTE_MS, speciesId: "albacore", lure: "Cedar plug" }),
    ]),
  ];
}

/** A circle at 6 kt in the last hour but one, with nothing measured yet. */
function freshTrack() {
  const [id, startedAt] = [randomUUID(), startOfHour(Date.now()) - 2 * HOUR_MS];
  const points = range(61).map((minute) => ({
    ...travel(TUNA_WATER, 12 * minute, 0.5),
    t: startedAt + minute * MINUTE_MS,
  }));
  const span = { startedAt, endedAt: startedAt + HOUR_MS };
  return [
    ["tracks", { name: "Today", ...span, distanceNm: lengthNm(points) }, id],
    ["trackChunks", { trackId: id, index: 0, points }, `${id}_0`],
  ];
}

test("season: totals, rates and a pattern with no signal, which lead to My water", async ({
  phone,
}) => {
  const expectFigure = (name) =>
    expect(phone.page.getByRole("group", { name, exact: true })).toBeVisible();
  const albacore = (time, fields) => [
    "catches",
    catchOf({ time, speciesId: "albacore", ...fields }),
  ];
  await phone.open({ as: "pro", path: "/logbook", saved: ASHORE });
  await seedRecords(phone, [
    ...range(10, 22).flatMap(tunaTrip),
    ["tracks", trackThrough(at(23, "07:00"), Array(24).fill({ sst: fahrenheit(61) }))],
    albacore(at(25, "09:00"), { count: 9, weightKg: 15 }),
    ["catches", catchOf({ time: at(26, "09:00"), speciesId: "coho", count: 2 })],
    albacore(at(15, "09:00", YEAR - 1), { count: 7 }),
    ...freshTrack(),
  ]);
  await phone.restart("/logbook");

  // The phone measures the new track by itself, and it syncs with its water.
  await expect
    .poll(async () => (await recordsOnServer(phone, "tracks")).find(({ name }) => name === "Today"))
    .toMatchObject({
      effort: { minutes: Array(6).fill(10), sst: Array(6).fill(expect.any(Number)), lookedUp: 6 },
    });

  await phone.setSignal("off");
  await phone.button(/^Season/).click();
  await phone.button("Date: Any date").last().click();
  await choose(phone, "Last year");

  // 12 trips of 5 fish and a blank one, of 4 hours each, and 9 + 2 fish on two days with no track.
  for (const figure of ["Fish: 71", "Per hour: 1.2", "Hours: 52.0", "Days: 15"])
    await expectFigure(figure);
  await expect(phone.text(/Albacore 69 · Coho 2\s+Rates leave out 11 fish/)).toBeVisible();
  await expect(picture(phone, "62–64 °F: 4.0 an hour, 48 fish in 12.0 h")).toBeVisible();
  await expect(picture(phone, "60–62 °F: 0.3 an hour, 12 fish in 40.0 h")).toBeVisible();
  await expect(picture(phone, "08:00–09:00: 1.2 an hour, 15 fish in 13.0 h")).toBeVisible();
  await expect(phone.text(/^Best (?!days)/)).toHaveText(["Best in water of 62–64 °F"]);
  await expect(phone.text(`9 fish on Aug 25, ${YEAR}`)).toBeVisible();
  await expect(phone.text("Albacore, 33.1 lb")).toBeVisible();
  await expectFigure(`Fish, ${YEAR}: 71, ${YEAR - 1}: 7`);
  await choose(phone, "All fish");
  await expect(picture(phone, "09:00–10:00: 26 fish")).toBeVisible();

  await phone.button("Species: All species").last().click();
  await choose(phone, "Coho");
  await expect(phone.text("Counts only.")).toBeVisible();
  await expect(picture(phone, "09:00–10:00: 2 fish")).toBeVisible();

  await phone.button("Species: Coho").last().click();
  await choose(phone, "Albacore");
  await phone.button(/^Score albacore by my water/).click();
  await phone.button("Use my log’s range").click();
  await expect(field(phone, /^From/).first()).toHaveValue(/^62(\.0)?$/);
  await expect(field(phone, /^To/).first()).toHaveValue(/^64(\.0)?$/);
});
