import { useUnits } from "@/preferences";
import { Card, Divider } from "@/ui/Card";
import { layout, Row } from "@/ui/Row";
import { Text } from "@/ui/Text";
import { formatMeasure, MISSING, type Quantity } from "@core/format/units";
import type { Run, Trip } from "@core/records";
import { formatClock, formatDuration, formatSpan } from "@core/time";
import { barWord, knownPort } from "@core/trips/planner";
import { upperFirst } from "es-toolkit/string";

/** The times, the tide and the worst weather on the runs out and home. */
export function DayPlan({ trip }: { trip: Trip }) {
  const units = useUnits();
  const port = knownPort(trip.originPortId);
  const clock = (time: number) => formatClock(time, port.timeZone);
  const show = (quantity: Quantity, value?: number | null) => formatMeasure(quantity, value, units);
  const facts = (label: string, textOf: (run: Run) => string) => (
    <Pair label={label} out={textOf(trip.runOut)} home={textOf(trip.runHome)} />
  );

  return (
    <Card>
      <Row spread>
        <Text variant="heading">Out</Text>
        <Text variant="heading">Home</Text>
      </Row>
      {facts("Run", (run) => formatSpan(run, port.timeZone))}
      {facts("Hours", ({ start, end }) => formatDuration(end - start, "figure"))}
      <Divider />
      {facts(upperFirst(barWord(port)), ({ crossing }) => clock(crossing.time))}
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
