import { spawnSync } from "node:child_process";
import { existsSync, rmSync } from "node:fs";
import { CommandError, runCommand } from "./command";
import { EXPO_CLI, EXPO_OFFLINE } from "./expo";

/** Expo's list of the routes in src/app. Without this file, `tsc` takes any string as an href. */
const ROUTE_TYPES = ".expo/types/router.d.ts";

runCommand(async () => {
  rmSync(ROUTE_TYPES, { force: true });
  // Expo's documented way to write the types with no dev server. It can fail and still exit with 0.
  const { stdout, stderr } = spawnSync(process.execPath, [EXPO_CLI, "customize", "tsconfig.json"], {
    env: { ...process.env, ...EXPO_OFFLINE, CI: "1" },
    encoding: "utf8",
  });
  if (!existsSync(ROUTE_TYPES))
    throw new CommandError(`Expo did not write ${ROUTE_TYPES}:\n${stdout}${stderr}`);
});
