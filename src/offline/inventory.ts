import { bytesOnFile } from "@/ocean/tileFiles";
import { REPORT_KEEP_MS } from "@core/conditions";
import { type LayerId, LAYERS } from "@core/layers";
import { lifeOf, PACK_LAYER_IDS, sidesOf } from "@core/offshore";
import { formatAge, formatAgo, formatDayAndClock, localTime } from "@core/time";
import { type Pack, type PackContents, tileIdsOfPack } from "./packs";

export interface Item {
  name: string;
  /** How old it is and when it ages out, or why it is not aboard. */
  status: string;
  isAboard: boolean;
}

const UNAVAILABLE = { status: "Data unavailable when saved", isAboard: false };

const isSubsurface = (id: LayerId) => /^temperature\d/.test(id);

/** "120 × 96 nm · 2.1 MB · saved 3 h ago" */
export function summarize(pack: Pack, now: number): string {
  const { widthNm, heightNm } = sidesOf(pack.area);
  const size = `${widthNm.toFixed(0)} × ${heightNm.toFixed(0)} nm`;
  if (!pack.contents) return size;
  const megabytes = bytesOnFile(tileIdsOfPack(pack)) / 1e6;
  return `${size} · ${megabytes.toFixed(1)} MB · saved ${formatAgo(now - pack.contents.savedAt)}`;
}

/** Layers of the same age share a line. */
export function inventoryOf(
  contents: PackContents,
  { isPro, now, zone }: { isPro: boolean; now: number; zone: string },
): Item[] {
  function aging(sourceTime: number, agesOutAt: number | null) {
    if (agesOutAt === null) return { status: "Does not age", isAboard: true };
    const when = formatDayAndClock(agesOutAt, zone);
    if (agesOutAt < now) return { status: `Aged out ${when}`, isAboard: false };
    return { status: `${formatAge(now - sourceTime)} old · ages out ${when}`, isAboard: true };
  }

  const layers = new Map<string, Item>();
  for (const id of PACK_LAYER_IDS.filter((layerId) => isPro || !LAYERS[layerId].isPremium)) {
    const life = lifeOf(contents.frames, id);
    const age = life ? aging(life.sourceTime, life.agesOutAt) : UNAVAILABLE;
    const name = isSubsurface(id) ? "Subsurface temperature" : LAYERS[id].name;
    const line = layers.get(age.status);
    if (!line) layers.set(age.status, { name, ...age });
    else if (!line.name.toLowerCase().endsWith(name.toLowerCase()))
      line.name += `, ${name.toLowerCase()}`;
  }

  const { tidesUntil, forecastFetchedAt } = contents;
  const tides = tidesUntil && {
    status: `Through ${localTime(tidesUntil, zone).toFormat("LLL d")}`,
    isAboard: tidesUntil > now,
  };
  const forecast =
    forecastFetchedAt && aging(forecastFetchedAt, forecastFetchedAt + REPORT_KEEP_MS);
  return [
    ...layers.values(),
    { name: "Tides", ...(tides || UNAVAILABLE) },
    { name: "Forecast text", ...(forecast || UNAVAILABLE) },
  ];
}
