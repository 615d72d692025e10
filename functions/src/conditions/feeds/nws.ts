import type { Alert, ZoneForecast } from "@core/conditions";
import type { Region } from "@core/geo/regions";
import type { MarineZone, WeatherFeed } from "@functions/conditions/services";
import { FeedError, type Host, logFailure } from "@functions/feeds/http";
import { z } from "zod";
import { readBulletin, unwrap } from "./bulletin";

const time = z.iso.datetime({ offset: true }).transform((text) => Date.parse(text));
const featuresOf = <Properties>(properties: z.ZodType<Properties>) =>
  z
    .object({ features: z.array(z.object({ properties })) })
    .transform(({ features }) => features.map((feature) => feature.properties));

const alertsSchema = featuresOf(
  z.object({
    status: z.string(),
    messageType: z.string(),
    event: z.string(),
    areaDesc: z.string(),
    geocode: z.object({ UGC: z.array(z.string()) }),
    description: z.string().nullable(),
    effective: time,
    onset: time.nullable(),
    ends: time.nullable(),
  }),
);
const zonesSchema = featuresOf(
  z.object({ id: z.string(), type: z.string(), name: z.string(), cwa: z.array(z.string()) }),
);
const forecastSchema = z.object({
  properties: z.object({
    updated: time,
    periods: z.array(z.object({ name: z.string(), detailedForecast: z.string() })).min(1),
  }),
});
const productSchema = z.object({ productText: z.string() });

/**
 * Alerts and forecasts from the National Weather Service's API, with its text server as the
 * fallback for forecasts.
 */
export function nwsWeather(api: Host, textServer: Host): WeatherFeed {
  return {
    source: "NWS",
    async alerts(area) {
      const messages = await api.json(`/alerts/active?area=${area}`, alertsSchema);
      return messages
        .filter(({ status, messageType }) => status === "Actual" && messageType !== "Cancel")
        .map(readAlert);
    },
    async zoneAt({ lat, lon }) {
      for (const zone of await api.json(`/zones?point=${lat},${lon}`, zonesSchema)) {
        const { id, name, type: kind, cwa } = zone;
        if (kind === "coastal" || kind === "offshore") return { id, name, kind, office: cwa[0] };
      }
      return null;
    },
    async forecast(zone, region) {
      let failure: unknown = new FeedError("not-found", `no bulletin is known for ${zone.id}`);
      for (const [index, ask] of forecastSources(api, textServer, zone, region).entries()) {
        if (index > 0) logFailure(`NWS forecast ${zone.id}`, failure);
        try {
          return await ask();
        } catch (error) {
          failure = error;
        }
      }
      throw failure;
    },
  };
}

function readAlert(message: z.infer<typeof alertsSchema>[number]): Alert {
  return {
    event: message.event,
    area: message.areaDesc,
    zoneIds: message.geocode.UGC,
    description: unwrap(message.description ?? "").replace(
      /^\* ([A-Z])([A-Z ]+)\.\.\./gm,
      (_match, initial: string, rest: string) => `${initial}${rest.toLowerCase()}: `,
    ),
    start: message.onset ?? message.effective,
    end: message.ends,
  };
}

/** The ways to get a zone's forecast, best first. Bars and offshore zones are only in bulletins. */
function forecastSources(api: Host, textServer: Host, zone: MarineZone, region: Region) {
  const { id, kind } = zone;
  const office = region.coastalOffices?.[id.slice(0, 4)] ?? zone.office;
  const area = id.slice(0, 2);

  async function fromZone(): Promise<ZoneForecast> {
    const { properties } = await api.json(`/zones/coastal/${id}/forecast`, forecastSchema);
    return {
      issuedAt: properties.updated,
      headlines: [],
      periods: properties.periods.map(({ name, detailedForecast }) => ({
        name: name || null,
        text: unwrap(detailedForecast),
      })),
    };
  }
  const fromBulletin = (type: string, location: string) => async () => {
    const path = `/products/types/${type}/locations/${location}/latest`;
    return readBulletin((await api.json(path, productSchema)).productText, id);
  };
  async function fromTextServer() {
    const path = `/data/forecasts/marine/coastal/${area}/${id}.txt`.toLowerCase();
    return readBulletin(await textServer.text(path), id);
  }

  if (kind === "offshore")
    return region.offshoreBulletins.map((location) => fromBulletin("OFF", location));
  return [
    ...(kind === "coastal" ? [fromZone] : []),
    ...(office ? [fromBulletin("CWF", office)] : []),
    fromTextServer,
  ];
}
