import type { Caution } from "../conditions";

/** A number and the unit that a no-break space ties to it, without the punctuation that follows. */
const FIGURE = /−?\d(?:[^ ,;)]*[^ ,;).])?/g;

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

export function withBoldFigures(text: string): string {
  return literal(text).replace(FIGURE, "**$&**");
}

// The model can write neither a quotation block nor emphasis, so these two are always code's words.

export function cautionBlock({ lead, text }: Pick<Caution, "lead" | "text">): string {
  return `> ${bold(lead)} ${literal(text)}`;
}

export function gapLine(subject: string): string {
  return `*${literal(subject)}: data unavailable.*`;
}
