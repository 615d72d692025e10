import Constants from "expo-constants";

/** A value that app.config.js took from the build's environment. Throws if it is missing. */
export function buildSetting(name: string): string {
  const value: string | undefined = Constants.expoConfig?.extra?.settings?.[name];
  if (!value) throw new Error(`The setting ${name} is missing. See .env.example.`);
  return value;
}
