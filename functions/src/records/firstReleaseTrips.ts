import type { ServerCopy } from "@core/api/sync";
import { omit } from "es-toolkit/object";

/** The ports added since the first release, which crashes on a trip from one. */
export const LATER_PORT_IDS: unknown[] = [
  "cabo-san-lucas-bcs",
  "ensenada-bcn",
  "la-paz-bcs",
  "loreto-bcs",
  "san-quintin-bcn",
];

/**
 * Takes the port from a trip that the first release could not show. That app then counts the trip as
 * unreadable and hides it with its reports. Once updated, it asks for the whole, signed copy.
 */
export function hideLaterPort(copy: ServerCopy): ServerCopy {
  if (!copy.fields || !LATER_PORT_IDS.includes(copy.fields.originPortId)) return copy;
  return { ...omit(copy, ["signature"]), fields: omit(copy.fields, ["originPortId"]) };
}
