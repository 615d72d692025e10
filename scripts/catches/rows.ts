import { parse } from "papaparse";
import { z } from "zod";
import { readSource } from "../chart/sources";
import { CommandError } from "../command";

/** Reads a CSV file with a header line. A blank value is null, and a bad row is named. */
export function readRows<Schema extends z.ZodObject>(
  file: string,
  schema: Schema,
): z.infer<Schema>[] {
  const { data } = parse<unknown[]>(readSource("", file).toString(), {
    delimiter: ",",
    dynamicTyping: true,
    skipEmptyLines: true,
    transform: (value) => value.trim(),
  });
  const wanted = Object.keys(schema.shape);
  // A file that starts with a number has no header, and holds the schema's columns in order.
  const names = typeof data[0]?.[0] === "string" ? data.shift()! : wanted;
  const missing = wanted.filter((name) => !names.includes(name));
  if (missing.length > 0) throw new CommandError(`${file} has no column ${missing.join(", ")}.`);

  return data.map((values, index) => {
    const row = schema.safeParse(
      Object.fromEntries(names.map((name, at) => [name, values[at] ?? null])),
    );
    if (row.success) return row.data;
    const [{ path, message }] = row.error.issues;
    throw new CommandError(`${file}, row ${index + 1}, ${path.join(".")}: ${message}`);
  });
}
