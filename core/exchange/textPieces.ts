import { utf8toStringLoose } from "@exodus/bytes/utf8.js";
import type { BeforeStep } from "../util/steps";

/** A file as its text, or as bytes in UTF-8. */
export type FileContent = string | Uint8Array;

const PIECE_LENGTH = 16_384;
/** The most bytes that follow the first of a character. */
const MAX_TRAILING_BYTES = 3;

/** Hands a file's text to `take` a piece in each step, with every line ending as "\n". */
export async function readInPieces(
  content: FileContent,
  beforeStep: BeforeStep,
  take: (piece: string, share: number) => unknown,
): Promise<void> {
  let endedInReturn = false;
  for (let start = 0; start < content.length;) {
    const share = start / content.length;
    await beforeStep(share);
    const { piece, end } = cutPiece(content, start);
    const lines: string = endedInReturn && piece.startsWith("\n") ? piece.slice(1) : piece;
    await take(lines.includes("\r") ? lines.replace(/\r\n?/g, "\n") : lines, share);
    endedInReturn = piece.endsWith("\r");
    start = end;
  }
}

/** The piece that starts at an index, and where it ends. It never ends inside a character's bytes. */
export function cutPiece(content: FileContent, start: number) {
  let end = start + PIECE_LENGTH;
  if (typeof content === "string") return { piece: content.slice(start, end), end };
  const latest = end + MAX_TRAILING_BYTES;
  while (end < latest && content[end] >> 6 === 0b10) end++;
  return { piece: utf8toStringLoose(content.subarray(start, end)), end };
}
