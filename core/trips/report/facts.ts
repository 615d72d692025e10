import { formatMeasure, measure, type Quantity, type Units } from "../../format/units";
import { bold, literal, withBoldFigures } from "./markdown";

export interface Fact {
  /** The model cites the fact as `{name}`. */
  name: string;
  /** Tells the model what the value is. */
  meaning: string;
  /** The fact as text. Every figure has its unit, so that it cannot pass for another kind. */
  value: string;
  /** What code writes in place of the placeholder. */
  markdown: string;
}

/** Something that the report would have covered, had there been data. */
interface Gap {
  missing: string;
}

export type Finding = Fact | Gap;

const statedAs =
  (toMarkdown: (value: string) => string) =>
  (name: string, meaning: string, value: string | null | undefined): Finding[] =>
    value ? [{ name, meaning, value, markdown: toMarkdown(value) }] : [];

/**
 * States a fact with its figures in bold. With no value there is no fact, and so no placeholder
 * that the model could use.
 */
export const figures = statedAs(withBoldFigures);
export const words = statedAs(literal);
export const title = statedAs(bold);

export function gap(missing: string): Finding[] {
  return [{ missing }];
}

/** Sets someone else's words apart from the report's own. */
export function quotedFact(text: string): string {
  return `“${text.trim()}”`;
}

/** Keeps each number on one line with its unit. */
export function unbroken(text: string): string {
  return text.replace(/(\d) /g, "$1\u00a0");
}

export function amount(quantity: Quantity, value: number | null | undefined, units: Units) {
  return typeof value === "number" ? unbroken(formatMeasure(quantity, value, units)) : null;
}

/**
 * Formats the range of some values: "58.1–63.8 °F", or one figure where both ends read the same.
 */
export function spread(quantity: Quantity, values: readonly (number | null)[], units: Units) {
  const known = values.filter((value) => value !== null);
  if (known.length === 0) return null;
  const [low, high] = [Math.min(...known), Math.max(...known)];
  const [from, to] = [low, high].map((value) => measure(quantity, value, units).figure);
  return `${from === to ? "" : `${from}–`}${amount(quantity, high, units)}`;
}

/** A template that is null if any of its values is. */
export function phrase(texts: TemplateStringsArray, ...values: (string | null | undefined)[]) {
  if (!values.every(Boolean)) return null;
  return texts.reduce((joined, text, index) => `${joined}${values[index - 1]}${text}`);
}

/** A value followed by whichever of its details are known. */
export function detailed(value: string | null, ...details: (string | null)[]): string | null {
  return value && [value, ...details].filter(Boolean).join(" ");
}
