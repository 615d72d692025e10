import { DisclaimerGate } from "@/account/components/DisclaimerGate";
import { useJobs } from "@/launch";
import { getServices } from "@/services";
import { queryClient } from "@/services/queries";
import { FONT_FILES } from "@/ui/fonts";
import { ScreenFailure } from "@/ui/ScreenFailure";
import { usePalette, useThemeName } from "@/ui/theme";
import { QueryClientProvider } from "@tanstack/react-query";
import { useFonts } from "expo-font";
import { Stack } from "expo-router";
import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect } from "react";
import { Platform } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";

// Not formSheet: iOS resizes its scroll view over the header, and Android cannot stop a swipe from
// discarding a form. A transparent modal keeps Android's map attached behind it.
const SHEET =
  Platform.OS === "android"
    ? ({ presentation: "transparentModal", animation: "slide_from_bottom" } as const)
    : ({ presentation: "modal" } as const);

export const unstable_settings = { anchor: "(tabs)", screenErrorBoundary: ScreenFailure };
export const ErrorBoundary = ScreenFailure;

void SplashScreen.preventAutoHideAsync();

export default function RootLayout() {
  const [hasFonts, fontError] = useFonts(FONT_FILES);
  const isReady = useJobs() && (hasFonts || fontError !== null);
  const backdrop = { flex: 1, backgroundColor: usePalette().background };
  const isDay = useThemeName() === "day";
  const { Accessory } = getServices();

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView style={backdrop}>
      <QueryClientProvider client={queryClient}>
        <StatusBar style={isDay ? "dark" : "light"} />
        <DisclaimerGate>
          <Stack
            screenOptions={({ route }) => ({
              headerShown: false,
              contentStyle: backdrop,
              ...(route.name !== "(tabs)" && SHEET),
            })}
          />
        </DisclaimerGate>
        {Accessory && <Accessory />}
      </QueryClientProvider>
    </GestureHandlerRootView>
  );
}
