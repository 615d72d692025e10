/** A file service over a map, which the test can read and damage. */
export function memoryFiles(stored = new Map<string, Uint8Array>()) {
  const under = (folder) =>
    [...stored.keys()].filter((path) => path.startsWith(folder.replace(/\/?$/, "/")));
  return {
    stored,
    read: async (path) => stored.get(path) ?? null,
    write: async (path, bytes) => void stored.set(path, bytes.slice()),
    append: async (path, bytes) =>
      void stored.set(
        path,
        new Uint8Array(Buffer.concat([stored.get(path) ?? new Uint8Array(), bytes])),
      ),
    remove: async (path) => void stored.delete(path),
    removeFolder: async (folder) => under(folder).forEach((path) => stored.delete(path)),
    list: async (folder) => under(folder).map((path) => path.split("/").pop()),
    uriOf: async (path) => `file:///${path}`,
    readPartOfUri: async (uri, offset, length) =>
      stored.get(uri.replace("file:///", "")).slice(offset, offset + length),
    readUri: async (uri) => stored.get(uri.replace("file:///", "")),
  };
}
