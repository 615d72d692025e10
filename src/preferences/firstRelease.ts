import { accountPath, loadValue } from "@/services/storedState";
import { type Preferences, preferencesSchema } from "@core/records";
import { boatSchema } from "@core/records/boat";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { pick } from "es-toolkit/object";
import { z } from "zod";

/** The preferences as the server last confirmed them. Whatever differs on the phone was never sent. */
const agreedSchema = z.object({
  uid: z.string().nullable(),
  settings: preferencesSchema.partial(),
});

const storageKeysOf = (uid: string) => ({
  agreed: "agreed-settings",
  boat: accountPath(uid, "boat"),
  isBoatSent: accountPath(uid, "boat-is-sent"),
});

/** What the first release stored outside the record store: the boat, and the changes that it had yet to send. */
export async function readFirstReleaseSettings(uid: string, phone: Preferences) {
  const keys = storageKeysOf(uid);
  const [agreed, boat, isBoatSent] = await Promise.all([
    loadValue(keys.agreed, agreedSchema),
    loadValue(keys.boat, boatSchema),
    loadValue(keys.isBoatSent, z.boolean()),
  ]);
  const changed = preferencesSchema
    .keyof()
    .options.filter((name) => agreed?.uid === uid && agreed.settings[name] !== phone[name]);
  return { boat, unsent: { ...pick(phone, changed), ...(boat && !isBoatSent && { boat }) } };
}

/** Removes those keys, once the settings record holds what they held. */
export async function removeFirstReleaseSettings(uid: string): Promise<void> {
  // In order, since a boat that outlived its mark would count as unsent.
  for (const key of Object.values(storageKeysOf(uid))) await AsyncStorage.removeItem(key);
}
