import type { Caution } from "../../conditions";

/** A number and the unit that a no-break space ties to it, without the punctuation that follows. */
const FIGURE = /−?\d(?:[^ ,;)]*[^ ,;).])?/;

/** Markdown that shows exactly this text, on one line. */
export function literal(text: string): string {
  return text
    .replace(/[^\S\u00a0]+/g, " ")
    .trim()
    .replace(/[\\`*_~[\]<>&#|]/g, "\\$&");
}

export function bold(text: string): string {
  return `**${literal(text)}**`;
}

/**
 * Markdown that makes bold only the leading figure of each clause, as in "**7.1 ft** at 01:25 and
 * **9.1 ft** at 12:08".
 */
export function withBoldFigures(text: string): string {
  return literal(text)
    .split(/(, | and )/)
    .map((clause) => clause.replace(FIGURE, "**$&**"))
    .join("");
}

// The model can write neither a quotation block nor emphasis, so these two are always code's words.

export function cautionBlock({ lead, text }: Caution): string {
  return `> ${bold(lead)} ${literal(text)}`;
}

export function gapLine(subject: string): string {
  return `*${literal(subject)}: data unavailable.*`;
}
