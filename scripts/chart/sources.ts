import { existsSync, readFileSync } from "node:fs";
import path from "node:path";
import { parse } from "papaparse";
import { CommandError } from "../command";

export function readSource(folder: string, name: string): Buffer {
  const file = path.join(folder, name);
  if (!existsSync(file)) throw new CommandError(`${file} is missing.`);
  return readFileSync(file);
}

/** The rows of a CSV file by column name. An empty cell is undefined. */
export function readTable(folder: string, name: string) {
  return parse<Record<string, string | undefined>>(readSource(folder, name).toString(), {
    header: true,
    skipEmptyLines: true,
    transform: (cell) => cell || undefined,
  }).data;
}
