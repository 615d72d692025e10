import { oceanState } from "@/ocean/manifest";
import { pinTiles } from "@/ocean/tileFiles";
import { targetSpeciesId } from "@/preferences/targetSpecies";
import { scoreSetSchema, scoreTileId, setPackScores, stopScoresSchema } from "@/scoring/packScores";
import { currentUid } from "@/services/session";
import { accountPath, loadValue, onFile, saveValue } from "@/services/storedState";
import { useStore } from "@/services/useStore";
import { readRecords } from "@/sync";
import { boundsSchema } from "@core/geo";
import { frameSetsOf } from "@core/ocean/sampling";
import { frameListSchema } from "@core/ocean/tiles";
import { packTileIds, squaresCovering } from "@core/offline";
import type { Trip } from "@core/records";
import { type SpeciesId, speciesIdSchema } from "@core/species";
import { instantSchema } from "@core/time";
import { shareInFlight } from "@core/util/inFlight";
import { uniq } from "es-toolkit/array";
import { proxy, ref } from "valtio";
import { z } from "zod";

const contentsSchema = z.object({
  savedAt: instantSchema,
  frames: frameListSchema,
  /** The last high or low of the saved tide table. */
  tidesUntil: instantSchema.nullable(),
  forecastFetchedAt: instantSchema.nullable(),
  stops: z.array(stopScoresSchema.extend({ label: z.string() })),
  /** The pack's score tiles. Empty with Pro, which computes scores from the layers. */
  scoreSets: z.array(scoreSetSchema).default([]),
});
export type PackContents = z.infer<typeof contentsSchema>;

const packSchema = z.object({
  id: z.string(),
  title: z.string(),
  area: boundsSchema,
  portId: z.string(),
  tripId: z.string().optional(),
  /** The species to hold scores for. Read it with `speciesOf`. */
  speciesIds: z.array(speciesIdSchema).optional(),
  /** When the user last saved or refreshed it. */
  askedAt: instantSchema.optional(),
  /** What the last finished download brought. It stays usable while a newer one runs. */
  contents: contentsSchema.nullable(),
  isUnfinished: z.boolean(),
});
/**
 * An area's layers, tides, forecasts and scores, downloaded for use with no signal. On screen it is
 * "Saved for offshore".
 */
export type OfflinePack = z.infer<typeof packSchema>;

/** The signed-in account's packs, newest first. */
const packsState = proxy({ packs: ref<OfflinePack[]>([]), hasReadFailed: false });

let isLoaded = false;

const pathOf = (uid: string) => accountPath(uid, "offshore.json");

export function usePacks(): readonly OfflinePack[] {
  return useStore(packsState, ({ packs }) => packs);
}

export function useHasPackReadFailed(): boolean {
  return useStore(packsState, ({ hasReadFailed }) => hasReadFailed);
}

/** Drops the previous account's packs from memory, and reads those of the signed-in account. */
export async function openPacks(): Promise<void> {
  Object.assign(packsState, { packs: ref([]), hasReadFailed: false });
  isLoaded = false;
  await readPacks();
}

/** The account's packs. It rejects if their file cannot be read, and the next call tries again. */
export async function readPacks(): Promise<readonly OfflinePack[]> {
  // The account may change during a read, which is then dropped.
  while (!isLoaded) await loadPacks(currentUid());
  return packsState.packs;
}

const loadPacks = shareInFlight(readPackFile, (uid) => uid ?? "");

async function readPackFile(uid: string | null): Promise<void> {
  const load = async () => (uid ? loadValue(pathOf(uid), z.array(packSchema), onFile) : null);
  try {
    const packs = await load().catch(load);
    if (uid !== currentUid()) return;
    applyPacks(packs ?? []);
    isLoaded = true;
  } catch (error) {
    if (uid === currentUid()) packsState.hasReadFailed = true;
    throw error;
  }
}

/** Changes and stores an account's packs. It does nothing once that account has signed out. */
export async function changePacks(
  uid: string | null,
  change: (packs: readonly OfflinePack[]) => OfflinePack[],
): Promise<void> {
  await readPacks();
  if (!uid || uid !== currentUid()) return;
  applyPacks(change(packsState.packs));
  await saveValue(pathOf(uid), packsState.packs, onFile);
}

/** Where a pack's species come from until the user has chosen them. */
export interface SpeciesDefaults {
  trips: readonly Trip[];
  targetId: SpeciesId;
}

export function currentSpeciesDefaults(): SpeciesDefaults {
  return { trips: readRecords("trips"), targetId: targetSpeciesId() };
}

/** The species that a pack holds scores for: those chosen, or else its trip's and the target. */
export function speciesOf(
  { speciesIds, tripId }: Pick<OfflinePack, "speciesIds" | "tripId">,
  { trips, targetId }: SpeciesDefaults,
): SpeciesId[] {
  if (speciesIds) return speciesIds;
  const trip = trips.find(({ id }) => id === tripId);
  return uniq([...(trip?.speciesIds ?? []), targetId]);
}

export function tileIdsOfPack({ contents, area }: OfflinePack): string[] {
  if (!contents) return [];
  const squares = squaresCovering(area);
  const scoreIds = contents.scoreSets.flatMap((set) =>
    squares.map((square) => scoreTileId(set, square)),
  );
  return [...packTileIds(contents.frames, area), ...scoreIds];
}

/**
 * Makes these the current packs: pins their tiles, and gives their frames and scores to the
 * readers.
 */
function applyPacks(packs: OfflinePack[]): void {
  Object.assign(packsState, { packs: ref(withDistinctTitles(packs)), hasReadFailed: false });
  pinTiles(packs.flatMap(tileIdsOfPack));
  const downloaded = packs.flatMap(({ contents }) => contents ?? []);
  setPackScores({
    stops: downloaded.flatMap(({ stops }) => stops),
    scoreSets: downloaded.flatMap(({ scoreSets }) => scoreSets),
  });
  oceanState.packFrameSets = ref(
    downloaded.flatMap(({ frames, savedAt }) =>
      frameSetsOf(frames).map((frameSet) => ({ frameSet, savedAt })),
    ),
  );
  oceanState.revision++;
}

/** Numbers each pack whose title an older one has: "Coho from Westport (2)". */
function withDistinctTitles(packs: readonly OfflinePack[]): OfflinePack[] {
  const named: OfflinePack[] = [];
  for (const pack of [...packs].reverse()) {
    let { title } = pack;
    for (let number = 2; named.some((older) => older.title === title); number++)
      title = `${pack.title} (${number})`;
    named.unshift({ ...pack, title });
  }
  return named;
}
