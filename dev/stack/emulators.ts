import { ping } from "@core/api/ping";
import { LOOPBACK, PROJECT_ID } from "@dev/addresses";
import { context } from "esbuild";
import { copyFileSync, mkdirSync, writeFileSync } from "node:fs";
import path from "node:path";
import { FUNCTIONS_BUNDLE } from "../../scripts/functionsBundle";
import { PORTS, ROOT, SCRATCH, URLS } from "./place";
import { GOOGLE_ON_LOOPBACK } from "./platform";
import { startServer } from "./processes";

/** Left alone, the emulator starts a process for every call in flight. */
const WORKERS = 6;
/** The emulator's own 10 s is too little on a small machine that is also building the app. */
const LOAD_TIMEOUT_S = 180;

/** Generates this stack's Firebase project, whose dev functions are rebuilt on every change. */
export async function buildProject(): Promise<void> {
  writeProject();
  const build = await context({
    ...FUNCTIONS_BUNDLE,
    absWorkingDir: ROOT,
    entryPoints: ["dev/functions/index.ts"],
    outfile: path.join(SCRATCH, FUNCTIONS_BUNDLE.outfile),
    // The emulator's first look at the code does not pass our environment on.
    define: {
      "process.env.BLUESEAM_PORT": `"${PORTS.app}"`,
      "process.env.BLUESEAM_ROOT": JSON.stringify(ROOT),
    },
  });
  await build.rebuild();
  await build.watch();
}

export async function startEmulators(): Promise<void> {
  await startServer(
    {
      name: "emulators",
      command: "firebase",
      args: ["emulators:start", "--only", "auth,firestore,functions", "--project", PROJECT_ID],
      cwd: SCRATCH,
      env: {
        ...GOOGLE_ON_LOOPBACK,
        NO_UPDATE_NOTIFIER: "1",
        XDG_CONFIG_HOME: SCRATCH,
        FUNCTIONS_EMULATOR_PARALLEL: String(WORKERS),
        FUNCTIONS_DISCOVERY_TIMEOUT: String(LOAD_TIMEOUT_S),
      },
    },
    URLS.api + ping.path,
  );
  // Starts the workers now, so that the app's first calls are not slow enough to look like no signal.
  for (const url of [URLS.api, URLS.tiles])
    await Promise.all(Array.from({ length: WORKERS }, () => fetch(url + ping.path)));
}

function writeProject(): void {
  const at = (port: number) => ({ host: LOOPBACK, port });
  writeJson("firebase.json", {
    firestore: { rules: "firestore.rules" },
    functions: { source: "functions" },
    emulators: {
      auth: at(PORTS.auth),
      functions: at(PORTS.functions),
      firestore: { ...at(PORTS.firestore), websocketPort: PORTS.firestoreSocket },
      hub: at(PORTS.hub),
      logging: at(PORTS.logging),
      eventarc: at(PORTS.eventarc),
      tasks: at(PORTS.tasks),
      ui: { enabled: false },
      singleProjectMode: false,
    },
  });
  // A message of the day that looks fresh keeps the CLI from fetching one.
  writeJson("configstore/firebase-tools.json", { motd: { fetched: Date.now() } });
  mkdirSync(path.join(SCRATCH, "functions"), { recursive: true });
  for (const file of ["firestore.rules", "functions/package.json"]) {
    copyFileSync(path.join(ROOT, file), path.join(SCRATCH, file));
  }
}

function writeJson(name: string, value: object): void {
  const file = path.join(SCRATCH, name);
  mkdirSync(path.dirname(file), { recursive: true });
  writeFileSync(file, JSON.stringify(value, null, 2));
}
