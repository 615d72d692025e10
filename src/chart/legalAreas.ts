import { getServices } from "@/services";
import { callApi, logUnlessOffline } from "@/services/api";
import { keepFresh } from "@/services/connection";
import { createLog } from "@/services/log";
import { loadValue, onFile, saveValue } from "@/services/storedState";
import { useStore } from "@/services/useStore";
import { getLegalAreas } from "@core/api/legalAreas";
import { bundledLegalAreas, createLegalAreas, type LegalAreas } from "@core/chart";
import { type LegalEdition, legalEditionSchema } from "@core/chart/legalSchemas";
import { HOUR_MS } from "@core/time";
import { shareInFlight } from "@core/util/inFlight";
import { proxy, ref } from "valtio";

const log = createLog("chart/legalAreas");

/** The phone's one copy of the published edition. Every account and pack shares it, and nothing evicts it. */
const PATH = "chart/legal-areas.json";

const legalState = proxy<{ published: LegalAreas | null }>({ published: null });

let hasReadFile = false;
/** An edition that is in use and has yet to be written to its file. */
let unsaved: LegalEdition | null = null;

/** The legal areas that the phone holds. It is the same object until a new edition arrives. */
export function readLegalAreas(): LegalAreas {
  return legalState.published ?? bundledLegalAreas();
}

export function useLegalAreas(): LegalAreas {
  return useStore(legalState, ({ published }) => published) ?? bundledLegalAreas();
}

/** `readLegalAreas`, once the stored edition has been read. It needs no signal and never throws. */
export const loadLegalAreas = shareInFlight(async (): Promise<LegalAreas> => {
  try {
    if (!hasReadFile) adoptEdition(await loadValue(PATH, legalEditionSchema, onFile));
  } catch (error) {
    log.warn("The stored legal areas could not be read", error);
  }
  return readLegalAreas();
});

function adoptEdition(edition: LegalEdition | null): void {
  hasReadFile = true;
  legalState.published = edition && ref(createLegalAreas(edition));
}

/** Downloads the published edition if it is new. Resolves only when the phone has it stored. */
export const refreshLegalAreas = shareInFlight(async (): Promise<void> => {
  const heldVersion = (await loadLegalAreas()).version ?? undefined;
  const { version, edition } = await callApi(getLegalAreas, { heldVersion });
  if (edition || (heldVersion && version === null)) {
    unsaved = edition ?? null;
    adoptEdition(unsaved);
    if (!edition) await getServices().files.remove(PATH);
  }
  if (unsaved) await saveValue(PATH, unsaved, onFile);
  unsaved = null;
});

/** Loads the stored legal areas and keeps them current. Returns the function that stops it. */
export function followLegalAreas(): () => void {
  const refresh = () => void refreshLegalAreas().catch(logUnlessOffline);
  return keepFresh(refresh, HOUR_MS, [getLegalAreas]);
}
