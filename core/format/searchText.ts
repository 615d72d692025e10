/** Text as a search compares it: in lower case, without accents or apostrophes. */
export function foldText(text: string): string {
  const lower = text.toLowerCase();
  const plain = /[^ -~]/.test(lower) ? lower.normalize("NFD") : lower;
  return plain.replace(/[\u0300-\u036F'’]/g, "");
}
