/** The folder for temporary files. The system may empty it whenever the app is not running. */
export const SCRATCH_FOLDER = "scratch";

/** The app's files. Paths are relative, such as "tiles/a", as iOS moves the app's folder on updates. */
export interface FileService {
  /** A file's bytes, or null if there is no such file. Throws if the read fails. */
  read(path: string): Promise<Uint8Array | null>;
  /** Writes a file whole or not at all, and creates its folders. */
  write(path: string, bytes: Uint8Array): Promise<void>;
  append(path: string, bytes: Uint8Array): Promise<void>;
  remove(path: string): Promise<void>;
  removeFolder(folder: string): Promise<void>;
  /** The names of the files in a folder that holds no folders. */
  list(folder: string): Promise<string[]>;
  /** An address for an image view or the share sheet. Valid for this launch only, so never store it. */
  uriOf(path: string): Promise<string>;
  /** Reads what a picker or the camera returned. */
  readUri(uri: string): Promise<Uint8Array>;
  /** Reads a part of what the file picker returned, or as much of it as there is. */
  readPartOfUri(uri: string, offset: number, length: number): Promise<Uint8Array>;
  /** The size in bytes of a file that another app handed over, or 0 if it is not known. */
  sizeOfUri(uri: string): Promise<number>;
}
