import { type FileService, SCRATCH_FOLDER } from "@/services/files";
import { Directory, File, FileMode, Paths } from "expo-file-system";

const { cache, document } = Paths;
const rootOf = (path: string) => (path.split("/")[0] === SCRATCH_FOLDER ? cache : document);
const fileAt = (path: string) => new File(rootOf(path), path);
const folderAt = (path: string) => new Directory(rootOf(path), path);

export const deviceFiles: FileService = {
  async read(path) {
    const file = fileAt(path);
    return file.exists ? file.bytes() : null;
  },
  async write(path, bytes) {
    const draft = fileAt(`${path}.draft`);
    draft.create({ intermediates: true, overwrite: true });
    try {
      draft.write(bytes);
    } catch (error) {
      // Half a file would hold the last free space, which the next catch needs.
      draft.delete();
      throw error;
    }
    draft.moveSync(fileAt(path), { overwrite: true });
  },
  async append(path, bytes) {
    const file = fileAt(path);
    if (!file.exists) file.create({ intermediates: true });
    // On iOS, `write` appends through a call that raises an Objective-C exception on a full disk.
    const handle = file.open(FileMode.Append);
    try {
      handle.writeBytes(bytes);
    } finally {
      handle.close();
    }
  },
  async remove(path) {
    const file = fileAt(path);
    if (file.exists) file.delete();
  },
  async removeFolder(path) {
    const folder = folderAt(path);
    if (folder.exists) folder.delete();
  },
  async list(path) {
    const folder = folderAt(path);
    // The folder's own `list` parses each file's URL in JavaScript: seconds, for a full tile cache.
    return (folder.exists && folder.info().files) || [];
  },
  uriOf: async (path) => fileAt(path).uri,
  readUri: (uri) => new File(uri).bytes(),
  async readPartOfUri(uri, offset, length) {
    const handle = new File(uri).open(FileMode.ReadOnly);
    try {
      handle.offset = offset;
      return handle.readBytes(length);
    } finally {
      handle.close();
    }
  },
  sizeOfUri: async (uri) => new File(uri).size ?? 0,
};
