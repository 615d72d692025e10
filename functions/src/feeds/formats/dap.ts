import { decoding, FeedError } from "../failure";
import { type Attributes, cellCount, type Dataset, missingVariable } from "./dataset";

/** Attributes by variable name. OPeNDAP sends them apart from the data, in a `.das` reply. */
export type AttributeTable = Partial<Record<string, Attributes>>;

interface Declaration {
  type: string;
  name: string;
  dimensions: string[];
  shape: number[];
}

const BLOCK_OR_ATTRIBUTE = /(\S+) \{|(\w+) (\S+) ((?:"(?:[^"\\]|\\.)*"|[^";{])*);/g;
const DECLARATION = /(\w+) (\w+)((?:\[\w+ = \d+\])+);/g;
const BINARY_MARK = "\nData:\n";

export function readDas(text: string): AttributeTable {
  if (!/\n\}\s*$/.test(text)) throw new FeedError("truncated", "the attributes are cut short");
  const table: AttributeTable = {};
  let attributes: Attributes = {};
  for (const [, block, type, name, value] of text.matchAll(BLOCK_OR_ATTRIBUTE)) {
    if (block) table[block] = attributes = {};
    else attributes[name] = type === "String" ? value.slice(1, -1) : numbersIn(value, type);
  }
  return table;
}

/** Reads an `.ascii` reply: under the header, each array's name and then its rows. */
export function readDapText(text: string, table: AttributeTable): Dataset {
  return decoding("OPeNDAP", () => {
    const [header, body] = text.split(/\n-{5,}\n/);
    const wholeArrays = body.split(/\n{2,}/).slice(0, -1);
    return datasetOf(header, table, ({ type }, index) => {
      const rows = wholeArrays[index].split("\n").slice(1);
      return rows.flatMap((row) => numbersIn(row.replace(/^\[.*\],/, ""), type));
    });
  });
}

/** Reads a `.dods` reply: under the header, each array's length twice and then its values. */
export function readDapBinary(bytes: Buffer, table: AttributeTable): Dataset {
  const headerEnd = bytes.indexOf(BINARY_MARK);
  if (headerEnd < 0) throw new FeedError("truncated", "the OPeNDAP reply has no data");
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  let offset = headerEnd + BINARY_MARK.length;

  function readArray({ type, name }: Declaration) {
    if (type !== "Float32" && type !== "Float64")
      throw new FeedError("changed-contract", `${name} is now of type ${type}`);
    const isSingle = type === "Float32";
    const values = new (isSingle ? Float32Array : Float64Array)(view.getUint32(offset));
    offset += 8;
    for (let at = 0; at < values.length; at++, offset += values.BYTES_PER_ELEMENT) {
      values[at] = isSingle ? view.getFloat32(offset) : view.getFloat64(offset);
    }
    return values;
  }
  const header = bytes.toString("latin1", 0, headerEnd);
  return decoding("OPeNDAP", () => datasetOf(header, table, readArray));
}

/**
 * Parses a list of numbers at their type's precision, so that a fill value equals the cells that
 * hold it.
 */
function numbersIn(list: string, type: string): number[] {
  const numbers = list.split(",").map(parseFloat);
  return type === "Float32" ? numbers.map(Math.fround) : numbers;
}

/**
 * Builds a dataset from a reply's header and arrays. Arrays come in the header's order, whatever
 * the order of the request.
 */
function datasetOf(
  header: string,
  table: AttributeTable,
  readArray: (declaration: Declaration, index: number) => ArrayLike<number>,
): Dataset {
  const variables = Array.from(header.matchAll(DECLARATION), ([, type, name, brackets], index) => {
    const axes = [...brackets.matchAll(/(\w+) = (\d+)/g)];
    const shape = axes.map((axis) => Number(axis[2]));
    const declaration = { type, name, shape, dimensions: axes.map((axis) => axis[1]) };
    const raw = readArray(declaration, index);
    if (raw.length !== cellCount(shape)) throw new RangeError(`${name} has ${raw.length} values`);
    return { ...declaration, raw, attributes: table[name] ?? {} };
  });
  return (name) => {
    const variable = variables.find((candidate) => candidate.name === name);
    if (!variable) throw missingVariable(name);
    return variable;
  };
}
