import type { Clock } from "@core/time";
import { neapsTides } from "@functions/conditions/feeds/harmonics";
import type { ConditionsServices } from "@functions/conditions/services";
import { FeedError } from "@functions/feeds/http";
import { SAMPLE_BUOY_NAMES, sampleBuoys } from "./sampleBuoys";
import { sampleTides } from "./sampleTides";
import { galeWarning, sampleBars, sampleForecast } from "./sampleWeather";
import { sampleZoneAt } from "./sampleZones";
import type { Scenario } from "./scenario";

const source = "Sample data";

/** Stands in for the four feeds. The same time and scenario always give the same answers. */
export function sampleConditions(clock: Clock, scenario: () => Scenario): ConditionsServices {
  const isRough = () => scenario() === "warning";
  return {
    tides: { source, ...sampleTides },
    harmonics: neapsTides,
    weather: {
      source,
      async alerts(area) {
        if (scenario() === "failing") throw new FeedError("unavailable", "it is switched off");
        return isRough() ? [galeWarning(area, clock.now())] : [];
      },
      zoneAt: async (point) => sampleZoneAt(point),
      forecast: async (zone) => sampleForecast(zone, clock.now(), isRough()),
    },
    bars: { source, reports: async () => sampleBars(clock.now(), isRough()) },
    buoys: {
      source,
      list: async () => sampleBuoys(clock.now()),
      names: async () => SAMPLE_BUOY_NAMES,
      async readings(station) {
        const buoy = sampleBuoys(clock.now()).find((listed) => listed.station === station);
        if (!buoy) throw new FeedError("not-found", `there is no sample buoy ${station}`);
        return buoy.readings;
      },
    },
  };
}
