import { queryClient } from "@/services/queries";
import { currentUid, useAccount } from "@/services/session";
import { accountPath, loadValue, saveValue } from "@/services/storedState";
import { type Boat, boatSchema } from "@core/records/boat";
import { queryOptions, useQuery } from "@tanstack/react-query";
import pLimit from "p-limit";
import { proxy } from "valtio";
import { z } from "zod";

export const SIGN_IN_FOR_BOAT = "Sign in to add your boat.";

/** Watched by the jobs that sync the User document and check trips. */
export const boatEdits = proxy({ count: 0 });

const keyOf = (uid: string) => accountPath(uid, "boat");
const sentKeyOf = (uid: string) => accountPath(uid, "boat-is-sent");
// A reply must not come between a save and its mark.
const inTurn = pLimit(1);

const boatQuery = (uid: string | null) =>
  queryOptions({
    queryKey: ["boat", uid],
    queryFn: () => (uid ? loadValue(keyOf(uid), boatSchema) : null),
  });

/** Its data is null until a boat is entered. */
export function useBoat() {
  return useQuery(boatQuery(useAccount()?.uid ?? null));
}

export function loadBoat(): Promise<Boat | null> {
  return queryClient.fetchQuery(boatQuery(currentUid()));
}

/** The boat if it has already been read from storage, else null. */
export function readLoadedBoat(): Boat | null {
  return queryClient.getQueryData(boatQuery(currentUid()).queryKey) ?? null;
}

/** Works with no signal: the account gets it with the next call. */
export function saveBoat(uid: string, boat: Boat): Promise<void> {
  return inTurn(async () => {
    await saveValue(sentKeyOf(uid), false);
    await keep(uid, boat);
    boatEdits.count++;
  });
}

/** The boat, if it was entered on this phone and the account has yet to acknowledge it. */
export async function unsentBoat(uid: string): Promise<Boat | null> {
  const isSent = await loadValue(sentKeyOf(uid), z.boolean());
  return isSent ? null : loadValue(keyOf(uid), boatSchema);
}

/** Takes the account's boat from a reply, unless one has been entered since the call left. */
export function adoptBoat(uid: string, boat: Boat, sent: Boat | null): Promise<void> {
  return inTurn(async () => {
    if (JSON.stringify(await unsentBoat(uid)) !== JSON.stringify(sent)) return;
    await keep(uid, boat);
    await saveValue(sentKeyOf(uid), true);
  });
}

async function keep(uid: string, boat: Boat): Promise<void> {
  await saveValue(keyOf(uid), boat);
  queryClient.setQueryData(boatQuery(uid).queryKey, boat);
}
