import { type Slice, slicesOf } from "./formats/dataset";
import { openNetcdf } from "./formats/netcdf3";

/** A NetCDF-3 variable as one grid per time and depth, in the file's own units. */
export function readNetcdf(bytes: Uint8Array, variable: string): Slice[] {
  return slicesOf(openNetcdf(bytes), variable);
}
