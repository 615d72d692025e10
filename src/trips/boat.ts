import { queryClient } from "@/services/queries";
import { accountPath, loadValue, saveValue } from "@/services/savedState";
import { currentUid, useAccount } from "@/services/session";
import { type Boat, boatSchema } from "@core/boat";
import { queryOptions, useQuery } from "@tanstack/react-query";

export const SIGN_IN_FOR_BOAT = "Sign in to add your boat.";

const keyOf = (uid: string) => accountPath(uid, "boat");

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

export async function saveBoat(uid: string, boat: Boat): Promise<void> {
  await saveValue(keyOf(uid), boat);
  queryClient.setQueryData(boatQuery(uid).queryKey, boat);
}
