import { formatAges } from "@/layers/legend";
import { REPORT_KEEP_MS } from "@core/conditions";
import { centerOf } from "@core/geo";
import { nearestRegion } from "@core/geo/regions";
import { absenceAt, describeAbsence, type LayerId, LAYERS } from "@core/ocean/layers";
import { lifeOf, PACK_LAYER_IDS, sidesOf, wholeLayersOf } from "@core/offline";
import type { SpeciesId } from "@core/species";
import { DAY_MS, formatAgo, formatDayAndClock, localTime } from "@core/time";
import { listOf, speciesList } from "@core/trips/planner/wording";
import { uniq } from "es-toolkit/array";
import { upperFirst } from "es-toolkit/string";
import { type OfflinePack } from "./packs";
import { lastScoredHour, type Situation, stalenessOf } from "./staleness";

export interface InventoryItem {
  name: string;
  /** How old it is and when it ages out, or why the pack lacks it. */
  status: string;
  isSaved: boolean;
}

const UNAVAILABLE = { status: "Data unavailable when saved", isSaved: false };
const NOT_SAVED = { status: "Not saved yet. It needs a signal.", isSaved: false };

/** Beyond this, a weekday could be taken for one in the wrong week. */
const WEEKDAY_REACH_MS = 6 * DAY_MS;
const MAX_NAMED_PARTS = 3;
const SUBSURFACE_IDS = PACK_LAYER_IDS.filter((id) => /^temperature\d/.test(id));

/** A pack's size and age: "120 × 96 nm · 2.1 MB · saved 3 h ago". */
export function summarizePack(pack: OfflinePack, bytes: number, now: number): string {
  const { widthNm, heightNm } = sidesOf(pack.area);
  const size = `${widthNm.toFixed(0)} × ${heightNm.toFixed(0)} nm`;
  if (!pack.contents) return size;
  const megabytes = bytes / 1e6;
  return `${size} · ${megabytes.toFixed(1)} MB · saved ${formatAgo(now - pack.contents.savedAt)}`;
}

/**
 * A pack's stale or missing parts: "chlorophyll and FishScore for coho". Null when there are none.
 */
export function describeStaleParts(pack: OfflinePack, situation: Situation): string | null {
  const { layerIds, speciesIds, hasStaleText } = stalenessOf(pack, situation);
  const names = [
    ...layerNames(layerIds),
    ...(speciesIds.length > 0 ? [nameScores(pack, speciesIds)] : []),
    ...(hasStaleText ? ["forecast text"] : []),
  ];
  if (names.length === 0) return null;
  const unnamed = names.length - MAX_NAMED_PARTS;
  return listOf(
    unnamed > 1 ? [...names.slice(0, MAX_NAMED_PARTS), `${unnamed} more`] : names,
    "and",
  );
}

/** A pack's contents, line by line. Layers of the same age share a line. */
export function inventoryOf(
  pack: OfflinePack,
  situation: Situation,
  zone: string,
): InventoryItem[] {
  const { contents } = pack;
  if (!contents) return [];
  const { isPro, now } = situation;
  const stale = stalenessOf(pack, situation);

  const dateOf = (time: number) => localTime(time, zone).toFormat("LLL d");

  function aging(sourceTimes: number[], agesOutAt: number) {
    if (agesOutAt === Infinity) return { status: "Does not age", isSaved: true };
    const when =
      Math.abs(agesOutAt - now) < WEEKDAY_REACH_MS
        ? formatDayAndClock(agesOutAt, zone)
        : dateOf(agesOutAt);
    if (agesOutAt < now) return { status: `Aged out ${when}`, isSaved: false };
    const ages = formatAges(sourceTimes.map((time) => now - time));
    return { status: `${ages} old · ages out ${when}`, isSaved: true };
  }

  function lacking(id: LayerId) {
    if (stale.offeredIds.includes(id)) return NOT_SAVED;
    const absence = absenceAt(id, centerOf(pack.area), situation.servedIds);
    return absence
      ? { status: describeAbsence(id, absence).sentence, isSaved: false }
      : UNAVAILABLE;
  }

  const held = wholeLayersOf(contents.frames, pack.area, situation.servedIds);
  const layers = PACK_LAYER_IDS.filter((id) => isPro || !LAYERS[id].isPremium).map((id) => {
    const life = lifeOf(held, id);
    return { id, ...(life ? aging(life.sourceTimes, life.agesOutAt) : lacking(id)) };
  });
  const lines = uniq(layers.map(({ status }) => status)).map((status) => {
    const alike = layers.filter((layer) => layer.status === status);
    return { name: nameLayers(alike.map(({ id }) => id)), status, isSaved: alike[0].isSaved };
  });

  const scored = isPro
    ? []
    : contents.scoreSets.filter(({ speciesId }) => !stale.speciesIds.includes(speciesId));
  const scores = [];
  if (scored.length > 0) {
    const name = nameScores(
      pack,
      scored.map(({ speciesId }) => speciesId),
    );
    scores.push({ name, ...aging([scored[0].savedAt], lastScoredHour(scored[0])) });
  }
  if (stale.speciesIds.length > 0)
    scores.push({ name: nameScores(pack, stale.speciesIds), ...NOT_SAVED });

  const { tidesUntil, forecastFetchedAt } = contents;
  const tides = tidesUntil && {
    status: `Through ${dateOf(tidesUntil)}`,
    isSaved: tidesUntil > now,
  };
  const forecast =
    forecastFetchedAt && aging([forecastFetchedAt], forecastFetchedAt + REPORT_KEEP_MS);
  return [
    ...scores,
    ...lines,
    { name: "Tides", ...(tides || UNAVAILABLE) },
    { name: "Forecast text", ...(forecast || UNAVAILABLE) },
  ];
}

/** "FishScore for coho and chinook" */
export function nameScores(pack: OfflinePack, speciesIds: readonly SpeciesId[]): string {
  return `FishScore for ${speciesList(speciesIds, nearestRegion(centerOf(pack.area))).toLowerCase()}`;
}

function nameLayers(ids: LayerId[]): string {
  return upperFirst(layerNames(ids).join(", "));
}

/** The layers' names in lower case. The five depths share one name when all are there. */
function layerNames(ids: LayerId[]): string[] {
  const hasEveryDepth = SUBSURFACE_IDS.every((id) => ids.includes(id));
  return uniq(
    ids.map((id) =>
      hasEveryDepth && SUBSURFACE_IDS.includes(id)
        ? "subsurface temperature"
        : LAYERS[id].name.toLowerCase(),
    ),
  );
}
