import { bytesOnFile } from "@/ocean/tileFiles";
import { unique } from "@core/collections";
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

const SUBSURFACE_IDS = PACK_LAYER_IDS.filter((id) => /^temperature\d/.test(id));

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
  function aging(sourceTime: number, agesOutAt: number) {
    if (agesOutAt === Infinity) return { status: "Does not age", isAboard: true };
    const when = formatDayAndClock(agesOutAt, zone);
    if (agesOutAt < now) return { status: `Aged out ${when}`, isAboard: false };
    return { status: `${formatAge(now - sourceTime)} old · ages out ${when}`, isAboard: true };
  }

  const layers = PACK_LAYER_IDS.filter((id) => isPro || !LAYERS[id].isPremium).map((id) => {
    const life = lifeOf(contents.frames, id);
    return { id, ...(life ? aging(life.sourceTime, life.agesOutAt) : UNAVAILABLE) };
  });
  const lines = unique(layers.map(({ status }) => status)).map((status) => {
    const alike = layers.filter((layer) => layer.status === status);
    return { name: nameLayers(alike.map(({ id }) => id)), status, isAboard: alike[0].isAboard };
  });

  const { tidesUntil, forecastFetchedAt } = contents;
  const tides = tidesUntil && {
    status: `Through ${localTime(tidesUntil, zone).toFormat("LLL d")}`,
    isAboard: tidesUntil > now,
  };
  const forecast =
    forecastFetchedAt && aging(forecastFetchedAt, forecastFetchedAt + REPORT_KEEP_MS);
  return [
    ...lines,
    { name: "Tides", ...(tides || UNAVAILABLE) },
    { name: "Forecast text", ...(forecast || UNAVAILABLE) },
  ];
}

function nameLayers(ids: LayerId[]): string {
  const hasEveryDepth = SUBSURFACE_IDS.every((id) => ids.includes(id));
  const [first, ...others] = unique(
    ids.map((id) =>
      hasEveryDepth && SUBSURFACE_IDS.includes(id) ? "Subsurface temperature" : LAYERS[id].name,
    ),
  );
  return [first, ...others.map((name) => name.toLowerCase())].join(", ");
}
