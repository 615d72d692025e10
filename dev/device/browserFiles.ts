import { type FileService, SCRATCH_FOLDER } from "@/services/files";
import { del, get, keys, set, update } from "idb-keyval";

const uris = new Map<string, string>();

function forgetUri(path: string): void {
  URL.revokeObjectURL(uris.get(path) ?? "");
  uris.delete(path);
}

async function pathsUnder(folder: string): Promise<string[]> {
  const prefix = folder.replace(/\/?$/, "/");
  return (await keys<string>()).filter((path) => path.startsWith(prefix));
}

/** Files in IndexedDB, keyed by path. */
export const browserFiles: FileService = {
  read: async (path) => (await get<Uint8Array>(path)) ?? null,
  async write(path, bytes) {
    forgetUri(path);
    await set(path, bytes.slice());
  },
  append: (path, bytes) =>
    update<Uint8Array>(path, (before = new Uint8Array()) => {
      const joined = new Uint8Array(before.length + bytes.length);
      joined.set(before);
      joined.set(bytes, before.length);
      return joined;
    }),
  async remove(path) {
    forgetUri(path);
    await del(path);
  },
  async removeFolder(folder) {
    await Promise.all((await pathsUnder(folder)).map(browserFiles.remove));
  },
  async list(folder) {
    const prefix = folder.replace(/\/?$/, "/");
    return (await pathsUnder(folder)).map((path) => path.slice(prefix.length));
  },
  async uriOf(path) {
    const uri =
      uris.get(path) ??
      URL.createObjectURL(new Blob([(await get<Uint8Array<ArrayBuffer>>(path)) ?? ""]));
    uris.set(path, uri);
    return uri;
  },
  readUri: async (uri) => new Uint8Array(await (await fetch(uri)).arrayBuffer()),
  async readPartOfUri(uri, offset, length) {
    const blob = await (await fetch(uri)).blob();
    return new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer());
  },
  sizeOfUri: async (uri) => (await (await fetch(uri)).blob()).size,
};

void browserFiles.removeFolder(SCRATCH_FOLDER);
