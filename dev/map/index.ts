/* eslint-disable @typescript-eslint/no-require-imports -- each loads only on its own platform */
import type { MapPrimitives } from "@/services/map";
import { Platform } from "react-native";

export const devMap: MapPrimitives =
  Platform.OS === "web"
    ? require("./leafletMap").leafletMap
    : require("@/services/device/map").googleMap;
