// A Map that outgrows its room hashes every key again, at once. A table's maps and sets would all do
// so for the same record, which at 25,000 records holds up a phone's screen. These hash an id once,
// in one of several small maps, and otherwise go by its number.

const PART_COUNT = 32;

/** Numbers ids from zero, in the order of their arrival. */
export class IdNumbers {
  readonly ids: string[] = [];
  private readonly parts: Map<string, number>[] = [];

  /** An id's number, or one that no id has. */
  find(id: string): number {
    return this.partOf(id).get(id) ?? this.ids.length;
  }

  add(id: string): number {
    const number = this.find(id);
    if (number === this.ids.length) this.partOf(id).set(id, this.ids.push(id) - 1);
    return number;
  }

  private partOf(id: string): Map<string, number> {
    return (this.parts[id.charCodeAt(id.length - 1) % PART_COUNT] ??= new Map());
  }
}

/** Values by id, in the order of the ids' numbers. */
export class IdMap<Value extends object> {
  size = 0;
  private readonly cells: (Value | null)[] = [];

  constructor(private readonly numbers: IdNumbers) {}

  get(id: string): Value | undefined {
    return this.cells[this.numbers.find(id)] ?? undefined;
  }

  has(id: string): boolean {
    return this.get(id) !== undefined;
  }

  /** Null removes the value. */
  put(number: number, value: Value | null): void {
    this.size += (value ? 1 : 0) - (this.cells[number] ? 1 : 0);
    this.cells[number] = value;
  }

  keys(): string[] {
    return this.numbers.ids.filter((_, number) => this.cells[number]);
  }

  values(): Value[] {
    return this.cells.filter((value) => value !== null);
  }

  *[Symbol.iterator](): Iterator<[string, Value]> {
    for (const [number, value] of this.cells.entries())
      if (value) yield [this.numbers.ids[number], value];
  }
}

/** Some ids, in the order in which they joined. */
export class IdSet {
  private readonly members = new Set<number>();

  constructor(private readonly numbers: IdNumbers) {}

  get size(): number {
    return this.members.size;
  }

  has(id: string): boolean {
    return this.size > 0 && this.members.has(this.numbers.find(id));
  }

  put(number: number, isIn: boolean): void {
    if (isIn) this.members.add(number);
    else this.members.delete(number);
  }

  delete(id: string): void {
    this.put(this.numbers.find(id), false);
  }

  *[Symbol.iterator](): Iterator<string> {
    for (const number of this.members) yield this.numbers.ids[number];
  }
}
