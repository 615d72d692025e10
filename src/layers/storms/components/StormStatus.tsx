import { useLightning } from "@/layers/storms/hooks/useLightning";
import type { StormWords } from "@/layers/storms/wording";
import { CHECKING, describeOutlook, NOT_NOW } from "@/layers/storms/wording";
import { showBounds } from "@/map/camera";
import { MapStatus } from "@/map/components/MapStatus";
import type { Status } from "@/map/statuses";
import { useServedRegionIds } from "@/ocean";
import { useShownLayers } from "@/ocean/layerSettings";
import { returnToNow, useHoursAhead } from "@/ocean/timeline";
import { useCompass } from "@/preferences/compass";
import { useIsOnline } from "@/services/connection";
import { boundsAround, type LatLon } from "@core/geo";
import { CLOSE_RANGE_NM, lightningOutlook } from "@core/ocean/storms";

const LOOKS: Record<StormWords["tone"], Omit<Status, "name">> = {
  close: { tone: "danger", icon: "flash-alert" },
  strike: { tone: "caution", icon: "flash" },
  quiet: { tone: "plain", icon: "flash-outline" },
  unknown: { tone: "gap", icon: "texture-box" },
};

/**
 * The lightning banner: where the nearest strike is, that there is none, or that there is no data.
 * `isBrief` keeps to one line where lightning is never watched, since that banner stays all day.
 */
export function StormStatus({ isBrief = false }) {
  return useShownLayers().includes("lightning") ? <LiveStatus isBrief={isBrief} /> : null;
}

function LiveStatus({ isBrief }: { isBrief: boolean }) {
  const { isLoading, watches, nearest, from, now } = useLightning();
  const isOnline = useIsOnline();
  const compass = useCompass();
  const isNow = useHoursAhead() === 0;
  const servedIds = useServedRegionIds();
  const outlook = lightningOutlook(from, nearest, { watches, servedIds, now, isOnline });
  // Neither waiting nor another hour would bring a report.
  const isUnwatched = outlook.kind === "unknown" && outlook.blindness.cause === "unwatched";
  if (isLoading && !isUnwatched) return <StormChip words={CHECKING} />;

  // A strike warns whatever hour the map shows. Quiet now says nothing about another hour.
  if (!isNow && !isUnwatched && outlook.kind !== "strike")
    return <StormChip words={NOT_NOW} onPress={returnToNow} />;

  const onPress =
    nearest && outlook.kind !== "unknown" ? () => showStrike(from, nearest) : undefined;
  const words = describeOutlook(outlook, from, now, compass);
  return (
    <StormChip
      words={isBrief && isUnwatched ? { ...words, details: [] } : words}
      onPress={onPress}
    />
  );
}

function showStrike(from: LatLon, strike: LatLon): void {
  returnToNow();
  showBounds(boundsAround([from, strike], CLOSE_RANGE_NM));
}

function StormChip({ words, onPress }: { words: StormWords; onPress?(): void }) {
  return (
    <MapStatus
      name="Storm tracker"
      {...words}
      {...LOOKS[words.tone]}
      isPinned={words.tone === "close"}
      press={onPress && { onPress }}
    />
  );
}
