import { FeedError } from "../../failure";
import { BitReader, readSigned } from "./bits";

/**
 * Unpacks GRIB template 5.3: differences between neighbors, in groups that each have their own base
 * and width.
 */
export function unpackDifferences(packing: Buffer, data: Buffer, count: number): Int32Array {
  if (packing[22] !== 0)
    throw new FeedError("changed-contract", "GRIB packing 5.3 marks missing values");
  const order = packing[47];
  const seedBytes = packing[48];
  const seed = (index: number) => readSigned(data, index * seedBytes, seedBytes);

  const codes = unpackGroups(packing, data.subarray((order + 1) * seedBytes), count);
  const smallest = seed(order);
  for (let at = 0; at < order; at++) codes[at] = seed(at);
  for (let at = order; at < codes.length; at++) {
    codes[at] += smallest + (order === 1 ? codes[at - 1] : 2 * codes[at - 1] - codes[at - 2]);
  }
  return codes;
}

function unpackGroups(packing: Buffer, data: Buffer, count: number): Int32Array {
  const groups = packing.readUInt32BE(31);
  const leastWidth = packing[35];
  const leastLength = packing.readUInt32BE(37);
  const lengthStep = packing[41];
  const lastLength = packing.readUInt32BE(42);

  const bits = new BitReader(data);
  const bases = bits.readList(groups, packing[19]);
  const widths = bits.readList(groups, packing[36]);
  const lengths = bits.readList(groups, packing[46]);

  const codes = new Int32Array(count);
  let at = 0;
  for (let group = 0; group < groups; group++) {
    const end = at + (group < groups - 1 ? leastLength + lengths[group] * lengthStep : lastLength);
    if (end > count) throw new RangeError("more values than points");
    while (at < end) codes[at++] = bases[group] + bits.read(leastWidth + widths[group]);
  }
  return codes.subarray(0, at);
}
