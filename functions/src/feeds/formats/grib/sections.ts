const SECTION_NAMES = {
  0: "header",
  1: "origin",
  3: "grid",
  4: "product",
  5: "packing",
  6: "bitmap",
  7: "data",
} as const;

type SectionNumber = keyof typeof SECTION_NAMES;

/**
 * The sections of one GRIB record. An offset into a section is the WMO tables' octet number minus
 * one.
 */
export type GribSections = Record<(typeof SECTION_NAMES)[SectionNumber], Buffer>;

const HEADER_BYTES = 16;
const END_MARK = "7777";

export function* splitRecords(file: Buffer): Generator<GribSections> {
  for (let start = 0; start < file.length;) {
    const end = start + Number(file.readBigUInt64BE(start + 8));
    const endMarkAt = end - END_MARK.length;
    if (endMarkAt < start || file.toString("latin1", endMarkAt, end) !== END_MARK)
      throw new RangeError("a message has no end");
    yield* recordsOfMessage(file.subarray(start, endMarkAt));
    start = end;
  }
}

/**
 * Splits a GRIB message into its records. A message may repeat its later sections; each data
 * section completes a record.
 */
function* recordsOfMessage(message: Buffer): Generator<GribSections> {
  const sections: Partial<GribSections> = { header: message.subarray(0, HEADER_BYTES) };
  for (let start = HEADER_BYTES; start < message.length;) {
    const section = message.subarray(start, start + message.readUInt32BE(start));
    const name = SECTION_NAMES[section.readUInt8(4) as SectionNumber];
    if (name) sections[name] = section;
    if (name === "data") yield { ...sections } as GribSections;
    start += section.length;
  }
}
