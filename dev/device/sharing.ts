import { FILE_TYPES, fileNameOf, type SharingService } from "@/services/sharing";
import { Platform } from "react-native";

async function download(name: string, type: string, text: string): Promise<void> {
  const href = URL.createObjectURL(new Blob([text], { type }));
  Object.assign(document.createElement("a"), { href, download: name }).click();
}

/** The browser downloads what a phone would share. */
const browserSharing: SharingService = {
  shareFile: (file) => download(fileNameOf(file), FILE_TYPES[file.type].mimeType, file.text),
  shareText: (text) => download("message.txt", "text/plain", text),
  copyText: (text) => navigator.clipboard.writeText(text),
};

export const devSharing: SharingService =
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- it loads only on a phone
  Platform.OS === "web" ? browserSharing : require("@/services/device/sharing").deviceSharing;
