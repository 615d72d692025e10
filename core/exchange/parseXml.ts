import { Parser } from "saxen";
import type { BeforeStep } from "../util/steps";
import { ImportError } from "./refusals";
import { type FileContent, readInPieces } from "./textPieces";
import type { Element } from "./xml";
import { XmlCursor } from "./xmlCursor";

const MAX_DEPTH = 100;
/** How many pieces a comment or a CDATA section with tags in it may span. Each has it searched again. */
const MAX_STALLED_PIECES = 250;

type LongWork = (beforeStep: BeforeStep) => Promise<void>;

/** Takes each element of one name as it ends, so that a large file never stands whole in memory. */
export interface ElementReader {
  /** The names that its parent may have, if not any. Anywhere else it stays in the tree. */
  within?: string[];
  /** It may return long work, which is then done in steps before the file is read further. */
  read(element: Element, parent: Element): LongWork | void;
}

/** Chooses the readers, by element name, for a top element that has just begun. It may throw. */
type ChooseReaders = (rootName: string) => Record<string, ElementReader>;

/** Parses XML in steps, into an element that holds the file's top ones. Throws an `ImportError`. */
export async function parseXml(
  content: FileContent,
  beforeStep: BeforeStep,
  chooseReaders: ChooseReaders = () => ({}),
): Promise<Element> {
  const builder = createTreeBuilder(chooseReaders);
  let held = "";
  async function write(text: string, share: number) {
    for (const work of builder.write(text)) await work(() => beforeStep(share));
  }
  // Each write ends before a tag, so that none is cut in two.
  await readInPieces(content, beforeStep, async (piece, share) => {
    const cut = piece.lastIndexOf("<");
    if (cut >= 0) await write(held + piece.slice(0, cut), share);
    held = cut >= 0 ? piece.slice(cut) : held + piece;
  });
  await write(held, 1);
  return builder.end();
}

/** saxen refuses a tag such as `<ogr:Año>`, in which a GIS exports a column. No such tag is read. */
const ACCENTED_TAG = /<\/?[\w:.-]*[^\0-\x7F][^\s/<>]*(?=\s*\/?>|\s+[\w:]+=["'])/g;
const toAscii = (tag: string) => tag.replace(/[^\0-\x7F]/g, "_");

function createTreeBuilder(chooseReaders: ChooseReaders) {
  const top = newElement("", 1, "");
  const path = [top];
  const cursor = new XmlCursor();
  const longWork: LongWork[] = [];
  let current = top;
  let depth = 0;
  let readers = new Map<string, ElementReader>();
  let stalledPieces = 0;

  function refuse(cause: string): never {
    throw new ImportError(`This file is damaged or cut short, at line ${cursor.line}: ${cause}.`);
  }
  function addAttribute(name: string, value: string) {
    (current.attributes ??= []).push(newElement(name, cursor.line, value));
  }
  function open(tag: string) {
    cursor.pass("<" + tag);
    stalledPieces = 0;
    current = path[++depth] = newElement(tag, cursor.line, "");
    if (depth > MAX_DEPTH) refuse(`it is nested over ${MAX_DEPTH} deep`);
    if (depth === 1) readers = new Map(Object.entries(chooseReaders(current.name)));
    while (cursor.passAttribute(addAttribute));
  }
  function close() {
    const element = current;
    current = path[--depth];
    const children = (current.children ??= []);
    const reader = readers.get(element.name);
    if (!reader || reader.within?.includes(current.name) === false)
      return void children.push(element);
    const work = reader.read(element, current);
    if (work) longWork.push(work);
  }

  const parser = new Parser()
    .on("openTag", open)
    .on("closeTag", close)
    .on("text", (text) => {
      if (!current.children || text.trim()) current.text += text;
    })
    .on("cdata", (text) => {
      cursor.pass("<![CDATA[", text.length);
      current.text += text.replace(/&/g, "&amp;");
    })
    .on("comment", (text) => cursor.pass("<!--", text.length))
    .on("attention", (text) => text.includes("<!ENTITY") && refuse("it defines its own entities"))
    .on("error", ({ message }) => refuse(message));

  return {
    /** Parses more of the text, and returns the long work that its elements gave. */
    write(text: string): LongWork[] {
      if (++stalledPieces > MAX_STALLED_PIECES) refuse("a comment or text runs on for megabytes");
      const plain = text.replace(ACCENTED_TAG, toAscii);
      cursor.append(plain);
      parser.write(plain);
      return longWork.splice(0);
    },
    end(): Element {
      parser.end();
      return top;
    },
  };
}

function newElement(tag: string, line: number, text: string): Element {
  const colon = tag.indexOf(":");
  const name = colon < 0 ? tag : tag.slice(colon + 1);
  return { name, line, text, attributes: undefined, children: undefined };
}
