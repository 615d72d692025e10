/** A deployment's setting or secret. A missing one fails by name; nothing stands in for it. */
export function requireSetting(name: string): string {
  const value = process.env[name]?.trim();
  if (!value) throw new Error(`The setting ${name} is missing.`);
  return value;
}
