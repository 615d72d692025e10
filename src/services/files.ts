/** The system may empty this folder whenever the app is not running. */
export const SCRATCH_FOLDER = "scratch";

/** Paths are relative, such as "tiles/a", because iOS moves the app's folder on every update. */
export interface FileService {
  /** Null when there is no such file; a read that fails throws. */
  read(path: string): Promise<Uint8Array | null>;
  /** Never leaves a file half written. Creates its folders. */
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
  /** The bytes in a file that another app handed over, without reading it. 0 if that is not known. */
  sizeOfUri(uri: string): Promise<number>;
}
