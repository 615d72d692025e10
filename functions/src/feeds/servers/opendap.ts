import type { Bounds } from "@core/geo";
import { posix } from "node:path";
import { FeedError } from "../failure";
import { readDapBinary, readDapText, readDas, type AttributeTable } from "../formats/dap";
import type { Host } from "../http";

/** Where a dataset's first cell lies. `latStep` is negative if its rows run southward. */
export interface SourceAxes {
  firstLat: number;
  firstLon: number;
  latStep: number;
  lonStep: number;
}

/**
 * The "[first:1:last]" index ranges of the cells inside the bounds. They assume the known lattice,
 * and the reply's coordinates show whether it has changed.
 */
export function indexRanges(lattice: SourceAxes, { south, west, north, east }: Bounds) {
  const range = (edges: number[], first: number, step: number) => {
    const indices = edges.map((edge) => (edge - first) / step);
    return `[${Math.ceil(Math.min(...indices))}:1:${Math.floor(Math.max(...indices))}]`;
  };
  return {
    rows: range([south, north], lattice.firstLat, lattice.latStep),
    cols: range([west, east], lattice.firstLon, lattice.lonStep),
  };
}

/** A file on a THREDDS server. */
export function threddsFile(host: Host, path: string) {
  const ask = (ending: string) =>
    host.bytes(encodeURI(`/dodsC/${path}.${ending}`), { format: "OPeNDAP" });
  return {
    attributes: async () => readDas(await host.text(encodeURI(`/dodsC/${path}.das`))),
    asText: async (selections: string[], attributes: AttributeTable) =>
      readDapText(String(await ask(`ascii?${selections}`)), attributes),
    asBinary: async (selections: string[], attributes: AttributeTable) =>
      readDapBinary(await ask(`dods?${selections}`), attributes),
  };
}

/** The paths that a THREDDS server's catalog lists in a file's folder. */
export async function listedBeside(host: Host, path: string): Promise<string[]> {
  const catalog = await host.text(`/catalog/${posix.dirname(path)}/catalog.xml`);
  if (!catalog.includes("</catalog>")) throw new FeedError("truncated", "the catalog is cut short");
  return catalog.match(/(?<=urlPath=")[^"]+/g) ?? [];
}

export function expectListed(listed: string[], path: string): void {
  if (!listed.includes(path)) throw new FeedError("not-found", `the catalog does not list ${path}`);
}
