import { prepareFeeds } from "@dev/ocean/feeds";
import { mkdirSync, rmSync } from "node:fs";
import { buildProject, startEmulators } from "./emulators";
import { SCRATCH } from "./place";
import { checkPrerequisites } from "./prerequisites";
import { startBuiltPreview, startLivePreview } from "./preview";
import { stopPrograms } from "./processes";
import { SHARED_FOLDER } from "./sharedValue";
import type { OceanChoice } from "./standIn";
import { startStandIns } from "./standInServer";

const PREVIEWS = { live: startLivePreview, built: startBuiltPreview, none: async () => {} };

interface StackOptions {
  preview: keyof typeof PREVIEWS;
  ocean?: OceanChoice;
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
  const started = Promise.all([startBackEnd(options.ocean ?? {}), PREVIEWS[options.preview]()]);
  await Promise.race([started.then(work), interrupted]).finally(stopPrograms);
}

async function startBackEnd(ocean: OceanChoice): Promise<void> {
  await buildProject();
  // This process would otherwise be idle while the emulators start.
  const [, feeds] = await Promise.all([startEmulators(), prepareFeeds(ocean)]);
  await startStandIns(ocean, feeds);
}
