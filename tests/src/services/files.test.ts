import { deviceFiles as files } from "@/services/device/files";
import { deviceSharing } from "@/services/device/sharing";
import { SCRATCH_FOLDER } from "@/services/files";
import { accountPath } from "@/services/storedState";
import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { strFromU8, strToU8 } from "fflate";
import { Platform, Share } from "react-native";

// The file system is the library's own, over its mock of the native half.
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

const write = (path, text) => files.write(path, strToU8(text));
const read = (path) => files.read(path).then((bytes) => bytes && strFromU8(bytes));

test("writing and appending make their folders, and leave only the file", async () => {
  expect([await read("a/b/tile"), await files.list("a/b")]).toEqual([null, []]);
  await write("a/b/tile", "an older text");
  await write("a/b/tile", "new");
  await files.append("a/c/journal", strToU8("one "));
  await files.append("a/c/journal", strToU8("two"));
  expect([await read("a/b/tile"), await read("a/c/journal")]).toEqual(["new", "one two"]);
  expect(await files.list("a/b")).toEqual(["tile"]);
});

test("on a full disk the old file stays, and the unfinished one gives its space back", async () => {
  await write("full/log", "kept");
  jest.spyOn(File.prototype, "write").mockImplementationOnce(() => {
    throw new Error("No space left on device");
  });
  await expect(write("full/log", "lost")).rejects.toThrow("No space");
  expect(await files.list("full")).toEqual(["log"]);
  expect(await read("full/log")).toBe("kept");
});

test("appending on a full disk fails with an error that the app can catch", async () => {
  await files.append("full/journal", strToU8("kept"));
  // FileSystemFile.swift appends with FileHandle.write(_:), whose exception ends the process.
  const raising = jest.spyOn(File.prototype, "write").mockClear();
  const { open } = File.prototype;
  let handle;
  jest.spyOn(File.prototype, "open").mockImplementationOnce(function (this: File, mode) {
    handle = open.call(this, mode);
    handle.writeBytes = () => {
      throw new Error("No space left on device");
    };
    return handle;
  });

  await expect(files.append("full/journal", strToU8(" lost"))).rejects.toThrow("No space");
  expect(handle.offset).toBeNull();
  await files.append("full/journal", strToU8(" later"));
  expect(await read("full/journal")).toBe("kept later");
  expect(raising).not.toHaveBeenCalled();
});

test("removing an account's folder spares the next account's, and can be repeated", async () => {
  const [gone, kept] = ["ann", "anna"].map((uid) => accountPath(uid, "attachments/1/photo.jpg"));
  await Promise.all([write(gone, "fish"), write(kept, "fish")]);
  await files.removeFolder(accountPath("ann"));
  await files.removeFolder(accountPath("ann"));
  await files.remove(gone);
  expect([await read(gone), await read(kept)]).toEqual([null, "fish"]);
});

test("only scratch files lie where the system may remove them", async () => {
  expect(await files.uriOf(`${SCRATCH_FOLDER}/a.png`)).toContain(Paths.cache.uri);
  expect(await files.uriOf("tiles/a")).toContain(Paths.document.uri);
});

test("the share sheet gets a whole file with a plain name and its type, or a text", async () => {
  await deviceSharing.shareFile({ title: "Joe's 60° / #2", type: "gpx", text: "<gpx>é</gpx>" });
  const [uri, options] = jest.mocked(shareAsync).mock.lastCall!;
  expect(uri).toMatch(/^file:.*\/Joes-60-2\.gpx$/);
  expect(options).toEqual({ mimeType: "application/gpx+xml", UTI: "com.topografix.gpx" });
  expect(strFromU8(await files.readUri(uri))).toBe("<gpx>é</gpx>");

  const share = jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });
  const isIos = Platform.OS === "ios";
  expect(await deviceSharing.shareText("Float plan")).toBe(isIos ? "sent" : "unknown");
  expect(share).toHaveBeenCalledWith({ message: "Float plan" });
  share.mockResolvedValue({ action: "dismissedAction" });
  expect(await deviceSharing.shareText("Float plan")).toBe(isIos ? "canceled" : "unknown");
});
