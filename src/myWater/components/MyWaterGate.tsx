import { useIsPro } from "@/access/entitlement";
import { useKeptRanges } from "@/preferences/myWater";
import { syncNow, useLoadState } from "@/sync";
import { EmptyState, Loading } from "@/ui/EmptyState";
import { Screen } from "@/ui/Screen";
import { MY_WATER } from "@core/species";
import { router } from "expo-router";
import type { ReactNode } from "react";

const OFFER = "Score every species by the temperature and color in which you catch it.";
const KEPT = "Your ranges are kept. Scores use the standard ones until you have Pro again.";

/** Shows a sheet of My water once there is Pro and the ranges have been read, and otherwise says why not. */
export function MyWaterGate({ children }: { children: ReactNode }) {
  const isPro = useIsPro();
  const hasRanges = Object.keys(useKeptRanges() ?? {}).length > 0;
  const loadState = useLoadState();
  if (isPro && (hasRanges || loadState === "loaded")) return children;
  return (
    <Screen kind="sheet" title={MY_WATER}>
      {!isPro ? (
        <EmptyState
          icon="tune-variant"
          title={`${MY_WATER} is part of Pro`}
          message={hasRanges ? KEPT : OFFER}
          action={{ label: "See Pro", onPress: () => router.navigate("/paywall") }}
        />
      ) : loadState === "loading" ? (
        <Loading label="Opening your ranges" />
      ) : (
        <EmptyState
          icon="tune-variant"
          title="Your ranges could not be read"
          action={{ label: "Try again", onPress: syncNow }}
        />
      )}
    </Screen>
  );
}
