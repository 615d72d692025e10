import { unescapeFormula } from "../../logbook";
import type { Role } from "./roles";
import { isGap, type LogColumn } from "./tables";

const DITTO = /^(["“”〃]|''|ditto|same( as above)?)$/i;

/** One row's cells. Whatever is not taken from it goes into the note, so nothing is lost. */
export class RowCells {
  /** The cells that could not be read as what their column holds, as in "Weight: big". */
  readonly unread: string[] = [];
  readonly cells: readonly string[];
  private readonly isFilled: boolean[];
  private readonly filledByRole: Partial<Record<Role, number[]>> = {};
  private readonly taken = new Set<number>();

  constructor(
    written: readonly string[],
    readonly columns: readonly LogColumn[],
    above: readonly string[],
  ) {
    // In Blueseam's own export, "same" or "?" is what the angler typed, and stands for nothing else.
    const isExport = columns.some(({ role }) => role === "type");
    this.cells = written.map((cell, index) =>
      isExport ? unescapeFormula(cell) : (DITTO.test(cell) && above[index]) || cell,
    );
    this.isFilled = this.cells.map((cell) => (isExport ? cell !== "" : !isGap(cell)));
    columns.forEach(({ role }, index) => {
      if (this.isFilled[index]) (this.filledByRole[role] ??= []).push(index);
    });
  }

  /** The indexes of the row's filled cells that have one of the roles. */
  find(...roles: Role[]): readonly number[] {
    if (roles.length === 1) return this.filledByRole[roles[0]] ?? [];
    return roles.flatMap((role) => this.filledByRole[role] ?? []);
  }

  text(role: Role): string | undefined {
    return this.cells[this.find(role)[0]];
  }

  /** Reads the first filled cell that has the role. `show` spells its value for the preview. */
  take<Value>(
    role: Role,
    read: (cell: string, column: LogColumn) => Value | undefined,
    show?: (value: Value, column: LogColumn) => string,
  ): Value | undefined {
    const [index] = this.find(role);
    return index === undefined ? undefined : this.takeAt(index, read, show);
  }

  takeAt<Value>(
    index: number,
    read: (cell: string, column: LogColumn) => Value | undefined,
    show?: (value: Value, column: LogColumn) => string,
  ): Value | undefined {
    const [written, column] = [this.cells[index], this.columns[index]];
    const value = read(written, column);
    if (value === undefined) {
      this.unread.push(this.headed(index));
    } else {
      this.taken.add(index);
      column.example ??= { written, read: show?.(value, column) ?? written };
    }
    return value;
  }

  /** Puts cells that were taken into the note as well, because they say more than was kept. */
  giveBack(indexes: readonly number[]): void {
    for (const index of indexes) this.taken.delete(index);
  }

  /** The row's notes, and then every other cell that was not taken, with its heading. */
  note(): string {
    const notes = this.cells.filter((cell, index) => cell && this.columns[index]?.role === "note");
    const rest = this.columns.flatMap(({ role }, index) => {
      const isLeft = !this.taken.has(index) && role !== "note" && role !== "unused";
      return isLeft && this.isFilled[index] ? this.headed(index) : [];
    });
    return [...notes, ...rest].join("\n");
  }

  private headed(index: number): string {
    return `${this.columns[index].heading}: ${this.cells[index]}`;
  }
}

/** Why a row cannot be imported, in words for the user. */
export class RowError extends Error {}
