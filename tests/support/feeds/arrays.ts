import { randomUUID } from "node:crypto";
import { readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

const TYPES = {
  Byte: { code: 1, Values: Int8Array },
  Int16: { code: 3, Values: Int16Array },
  Int32: { code: 4, Values: Int32Array },
  Float32: { code: 5, Values: Float32Array },
  Float64: { code: 6, Values: Float64Array },
};

/** A variable to write as NetCDF or OPeNDAP. */
export interface NamedArray {
  name: string;
  type: keyof typeof TYPES;
  axes: Record<string, number>;
  values: ArrayLike<number>;
  attributes?: Record<string, string | number | Int32Array>;
}

export const axisArray = (name: string, values: number[], units = ""): NamedArray => ({
  name,
  type: "Float64",
  axes: { [name]: values.length },
  values,
  attributes: { units },
});

export const axesOf = (...axes: NamedArray[]) =>
  Object.assign({}, ...axes.map((axis) => axis.axes));

function bigEndian(type: NamedArray["type"], values: ArrayLike<number>): Buffer {
  const typed = new TYPES[type].Values(values);
  const bytes = Buffer.from(typed.buffer);
  const swap = ({ 2: "swap16", 4: "swap32", 8: "swap64" } as const)[typed.BYTES_PER_ELEMENT];
  return padded(swap ? bytes[swap]() : bytes);
}

const padded = (bytes: Buffer) => Buffer.concat([bytes], 4 * Math.ceil(bytes.length / 4));
const ints = (...values: number[]) => bigEndian("Int32", values);
const word = (text: string) => Buffer.concat([ints(text.length), padded(Buffer.from(text))]);
const list = (tag: number, items: Buffer[][]) =>
  Buffer.concat([ints(items.length && tag, items.length), ...items.flat()]);

export function writeNetcdf3(arrays: NamedArray[]): Buffer {
  const axes: Record<string, number> = axesOf(...arrays);
  const data = arrays.map(({ type, values }) => bigEndian(type, values));
  const attributesOf = ({ type, attributes = {} }: NamedArray) =>
    Object.entries(attributes).map(([name, value]) => {
      if (typeof value === "string") return [word(name), ints(2), word(value)];
      const ownType = name === "_FillValue" ? type : "Float64";
      return [word(name), ints(TYPES[ownType].code, 1), bigEndian(ownType, [Number(value)])];
    });
  function header(offset: number) {
    const dimensions = Object.entries(axes).map(([name, length]) => [word(name), ints(length)]);
    const variables = arrays.map((array, index) => {
      const ids = Object.keys(array.axes).map((name) => Object.keys(axes).indexOf(name));
      const place = ints(TYPES[array.type].code, data[index].length, offset);
      offset += data[index].length;
      return [word(array.name), ints(ids.length, ...ids), list(12, attributesOf(array)), place];
    });
    const lists = [list(10, dimensions), list(12, []), list(11, variables)];
    return Buffer.concat([Buffer.from("CDF\x01"), ints(0), ...lists]);
  }
  return Buffer.concat([header(header(0).length), ...data]);
}

export async function writeNetcdf4(arrays: NamedArray[]): Promise<Buffer> {
  const hdf5 = await import("h5wasm/node");
  await hdf5.ready;
  const place = path.join(tmpdir(), `${randomUUID()}.nc`);
  const file = new hdf5.File(place, "w");
  for (const { name, type, axes, values, attributes = {} } of arrays) {
    const shape = Object.values(axes);
    const chunks = shape.map((length) => Math.min(length, 512));
    const dataset = file.create_dataset({
      name,
      shape,
      data: new TYPES[type].Values(values),
      ...(values.length > 0 && { chunks, compression: "gzip", compression_opts: 1 }),
    });
    for (const [key, value] of Object.entries(attributes)) dataset.create_attribute(key, value);
  }
  file.close();
  const bytes = readFileSync(place);
  rmSync(place);
  return bytes;
}

function dapHeader(arrays: NamedArray[]): string {
  const declarations = arrays.map(({ name, type, axes }) => {
    const brackets = Object.entries(axes).map(([axis, length]) => `[${axis} = ${length}]`);
    return `    ${type} ${name}${brackets.join("")};\n`;
  });
  return `Dataset {\n${declarations.join("")}} made/up.nc;\n`;
}

export function writeDas(arrays: Pick<NamedArray, "name" | "attributes">[]): string {
  const blocks = arrays.map(({ name, attributes = {} }) => {
    const lines = Object.entries(attributes).map(([key, value]) =>
      typeof value === "string" ? `String ${key} "${value}";` : `Float32 ${key} ${value};`,
    );
    return `    ${name} {\n        ${lines.join("\n        ")}\n    }\n`;
  });
  return `Attributes {\n${blocks.join("")}}\n`;
}

export function writeDapText(arrays: NamedArray[]): string {
  const blocks = arrays.map(({ name, axes, values }) => {
    const shape = Object.values(axes);
    const width = shape[shape.length - 1];
    const all = Array.from(values);
    const rows = Array.from({ length: all.length / width }, (_, row) => {
      const cells = all.slice(row * width, (row + 1) * width).join(", ");
      return shape.length > 1 ? `[0][${row}], ${cells}` : cells;
    });
    return `${name}[${shape.join("][")}]\n${rows.join("\n")}\n\n`;
  });
  return `${dapHeader(arrays)}${"-".repeat(45)}\n${blocks.join("")}`;
}

export function writeDapBinary(arrays: NamedArray[]): Buffer {
  const data = arrays.flatMap(({ type, values }) => [
    ints(values.length, values.length),
    bigEndian(type, values),
  ]);
  return Buffer.concat([Buffer.from(`${dapHeader(arrays)}\nData:\n`), ...data]);
}
