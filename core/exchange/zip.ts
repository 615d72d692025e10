// fflate reads a ZIP either whole from memory, or as a stream in which it finds the end of a photo by
// searching for the next header. This reads the directory instead, and then one entry at a time.

import { range } from "es-toolkit/math";
import { Inflate, strFromU8 } from "fflate";
import { crc32 } from "../util/crc32";
import { type BeforeStep, NONSTOP } from "../util/steps";
import type { ByteSource } from "./byteSource";
import { ImportError, quoted } from "./refusals";

export interface ZipEntry {
  name: string;
  /** Its size when unpacked. Check it before calling `read`, which never gives more. */
  size: number;
  read(beforeStep?: BeforeStep): Promise<Uint8Array>;
}

const SIGNATURES = { file: 0x04034b50, listing: 0x02014b50, end: 0x06054b50, zip64End: 0x06064b50 };
const HEADER_BYTES = { file: 30, listing: 46, end: 22, zip64End: 76 };
const STORED_METHOD = 0;
/** Stands for a number that is in a ZIP64 record, which some programs write for any file. */
const SEE_ZIP64 = 0xffffffff;
const MAX_COMMENT_BYTES = 0xffff;
const MAX_DIRECTORY_BYTES = 16_000_000;
/** About how much is unpacked in a step. */
const STEP_BYTES = 32_768;
const ENTRIES_PER_STEP = 100;

const viewOf = (bytes: Uint8Array) => new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
const damaged = () => new ImportError("This file is damaged or cut short.");

export async function isZip(source: ByteSource): Promise<boolean> {
  const bytes = await source.read(0, 4);
  return bytes.length === 4 && viewOf(bytes).getUint32(0, true) === SIGNATURES.file;
}

/** Lists the entries of a ZIP file of up to 4 GB by name, and unpacks none. Throws an `ImportError`. */
export async function openZip(
  source: ByteSource,
  whileListing: BeforeStep,
): Promise<Map<string, ZipEntry>> {
  const directory = await readDirectory(source);
  const entries = new Map<string, ZipEntry>();
  for (let at = 0, count = 0; at < directory.length; count++) {
    if (count % ENTRIES_PER_STEP === 0) await whileListing(at / directory.length);
    const header = viewOf(directory.subarray(at, at + HEADER_BYTES.listing));
    const short = (offset: number) => header.getUint16(offset, true);
    const long = (offset: number) => header.getUint32(offset, true);
    if (header.byteLength < HEADER_BYTES.listing || long(0) !== SIGNATURES.listing) throw damaged();
    if (short(8) & 1) throw new ImportError("This file has a password. Save a copy without one.");

    at += HEADER_BYTES.listing;
    const name = strFromU8(directory.subarray(at, at + short(28)));
    const wide = readWideFields(directory.subarray(at + short(28), at + short(28) + short(30)));
    const field = (offset: number) =>
      long(offset) === SEE_ZIP64 ? (wide.shift() ?? SEE_ZIP64) : long(offset);
    at += short(28) + short(30) + short(32);
    if (/^[/\\]|(^|[/\\])\.\.([/\\]|$)/.test(name)) {
      throw new ImportError(`This file holds a path that leads outside it: ${quoted(name)}.`);
    }
    const listing = {
      method: short(10),
      checksum: long(16),
      size: field(24),
      packedSize: field(20),
      offset: field(42),
    };
    const read = (beforeStep = NONSTOP) => readEntry(source, listing, beforeStep);
    entries.set(name, { name, size: listing.size, read });
  }
  return entries;
}

/** The low halves of an entry's ZIP64 numbers: its size, packed size and offset, as far as it has them. */
function readWideFields(extras: Uint8Array): number[] {
  const view = viewOf(extras);
  for (let at = 0; at + 4 <= extras.length; at += 4 + view.getUint16(at + 2, true)) {
    const end = Math.min(extras.length, at + 4 + view.getUint16(at + 2, true));
    if (view.getUint16(at, true) === 1)
      return range(at + 4, end - 7, 8).map((offset) => view.getUint32(offset, true));
  }
  return [];
}

async function readDirectory(source: ByteSource): Promise<Uint8Array> {
  const length = Math.min(source.size, HEADER_BYTES.end + MAX_COMMENT_BYTES);
  const tail = viewOf(await readExactly(source, source.size - length, length));
  for (let at = length - HEADER_BYTES.end; at >= 0; at--) {
    if (tail.getUint32(at, true) !== SIGNATURES.end) continue;
    const wideAt = at - HEADER_BYTES.zip64End;
    const isWide = wideAt >= 0 && tail.getUint32(wideAt, true) === SIGNATURES.zip64End;
    const size = tail.getUint32(isWide ? wideAt + 40 : at + 12, true);
    if (size > MAX_DIRECTORY_BYTES) throw new ImportError("This file holds too many others.");
    return readExactly(source, tail.getUint32(isWide ? wideAt + 48 : at + 16, true), size);
  }
  throw damaged();
}

async function readEntry(
  source: ByteSource,
  listing: Record<"method" | "checksum" | "packedSize" | "size" | "offset", number>,
  beforeStep: BeforeStep,
): Promise<Uint8Array> {
  const { method, checksum, packedSize, size, offset } = listing;
  if (packedSize > 2 * size + 100) throw damaged();
  const header = viewOf(await readExactly(source, offset, HEADER_BYTES.file));
  const start =
    offset + HEADER_BYTES.file + header.getUint16(26, true) + header.getUint16(28, true);
  const packed = await readExactly(source, start, packedSize);

  const bytes = new Uint8Array(size);
  let [filled, sum] = [0, 0];
  // It throws as soon as there is more than the directory said.
  function append(part: Uint8Array) {
    bytes.set(part, filled);
    filled += part.length;
    sum = crc32(part, sum);
  }
  const unpacker = method === STORED_METHOD ? { push: append } : new Inflate(append);
  const stepLength = Math.ceil((STEP_BYTES * packedSize) / Math.max(size, 1));
  for (let at = 0; at < packedSize; at += stepLength) {
    await beforeStep(at / packedSize);
    try {
      unpacker.push(packed.subarray(at, at + stepLength), at + stepLength >= packedSize);
    } catch {
      throw damaged();
    }
  }
  if (filled !== size || sum >>> 0 !== checksum) throw damaged();
  return bytes;
}

async function readExactly(source: ByteSource, offset: number, length: number) {
  if (offset + length > source.size) throw damaged();
  const bytes = await source.read(offset, length);
  if (bytes.length !== length) throw damaged();
  return bytes;
}
