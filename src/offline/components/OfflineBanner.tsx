import { useBreaks } from "@/layers/hooks/useBreaks";
import { useMapImage } from "@/layers/mapImage";
import { MapStatus } from "@/map/components/MapStatus";
import { oceanState } from "@/ocean/manifest";
import { useAreDownloadsStalled } from "@/ocean/reading";
import { useHomePort } from "@/preferences/ports";
import { useIsFailing } from "@/services/backoff";
import { useIsOnline } from "@/services/connection";
import { useNow } from "@/services/useNow";
import { useStore } from "@/services/useStore";
import { getManifest } from "@core/api/tiles";
import { formatClock, localDay, localTime } from "@core/time";

function describeAge(asOf: number | null, now: number, zone: string): string {
  if (asOf === null) return "no data for this view";
  const day =
    asOf < localDay(now, zone).start ? localTime(asOf, zone).toFormat(", LLL\u00a0d") : "";
  return `data as of ${formatClock(asOf, zone)}${day}`;
}

/** The date of the oldest data on the map, and whether newer data has yet to arrive. */
function useMapFreshness(): { asOf: number | null; isBehind: boolean } {
  const fetchedAt = useStore(oceanState, ({ manifest }) => manifest.fetchedAt);
  const mapImage = useMapImage();
  const image = mapImage && {
    ...mapImage,
    hasData: mapImage.facts.some(({ origins }) => origins.length > 0),
  };
  const parts = [image, useBreaks("temperatureBreaks"), useBreaks("colorBreaks")].flatMap(
    (part) => part ?? [],
  );
  if (!parts.some(({ isBehind }) => isBehind)) return { asOf: fetchedAt, isBehind: false };
  const dates = parts
    .filter(({ hasData }) => hasData)
    .flatMap(({ savedAt }) => savedAt ?? fetchedAt ?? []);
  return { asOf: dates.length > 0 ? Math.min(...dates) : null, isBehind: true };
}

/** A banner with the age of the map's data, shown with no signal or while downloads are failing. */
export function OfflineBanner() {
  const { asOf, isBehind } = useMapFreshness();
  const age = describeAge(asOf, useNow(), useHomePort().timeZone);
  const isOnline = useIsOnline();
  const isStalled = useAreDownloadsStalled() && isBehind;
  const isManifestFailing = useIsFailing(getManifest);
  if (isOnline && !isStalled && !isManifestFailing) return null;
  return (
    <MapStatus
      isPinned
      name="Signal"
      icon="cloud-off-outline"
      tone="caution"
      title={`${isOnline ? "Not updating" : "Offline"} – ${age}`}
    />
  );
}
