import { oceanState } from "@/ocean/manifest";
import { pinTiles } from "@/ocean/tileFiles";
import { offerSavedOutlooks, savedOutlookSchema } from "@/scoring/outlook";
import { accountPath, loadValue, onFile, saveValue } from "@/services/savedState";
import { currentUid } from "@/services/session";
import { useStore } from "@/services/useStore";
import { boundsSchema } from "@core/geo";
import { packTileIds } from "@core/offshore";
import { editionsOf } from "@core/sampling";
import { frameSchema } from "@core/tiles";
import { instantSchema } from "@core/time";
import { proxy, ref } from "valtio";
import { z } from "zod";

const contentsSchema = z.object({
  savedAt: instantSchema,
  frames: z.array(frameSchema),
  /** The last high or low of the saved tide table. */
  tidesUntil: instantSchema.nullable(),
  forecastFetchedAt: instantSchema.nullable(),
  stops: z.array(savedOutlookSchema.extend({ label: z.string() })),
});
export type PackContents = z.infer<typeof contentsSchema>;

const packSchema = z.object({
  id: z.string(),
  title: z.string(),
  area: boundsSchema,
  portId: z.string(),
  tripId: z.string().optional(),
  /** The last save that finished. It stays usable while a newer one downloads. */
  contents: contentsSchema.nullable(),
  isUnfinished: z.boolean(),
});
export type Pack = z.infer<typeof packSchema>;

/** The signed-in account's packs, newest first. */
const packsState = proxy({ packs: ref<Pack[]>([]) });

let opening: Promise<void> = Promise.resolve();

const pathOf = (uid: string) => accountPath(uid, "offshore.json");

export function usePacks(): readonly Pack[] {
  return useStore(packsState, ({ packs }) => packs);
}

export function openPacks(uid: string | null): Promise<void> {
  packsState.packs = ref([]);
  opening = (async () => {
    const packs = uid && (await loadValue(pathOf(uid), z.array(packSchema), onFile));
    if (uid === currentUid()) takeAboard(packs || []);
  })();
  return opening;
}

export async function readPacks(): Promise<readonly Pack[]> {
  await opening;
  return packsState.packs;
}

/** Does nothing once that account has signed out. */
export async function changePacks(
  uid: string | null,
  change: (packs: readonly Pack[]) => Pack[],
): Promise<void> {
  await opening;
  if (!uid || uid !== currentUid()) return;
  takeAboard(change(packsState.packs));
  await saveValue(pathOf(uid), packsState.packs, onFile);
}

export function tileIdsOfPack({ contents, area }: Pack): string[] {
  return packTileIds(contents?.frames ?? [], area);
}

function takeAboard(packs: Pack[]): void {
  packsState.packs = ref(packs);
  pinTiles(packs.flatMap(tileIdsOfPack));
  offerSavedOutlooks(packs.flatMap(({ contents }) => contents?.stops ?? []));
  oceanState.aboard = ref(packs.flatMap(({ contents }) => editionsOf(contents?.frames ?? [])));
  oceanState.revision++;
}
