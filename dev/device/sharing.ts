import { getServices } from "@/services";
import { FILE_TYPES, fileNameOf, type SharedFile, type SharingService } from "@/services/sharing";
import { Platform } from "react-native";

async function download(name: string, type: string, content: BlobPart): Promise<void> {
  const href = URL.createObjectURL(new Blob([content], { type }));
  Object.assign(document.createElement("a"), { href, download: name }).click();
}

async function contentOf(file: SharedFile): Promise<BlobPart> {
  if ("text" in file) return file.text;
  const bytes = "bytes" in file ? file.bytes : await getServices().files.read(file.path);
  if (!bytes) throw new Error("There is no such file to share.");
  return bytes.slice();
}

/** The browser downloads what a phone would share. */
const browserSharing: SharingService = {
  shareFile: async (file) =>
    download(fileNameOf(file), FILE_TYPES[file.type].mimeType, await contentOf(file)),
  shareText: (text) => download("message.txt", "text/plain", text).then(() => "sent"),
  copyText: (text) => navigator.clipboard.writeText(text),
};

export const devSharing: SharingService =
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- it loads only on a phone
  Platform.OS === "web" ? browserSharing : require("@/services/device/sharing").deviceSharing;
