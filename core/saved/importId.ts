/** Odd multipliers, one for each 32 bits of the id. Stored ids depend on them, so they never change. */
const MULTIPLIERS = [0x85ebca6b, 0xc2b2ae35, 0x27d4eb2f, 0x9e3779b1];
/** The UUID version for ids that an application derives in its own way. Random ones have 4. */
const VERSION = "8";

/** The id of an imported mark: a hash of its content, so that every phone gives it the same one. */
export function importIdOf(content: string): string {
  const hex = MULTIPLIERS.map((multiplier) => {
    let hash = multiplier;
    for (let index = 0; index < content.length; index++) {
      hash = Math.imul(hash ^ content.charCodeAt(index), multiplier);
      hash ^= hash >>> 15;
    }
    return (hash >>> 0).toString(16).padStart(8, "0");
  }).join("");
  return hex.replace(/(.{8})(.{4}).(.{3}).(.{3})/, `$1-$2-${VERSION}$3-a$4-`);
}

export function isImportId(id: string): boolean {
  return id[14] === VERSION;
}
