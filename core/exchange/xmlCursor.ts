/** An attribute where the cursor stands. XML allows spaces around the "=", and saxen does not. */
const ATTRIBUTE = /\s*([^\s=>]+)\s*=\s*(?:"([^"]*)"|'([^']*)')/y;

/** Follows the parser through the text, since it tells no line while it streams. */
export class XmlCursor {
  line = 1;
  private text = "";
  private index = 0;
  private lineEnd = -1;

  append(piece: string): void {
    this.text = this.text.slice(this.index) + piece;
    this.index = 0;
    this.lineEnd = this.text.indexOf("\n");
  }

  /** Moves past the next `opening`, and the `length` characters after it. */
  pass(opening: string, length = 0): void {
    this.index = this.text.indexOf(opening, this.index) + opening.length + length;
    this.countLines();
  }

  /** Moves past a tag's next attribute, if it has one. */
  passAttribute(take: (name: string, value: string) => void): boolean {
    if (this.text[this.index] === ">") return false;
    ATTRIBUTE.lastIndex = this.index;
    const found = ATTRIBUTE.exec(this.text);
    if (!found) return false;
    this.index = ATTRIBUTE.lastIndex;
    this.countLines();
    take(found[1], found[2] ?? found[3]);
    return true;
  }

  private countLines(): void {
    for (; this.lineEnd >= 0 && this.lineEnd < this.index; this.line++)
      this.lineEnd = this.text.indexOf("\n", this.lineEnd + 1);
  }
}
