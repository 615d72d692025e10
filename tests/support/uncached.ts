import { NOW } from "./ocean";

const emptyDoc = { get: async () => ({ data: () => undefined }), set: async () => {} };

/** A platform whose cache keeps nothing, so that each report asks its feeds. */
export const uncachedPlatform: any = {
  clock: { now: () => NOW },
  db: { collection: () => ({ doc: () => emptyDoc }) },
};
