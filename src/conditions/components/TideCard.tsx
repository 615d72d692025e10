import type { Loaded } from "@/conditions/hooks/useConditions";
import { useCursor } from "@/conditions/hooks/useCursor";
import type { Day, Place } from "@/conditions/place";
import { useUnits } from "@/preferences";
import { useIsOnline } from "@/services/connection";
import { Card } from "@/ui/Card";
import { Loading } from "@/ui/EmptyState";
import { FigureGrid } from "@/ui/FigureGrid";
import { Text } from "@/ui/Text";
import { extremesIn, tideAt, type TideTable } from "@core/conditions/tides";
import { formatMeasure, measure } from "@core/format/units";
import { formatClock } from "@core/time";
import { DayChart } from "./DayChart";
import { Unavailable } from "./PartCard";
import { TIDE_HEIGHT, TIDE_STEP_MS, TideCurve } from "./TideCurve";

const KIND_NAMES = { high: "High", low: "Low" };

interface Props<Table> {
  place: Place;
  day: Day;
  table: Table;
}

export function TideCard({ place, day, table }: Props<Loaded<TideTable>>) {
  const isOnline = useIsOnline();
  // In the Gulf a day may pass with no high or low.
  if (table && (extremesIn(table, day).length > 0 || tideAt(table, day.start))) {
    return (
      <Card title="Tide" aside={`${table.source} · above ${table.station?.datum ?? "MLLW"}`}>
        <TideDay place={place} day={day} table={table} />
      </Card>
    );
  }
  const remedy = isOnline
    ? "No tide predictions came for this port. Try again later."
    : "These tides need a signal.";
  return (
    <Card title="Tide">
      {table === undefined ? (
        <Loading label="Loading tides" />
      ) : (
        <Unavailable advice={place.port ? remedy : "There is no tide station near here."} />
      )}
    </Card>
  );
}

function TideDay({ place, day, table }: Props<TideTable>) {
  const { zone, port } = place;
  const station = table.station?.name ?? port?.tideStationName;
  const units = useUnits();
  const cursor = useCursor(day, zone, TIDE_STEP_MS);
  const level = tideAt(table, cursor.time);
  const height = formatMeasure("tideM", level?.heightM, units);
  const valueText = `${formatClock(cursor.time, zone)} · ${height} ${level?.phase ?? ""}`.trim();
  return (
    <>
      <Text variant="smallFigure" color="accent">
        {valueText}
      </Text>
      <DayChart
        label="Tide curve"
        span={day}
        zone={zone}
        height={TIDE_HEIGHT}
        cursor={{ ...cursor, valueText }}
      >
        {(x) => <TideCurve x={x} place={place} day={day} table={table} cursorTime={cursor.time} />}
      </DayChart>
      <FigureGrid
        columns={4}
        figures={extremesIn(table, day).map(({ kind, time, heightM }) => ({
          label: `${KIND_NAMES[kind]} ${formatClock(time, zone)}`,
          ...measure("tideM", heightM, units),
        }))}
      />
      <Text variant="small" color="muted">
        {table.curve
          ? `${station} station.`
          : `Estimated curve: the ${station} station has only highs and lows.`}{" "}
        Feeding periods in green.
      </Text>
      {table.station && (
        <Text variant="small" color="muted">
          {table.station.credit}
        </Text>
      )}
    </>
  );
}
