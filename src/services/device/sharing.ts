import { SCRATCH_FOLDER } from "@/services/files";
import { FILE_TYPES, fileNameOf, type SharingService } from "@/services/sharing";
import { setStringAsync } from "expo-clipboard";
import { shareAsync } from "expo-sharing";
import { strToU8 } from "fflate";
import { Platform, Share } from "react-native";
import { deviceFiles } from "./files";

export const deviceSharing: SharingService = {
  async shareFile(file) {
    const path = "path" in file ? file.path : `${SCRATCH_FOLDER}/shared/${fileNameOf(file)}`;
    if ("text" in file) await deviceFiles.write(path, strToU8(file.text));
    if ("bytes" in file) await deviceFiles.write(path, file.bytes);
    await shareAsync(await deviceFiles.uriOf(path), FILE_TYPES[file.type]);
  },
  async shareText(message) {
    const { action } = await Share.share({ message });
    if (Platform.OS === "android") return "unknown";
    return action === Share.sharedAction ? "sent" : "canceled";
  },
  async copyText(text) {
    await setStringAsync(text);
  },
};
