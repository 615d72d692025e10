import type { Clock } from "@core/time";
import type { Auth } from "firebase/auth";
import type { ComponentType } from "react";
import type { BackgroundCheckService } from "./backgroundCheck";
import type { FileService } from "./files";
import type { HandsetService } from "./handset";
import type { BackgroundLocationService, LocationService } from "./location";
import type { MapPrimitives } from "./map";
import type { OAuthService } from "./oauth";
import type { PushService } from "./push";
import type { SharingService } from "./sharing";
import type { StoreBilling } from "./storeBilling";
import type { WebPageProps } from "./webPage";

/** Everything that the app needs from the device. Each entry point provides its own set. */
export interface Services {
  apiUrl: string;
  auth: Auth;
  backgroundCheck: BackgroundCheckService;
  backgroundLocation: BackgroundLocationService;
  clock: Clock;
  files: FileService;
  handset: HandsetService;
  location: LocationService;
  map: MapPrimitives;
  oauth: OAuthService;
  push: PushService;
  sharing: SharingService;
  storeBilling: StoreBilling;
  tilesUrl: string;
  WebPage: ComponentType<WebPageProps>;
  /** A component that is drawn over every screen. */
  Accessory?: ComponentType;
}

let provided: Services | undefined;

export function provideServices(services: Services): void {
  provided = services;
}

export function getServices(): Services {
  if (!provided)
    throw new Error("The entry point must call provideServices before the app starts.");
  return provided;
}

export function currentTime(): number {
  return getServices().clock.now();
}
