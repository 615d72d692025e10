/* eslint-disable @typescript-eslint/no-require-imports -- each loads only on its own platform */
import type { FileService } from "@/services/files";
import { Platform } from "react-native";

export const devFiles: FileService =
  Platform.OS === "web"
    ? require("./browserFiles").browserFiles
    : require("@/services/device/files").deviceFiles;
