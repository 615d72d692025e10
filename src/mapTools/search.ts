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
/** Longer text can only be a pasted position or link. */
const LONGEST_NAME = 100;

export interface FoundPlace extends LatLon {
  kind: "position" | "waypoint" | "ground" | "port";
  name: string;
  /** What it is, such as "Canyon". */
  description: string;
}

interface Findings {
  places: FoundPlace[];
  /** Why text that looks like a position is not one. */
  refusal?: string;
}

/**
 * Finds a typed position, waypoints, grounds and ports, in that order, except that a whole name
 * comes first. With no text it suggests the nearest. `waypoints` are sorted nearest first.
 */
export function searchPlaces(
  text: string,
  waypoints: readonly SavedMark[],
  from: LatLon,
): Findings {
  const wanted = text.trim().slice(0, LONGEST_NAME).toLowerCase();
  const isWhole = ({ name }: { name: string }) =>
    name.toLowerCase() === wanted || name.toLowerCase().startsWith(`${wanted},`);
  const most = wanted === "" ? MOST_SUGGESTED : MOST_OF_A_KIND;
  const marks = partition(searchMarks(waypoints, wanted), ({ record }) => isWhole(record)).flat();
  const named = [
    marks.slice(0, most).flatMap(asPlace),
    findGrounds(wanted, from).slice(0, most),
    wanted === "" ? [] : findPorts(wanted).slice(0, most),
  ].flat();
  const { places, refusal } = findPositions(text, from);
  return { places: [...places, ...partition(named, isWhole).flat()], refusal };
}

function asPlace({ kind, record }: SavedMark): FoundPlace[] {
  if (kind !== "waypoints") return [];
  const { lat, lon, name } = record;
  return [{ kind: "waypoint", lat, lon, name, description: "Waypoint" }];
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
    const looksLikePosition = /\d\D+\d|:\/\//.test(text);
    return { places: [], refusal: looksLikePosition ? error.message : undefined };
  }
}

const groundIndex = once(() => {
  const entries = GROUNDS.map((ground) => ({ ground, names: namesOf(ground) }));
  return { entries, fuzzy: new Fuse(entries, { keys: ["names"], threshold: 0.3 }) };
});

/** The grounds with a word that starts as typed, nearest first, or else those spelled much like it. */
function findGrounds(text: string, from: LatLon): FoundPlace[] {
  const { entries, fuzzy } = groundIndex();
  const wanted = plainName(text);
  if (wanted === "" && text !== "") return [];
  const exact = entries.filter(({ names }) =>
    names.some((name) => ` ${name}`.includes(` ${wanted}`)),
  );
  const found =
    exact.length > 0
      ? sortBy(exact, [({ ground }) => distanceNm(from, ground)])
      : fuzzy.search(wanted).map(({ item }) => item);
  return found.map(({ ground: { lat, lon, name, kind } }) => ({
    kind: "ground",
    lat,
    lon,
    name,
    description: upperFirst(kind),
  }));
}

/** A port is found at its entrance, since that is what a boat steers for. */
function findPorts(text: string): FoundPlace[] {
  return searchPorts(text).map(({ entrance, name, state }) => ({
    ...entrance,
    kind: "port",
    name: `${name}, ${state}`,
    description: "Entrance",
  }));
}
