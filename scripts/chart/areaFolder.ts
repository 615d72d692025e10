import { publishLegalAreas } from "@core/api/legalAreas";
import type { LegalData } from "@core/chart/legalSchemas";
import { readdirSync, statSync } from "node:fs";
import { readSource } from "./sources";
import { CommandError } from "../command";
import { readFeatures } from "./geoJson";
import { buildLegalData } from "./legalData";

const MAX_FILES = 100;
const SOURCES_FILE = "SOURCES.md";
const YEAR = /\b(19|20)\d\d\b/;

/** Reads a folder of agencies' GeoJSON files whole, or throws an error that names the first fault. */
export function readAreaFolder(folder: string): LegalData {
  if (!statSync(folder, { throwIfNoEntry: false })?.isDirectory())
    throw new CommandError(`${folder} is not a folder.`);
  const names = readdirSync(folder)
    .filter((name) => /^[^.].*\.(geo)?json$/i.test(name))
    .sort();
  if (names.length === 0) throw new CommandError(`${folder} has no .geojson file.`);
  if (names.length > MAX_FILES)
    throw new CommandError(`${folder} has ${names.length} files; the limit is ${MAX_FILES}.`);

  const sources = readSourceTable(folder);
  const data = buildLegalData(
    names.map((name) => ({
      name,
      features: readFeatures(folder, name),
      source: findSource(sources, name),
    })),
  );
  const bytes = Buffer.byteLength(JSON.stringify({ data }));
  const { maxRequestBytes } = publishLegalAreas;
  if (bytes > maxRequestBytes)
    throw new CommandError(`The areas pack to ${bytes} bytes; the limit is ${maxRequestBytes}.`);
  return data;
}

/** The second cell of each row of a Markdown table, by the first. Agencies' files name no source themselves. */
function readSourceTable(folder: string): Map<string, string | undefined> {
  const rows = readSource(folder, SOURCES_FILE).toString().split("\n");
  return new Map(
    rows.map((row) => {
      const [, name = "", cell] = row.split("|").map((text) => text.replaceAll("*", "").trim());
      return [name.replaceAll("`", ""), cell];
    }),
  );
}

/**
 * A file's publisher and date: the first clause of its cell, and any that begins with "credit". A
 * cell that refers to another file in place of a date is kept whole, with that file's source put in.
 */
function findSource(sources: ReturnType<typeof readSourceTable>, fileName: string): string {
  const clausesOf = (name: string) => sources.get(name)?.split(/[.;] /) ?? [];
  const [first = "", ...others] = clausesOf(fileName);
  const credits = others.flatMap((clause) => /^credit (.+)/i.exec(clause)?.[1] ?? []);
  const source = YEAR.test(first)
    ? [first, ...credits].join(" · ")
    : sources
        .get(fileName)
        ?.replace(/`(.+?)`/g, (_, stem) => clausesOf(`${stem}.geojson`)[0] ?? stem);
  if (source && YEAR.test(source)) return source;
  throw new CommandError(`${SOURCES_FILE} needs a row "| ${fileName} | Publisher, date |".`);
}
