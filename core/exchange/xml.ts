import { COMMON_HTML, CURRENCY, EntityDecoder } from "@nodable/entities";
import type { LatLon } from "../geo";
import { parseAngles } from "../position";
import { DAY_MS, LAST_INSTANT } from "../time";
import { placeRefusal } from "./marks";
import { quoted } from "./refusals";

/**
 * A parsed XML element, or one of its attributes. Its children and its attributes are each linked
 * from the last to the first, which costs a phone less than an array for every element.
 */
export interface Element {
  /** Without its namespace prefix. */
  name: string;
  line: number;
  /** Its own text as written, with entities. */
  text: string;
  lastAttribute: Element | null;
  lastChild: Element | null;
  previous: Element | null;
}

/** A mark's id rests on its name, so decoding more entities would import some marks a second time. */
const entities = new EntityDecoder({ namedEntities: { ...COMMON_HTML, ...CURRENCY } });
const ISO_TIME = /^(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d:\d\d)(\.\d+)?(?:Z|([-+]\d\d):?(\d\d))?$/;
/** Nearly every plotter writes "2027-08-14T13:00:00Z", perhaps with milliseconds, which `Date.parse` takes. */
const isUtcTime = (text: string) =>
  text[10] === "T" && text[text.length - 1] === "Z" && (text.length === 20 || text.length === 24);

/** The elements at the end of a path of names. */
export function childrenOf(parent: Element, name: string, ...deeper: string[]): Element[] {
  const children: Element[] = [];
  for (let child = parent.lastChild; child; child = child.previous)
    if (child.name === name) children.push(child);
  children.reverse();
  if (deeper.length === 0 || children.length === 0) return children;
  return children.flatMap((child) => childrenOf(child, deeper[0], ...deeper.slice(1)));
}

/** An element's own text, with any spaces around it. */
export function wholeTextOf({ text }: Element): string {
  return text.includes("&") ? entities.decode(text) : text;
}

/** An element's own text, or that of its first child of a name. Undefined if it is missing or blank. */
export function textOf(element: Element, name?: string): string | undefined {
  const holder = name ? findFirst(element.lastChild, name) : element;
  return (holder && wholeTextOf(holder).trim()) || undefined;
}

export function attributeOf({ lastAttribute }: Element, name: string): string | undefined {
  const attribute = findFirst(lastAttribute, name);
  return attribute && textOf(attribute);
}

export function childOf({ lastChild }: Element, name: string): Element | undefined {
  return findFirst(lastChild, name);
}

function findFirst(last: Element | null, name: string): Element | undefined {
  let first;
  for (let element = last; element; element = element.previous)
    if (element.name === name) first = element;
  return first;
}

/** Reads a position that an element holds. A refusal names its line. */
export function positionIn({ line }: Element, lat = "", lon = ""): LatLon {
  try {
    return parseAngles(lat, lon);
  } catch (error) {
    throw placeRefusal(error, `Line ${line}, ${quoted(`${lat}, ${lon}`)}`);
  }
}

/**
 * Parses an ISO time, as UTC unless it says otherwise. A plotter with no clock writes the first day
 * of 1970, which reads as no time.
 */
export function readTime(text: string | undefined): number | undefined {
  if (!text) return undefined;
  const time = isUtcTime(text) ? Date.parse(text) : parseIsoTime(text);
  return time >= DAY_MS && time <= LAST_INSTANT ? time : undefined;
}

function parseIsoTime(text: string): number {
  const [, day, clock, fraction = "", hours = "+00", minutes = "00"] = ISO_TIME.exec(text) ?? [];
  if (!day) return NaN;
  return Date.parse(`${day}T${clock}${hours}:${minutes}`) + Math.round(Number(fraction) * 1000);
}
