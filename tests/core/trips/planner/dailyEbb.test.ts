import { portById } from "@core/chart";
import { currentStationOf } from "@core/conditions/tides";
import { DAY_MS, hoursIn } from "@core/time";
import { describeTurn, nextFirstLight } from "@core/trips/planner";
import { betterDeparture, LEAST_WINDOW_MS, usableFishingMs } from "@core/trips/planner/departures";
import { timetableFor } from "@core/trips/planner/timetable";
import { neapsTides } from "@functions/conditions/feeds/harmonics";
import { NOW } from "@tests/support/ocean";
import { BOAT } from "@tests/support/planning";
import { range } from "es-toolkit/math";

const weather = (span) => hoursIn(span).map((time) => ({ time, windSpeed: 10, waveHeight: 1 }));

test.each(["pensacola-fl", "port-oconnor-tx"])(
  "a 70 nm run from %s that the daily ebb leaves no fishing is offered two ways out",
  async (originPortId) => {
    const port = portById(originPortId);
    const span = { start: NOW - 2 * DAY_MS, end: NOW + 25 * DAY_MS };
    const events = await neapsTides.predictCurrents(currentStationOf(port).id, span);
    const tides = { ...(await neapsTides.predict(port, span)), currents: { events } };
    const outing: any = { port, tides, boat: BOAT, approachesNm: [70], hopsNm: [], weather };
    const lost = range(14)
      .map((day) => NOW + day * DAY_MS)
      .map((now) => ({ now, times: timetableFor(outing, nextFirstLight(port, now)) }))
      .filter(({ times }) => times.fishingMs === 0);

    expect(lost).not.toEqual([]);
    for (const { now, times } of lost) {
      const better = betterDeparture(outing, times, now);
      expect(usableFishingMs(outing, timetableFor(outing, better))).toBeGreaterThanOrEqual(
        LEAST_WINDOW_MS,
      );
      const plan: any = {
        ...times,
        originPortId,
        betterDeparture: better,
        timingInputs: { tides },
      };
      expect(describeTurn(plan).text).toMatch(
        /^the ebb passes .* Waiting out the ebb leaves \d+:\d\d h/,
      );
    }
  },
);
