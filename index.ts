import { launch } from "@/launch";
import { createDeviceAuth } from "@/services/device/auth";
import { deviceBackgroundCheck } from "@/services/device/backgroundCheck";
import { deviceBackgroundLocation } from "@/services/device/backgroundLocation";
import { DeviceWebPage } from "@/services/device/DeviceWebPage";
import { deviceFiles } from "@/services/device/files";
import { deviceHandset } from "@/services/device/handset";
import { deviceLocation } from "@/services/device/location";
import { googleMap } from "@/services/device/map";
import { deviceOAuth } from "@/services/device/oauth";
import { devicePush } from "@/services/device/push";
import { buildSetting } from "@/services/device/settings";
import { deviceSharing } from "@/services/device/sharing";
import { deviceStoreBilling } from "@/services/device/storeBilling";
import { systemClock } from "@core/time";
// Only registers the root component; the first render comes after this file has run.
import "expo-router/entry";

launch({
  apiUrl: buildSetting("BLUESEAM_API_URL"),
  auth: createDeviceAuth(),
  backgroundCheck: deviceBackgroundCheck,
  backgroundLocation: deviceBackgroundLocation,
  clock: systemClock,
  files: deviceFiles,
  handset: deviceHandset,
  location: deviceLocation,
  map: googleMap,
  oauth: deviceOAuth,
  push: devicePush,
  sharing: deviceSharing,
  storeBilling: deviceStoreBilling,
  tilesUrl: buildSetting("BLUESEAM_TILES_URL"),
  WebPage: DeviceWebPage,
});
