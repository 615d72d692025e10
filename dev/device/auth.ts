import { PROJECT_ID } from "@dev/addresses";
import { emulatorToken } from "@dev/logins";
import { exposeToTests } from "@dev/testHooks";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { initializeApp } from "firebase/app";
import {
  browserLocalPersistence,
  connectAuthEmulator,
  getReactNativePersistence,
  initializeAuth,
  signInWithCustomToken,
} from "firebase/auth";
import { Platform } from "react-native";
import { URLS } from "./urls";

export const emulatedAuth = initializeAuth(
  initializeApp({ projectId: PROJECT_ID, apiKey: "emulator" }),
  {
    persistence:
      Platform.OS === "web" ? browserLocalPersistence : getReactNativePersistence(AsyncStorage),
  },
);
connectAuthEmulator(emulatedAuth, URLS.auth, { disableWarnings: true });

export async function signInAs(uid: string): Promise<void> {
  await signInWithCustomToken(emulatedAuth, emulatorToken(uid));
}

exposeToTests({ signInAs });
