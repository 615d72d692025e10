import { utf8toStringLoose } from "@exodus/bytes/utf8.js";
import type { BeforeStep } from "../util/steps";
import type { ByteSource } from "./byteSource";
import { checkFileSize } from "./refusals";

/** A file as its text, or as bytes. */
export type FileContent = string | ByteSource;

type Decode = (bytes: Uint8Array) => string;

const PIECE_LENGTH = 16_384;
/** The most bytes that follow the first of a character. */
const MAX_TRAILING_BYTES = 3;

export const sizeOf = (content: FileContent) =>
  typeof content === "string" ? content.length : content.size;

/**
 * Makes the function that gives a file's next piece of text, or null at its end. No piece ends inside
 * a character of UTF-8.
 */
export function pieceReader(content: FileContent, decode: Decode = utf8toStringLoose) {
  let start = 0;
  return async (): Promise<string | null> => {
    if (typeof content === "string") return content.slice(start, (start += PIECE_LENGTH)) || null;
    // Another app's word for the size is not trusted to say where the file ends.
    const bytes = await content.read(start, PIECE_LENGTH + MAX_TRAILING_BYTES);
    let length = Math.min(bytes.length, PIECE_LENGTH);
    while (bytes[length] >> 6 === 0b10) length++;
    checkFileSize((start += length));
    return length > 0 ? decode(bytes.subarray(0, length)) : null;
  };
}

/** Hands a file's text to `take` a piece in each step, with every line ending as "\n". */
export async function readInPieces(
  content: FileContent,
  beforeStep: BeforeStep,
  take: (piece: string, share: number) => unknown,
  decode?: Decode,
): Promise<void> {
  const nextPiece = pieceReader(content, decode);
  let endedInReturn = false;
  for (let start = 0, piece; (piece = await nextPiece()) !== null; start += PIECE_LENGTH) {
    const share = start && Math.min(1, start / sizeOf(content));
    await beforeStep(share);
    const lines: string = endedInReturn && piece.startsWith("\n") ? piece.slice(1) : piece;
    await take(lines.includes("\r") ? lines.replace(/\r\n?/g, "\n") : lines, share);
    endedInReturn = piece.endsWith("\r");
  }
}

export async function readText(content: FileContent, beforeStep: BeforeStep, decode?: Decode) {
  const pieces: string[] = [];
  await readInPieces(content, beforeStep, (piece) => pieces.push(piece), decode);
  return pieces.join("");
}
