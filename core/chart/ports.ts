import { uniq } from "es-toolkit/array";
import { once } from "es-toolkit/function";
import Fuse from "fuse.js";
import { distanceNm, type LatLon, nearestOf } from "../geo";
import ports from "./data/ports.json";
import type { Port } from "./schemas";

const LONGEST_SEARCH = 60;

/**
 * Every port on the chart. They are checked against the schema when the chart is built, not at each
 * launch.
 */
export const PORTS = ports as readonly Port[];

export function portById(id: string): Port | undefined {
  return PORTS.find((port) => port.id === id);
}

export function nearestPort(point: LatLon, among = PORTS): Port {
  return nearestOf(among, point)!;
}

/** Every port, likeliest first for someone at this one: a main port outranks a nearer small one. */
export function suggestedPorts(from: Port): Port[] {
  return PORTS.map((port) => ({ port, remoteness: distanceNm(from, port) * port.minZoom ** 2 }))
    .sort((a, b) => a.remoteness - b.remoteness)
    .map(({ port }) => port);
}

/**
 * Normalizes text for search, as in " port oconnor tx". Every word follows a space, so that a
 * search can match a word's start.
 */
function plainWords(text: string): string {
  const words =
    text
      .toLowerCase()
      .replace(/['’]/g, "")
      .match(/[^\s.,-]+/g) ?? [];
  return words.map((word) => ` ${word}`).join("");
}

const directory = once(() => {
  const entries = PORTS.map((port) => ({
    port,
    names: [port.name, ...port.aliases].map((name) => plainWords(`${name} ${port.state}`)),
  }));
  return { entries, fuzzy: new Fuse(entries, { keys: ["names"], threshold: 0.3 }) };
});

/**
 * Finds ports by name, alias or state, best first. Misspellings count only when nothing matches as
 * typed.
 */
export function searchPorts(text: string): Port[] {
  const { entries, fuzzy } = directory();
  const wanted = plainWords(text.trim().slice(0, LONGEST_SEARCH));
  const exact = uniq([
    ...entries.filter(({ port }) => plainWords(port.state) === wanted),
    ...entries.filter(({ names }) => names[0].startsWith(wanted)),
    ...entries.filter(({ names }) => names.some((name) => name.includes(wanted))),
  ]);
  const found = exact.length > 0 ? exact : fuzzy.search(wanted).map(({ item }) => item);
  return found.map(({ port }) => port);
}
