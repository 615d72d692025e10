import { useShownLayers } from "@/layers/settings";
import { returnToNow, useHoursAhead } from "@/layers/timeline";
import { showBounds } from "@/map/camera";
import { useIsOnline } from "@/services/connection";
import { useLightning } from "@/storms/hooks/useLightning";
import { CHECKING, describeOutlook, NOT_NOW } from "@/storms/wording";
import { boundsAround, type LatLon } from "@core/geo";
import { CLOSE_RANGE_NM, lightningOutlook } from "@core/storms";
import { StormChip } from "./StormChip";

/** Says where the nearest strike is, that there is none, or that nobody can tell. */
export function StormStatus() {
  return useShownLayers().includes("lightning") ? <LiveStatus /> : null;
}

function LiveStatus() {
  const { isLoading, watches, nearest, from, now } = useLightning();
  const isOnline = useIsOnline();
  const isNow = useHoursAhead() === 0;
  if (isLoading) return <StormChip words={CHECKING} />;

  const outlook = lightningOutlook(from, nearest, { watches, now, isOnline });
  // A strike warns whatever hour the map shows. Quiet now says nothing about another hour.
  if (!isNow && outlook.kind !== "strike")
    return <StormChip words={NOT_NOW} onPress={returnToNow} />;

  const onPress =
    nearest && outlook.kind !== "unknown" ? () => showStrike(from, nearest) : undefined;
  return <StormChip words={describeOutlook(outlook, from, now)} onPress={onPress} />;
}

function showStrike(from: LatLon, strike: LatLon): void {
  returnToNow();
  showBounds(boundsAround([from, strike], CLOSE_RANGE_NM));
}
