import { useUnits } from "@/account/preferences";
import { Row } from "@/ui/Row";
import { Text } from "@/ui/Text";
import { RADIUS, usePalette } from "@/ui/theme";
import type { Port } from "@core/chart";
import { describeWeather, formatHours, hasBar, knownPort } from "@core/planner";
import type { Run, Trip } from "@core/records";
import { formatClock, formatSpan } from "@core/time";
import { formatMeasure } from "@core/units";
import { View } from "react-native";

/** The day to scale, and what each run will meet. */
export function DayPlan({ trip: { runOut, runHome, fishingMs, originPortId } }: { trip: Trip }) {
  const palette = usePalette();
  const port = knownPort(originPortId);
  const stretches = [
    { ms: runOut.end - runOut.start, color: palette.accent },
    { ms: fishingMs, color: palette.line },
    { ms: runHome.end - runHome.start, color: palette.accent },
  ];
  return (
    <>
      <Row spread>
        <Text variant="smallFigure">{formatClock(runOut.start, port.timeZone)}</Text>
        <Text variant="small" color="muted">{`${formatHours(fishingMs)} h of fishing`}</Text>
        <Text variant="smallFigure">{formatClock(runHome.end, port.timeZone)}</Text>
      </Row>
      <Row aria-hidden style={{ gap: 2 }}>
        {stretches.map(({ ms, color }, index) => (
          <View
            key={index}
            style={{ flexGrow: ms, height: 8, borderRadius: RADIUS.round, backgroundColor: color }}
          />
        ))}
      </Row>
      <RunFacts title="Out" run={runOut} port={port} />
      <RunFacts title="Home" run={runHome} port={port} />
    </>
  );
}

function RunFacts({ title, run, port }: { title: string; run: Run; port: Port }) {
  const units = useUnits();
  const clock = (time: number) => formatClock(time, port.timeZone);
  const { crossing, worstHour } = run;
  const tide = crossing.tide
    ? `${formatMeasure("tideM", crossing.tide.heightM, units)}, ${crossing.tide.phase}`
    : "data unavailable";
  return (
    <View>
      <Text variant="smallStrong">{`${title} ${formatSpan(run, port.timeZone)}`}</Text>
      <Text variant="small" color="muted">
        {`${hasBar(port) ? "Bar" : "Entrance"} at ${clock(crossing.time)}: tide ${tide}`}
      </Text>
      <Text variant="small" color="muted">
        {`Worst hour${worstHour ? ` ${clock(worstHour.time)}` : ""}: ${describeWeather(worstHour, units)}`}
      </Text>
    </View>
  );
}
