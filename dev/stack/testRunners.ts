import { CommandError } from "../../scripts/command";
import { type Program, runInTerminal } from "./processes";

const node = (name: string, script: string, args: string[]): Program => ({
  name,
  command: process.execPath,
  args: [require.resolve(script), ...args],
});

export const jest = (...args: string[]) => node("Jest", "jest/bin/jest", args);
export const playwright = (...args: string[]) =>
  node("Playwright", "@playwright/test/cli", ["test", ...args]);

/** Runs every suite, even after one has failed. */
export async function runSuites(...suites: Program[]): Promise<void> {
  const failed = [];
  for (const suite of suites) if (!(await runInTerminal(suite))) failed.push(suite.name);
  if (failed.length > 0) throw new CommandError(`Tests failed in ${failed.join(" and ")}.`);
}
