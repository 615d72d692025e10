/** Why a file was refused, in words for the user. */
export class ImportError extends Error {}

export const MAX_FILE_MB = 50;

/** Refuses a file that is too large. Call it before the file is read into memory. */
export function checkFileSize(bytes: number): void {
  if (bytes > MAX_FILE_MB * 1_000_000) {
    throw new ImportError(`This file is over the limit of ${MAX_FILE_MB} MB. Export it in parts.`);
  }
}

/** A value from a file, short enough for a message. */
export function quoted(text: string): string {
  return `"${text.length > 60 ? `${text.slice(0, 60)}…` : text}"`;
}
