import type { Device } from "@core/sync";

const INLINE_THRESHOLD = 1024;
const MANIFEST = "manifest.json";

/** The files of AsyncStorage's folder on iOS. */
export class IosDisk {
  readonly files = new Map<string, Buffer>();
  bytesWritten = 0;
  /** Whether a write of this file finds the disk full. */
  isFullFor = (_name: string) => false;

  /** Atomic, like the native write. Returns whether it succeeded. */
  write(name: string, text: string): boolean {
    if (this.isFullFor(name)) return false;
    const bytes = Buffer.from(text);
    this.files.set(name, bytes);
    this.bytesWritten += bytes.length;
    return true;
  }
}

/**
 * One process's AsyncStorage on iOS, as `RNCAsyncStorage.mm` of version 2.2 behaves. A manifest holds
 * every key and every short value, and is written whole when either changes. A long value has a file.
 * The manifest in memory and the cache take a change even when writing it fails.
 */
export function iosStorage(disk = new IosDisk()): Device["storage"] {
  const manifest: Record<string, string | null> = JSON.parse(
    disk.files.get(MANIFEST)?.toString() ?? "{}",
  );
  const cache = new Map<string, string>();

  function get(key: string) {
    if (manifest[key] !== null) return manifest[key] ?? null;
    return cache.get(key) ?? disk.files.get(key)?.toString() ?? null;
  }

  function removeFile(key: string) {
    disk.files.delete(key);
    cache.delete(key);
  }

  function writeManifest() {
    if (!disk.write(MANIFEST, JSON.stringify(manifest))) {
      throw new Error("Failed to write manifest file.");
    }
  }

  return {
    getAllKeys: async () => Object.keys(manifest),
    multiGet: async (keys) => keys.map((key) => [key, get(key)]),
    async multiSet(pairs) {
      let [hasChanged, hasFailed] = [false, false];
      for (const [key, value] of pairs) {
        if (value.length <= INLINE_THRESHOLD) {
          removeFile(key);
          [manifest[key], hasChanged] = [value, true];
          continue;
        }
        cache.set(key, value);
        if (!disk.write(key, value)) hasFailed = true;
        else if (manifest[key] !== null) [manifest[key], hasChanged] = [null, true];
      }
      if (hasChanged) writeManifest();
      if (hasFailed) throw new Error("Failed to write value.");
    },
    async multiRemove(keys) {
      const present = keys.filter((key) => key in manifest);
      for (const key of present) {
        removeFile(key);
        delete manifest[key];
      }
      if (present.length > 0) writeManifest();
    },
  };
}
