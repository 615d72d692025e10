import { uniq } from "es-toolkit/array";
import { sumBy } from "es-toolkit/math";
import Fuse from "fuse.js";
import { GROUNDS, type Port, searchPorts } from "../../chart";
import { distanceNm, type LatLon } from "../../geo";
import { nearestRegion } from "../../geo/regions";
import { flatDistanceNm } from "../routing";

const MOST_OFFERED = 4;
export const MAX_MENTIONED_WAYPOINTS = 20;
/** How many first letters two words must share to be taken for one word, misspelled. */
const STEM_LENGTH = 3;
/** How far from a port a place in another region still counts as on its coast. */
const SAME_COAST_NM = 300;

export interface Named extends LatLon {
  name: string;
  aliases?: readonly string[];
}

/** One certain match, or the few that the skipper might mean. */
export type Match<Found> = { found: Found } | { candidates: Found[] };

/** A name without case, accents, punctuation or "the". */
export function plainName(text: string): string {
  const bare = text.normalize("NFD").replace(/[\u0300-\u036F'’]/g, "");
  const words = bare.toLowerCase().match(/[^\s.,;:!?#()"“”-]+/g) ?? [];
  return words.filter((word) => word !== "the").join(" ");
}

export const namesOf = ({ name, aliases = [] }: Named) => [name, ...aliases].map(plainName);

export function isCalled(item: Named, text: string): boolean {
  return namesOf(item).includes(plainName(text));
}

const offer = <Found>(matches: readonly Found[]) => ({
  candidates: matches.slice(0, MOST_OFFERED),
});

function settle<Found>(matches: readonly Found[]): Match<Found> {
  return matches.length === 1 ? { found: matches[0] } : offer(matches);
}

function isOnCoastOf(from: LatLon, place: LatLon): boolean {
  return distanceNm(from, place) <= SAME_COAST_NM || nearestRegion(from) === nearestRegion(place);
}

const hasWords = (name: string, words: string) => ` ${name} `.includes(` ${words} `);

/** Finds the port that a text names. Of ports that share a name, the one on the skipper's coast is meant. */
export function matchPort(text: string, from: LatLon): Match<Port> {
  const all = searchPorts(text);
  const exact = all.filter((port) => isCalled(port, text));
  const near = all.filter((port) => isOnCoastOf(from, port));
  const likeliest = [
    near.filter((port) => exact.includes(port)),
    near.filter((port) => namesOf(port).some((name) => hasWords(name, plainName(text)))),
    exact,
  ].find((tier) => tier.length > 0);
  return settle(likeliest ?? all);
}

/**
 * Finds the waypoint or ground that a text names. The skipper's own waypoints come before the
 * chart's grounds, and a misspelling is offered, never assumed. Grounds of another coast do not
 * count, since every coast has its Rockpile.
 */
export function matchPlace(text: string, waypoints: readonly Named[], from: LatLon): Match<Named> {
  const wanted = plainName(text);
  if (wanted === "") return { candidates: [] };
  const grounds = GROUNDS.filter((ground) => isOnCoastOf(from, ground));
  const entries = [...waypoints, ...grounds].map((item, index) => ({
    place: { name: item.name, lat: item.lat, lon: item.lon },
    names: namesOf(item),
    isOwn: index < waypoints.length,
    isValley: "kind" in item && item.kind === "valley",
  }));
  const exact = entries.filter(({ names }) => names.includes(wanted));
  const partly = entries.filter(({ names }) => names.some((name) => hasWords(name, wanted)));
  const sure = [
    exact.filter(({ isOwn }) => isOwn),
    exact,
    // A valley is named after the bank beside it, and the bank is what skippers mean.
    partly.filter(({ isValley }) => !isValley),
    partly,
  ].find((tier) => tier.length > 0);
  if (sure) {
    const places = sure.map(({ place }) => place);
    return settle(places.sort((a, b) => distanceNm(from, a) - distanceNm(from, b)));
  }
  const similar = new Fuse(entries, { keys: ["names"], threshold: 0.3 }).search(wanted);
  return offer(similar.map(({ item }) => item.place));
}

/**
 * The few waypoints that a message most likely names, so that the server need not read them all.
 * Those that share its rarest words come first, then whole names, then the nearest.
 */
export function pickMentionedWaypoints(message: string, waypoints: readonly Named[], from: LatLon) {
  const said = plainName(message);
  const saidTerms = new Set(searchTerms(said));
  const candidates = waypoints.flatMap(({ name, lat, lon }) => {
    const plain = plainName(name);
    const shared = searchTerms(plain).filter((term) => saidTerms.has(term));
    return shared.length > 0 ? { place: { name, lat, lon }, plain, shared } : [];
  });
  const uses = new Map<string, number>();
  for (const term of candidates.flatMap(({ shared }) => shared))
    uses.set(term, (uses.get(term) ?? 0) + 1);

  return candidates
    .map(({ place, plain, shared }) => ({
      place,
      wholeLength: ` ${said} `.includes(` ${plain} `) ? plain.length : 0,
      rarity: sumBy(shared, (term) => 1 / uses.get(term)!),
      nm: flatDistanceNm(from, place),
    }))
    .sort((a, b) => b.rarity - a.rarity || b.wholeLength - a.wholeLength || a.nm - b.nm)
    .slice(0, MAX_MENTIONED_WAYPOINTS)
    .map(({ place }) => place);
}

/** The words of a plain name, and their stems. */
function searchTerms(plain: string): string[] {
  return uniq(plain.split(" ").flatMap((word) => [word, word.slice(0, STEM_LENGTH)]));
}
