import { useShownLayers } from "@/layers/settings";
import { returnToNow, useHoursAhead } from "@/layers/timeline";
import { showBounds } from "@/map/camera";
import { useIsOnline } from "@/services/connection";
import { useLightning } from "@/storms/hooks/useLightning";
import { CHECKING, describeOutlook, NOT_NOW } from "@/storms/wording";
import { boundsAround } from "@core/geo";
import { CLOSE_RANGE_NM, lightningOutlook } from "@core/storms";
import { StormChip } from "./StormChip";

/** Says where the nearest strike is, that there is none, or that nobody can tell. */
export function StormStatus() {
  const isShown = useShownLayers().includes("lightning");
  const isNow = useHoursAhead() === 0;
  if (!isShown) return null;
  return isNow ? <LiveStatus /> : <StormChip words={NOT_NOW} onPress={returnToNow} />;
}

function LiveStatus() {
  const { isLoading, watches, nearest, from, now } = useLightning();
  const isOnline = useIsOnline();
  if (isLoading) return <StormChip words={CHECKING} />;

  const outlook = lightningOutlook(from, nearest, { watches, now, isOnline });
  const showStrike =
    nearest && outlook.kind !== "unknown"
      ? () => showBounds(boundsAround([from, nearest], CLOSE_RANGE_NM))
      : undefined;
  return <StormChip words={describeOutlook(outlook, from, now)} onPress={showStrike} />;
}
