import { MAX_NAME_LENGTH } from "../records";

/** Cuts text to a length with an ellipsis, never through an emoji. */
export function shortened(text: string, length: number): string {
  if (text.length <= length) return text;
  return `${text.slice(0, length - 1).replace(/[\uD800-\uDBFF]$/, "")}…`;
}

/** Puts a name on one line, and shortens it to what a record allows. */
export function fittedName(name: string): string {
  return shortened(name.replace(/\s+/g, " "), MAX_NAME_LENGTH);
}

/** Shortens a name for a label on the chart. */
export function chartName(name: string): string {
  return shortened(name, 24);
}
