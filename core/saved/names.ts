import { MAX_NAME_LENGTH } from "../records";

/** Never cuts an emoji in half. */
export function shortened(text: string, length: number): string {
  if (text.length <= length) return text;
  return `${text.slice(0, length - 1).replace(/[\uD800-\uDBFF]$/, "")}…`;
}

/** On one line, and no longer than a record allows. */
export function fittedName(name: string): string {
  return shortened(name.replace(/\s+/g, " "), MAX_NAME_LENGTH);
}

/** Short enough for a label on the chart. */
export function chartName(name: string): string {
  return shortened(name, 24);
}
