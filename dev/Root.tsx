/// <reference types="expo/types/metro-require" />
import { ExpoRoot } from "expo-router";

export function Root() {
  return <ExpoRoot context={require.context("../src/app")} />;
}
