import { type XMLMetaData, XMLParser, XMLValidator } from "fast-xml-parser";
import type { LatLon } from "../geo";
import { parseAngles } from "../position";
import { DAY_MS, instantSchema } from "../time";
import { positionAt } from "./marks";
import { ImportError, quoted } from "./refusals";

/**
 * A parsed XML element. It holds child elements by name, attributes by "@" and their name, and the
 * text by "#text".
 */
export interface Element {
  [name: string]: Element[] | string | undefined;
  [source: symbol]: XMLMetaData | undefined;
}

export interface XmlFile {
  top: Element;
  /** Where an element is in the file, such as "Line 12". */
  placeOf(element: Element): string;
  positionIn(element: Element, lat: string, lon: string): LatLon;
}

const SOURCE = XMLParser.getMetaDataSymbol() as symbol;
const ISO_TIME = /^(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d:\d\d)(\.\d+)?(?:Z|([-+]\d\d):?(\d\d))?$/;

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: "@",
  removeNSPrefix: true,
  // A name such as "012" is not a number.
  parseTagValue: false,
  trimValues: false,
  alwaysCreateTextNode: true,
  isArray: (_name, _path, _isLeaf, isAttribute) => !isAttribute,
  jPath: false,
  htmlEntities: true,
  captureMetaData: true,
});

export function parseXml(text: string): XmlFile {
  // Nothing may come before the declaration, but editors and mail programs put blank lines there.
  const body = text.trimStart();
  const skipped = text.length - body.length;
  const placeOf = (element: Element) =>
    `Line ${lineAt(text, skipped + (element[SOURCE]?.startIndex ?? 0))}`;

  // The parser alone would read a file that was cut short as far as it goes. This validator's
  // successor, fast-xml-validator, needs Node's Buffer and so cannot load on a phone.
  const verdict = XMLValidator.validate(body);
  if (verdict !== true) {
    const { line, msg } = verdict.err;
    throw new ImportError(
      `This file is damaged or cut short, at line ${line + lineAt(text, skipped) - 1}: ${msg.slice(0, 120)}`,
    );
  }
  try {
    return {
      top: parser.parse(body),
      placeOf,
      positionIn: (element, lat, lon) =>
        positionAt(
          () => `${placeOf(element)}, ${quoted(`${lat}, ${lon}`)}`,
          () => parseAngles(lat, lon),
        ),
    };
  } catch (error) {
    throw new ImportError(`This file’s XML cannot be read. ${String(error).slice(0, 120)}`);
  }
}

function lineAt(text: string, index: number): number {
  return text.slice(0, index).split("\n").length;
}

/** The elements at the end of a path of names. */
export function childrenOf(parent: Element, name: string, ...deeper: string[]): Element[] {
  const found = parent[name];
  const children = Array.isArray(found) ? found : [];
  if (deeper.length === 0) return children;
  return children.flatMap((child) => childrenOf(child, deeper[0], ...deeper.slice(1)));
}

/** An attribute, the element's own text or a child's. Undefined if it is missing or blank. */
export function textOf(element: Element, name = "#text"): string | undefined {
  const found = element[name];
  return Array.isArray(found) ? textOf(found[0]) : found?.trim() || undefined;
}

/**
 * Parses an ISO time, as UTC unless it says otherwise. A plotter with no clock writes the first day
 * of 1970, which reads as no time.
 */
export function readTime(text = ""): number | undefined {
  const [, day, clock, fraction = "", hours = "+00", minutes = "00"] = ISO_TIME.exec(text) ?? [];
  if (!day) return undefined;
  const time =
    Date.parse(`${day}T${clock}${hours}:${minutes}`) + Math.round(Number(fraction) * 1000);
  return time >= DAY_MS && instantSchema.safeParse(time).success ? time : undefined;
}
