import { allowPosition, positionState } from "@/map/position";
import { useUnits } from "@/preferences";
import { useReturnClock } from "@/returnClock/clock";
import { endVoyage } from "@/returnClock/corrections";
import { remindersState } from "@/services/reminders";
import { recordingSwitchState } from "@/services/storedStates";
import { useStore } from "@/services/useStore";
import { useSharedDueBack } from "@/trips/sharedPlans";
import { useTripUnderWay } from "@/trips/underWay";
import { Button } from "@/ui/Button";
import { EmptyState } from "@/ui/EmptyState";
import { ListCard } from "@/ui/List";
import { ListRow } from "@/ui/ListRow";
import { Notice } from "@/ui/Notice";
import { Screen } from "@/ui/Screen";
import { Text } from "@/ui/Text";
import { formatTripTime, NOT_FOR_NAVIGATION, tripTitle } from "@core/trips/planner";
import {
  describeAssumptions,
  describeGaps,
  explainTurn,
  isClearOfShore,
  isLate,
  summarizeClock,
  unseenNm,
} from "@core/trips/returnClock";
import { upperFirst } from "es-toolkit/string";
import { openSettings } from "expo-linking";
import { router } from "expo-router";
import { EbbSideCard } from "./EbbSideCard";
import { BoatCard, FuelCard } from "./FuelCard";
import { HarborsCard } from "./HarborsCard";
import { LeaveNowCard, LimitsCard } from "./TimeCards";

/** The return clock in full. The time is its title, so that it stays in view while it is corrected. */
export function ReturnClockSheet() {
  const clock = useReturnClock();
  const units = useUnits();
  if (!clock) return <NoClock />;

  const { title, aside } = summarizeClock(clock, units);
  return (
    <Screen kind="sheet" title={title}>
      <Notice tone={isLate(clock) ? "error" : "caution"} lead={`${upperFirst(aside)}.`}>
        {explainTurn(clock)}
      </Notice>
      <Gaps tone="caution" gaps={describeGaps(clock)} />
      <LeaveNowCard clock={clock} />
      <EbbSideCard clock={clock} />
      <Gaps tone="info" gaps={describeAssumptions(clock)} />
      <FuelCard clock={clock} />
      <LimitsCard clock={clock} />
      <HarborsCard clock={clock} />
      <BoatCard />
      <TripRow />
      <ReminderNote />
      {(unseenNm(clock.inputs) > 0 || !isClearOfShore(clock.inputs.voyage.fix)) && (
        <Button kind="soft" label="I am back ashore" onPress={() => void endVoyage()} />
      )}
      <Text variant="small" color="muted">
        {`${NOT_FOR_NAVIGATION}. The way home keeps off land, but knows no shoals, jetties or currents.`}
      </Text>
    </Screen>
  );
}

function Gaps({ tone, gaps }: { tone: "caution" | "info"; gaps: ReturnType<typeof describeGaps> }) {
  return gaps.map(({ lead, text }) => (
    <Notice key={text} tone={tone} lead={lead}>
      {text}
    </Notice>
  ));
}

function TripRow() {
  const trip = useTripUnderWay();
  const shared = useSharedDueBack(trip);
  if (!trip) return null;
  return (
    <ListCard>
      <ListRow
        icon="map-marker-path"
        title={tripTitle(trip)}
        detail={`The float plan has you back at ${formatTripTime(trip, shared ?? trip.runHome.end)}`}
        onPress={() => router.navigate(`/trip/${trip.id}`)}
      />
    </ListCard>
  );
}

function ReminderNote() {
  const { isBlocked } = useStore(remindersState);
  const isRecording = useStore(recordingSwitchState, ({ trackId }) => trackId !== null);
  if (isBlocked) {
    return (
      <Notice
        tone="caution"
        lead="Notifications are off,"
        action={{ label: "Open Settings", onPress: openSettings }}
      >
        so nothing will remind you to turn.
      </Notice>
    );
  }
  return (
    <Notice tone="info">
      {isRecording
        ? "While the track records, reminders follow the boat with the screen off."
        : "Record a track, and reminders follow the boat with the screen off. Without one, they go by the last position seen."}
    </Notice>
  );
}

function NoClock() {
  const isAllowed = useStore(positionState, ({ permission }) => permission === "granted");
  const allow = async () => void ((await allowPosition()) || openSettings());
  return (
    <Screen kind="sheet" title="Return clock">
      <EmptyState
        icon="clock-outline"
        title="The clock starts at sea"
        message="Once the phone has a position outside the harbor, it gives the latest time to turn for home."
        action={isAllowed ? undefined : { label: "Allow location", onPress: allow }}
      />
      <TripRow />
    </Screen>
  );
}
