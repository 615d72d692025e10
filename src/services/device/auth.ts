import AsyncStorage from "@react-native-async-storage/async-storage";
import { initializeApp } from "firebase/app";
import {
  type Auth,
  getReactNativePersistence,
  initializeAuth,
  type Persistence,
} from "firebase/auth";
import { buildSetting } from "./settings";

// The package's React Native build exports this, but its shared type declarations leave it out.
declare module "firebase/auth" {
  export function getReactNativePersistence(storage: typeof AsyncStorage): Persistence;
}

export function createDeviceAuth(): Auth {
  const app = initializeApp({
    apiKey: buildSetting("BLUESEAM_FIREBASE_API_KEY"),
    projectId: buildSetting("BLUESEAM_FIREBASE_PROJECT_ID"),
  });
  return initializeAuth(app, { persistence: getReactNativePersistence(AsyncStorage) });
}
