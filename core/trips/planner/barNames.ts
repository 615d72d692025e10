import type { Port } from "../../chart";
import { CHECK_BAR } from "../../conditions";

/** Names a port's bar as "Grays Harbor bar", "Hatteras Inlet" or, for want of a name, "Tofino entrance". */
export function nameBar({ name, bar, entranceName }: Port): string {
  if (entranceName) return entranceName;
  return bar ? `${bar.replace(/ (Bar|Entrance.*)$/, "")} bar` : `${name} entrance`;
}

/** The kind of entrance that a port has, in the locals' word: "bar", "inlet", "pass", "jetties". */
export function barWord(port: Port): string {
  return nameBar(port).replace(/.* /, "").toLowerCase();
}

/** Places something "on the Grays Harbor bar", "at the Galveston jetties" or "at South Pass". */
export function phraseAtBar(port: Port): string {
  const [name, word] = [nameBar(port), barWord(port)];
  if (word === "bar") return `on the ${name}`;
  return name.endsWith(word) ? `at the ${name}` : `at ${name}`;
}

/** What a boat does there: "cross the bar" or "run the inlet". */
export function phraseCrossing(port: Port): string {
  const word = barWord(port);
  return `${word === "bar" ? "cross" : "run"} the ${word}`;
}

/** Whom to ask about a bar. The Coast Guard watches only those that it regulates. */
export function adviseOnBar({ bar }: Port): string {
  return bar ? CHECK_BAR : "Ask locally before you cross.";
}
