import { weekState } from "@/services/storedStates";
import { useNow } from "@/services/useNow";
import { useStore } from "@/services/useStore";
import { useTimedTrips } from "@/trips/timedTrips";
import { IconButton } from "@/ui/Button";
import { Card } from "@/ui/Card";
import { ListRow } from "@/ui/ListRow";
import { Text } from "@/ui/Text";
import { stopWatchingDay, watchKey } from "@/week/watching";
import { localTime } from "@core/time";
import {
  canRecheck,
  hasTripWindow,
  isTripOpen,
  knownPort,
  lastCheckedAt,
  tripTitle,
} from "@core/trips/planner";
import { describeLastCheck, describeOuting, type WatchedDay } from "@core/trips/week";
import { sortBy } from "es-toolkit/array";
import { router } from "expo-router";
import { NotificationsOffNotice } from "./NotificationsOffNotice";

const TITLE = "Watched days";

/** The days and charted trips that the phone checks while the app is closed, each with its last check. */
export function WatchCard() {
  const now = useNow();
  const days = useStore(weekState).watched.filter(({ end }) => end > now);
  const trips = useTimedTrips().filter((trip) => isTripOpen(trip, now) && canRecheck(trip, now));
  if (days.length + trips.length === 0) return null;

  function describe(name: string, portId: string, time: number, check: WatchedDay["lastCheck"]) {
    const { timeZone } = knownPort(portId);
    const found = check ? (check.hasWindow ? "Has a window. " : "No window. ") : "";
    return {
      title: `${localTime(time, timeZone).toFormat("ccc")}: ${name}`,
      detail: found + describeLastCheck(check?.time ?? null, now, timeZone),
    };
  }

  return (
    <Card role="region" aria-label={TITLE} title={TITLE}>
      {sortBy(trips, ["departure"]).map((trip) => (
        <ListRow
          key={trip.id}
          {...describe(tripTitle(trip), trip.originPortId, trip.departure, {
            time: lastCheckedAt(trip),
            hasWindow: hasTripWindow(trip),
          })}
          onPress={() => router.navigate(`/trip/${trip.id}`)}
        />
      ))}
      {sortBy(days, ["start"]).map((watch) => {
        const texts = describe(describeOuting(watch), watch.portId, watch.start, watch.lastCheck);
        const label = `Stop watching ${texts.title}`;
        const stop = () => stopWatchingDay(watch);
        return (
          <ListRow
            key={watchKey(watch)}
            {...texts}
            trailing={
              <IconButton kind="soft" icon="bell-off-outline" label={label} onPress={stop} />
            }
          />
        );
      })}
      <NotificationsOffNotice />
      <Text variant="small" color="muted">
        You are notified when a window opens or closes. The phone may skip checks while the app is
        closed, so it also reminds you to look the evening before.
      </Text>
    </Card>
  );
}
