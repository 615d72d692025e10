import { sumBy } from "es-toolkit/math";
import { type Token, tokensOfKind } from "./tokens";

/** Why a position was refused, in words for the user. */
export class PositionError extends Error {}

const AXES = {
  lat: { name: "latitude", letters: "NS", limit: 90, hint: " Latitude comes first." },
  lon: { name: "longitude", letters: "EW", limit: 180, hint: "" },
};
type Axis = keyof typeof AXES;

const PARTS = [
  { name: "degrees", mark: "°" },
  { name: "minutes", mark: "'" },
  { name: "seconds", mark: '"' },
];

/** The axis that a letter or a label among the tokens names. */
export function axisOf(tokens: Token[]): Axis | undefined {
  const clue = tokens.find(({ kind }) => kind === "hemisphere" || kind === "label");
  return clue && (["lat", "N", "S"].includes(clue.text) ? "lat" : "lon");
}

export function readAngle(tokens: Token[], axis: Axis): number {
  const { name, letters, limit, hint } = AXES[axis];
  const refuse = (cause: string) => new PositionError(`The ${name} ${cause}`);
  const numbers = tokensOfKind(tokens, "number");
  const hemispheres = tokensOfKind(tokens, "hemisphere").map(({ text }) => text);

  if (numbers.length === 0) throw refuse("is missing.");
  if (numbers.length > PARTS.length || tokens.some(({ kind }) => kind === "separator"))
    throw refuse("has too many numbers.");
  if (hemispheres.length > 1 || !hemispheres.every((letter) => letters.includes(letter))) {
    throw refuse(`takes one letter, ${letters[0]} or ${letters[1]}.`);
  }
  numbers.forEach(({ text, sign, mark }, index) => {
    const part = PARTS[index];
    if (mark && mark !== part.mark) throw refuse(`has ${mark} where its ${part.name} belong.`);
    if (text.includes(".") && index < numbers.length - 1)
      throw refuse(`has another number after its decimal ${part.name}.`);
    if (index > 0 && sign)
      throw refuse(`has a sign on its ${part.name}; it belongs on the degrees.`);
    if (index > 0 && Number(text) >= 60)
      throw refuse(`has ${text} ${part.name}; they must be under 60.`);
  });

  // A sign or a letter applies to the whole angle, not to the degrees alone.
  const size = sumBy(numbers, ({ text }, index) => Number(text) / 60 ** index);
  if (size > limit) throw refuse(`cannot be more than ${limit}°.${hint}`);
  const [{ sign }] = numbers;
  const [letter] = hemispheres;
  const isNegative = letter ? letter === letters[1] : sign === "-";
  if (sign && (sign === "-") !== isNegative)
    throw refuse(`has both a ${sign} sign and ${letter}, which disagree.`);
  return isNegative && size > 0 ? -size : size;
}
