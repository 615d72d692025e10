// On iOS, AsyncStorage keeps every key, and every value of up to 1,024 characters, in one manifest
// file. It rewrites that file whenever a key is added or such a value changes, so with a key per
// record each save would cost as much as the whole logbook. Records therefore share pages.

const MAX_INLINE_LENGTH = 1024;

const LINE = /^(\S+)\t(\d+)\t/;
/** Shows that a page has not been cut short. */
const LAST_LINE = "end";

/** Pads a value so that iOS gives it a file of its own, and changing it leaves the manifest alone. */
export const padPastInline = (text: string) => text.padEnd(MAX_INLINE_LENGTH + 1);

export interface Line {
  /**
   * The number of the write that stored it. If a crash leaves a record on two pages, the higher one
   * wins.
   */
  revision: number;
  text: string;
}

/** The records under one key, a line each. */
export class Page {
  constructor(
    readonly key: string,
    public lines = new Map<string, Line>(),
    public size = 0,
  ) {}

  copy(): Page {
    return new Page(this.key, new Map(this.lines), this.size);
  }

  /** Takes the lines of a copy that has been saved. */
  become({ lines, size }: Page): void {
    this.lines = lines;
    this.size = size;
  }

  put(id: string, line: Line | null): void {
    this.size += (line?.text.length ?? 0) - (this.lines.get(id)?.text.length ?? 0);
    if (line) this.lines.set(id, line);
    else this.lines.delete(id);
  }

  /** Takes in the lines that can be read, and says whether that was all of them. */
  parse(stored: string): boolean {
    const rows = stored.trimEnd().split("\n");
    for (const row of rows) {
      const head = LINE.exec(row);
      if (head) this.put(head[1], { revision: Number(head[2]), text: row.slice(head[0].length) });
    }
    return rows.pop() === LAST_LINE && this.lines.size === rows.length;
  }

  toPair(): [string, string] {
    const rows: string[] = [];
    this.lines.forEach(({ revision, text }, id) => rows.push(`${id}\t${revision}\t${text}`));
    return [this.key, padPastInline([...rows, LAST_LINE].join("\n"))];
  }
}
