import { type ChildProcess, spawn, type SpawnOptions } from "node:child_process";
import { once } from "node:events";
import { openSync } from "node:fs";
import path from "node:path";
import { setTimeout as pause } from "node:timers/promises";
import { CommandError } from "../../scripts/command";
import { ROOT, SCRATCH } from "./place";

const START_TIMEOUT_MS = 300_000;
const STOP_TIMEOUT_MS = 20_000;

export interface Program {
  name: string;
  command: string;
  args: string[];
  cwd?: string;
  env?: Record<string, string>;
}

const running = new Set<ChildProcess>();

function launch({ command, args, cwd = ROOT, env }: Program, stdio: SpawnOptions["stdio"]) {
  // In a group of its own, so that Ctrl-C reaches it once, from us: a second makes Firebase quit untidily.
  const child = spawn(command, args, {
    cwd,
    env: { ...process.env, ...env },
    stdio,
    detached: true,
  });
  running.add(child);
  child.once("exit", () => running.delete(child));
  return child;
}

function launchLogged(program: Program) {
  const log = path.join(SCRATCH, `${program.name}.log`);
  const file = openSync(log, "w");
  const failure = new CommandError(`The ${program.name} failed. See ${path.relative(ROOT, log)}.`);
  return { child: launch(program, ["ignore", file, file]), failure };
}

/** Runs a program to its end in this terminal, and resolves to whether it succeeded. */
export async function runInTerminal(program: Program): Promise<boolean> {
  const [code] = await once(launch(program, ["ignore", "inherit", "inherit"]), "exit");
  return code === 0;
}

/** Runs a program to its end, with its output in a log. */
export async function runLogged(program: Program): Promise<void> {
  const { child, failure } = launchLogged(program);
  if ((await once(child, "exit"))[0] !== 0) throw failure;
}

/** Starts a server and resolves once the address answers. */
export async function startServer(program: Program, readyUrl: string): Promise<void> {
  const { child, failure } = launchLogged(program);
  const deadline = Date.now() + START_TIMEOUT_MS;
  while (running.has(child) && Date.now() < deadline) {
    if ((await fetch(readyUrl).catch(() => null))?.ok) return;
    await pause(500);
  }
  throw failure;
}

export async function stopPrograms(): Promise<void> {
  await Promise.all(
    [...running].map(async (child) => {
      child.kill("SIGINT");
      const overdue = setTimeout(() => child.kill("SIGKILL"), STOP_TIMEOUT_MS);
      await once(child, "exit");
      clearTimeout(overdue);
    }),
  );
}
