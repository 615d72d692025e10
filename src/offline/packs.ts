import { oceanState } from "@/ocean/manifest";
import { pinTiles } from "@/ocean/tileFiles";
import { targetSpeciesId } from "@/preferences/targetSpecies";
import {
  offerSavedScores,
  scoreSetSchema,
  scoreTileId,
  stopScoresSchema,
} from "@/scoring/savedScores";
import { currentUid } from "@/services/session";
import { accountPath, loadValue, onFile, saveValue } from "@/services/storedState";
import { useStore } from "@/services/useStore";
import { readRecord } from "@/sync";
import { boundsSchema } from "@core/geo";
import { frameSetsOf } from "@core/ocean/sampling";
import { frameListSchema } from "@core/ocean/tiles";
import { packTileIds, squaresCovering } from "@core/offline";
import { type SpeciesId, speciesIdSchema } from "@core/species";
import { instantSchema } from "@core/time";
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
  /** None with Pro, which scores from the layers. */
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
  /** The last save that finished. It stays usable while a newer one downloads. */
  contents: contentsSchema.nullable(),
  isUnfinished: z.boolean(),
});
export type OfflinePack = z.infer<typeof packSchema>;

/** The signed-in account's packs, newest first. */
const packsState = proxy({ packs: ref<OfflinePack[]>([]), hasReadFailed: false });

let opening: Promise<void> | undefined;

const pathOf = (uid: string) => accountPath(uid, "offshore.json");

export function usePacks(): readonly OfflinePack[] {
  return useStore(packsState, ({ packs }) => packs);
}

export function useHasPackReadFailed(): boolean {
  return useStore(packsState, ({ hasReadFailed }) => hasReadFailed);
}

/** Puts the last account's packs away, and reads those of the one that is signed in. */
export async function openPacks(): Promise<void> {
  Object.assign(packsState, { packs: ref([]), hasReadFailed: false });
  opening = undefined;
  await readPacks();
}

/** Rejects if the list cannot be read, and then the next call tries again. */
export async function readPacks(): Promise<readonly OfflinePack[]> {
  await (opening ??= loadPacks(currentUid()));
  return packsState.packs;
}

async function loadPacks(uid: string | null): Promise<void> {
  const load = async () => (uid ? loadValue(pathOf(uid), z.array(packSchema), onFile) : null);
  try {
    const packs = await load().catch(load);
    if (uid === currentUid()) takeAboard(packs ?? []);
  } catch (error) {
    if (uid === currentUid()) {
      opening = undefined;
      packsState.hasReadFailed = true;
    }
    throw error;
  }
}

/** Does nothing once that account has signed out. */
export async function changePacks(
  uid: string | null,
  change: (packs: readonly OfflinePack[]) => OfflinePack[],
): Promise<void> {
  await readPacks();
  if (!uid || uid !== currentUid()) return;
  takeAboard(change(packsState.packs));
  await saveValue(pathOf(uid), packsState.packs, onFile);
}

/** The species that the user ticked or, until then, the trip's and the target. */
export function speciesOf({
  speciesIds,
  tripId,
}: Pick<OfflinePack, "speciesIds" | "tripId">): SpeciesId[] {
  return (
    speciesIds ?? uniq([...(readRecord("trips", tripId)?.speciesIds ?? []), targetSpeciesId()])
  );
}

export function tileIdsOfPack({ contents, area }: OfflinePack): string[] {
  if (!contents) return [];
  const squares = squaresCovering(area);
  const scoreIds = contents.scoreSets.flatMap((set) =>
    squares.map((square) => scoreTileId(set, square)),
  );
  return [...packTileIds(contents.frames, area), ...scoreIds];
}

function takeAboard(packs: OfflinePack[]): void {
  Object.assign(packsState, { packs: ref(withDistinctTitles(packs)), hasReadFailed: false });
  pinTiles(packs.flatMap(tileIdsOfPack));
  const saves = packs.flatMap(({ contents }) => contents ?? []);
  offerSavedScores({
    stops: saves.flatMap(({ stops }) => stops),
    scoreSets: saves.flatMap(({ scoreSets }) => scoreSets),
  });
  oceanState.aboard = ref(
    saves.flatMap(({ frames, savedAt }) =>
      frameSetsOf(frames).map((edition) => ({ edition, savedAt })),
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
