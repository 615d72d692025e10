import { useUnits } from "@/preferences";
import { Card, Divider } from "@/ui/Card";
import { layout, Row } from "@/ui/Row";
import { Text } from "@/ui/Text";
import { RADIUS, usePalette } from "@/ui/theme";
import { formatMeasure, MISSING, type Quantity } from "@core/format/units";
import type { Run, Trip } from "@core/records";
import { formatClock, formatSpan } from "@core/time";
import { formatHours, hasBar, knownPort } from "@core/trips/planner";
import { View } from "react-native";

/** The trip's timeline, with the tide and the worst weather on the runs out and home. */
export function DayPlan({ trip }: { trip: Trip }) {
  const units = useUnits();
  const port = knownPort(trip.originPortId);
  const clock = (time: number) => formatClock(time, port.timeZone);
  const show = (quantity: Quantity, value?: number | null) => formatMeasure(quantity, value, units);
  const facts = (label: string, textOf: (run: Run) => string) => (
    <Pair label={label} out={textOf(trip.runOut)} home={textOf(trip.runHome)} />
  );

  return (
    <Card title="Out and back" aside={`${formatHours(trip.fishingMs)} h of fishing`}>
      <DayBar trip={trip} />
      {facts("Run", (run) => formatSpan(run, port.timeZone))}
      <Divider />
      {facts(hasBar(port) ? "Bar" : "Entrance", ({ crossing }) => clock(crossing.time))}
      {facts("Tide", ({ crossing: { tide } }) =>
        tide ? `${show("tideM", tide.heightM)} ${tide.phase}` : MISSING,
      )}
      <Divider />
      {facts("Worst hour", ({ worstHour }) => (worstHour ? clock(worstHour.time) : MISSING))}
      {facts("Wind", ({ worstHour }) => show("speedKt", worstHour?.windSpeed))}
      {facts("Gusts", ({ worstHour }) => show("speedKt", worstHour?.gust))}
      {facts("Seas", ({ worstHour }) => show("waveM", worstHour?.waveHeight))}
      {facts("Period", ({ worstHour }) => show("periodS", worstHour?.wavePeriod))}
    </Card>
  );
}

function DayBar({ trip: { runOut, runHome } }: { trip: Trip }) {
  const palette = usePalette();
  const stretches = [
    { flexGrow: runOut.end - runOut.start, backgroundColor: palette.accent },
    { flexGrow: runHome.start - runOut.end, backgroundColor: palette.line },
    { flexGrow: runHome.end - runHome.start, backgroundColor: palette.accent },
  ];
  return (
    <Row aria-hidden gap="xs">
      <Text variant="smallStrong" color="accent">
        Out
      </Text>
      {stretches.map((stretch, index) => (
        <View key={index} style={[stretch, { height: 8, borderRadius: RADIUS.round }]} />
      ))}
      <Text variant="smallStrong" color="accent">
        Home
      </Text>
    </Row>
  );
}

function Pair({ label, out, home }: { label: string; out: string; home: string }) {
  return (
    <Row accessible role="group" aria-label={`${label}: out ${out}, home ${home}`} gap="xs">
      <Text variant="smallStrong" style={layout.fill}>
        {out}
      </Text>
      <Text variant="small" color="muted">
        {label}
      </Text>
      <Text variant="smallStrong" style={[layout.fill, { textAlign: "right" }]}>
        {home}
      </Text>
    </Row>
  );
}
