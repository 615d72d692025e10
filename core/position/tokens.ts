export interface Token {
  kind: "number" | "hemisphere" | "label" | "separator" | "stray";
  /** Digits with a decimal point, a hemisphere's letter, or "lat" or "lon". */
  text: string;
  sign?: string;
  /** The degree, minute or second mark after a number. */
  mark?: string;
}

const SPELLINGS: [RegExp, string][] = [
  [/[−–—‐‑]/g, "-"],
  [/[º˚*]|deg(rees?)?\b/gi, "°"],
  [/[′’‘´`]|min(utes?)?\b/gi, "'"],
  [/[″”“]|''|sec(onds?)?\b/gi, '"'],
  [/[()[\]:=\uFEFF\u200B-\u200F]/g, " "],
  // An unreadable character was a mark such as °, unless it stands where a minus sign could.
  [/([\d°'"NSEW])\uFFFD+|\uFFFD+(?![\d\uFFFD])/gi, "$1 "],
  // Charts and pilot books put the mark before the decimals: 46°54'.3N.
  [/(\d)([°'"])(\.\d+)/g, "$1$3$2"],
  [/(\d)(['"])(,\d+)(?=\s*[NSEW])/gi, "$1$3$2"],
  // The Coast Guard's notices write 46-54.3N.
  [/(^|[^\d.,]|\D,)(\d{1,3})-([0-5]\d)(?:-(\d\d))?(?!\d)/g, "$1$2 $3 $4"],
  [/(\d) (?=\.\d|,\d+\s*[NSEW])/gi, "$1"],
];

const WITH_POINTS = /([-+])?\s?(\d+(?:\.\d+)?)\s*([°'"])?|[a-z]+\.?|\S/gi;
const WITH_COMMAS = /([-+])?\s?(\d+(?:,\d+)?)\s*([°'"])?|[a-z]+\.?|\S/gi;

export function tokenize(text: string): Token[] {
  const plain = SPELLINGS.reduce(
    (result, [pattern, spelling]) => result.replace(pattern, spelling),
    text,
  );
  // A comma between digits is a decimal mark, unless the text has decimal points.
  const pattern = /\d\.\d/.test(plain) ? WITH_POINTS : WITH_COMMAS;
  return [...plain.matchAll(pattern)].map(([word, sign, digits, mark]): Token => {
    if (digits) return { kind: "number", text: digits.replace(",", "."), sign, mark };
    if (/^(n(orth)?|s(outh)?|e(ast)?|w(est)?)\.?$/i.test(word))
      return { kind: "hemisphere", text: word[0].toUpperCase() };
    if (/^lat(itude)?\.?$/i.test(word)) return { kind: "label", text: "lat" };
    if (/^(lng|lon(g|gitude)?)\.?$/i.test(word)) return { kind: "label", text: "lon" };
    if (/^([x×]|by)$/i.test(word)) return { kind: "separator", text: "x" };
    return { kind: /^[,;/|]$/.test(word) ? "separator" : "stray", text: word };
  });
}

export function tokensOfKind(tokens: readonly Token[], kind: Token["kind"]): Token[] {
  return tokens.filter((token) => token.kind === kind);
}
