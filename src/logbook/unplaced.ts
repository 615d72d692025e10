import { queryClient } from "@/services/queries";
import { currentUid, useAccount } from "@/services/session";
import { accountPath, loadValue, saveValue } from "@/services/storedState";
import { catchSchema } from "@core/records";
import { useQuery } from "@tanstack/react-query";
import pLimit from "p-limit";
import { z } from "zod";

const tapSchema = catchSchema.pick({
  id: true,
  time: true,
  tripId: true,
  speciesId: true,
  lure: true,
  outcome: true,
});
/** A tap on Log catch: all that is known of a catch before it has a position. */
export type CatchTap = z.infer<typeof tapSchema>;

const keyOf = (uid: string) => accountPath(uid, "unplaced-catches");
const read = async (key: string) => (await loadValue(key, z.array(tapSchema))) ?? [];

const inTurn = pLimit(1);

/** Updates the stored taps, one change at a time so that quick taps cannot overwrite each other. */
function change(revise: (taps: CatchTap[]) => CatchTap[]): Promise<void> {
  const uid = currentUid();
  return inTurn(async () => {
    if (!uid) return;
    const key = keyOf(uid);
    await saveValue(key, revise(await read(key)));
    await queryClient.invalidateQueries({ queryKey: ["unplaced-catches", uid] });
  });
}

export function keepUnplaced(tap: CatchTap): Promise<void> {
  return change((taps) => [...taps.filter(({ id }) => id !== tap.id), tap]);
}

export function dropUnplaced(dropped: readonly CatchTap[]): Promise<void> {
  return change((taps) => taps.filter((tap) => !dropped.some(({ id }) => id === tap.id)));
}

/** Catches logged with no fix, oldest first. */
export function loadUnplaced(uid: string): Promise<CatchTap[]> {
  return inTurn(() => read(keyOf(uid)));
}

/** As `loadUnplaced`, for the signed-in account. */
export function useUnplaced(): CatchTap[] {
  const uid = useAccount()?.uid;
  const { data } = useQuery({
    queryKey: ["unplaced-catches", uid],
    queryFn: () => (uid ? read(keyOf(uid)) : []),
  });
  return data ?? [];
}
