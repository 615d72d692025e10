import { z } from "zod";

const PLAIN = /^(\d+[.,]?\d*|[.,]\d+)$/;
/**
 * Matches a number that reads two ways: "1,234" is a thousand and more to some, and just over one
 * to others.
 */
const AMBIGUOUS = /^[1-9]\d{0,2},\d{3}$/;
/**
 * Matches thousands set off by one mark, and any decimals by another: "1,234.5", "1.234,5" or "1
 * 234".
 */
const GROUPED = /^[1-9]\d{0,2}([., ])\d{3}(?:\1\d{3})*(?:(?!\1)[.,]\d*)?$/;

/** Why a typed number was refused, in words for the user. */
export class NumberError extends Error {}

/** Reads a number as people type it, with a decimal point or comma. Its errors are for the user. */
export function parseDecimal(text: string): number {
  const typed = text.trim().replace(/\s+/g, " ");
  const digits = typed.replace(/^[-−+] ?/, "");
  if (AMBIGUOUS.test(digits)) {
    const [whole, decimal] = ["", "."].map((mark) => digits.replace(",", mark));
    throw new NumberError(`Is that ${whole} or ${decimal}? Type it without the comma`);
  }
  const grouping = PLAIN.test(digits) ? null : GROUPED.exec(digits);
  const plain = grouping ? digits.split(grouping[1]).join("") : digits;
  if (!PLAIN.test(plain)) throw new NumberError("Enter a number, such as 12.5");
  return Number(plain.replace(",", ".")) * (/^[-−]/.test(typed) ? -1 : 1);
}

/** The schema of a text field that `parse` reads. It gives undefined when the field is blank. */
export function numberFieldSchema(parse: (text: string) => number) {
  return z.string().transform((text, context) => {
    try {
      return text.trim() === "" ? undefined : parse(text);
    } catch (error) {
      if (!(error instanceof NumberError)) throw error;
      context.addIssue(error.message);
      return z.NEVER;
    }
  });
}

/** A text field's plain number. Pipe it into the value's own schema. */
export const typedNumberSchema = numberFieldSchema(parseDecimal);
