import { withAccount } from "@/access/signInGate";
import { useUnits } from "@/preferences";
import { useBoat } from "@/preferences/boat";
import { weekState } from "@/services/storedStates";
import { useStore } from "@/services/useStore";
import { SIGN_IN_TO_PLAN } from "@/trips/chatActions";
import { BoatRow } from "@/trips/components/BoatRow";
import { usePlanner } from "@/trips/hooks/usePlanner";
import { Button } from "@/ui/Button";
import { Card } from "@/ui/Card";
import { FigureGrid } from "@/ui/FigureGrid";
import { layout, Row } from "@/ui/Row";
import { Text } from "@/ui/Text";
import { showToast } from "@/ui/Toast";
import { MAX_WATCHED_DAYS, stopWatchingDay, watchDay, watchKey } from "@/week/watching";
import type { Port } from "@core/chart";
import type { TideTable } from "@core/conditions/tides";
import { formatClock, formatDuration } from "@core/time";
import type { NamedPlace } from "@core/trips/planner";
import {
  describeBarWindows,
  describeDayLimit,
  describeHandling,
  describeOtherEbbSide,
  type WeekDay,
} from "@core/trips/week";
import { compact } from "es-toolkit/array";

interface Props {
  port: Port;
  grounds: NamedPlace;
  day: WeekDay;
  tides: TideTable | null;
  checkedAt: number | null;
}

/** The chosen day's times and bar windows, with the buttons that plan it and watch it. */
export function DayCard({ port, grounds, day, tides, checkedAt }: Props) {
  const { timetable, fishing } = day;
  const boat = useBoat();
  const units = useUnits();
  const { usual, openPlan } = usePlanner();
  const { watched } = useStore(weekState);
  if (!timetable) return null;

  const { departure, turnForHome, fishingMs } = timetable;
  const watch = { portId: port.id, grounds, start: day.start };
  const isWatched = watched.some((other) => watchKey(other) === watchKey(watch));
  const figures = [
    { label: "Leave", figure: formatClock(departure, port.timeZone) },
    { label: "Turn by", figure: formatClock(turnForHome.time, port.timeZone) },
    { label: "Fishing", figure: formatDuration(fishingMs, "figure"), unit: "h" },
  ];
  const lines = [
    describeDayLimit(day, { port, tides }),
    describeOtherEbbSide(day, port),
    describeBarWindows(day, { port, tides }),
  ];
  const smallPrint = [
    day.isOutlook && "An outlook, less certain.",
    describeHandling(boat, port, units),
  ];

  const planDay = () => openPlan({ ...usual, portId: port.id, place: grounds, departure });

  function switchWatch() {
    if (isWatched) stopWatchingDay(watch);
    else if (watched.length < MAX_WATCHED_DAYS) watchDay(port, grounds, day, checkedAt);
    else showToast(`You can watch ${MAX_WATCHED_DAYS} days. Stop watching one first.`);
  }

  return (
    <Card role="region" aria-label="The day’s window">
      {fishing && <FigureGrid columns={3} figures={figures} />}
      {compact(lines).map(({ lead, text }) => (
        <Text key={lead} variant="small">
          <Text variant="smallStrong">{lead}</Text> {text}
        </Text>
      ))}
      <Row wrap>
        <Button
          label="Plan this day"
          style={layout.grow}
          onPress={() => withAccount(SIGN_IN_TO_PLAN, planDay)}
        />
        <Button
          kind="soft"
          icon={isWatched ? "bell-check" : "bell-outline"}
          label={isWatched ? "Watching" : "Watch"}
          style={layout.grow}
          onPress={switchWatch}
        />
      </Row>
      <Text variant="small" color="muted">
        {compact(smallPrint).join(" ")}
      </Text>
      {!boat && <BoatRow />}
    </Card>
  );
}
