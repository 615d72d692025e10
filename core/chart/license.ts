import paragraphs from "./data/license.json";

/** The shoreline's license, by paragraph. Its terms require the text to ship with the app. */
export function shorelineLicense(): string[] {
  return paragraphs;
}
