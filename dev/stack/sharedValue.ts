import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from "node:fs";
import path from "node:path";
import { SCRATCH } from "./place";

export const SHARED_FOLDER = path.join(SCRATCH, "shared");

/** A switch that the stand-in server, the tests and every emulator worker all see. A start resets it. */
export function sharedValue<Value>(name: string, initial: Value) {
  const file = path.join(SHARED_FOLDER, `${name}.json`);
  return {
    get: (): Value => (existsSync(file) ? JSON.parse(readFileSync(file, "utf8")) : initial),
    set(value: Value) {
      mkdirSync(SHARED_FOLDER, { recursive: true });
      writeFileSync(`${file}.${process.pid}`, JSON.stringify(value));
      renameSync(`${file}.${process.pid}`, file);
    },
  };
}
