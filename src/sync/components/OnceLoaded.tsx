import { syncNow, useLoadState } from "@/sync";
import { EmptyState, Loading } from "@/ui/EmptyState";
import type { ReactNode } from "react";

/** Shows its children once the records have loaded, so that an empty state never shows too early. */
export function OnceLoaded({ children }: { children: ReactNode }) {
  const state = useLoadState();
  if (state === "loaded") return children;
  if (state === "loading") return <Loading label="Opening your records" />;
  return (
    <EmptyState
      icon="alert-circle-outline"
      title="Your records could not be opened"
      message="Nothing has been erased, and you can still log catches."
      action={{ label: "Try again", onPress: () => void syncNow() }}
    />
  );
}
