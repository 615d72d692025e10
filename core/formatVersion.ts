/** Stamped on everything stored, on the phone and in Firestore. Raising it needs a migration. */
export const FORMAT_VERSION = 1;
