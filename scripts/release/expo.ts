import { spawnSync } from "node:child_process";
import { readFileSync } from "node:fs";
import { parseEnv } from "node:util";
import { CommandError } from "../command";
import { EXPO_CLI, EXPO_OFFLINE } from "../expo";

/** The settings in .env.example. Building with them also proves that it names every setting. */
export const EXAMPLE_SETTINGS = parseEnv(readFileSync(".env.example", "utf8")) as Record<
  string,
  string
>;

/** Runs Expo on the production variant. */
export function runExpo(cwd: string, ...args: string[]): void {
  const env = {
    ...process.env,
    ...EXPO_OFFLINE,
    ...EXAMPLE_SETTINGS,
    APP_VARIANT: "production",
    EXPO_NO_DOTENV: "1",
    CI: "1",
  };
  const { status, stdout, stderr } = spawnSync(process.execPath, [EXPO_CLI, ...args], {
    cwd,
    env,
    encoding: "utf8",
  });
  if (status !== 0) throw new CommandError(`expo ${args[0]} failed:\n${stdout}${stderr}`);
}
