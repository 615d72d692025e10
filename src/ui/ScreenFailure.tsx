import { createLog } from "@/services/log";
import { type ErrorBoundaryProps, router } from "expo-router";
import { useEffect, useState } from "react";
import { View } from "react-native";
import { Button } from "./Button";
import { EmptyState } from "./EmptyState";
import { usePalette } from "./theme";

const log = createLog("ui/ScreenFailure");

/** Stands in for a screen that threw, so that the rest of the app keeps working. */
export function ScreenFailure({ error, retry }: ErrorBoundaryProps) {
  const [canGoBack] = useState(() => router.canGoBack());
  useEffect(() => void log.error(error), [error]);
  return (
    <View style={{ flex: 1, backgroundColor: usePalette().background }}>
      <EmptyState
        icon="lifebuoy"
        title="This screen hit a snag"
        message="Your records are still on this phone."
        action={{ label: "Try again", onPress: retry }}
      >
        {canGoBack && <Button kind="plain" label="Go back" onPress={router.back} />}
      </EmptyState>
    </View>
  );
}
