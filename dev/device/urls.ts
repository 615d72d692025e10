import { urlsFrom } from "@dev/addresses";
import { create } from "axios";
import Constants from "expo-constants";
import { Platform } from "react-native";

const servedFrom = Platform.OS === "web" ? window.location.host : Constants.expoConfig?.hostUri;
const [host, port] = (servedFrom ?? "").split(":");

/** The stack that served this app. */
export const URLS = urlsFrom(host, Number(port));

export const standIns = create({ baseURL: URLS.standIns, timeout: 60_000 });
