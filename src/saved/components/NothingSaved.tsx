import { KINDS } from "@/saved/kinds";
import { useAccount } from "@/services/session";
import { OnceLoaded } from "@/sync/components/OnceLoaded";
import { Button } from "@/ui/Button";
import { EmptyState } from "@/ui/EmptyState";
import type { SavedKind } from "@core/saved";
import { router } from "expo-router";

const HINTS = {
  waypoints: "Press and hold a spot on the map, or type in a position.",
  zones: "Outline a reef, a drift or water to stay out of.",
  tracks: "Record the day’s run, even with the screen off and no signal.",
};

export function NothingSaved({ kind, onImport }: { kind: SavedKind; onImport(): void }) {
  const { icon } = KINDS[kind];
  if (useAccount() === null) {
    return (
      <EmptyState
        icon={icon}
        title={`Sign in to keep your ${kind}`}
        message="They stay private, work with no signal and sync to all your phones."
        action={{ label: "Sign in", onPress: () => router.navigate("/sign-in") }}
      />
    );
  }
  return (
    <OnceLoaded>
      <EmptyState icon={icon} title={`No ${kind} yet`} message={HINTS[kind]}>
        <Button kind="plain" icon="tray-arrow-down" label="Import from a file" onPress={onImport} />
      </EmptyState>
    </OnceLoaded>
  );
}
