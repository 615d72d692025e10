import "@expo/metro-runtime";

import { launch } from "@/launch";
import { devOAuth } from "@dev/auth/oauth";
import { fakeStoreBilling } from "@dev/billing/storeBilling";
import { emulatedAuth } from "@dev/device/auth";
import { manualBackgroundCheck } from "@dev/device/backgroundCheck";
import { simulatedBackgroundLocation } from "@dev/device/backgroundLocation";
import { followServerClock, shiftedClock } from "@dev/device/clock";
import { DevWebPage } from "@dev/device/DevWebPage";
import { devFiles } from "@dev/device/files";
import { devHandset } from "@dev/device/handset";
import { keepBoatNearHome, simulatedLocation } from "@dev/device/location";
import { fakePush } from "@dev/device/push";
import { devSharing } from "@dev/device/sharing";
import { currentUrlOf } from "@dev/device/signal";
import { devMap } from "@dev/map";
import { DevPanel } from "@dev/panel/DevPanel";
import { registerRootComponent } from "expo";
import { Root } from "./Root";

launch({
  get apiUrl() {
    return currentUrlOf("api");
  },
  auth: emulatedAuth,
  backgroundCheck: manualBackgroundCheck,
  backgroundLocation: simulatedBackgroundLocation,
  clock: shiftedClock,
  files: devFiles,
  handset: devHandset,
  location: simulatedLocation,
  map: devMap,
  oauth: devOAuth,
  push: fakePush,
  sharing: devSharing,
  storeBilling: fakeStoreBilling,
  get tilesUrl() {
    return currentUrlOf("tiles");
  },
  WebPage: DevWebPage,
  Accessory: DevPanel,
});
followServerClock();
keepBoatNearHome();

registerRootComponent(Root);
