import { GROUNDS, searchPorts } from "@core/chart";
import { formatPosition } from "@core/format/navigation";
import { distanceNm, type LatLon } from "@core/geo";
import { parseReadings, PositionError } from "@core/position";
import { type SavedMark, searchMarks } from "@core/saved";
import { namesOf, plainName } from "@core/trips/planner/places";
import { partition, sortBy } from "es-toolkit/array";
import { once } from "es-toolkit/function";
import { upperFirst } from "es-toolkit/string";
import Fuse from "fuse.js";

const MOST_OF_A_KIND = 12;
const MOST_SUGGESTED = 4;
/** Beyond this range even a whole name is unlikely: "Newport" at Dana Point is Newport Beach. */
const SAME_COAST_NM = 400;
/** Longer text can only be a pasted position or link. */
const LONGEST_NAME = 100;
const LIKE_A_POSITION = /\d\D+\d|:\/\//;

export interface FoundPlace extends LatLon {
  kind: "position" | "waypoint" | "ground" | "port";
  name: string;
  /** What it is, such as "Canyon". */
  description: string;
  /** Set where a model placed it, and no publisher has confirmed the position. */
  isModelLabelled?: boolean;
}

interface Findings {
  places: FoundPlace[];
  /** Why text that looks like a position is not one. */
  refusal?: string;
}

interface NamedPlace {
  place: FoundPlace;
  /** How its name answers to the text. */
  fit: "whole" | "part" | "misspelled";
}

/**
 * Finds a typed position, then waypoints, then the chart's places, nearest first, except that a
 * whole name comes before any other on its coast. With no text it suggests the nearest. `waypoints`
 * are sorted nearest first.
 */
export function searchPlaces(
  text: string,
  waypoints: readonly SavedMark[],
  from: LatLon,
): Findings {
  const typed = text.trim().slice(0, LONGEST_NAME).toLowerCase();
  const wanted = plainName(typed);
  const rangeOf = ({ place }: NamedPlace) => distanceNm(from, place);
  const ranks = [
    (found: NamedPlace) => Number(rangeOf(found) > SAME_COAST_NM),
    ({ fit }: NamedPlace) => Number(fit !== "whole"),
  ];

  const most = typed === "" ? MOST_SUGGESTED : MOST_OF_A_KIND;
  const charted = [
    ...(typed === "" || wanted !== "" ? findGrounds(wanted) : []),
    ...(wanted === "" ? [] : findPorts(wanted)),
  ];
  const asTyped = charted.filter(({ fit }) => fit !== "misspelled");
  const named = [
    ...findWaypoints(typed, waypoints, most),
    ...sortBy(asTyped.length > 0 ? asTyped : charted, [...ranks, rangeOf]).slice(0, most),
  ];
  const { places, refusal } = findPositions(text, from);
  return { places: [...places, ...sortBy(named, ranks).map(({ place }) => place)], refusal };
}

function findWaypoints(typed: string, waypoints: readonly SavedMark[], most: number): NamedPlace[] {
  const isWhole = ({ record }: SavedMark) => record.name.toLowerCase() === typed;
  const marks = partition(searchMarks(waypoints, typed), isWhole).flat();
  return marks.slice(0, most).flatMap((mark) => {
    if (mark.kind !== "waypoints") return [];
    const { lat, lon, name } = mark.record;
    return {
      place: { kind: "waypoint", lat, lon, name, description: "Waypoint" },
      fit: isWhole(mark) ? "whole" : "part",
    };
  });
}

function findPositions(text: string, near: LatLon): Findings {
  const place = (point: LatLon, description: string): FoundPlace => ({
    ...point,
    kind: "position",
    name: formatPosition(point),
    description,
  });
  // A position shared from this app follows its name and a colon.
  const withoutName = text.replace(/^.*: (?=\d+°[\d.]+′[NS] \d+°[\d.]+′[EW]\s*$)/, "");
  try {
    const { asWritten, asMinutes } = parseReadings(withoutName, near);
    return {
      places: asMinutes
        ? [place(asMinutes, "As degrees and minutes"), place(asWritten, "As decimal degrees")]
        : [place(asWritten, "Position")],
    };
  } catch (error) {
    if (!(error instanceof PositionError)) throw error;
    return { places: [], refusal: LIKE_A_POSITION.test(text) ? error.message : undefined };
  }
}

function fitOf(names: readonly string[], wanted: string): NamedPlace["fit"] {
  if (names.includes(wanted)) return "whole";
  // Spaces do not count, since a Rock Pile is as often a Rockpile.
  const letters = wanted.replace(/ /g, "");
  const hasPart = (name: string) =>
    name.split(" ").some((_, first, words) => words.slice(first).join("").startsWith(letters));
  return names.some(hasPart) ? "part" : "misspelled";
}

const groundIndex = once(() => {
  const entries = GROUNDS.map((ground) => ({ ground, names: namesOf(ground) }));
  return { entries, fuzzy: new Fuse(entries, { keys: ["names"], threshold: 0.3 }) };
});

/**
 * The grounds with a word that starts as typed, or else those spelled much like it. A numbered bank
 * is known by its number alone: "302 spot" is the 302 Bank, and "303 bank" is another place.
 */
function findGrounds(wanted: string): NamedPlace[] {
  const { entries, fuzzy } = groundIndex();
  const numberIn = (name: string) => /\d+/.exec(name)?.[0];
  const number = numberIn(wanted);
  const alike = () =>
    number
      ? entries.filter(({ names }) => names.some((name) => numberIn(name) === number))
      : fuzzy.search(wanted).map(({ item }) => item);
  const asTyped = entries.filter(({ names }) => fitOf(names, wanted) !== "misspelled");
  const found = asTyped.length > 0 || LIKE_A_POSITION.test(wanted) ? asTyped : alike();
  return found.map(({ ground: { lat, lon, name, kind, isModelLabelled }, names }) => {
    const description = upperFirst(kind) + (isModelLabelled ? ", approximate" : "");
    return {
      place: { kind: "ground", lat, lon, name, description, isModelLabelled },
      fit: fitOf(names, wanted),
    };
  });
}

/** A port is found at its entrance, since that is what a boat steers for. */
function findPorts(wanted: string): NamedPlace[] {
  return searchPorts(wanted).map((port) => {
    const names = namesOf(port).flatMap((name) => [name, `${name} ${port.state.toLowerCase()}`]);
    const name = `${port.name}, ${port.state}`;
    const description = "Entrance, approximate";
    return {
      place: { ...port.entrance, kind: "port", name, description, isModelLabelled: true },
      fit: fitOf(names, wanted),
    };
  });
}
