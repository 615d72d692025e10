import type { Clock } from "@core/time";
import type { ConditionsServices } from "@functions/conditions/services";
import { FeedError } from "@functions/feeds/http";
import { sampleBuoys } from "./sampleBuoys";
import { predictSampleTides } from "./sampleTides";
import { galeWarning, sampleBars, sampleForecast, sampleZoneAt } from "./sampleWeather";
import type { Scenario } from "./scenario";

const source = "Sample data";

/** Stands in for the four feeds. The same time and scenario always give the same answers. */
export function sampleConditions(clock: Clock, scenario: () => Scenario): ConditionsServices {
  const isRough = () => scenario() === "warning";
  return {
    tides: { source, predict: predictSampleTides },
    weather: {
      source,
      async alerts() {
        if (scenario() === "failing") throw new FeedError("unavailable", "it is switched off");
        return isRough() ? [galeWarning(clock.now())] : [];
      },
      zoneAt: async (point) => sampleZoneAt(point),
      forecast: async (zone) => sampleForecast(zone, clock.now(), isRough()),
    },
    bars: { source, reports: async () => sampleBars(clock.now(), isRough()) },
    buoys: {
      source,
      list: async () => sampleBuoys(clock.now()),
      async readings(station) {
        const buoy = sampleBuoys(clock.now()).find((listed) => listed.station === station);
        if (!buoy) throw new FeedError("not-found", `there is no sample buoy ${station}`);
        return buoy.readings;
      },
    },
  };
}
