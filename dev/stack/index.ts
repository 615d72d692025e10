import { mkdirSync, rmSync } from "node:fs";
import { startEmulators } from "./emulators";
import { SCRATCH } from "./place";
import { checkPrerequisites } from "./prerequisites";
import { startBuiltPreview, startLivePreview } from "./preview";
import { stopPrograms } from "./processes";
import { SHARED_FOLDER } from "./sharedValue";
import type { OceanChoice } from "./standIn";
import { startStandIns } from "./standInServer";

const DEFAULT_WORKERS = 6;
const PREVIEWS = { live: startLivePreview, built: startBuiltPreview, none: async () => {} };

interface StackOptions {
  preview: keyof typeof PREVIEWS;
  ocean?: OceanChoice;
  /** How many calls the Functions emulator serves at once. It starts a process for each. */
  workers?: number;
}

/** Starts the emulators, the stand-ins and the app, does the work, and stops them, also on Ctrl-C. */
export async function withStack(options: StackOptions, work: () => Promise<void>): Promise<void> {
  await checkPrerequisites();
  rmSync(SHARED_FOLDER, { recursive: true, force: true });
  mkdirSync(SCRATCH, { recursive: true });

  const interrupted = new Promise<void>((resolve) => {
    for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) {
      process.on(signal, () => {
        process.exitCode = 130;
        resolve();
      });
    }
  });
  const started = Promise.all([
    startEmulators(options.workers ?? DEFAULT_WORKERS).then(() =>
      startStandIns(options.ocean ?? {}),
    ),
    PREVIEWS[options.preview](),
  ]);
  await Promise.race([started.then(work), interrupted]).finally(stopPrograms);
}
