import type { Dataset as Hdf5Dataset } from "h5wasm/node";
import { randomUUID } from "node:crypto";
import { rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { decoding } from "../failure";
import { type Attributes, missingVariable, type Variable } from "./dataset";

/** Hands a file's variables to `read`, and closes the file afterwards. */
export async function readNetcdf4<T>(
  bytes: Uint8Array,
  read: (variable: (name: string) => Variable) => T,
): Promise<T> {
  const hdf5 = await import("h5wasm/node");
  // Otherwise HDF5 prints its errors and hands back zeros.
  (await hdf5.ready).activate_throwing_error_handler();
  const copy = path.join(tmpdir(), `${randomUUID()}.nc`);
  await writeFile(copy, bytes);

  function readCopy() {
    const file = new hdf5.File(copy, "r");
    try {
      return read((name) => {
        const dataset = file.keys().includes(name) && file.get(name);
        if (!(dataset instanceof hdf5.Dataset)) throw missingVariable(name);
        return variableOf(name, dataset);
      });
    } finally {
      file.close();
    }
  }
  try {
    return decoding("NetCDF-4", readCopy);
  } finally {
    await rm(copy);
  }
}

function variableOf(name: string, dataset: Hdf5Dataset): Variable {
  const attributes: Attributes = {};
  for (const [key, { value }] of Object.entries(dataset.attrs)) {
    if (typeof value === "number") attributes[key] = [value];
    else if (ArrayBuffer.isView(value))
      attributes[key] = Array.from<unknown, number>(value, Number);
    else attributes[key] = String(value);
  }
  const stored = dataset.value as ArrayLike<number>;
  const isUnsigned = attributes._Unsigned === "true" && stored instanceof Int16Array;
  const raw = isUnsigned ? Uint16Array.from(stored) : stored;
  return { name, shape: dataset.shape ?? [], attributes, raw };
}
