import { useUnits } from "@/preferences";
import { Card } from "@/ui/Card";
import { FigureGrid } from "@/ui/FigureGrid";
import { List } from "@/ui/List";
import { ListRow } from "@/ui/ListRow";
import { Text } from "@/ui/Text";
import { formatMeasure, measure } from "@core/format/units";
import { formatDuration } from "@core/time";
import { barWord, describeWeather } from "@core/trips/planner";
import { stateEbbRule } from "@core/trips/planner/limitWording";
import {
  describeCrossing,
  describeEbbAtTurn,
  describeLaterChance,
  describePointOfReturn,
  describeRunIn,
  findDaylightChance,
  formatClockTime,
  nameLimit,
  type ReturnClock,
} from "@core/trips/returnClock";
import { compact } from "es-toolkit/array";
import { upperFirst } from "es-toolkit/string";

/** The run home for a boat that leaves now, and the next chances at the bar. */
export function LeaveNowCard({ clock }: { clock: ReturnClock }) {
  const units = useUnits();
  const { inputs, leaveNow, nextChance } = clock;
  const { harbor, now } = inputs;
  const byDay =
    harbor.port.hasBar && nextChance?.isDark && findDaylightChance(inputs, nextChance.time);
  // Fuel has its own figure, so the words repeat it only when it runs short.
  const fuel = leaveNow.fuel?.reach === "enough" ? null : leaveNow.fuel;
  const chances = compact([
    describeLaterChance(clock, units),
    byDay && `By daylight: ${describeCrossing(inputs, byDay)}`,
  ]);
  return (
    <Card
      role="region"
      aria-label="If you leave now"
      title="If you leave now"
      aside={`To ${harbor.port.name}`}
    >
      <FigureGrid
        columns={3}
        figures={[
          { label: "By water", ...measure("distanceNm", leaveNow.distanceNm, units) },
          {
            label: "To the dock",
            figure: formatDuration(leaveNow.atDock - now, "figure"),
            unit: "h",
          },
          { label: "Fuel", ...measure("fuelL", leaveNow.fuel?.neededL, units) },
        ]}
      />
      <Text variant="bodyStrong">
        {upperFirst(describeRunIn(inputs, { ...leaveNow, fuel }, units))}
      </Text>
      <Text variant="small" color="muted">
        {`At worst on the way: ${describeWeather(leaveNow.worstHour, units)}.`}
      </Text>
      {chances.map((chance) => (
        <Text key={chance} variant="smallStrong" color="caution">
          {chance}
        </Text>
      ))}
    </Card>
  );
}

/** Every limit of the day. The first is the one that sets the time to turn. */
export function LimitsCard({ clock }: { clock: ReturnClock }) {
  const units = useUnits();
  const { inputs, turn, phase } = clock;
  const wind = formatMeasure("speedKt", inputs.handling.windLimitKt, units);
  const seas = formatMeasure("waveM", inputs.handling.seaLimitM, units);
  const ebbCaution = describeEbbAtTurn(clock);
  const rules = compact([
    turn.limit === "ebbEnd"
      ? `The time has you at the ${barWord(inputs.harbor.port)} as the ebb eases, however late that is.`
      : "The time has you at the dock 30 minutes before the first of these.",
    `Rough weather is wind over ${wind} or seas over ${seas}.`,
    inputs.harbor.port.hasBar &&
      stateEbbRule(units, inputs.handling.ebbLimitKt, inputs.harbor.port),
  ]);
  return (
    <Card role="region" aria-label="What limits the day" title="What limits the day">
      <List>
        {turn.limits.map((limit, index) => (
          <ListRow
            key={limit.limit}
            title={nameLimit(limit)}
            detail={index === 0 ? "Sets the time to turn" : undefined}
            trailing={
              <Text variant="bodyStrong" color={index === 0 ? "caution" : "muted"}>
                {formatClockTime(inputs, limit.limitTime)}
              </Text>
            }
          />
        ))}
      </List>
      {phase === "open" && <Text variant="smallStrong">{describePointOfReturn(clock)}</Text>}
      {ebbCaution !== null && (
        <Text variant="smallStrong" color="caution">
          {ebbCaution}
        </Text>
      )}
      <Text variant="small" color="muted">
        {rules.join(" ")}
      </Text>
    </Card>
  );
}
