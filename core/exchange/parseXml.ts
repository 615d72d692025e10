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

/** What a tag's name means. A file repeats a few of them many thousands of times. */
interface Tag {
  name: string;
  opening: string;
  reader?: ElementReader;
}

function createTreeBuilder(chooseReaders: ChooseReaders) {
  const top = newElement("", 1, "");
  /** The open elements, and the tag of each. */
  const [path, pathTags] = [[top], [] as Tag[]];
  const tags = new Map<string, Tag>();
  const cursor = new XmlCursor();
  const longWork: LongWork[] = [];
  let current = top;
  let depth = 0;
  let readers = new Map<string, ElementReader>();
  let isAfterChild = false;
  let stalledPieces = 0;

  function refuse(cause: string): never {
    throw new ImportError(`This file is damaged or cut short, at line ${cursor.line}: ${cause}.`);
  }
  function learnTag(written: string): Tag {
    const name = withoutPrefix(written);
    const tag = { name, opening: `<${written}`, reader: readers.get(name) };
    tags.set(written, tag);
    return tag;
  }
  function addAttribute(written: string, value: string) {
    const { name } = tags.get(written) ?? learnTag(written);
    const attribute = newElement(name, cursor.line, value);
    attribute.previous = current.lastAttribute;
    current.lastAttribute = attribute;
  }
  function open(written: string) {
    if (depth === 0) {
      readers = new Map(Object.entries(chooseReaders(withoutPrefix(written))));
      tags.clear();
    }
    const tag = tags.get(written) ?? learnTag(written);
    const mayHaveAttributes = cursor.pass(tag.opening);
    stalledPieces = 0;
    isAfterChild = false;
    current = path[++depth] = newElement(tag.name, cursor.line, "");
    pathTags[depth] = tag;
    if (depth > MAX_DEPTH) refuse(`it is nested over ${MAX_DEPTH} deep`);
    if (mayHaveAttributes) while (cursor.passAttribute(addAttribute));
  }
  function close() {
    const element = current;
    const reader = pathTags[depth].reader;
    current = path[--depth];
    isAfterChild = true;
    if (reader && (!reader.within || reader.within.includes(current.name))) {
      const work = reader.read(element, current);
      if (work) longWork.push(work);
    } else {
      element.previous = current.lastChild;
      current.lastChild = element;
    }
  }

  const parser = new Parser()
    .on("openTag", open)
    .on("closeTag", close)
    .on("text", (text) => {
      if (!isAfterChild || text.trim()) current.text += text;
    })
    .on("cdata", ({ length }) => {
      cursor.pass("<![CDATA[");
      current.text += cursor.take(length).replace(/&/g, "&amp;");
    })
    .on("comment", ({ length }) => {
      cursor.pass("<!--");
      cursor.take(length);
    })
    .on("attention", (text) => text.includes("<!ENTITY") && refuse("it defines its own entities"))
    .on("error", ({ message }) => refuse(message));

  return {
    /** Parses more of the text, and returns the long work that its elements gave. */
    write(text: string): LongWork[] {
      if (++stalledPieces > MAX_STALLED_PIECES) refuse("a comment or text runs on for megabytes");
      parser.write(cursor.append(text));
      return longWork.splice(0);
    },
    end(): Element {
      parser.end();
      return top;
    },
  };
}

const withoutPrefix = (name: string) => name.slice(name.indexOf(":") + 1);

function newElement(name: string, line: number, text: string): Element {
  return { name, line, text, lastAttribute: null, lastChild: null, previous: null };
}
