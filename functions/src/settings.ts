/** Reads a deployment's setting or secret, or throws an error that names it. */
export function requireSetting(name: string): string {
  const value = process.env[name]?.trim();
  if (!value) throw new Error(`The setting ${name} is missing.`);
  return value;
}
