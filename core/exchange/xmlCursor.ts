/** An attribute where the cursor stands. XML allows spaces around the "=", and saxen does not. */
const ATTRIBUTE = /\s*([^\s=>]+)\s*=\s*(?:"([^"]*)"|'([^']*)')/y;
/** saxen refuses a tag such as `<ogr:Año>`, in which a GIS exports a column. No such tag is read. */
const ACCENTED_TAG = /<\/?[\w:.-]*[^\0-\x7F][^\s/<>]*(?=\s*\/?>|\s+[\w:]+=["'])/g;
const ACCENT = /[\x80-\uFFFF]/;
const toAscii = (tag: string) => tag.replace(/[^\0-\x7F]/g, "_");

/**
 * Follows the parser through the text, since it tells no line while it streams. The parser gets a
 * copy with plain tags, in which every character keeps its index, and the cursor reads the original.
 */
export class XmlCursor {
  line = 1;
  private written = "";
  private plain = "";
  private index = 0;
  /** The index of the first line break that is not yet counted. */
  private lineEnd = Infinity;

  /** Takes more of the text, and returns the parser's copy. */
  append(piece: string): string {
    const plain = ACCENT.test(piece) ? piece.replace(ACCENTED_TAG, toAscii) : piece;
    this.written = this.written.slice(this.index) + piece;
    this.plain = this.plain.slice(this.index) + plain;
    this.index = 0;
    this.findLineEnd(0);
    return plain;
  }

  /** Moves past the next `opening`, and says whether a tag that opens so could have attributes. */
  pass(opening: string): boolean {
    const index = (this.index = this.plain.indexOf(opening, this.index) + opening.length);
    if (this.lineEnd < index) this.countLines();
    return this.plain[index] !== ">";
  }

  /** Moves past some characters, and returns them as they were written. */
  take(length: number): string {
    const text = this.written.slice(this.index, (this.index += length));
    this.countLines();
    return text;
  }

  /** Moves past a tag's next attribute, if it has one. */
  passAttribute(take: (name: string, value: string) => void): boolean {
    ATTRIBUTE.lastIndex = this.index;
    const found = ATTRIBUTE.exec(this.written);
    if (!found) return false;
    const index = (this.index = ATTRIBUTE.lastIndex);
    if (this.lineEnd < index) this.countLines();
    take(found[1], found[2] ?? found[3]);
    return this.plain[index] !== ">";
  }

  private countLines(): void {
    for (; this.lineEnd < this.index; this.line++) this.findLineEnd(this.lineEnd + 1);
  }

  private findLineEnd(start: number): void {
    const found = this.plain.indexOf("\n", start);
    this.lineEnd = found < 0 ? Infinity : found;
  }
}
