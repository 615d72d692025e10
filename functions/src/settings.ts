import { type Region, REGIONS } from "@core/geo/regions";

/** Reads a deployment's setting or secret, or throws an error that names it. */
export function requireSetting(name: string): string {
  const value = process.env[name]?.trim();
  if (!value) throw new Error(`The setting ${name} is missing.`);
  return value;
}

/**
 * The regions that this deployment serves: those that SERVED_REGIONS lists, or all of them if it is
 * not set. Throws if it lists an id that no region has.
 */
export function servedRegions(): readonly Region[] {
  const ids = process.env.SERVED_REGIONS?.match(/[^\s,]+/g);
  if (!ids) return REGIONS;
  const known = REGIONS.map(({ id }) => id);
  const wrong = ids.find((id) => !known.includes(id));
  if (wrong) {
    throw new Error(
      `The setting SERVED_REGIONS names "${wrong}", which is not one of ${known.join(", ")}.`,
    );
  }
  return REGIONS.filter(({ id }) => ids.includes(id));
}
