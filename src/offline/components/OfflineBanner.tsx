import { useHomePort } from "@/chart/ports";
import { MapStatus } from "@/map/components/MapStatus";
import { oceanState } from "@/ocean/manifest";
import { useIsOnline } from "@/services/connection";
import { useNow } from "@/services/useNow";
import { useStore } from "@/services/useStore";
import { formatClock, localDay, localTime } from "@core/time";

function describeAge(fetchedAt: number | null, now: number, zone: string): string {
  if (fetchedAt === null) return "no ocean data aboard";
  const day =
    fetchedAt < localDay(now, zone).start ? localTime(fetchedAt, zone).toFormat(", LLL d") : "";
  return `data as of ${formatClock(fetchedAt, zone)}${day}`;
}

export function OfflineBanner() {
  const fetchedAt = useStore(oceanState, ({ manifest }) => manifest.fetchedAt);
  const age = describeAge(fetchedAt, useNow(), useHomePort().timeZone);
  if (useIsOnline()) return null;
  return (
    <MapStatus
      isPinned
      name="Connection"
      icon="cloud-off-outline"
      tone="caution"
      title={`Offline – ${age}`}
    />
  );
}
