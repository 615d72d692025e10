import { syncNow, useAwaitsFirstSync, useLoadState } from "@/sync";
import { EmptyState, Loading } from "@/ui/EmptyState";
import { Notice } from "@/ui/Notice";
import type { ReactNode } from "react";

/**
 * Shows an empty state once the records have loaded, so that it never shows too early. On a phone
 * that has yet to sync, it adds that the account may not be empty.
 */
export function OnceLoaded({ children }: { children: ReactNode }) {
  const state = useLoadState();
  const awaitsFirstSync = useAwaitsFirstSync();
  if (state === "loaded") {
    return (
      <>
        {awaitsFirstSync && (
          <Notice tone="info" lead="This phone has not synced yet.">
            Anything that your account holds will appear when it has.
          </Notice>
        )}
        {children}
      </>
    );
  }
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
