import path from "node:path";

/** A file in the folder that `npm run test:recordings` was given. */
export const recording = (name) => path.join(process.env.BLUESEAM_RECORDINGS, name);
