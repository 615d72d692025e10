import { type Attribute, NetCDFReader } from "netcdfjs";
import { decoding, FeedError } from "../failure";
import { type Dataset, missingVariable, type Slice, slicesOf } from "./dataset";

export function openNetcdf(bytes: Uint8Array): Dataset {
  const file = decoding("NetCDF-3", () => new NetCDFReader(bytes));
  expectWholeFile(file, bytes.length);
  return (name) => {
    const variable = file.variables.find((candidate) => candidate.name === name);
    if (!variable) throw missingVariable(name);
    const axes = variable.dimensions.map((id) => file.dimensions[id]);
    const data = decoding("NetCDF-3", () => file.getDataVariable(variable));
    return {
      name,
      dimensions: axes.map((axis) => axis.name),
      shape: axes.map(({ size }) => size || file.recordDimension.length),
      attributes: Object.fromEntries(variable.attributes.map(entryOf)),
      // netcdfjs wraps each byte, and each record, in an array of its own.
      raw: (Array.isArray(data[0]) ? data.flat() : data) as number[],
    };
  };
}

/** Refuses a file that is shorter than its header says. netcdfjs would read bytes past its end. */
function expectWholeFile({ variables, recordDimension }: NetCDFReader, length: number): void {
  const laterRecords = (recordDimension.length - 1) * (recordDimension.recordStep ?? 0);
  const ends = variables.map(
    ({ offset, size, record }) => offset + size + (record ? laterRecords : 0),
  );
  const declared = Math.max(...ends);
  if (length < declared)
    throw new FeedError("truncated", `the NetCDF-3 file has ${length} of ${declared} bytes`);
}

function entryOf({ name, value }: Attribute) {
  return [name, typeof value === "string" ? value : [value].flat()];
}

/** A NetCDF-3 variable as one grid per time and depth, in the file's own units. */
export function readNetcdf(bytes: Uint8Array, variable: string): Slice[] {
  return slicesOf(openNetcdf(bytes), variable);
}
