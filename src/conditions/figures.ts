import { compassPoint } from "@core/format/navigation";
import { formatMeasure, type Measure, measure, type Units } from "@core/format/units";

type Value = number | null | undefined;

const from = (direction: Value) => (typeof direction === "number" ? [compassPoint(direction)] : []);

/** A labeled figure with details after its unit. A missing figure has neither. */
function detailed(label: string, { figure, unit }: Measure, details: string[]) {
  return { label, figure, unit: unit && [unit, ...details].join(" ") };
}

/** A wind figure, such as "11 kt NW". */
export function windFigure(label: string, units: Units, knots: Value, direction?: Value) {
  return detailed(label, measure("speedKt", knots, units), from(direction));
}

/** A wave figure, such as "4 ft at 10 s". The direction is added to the label. */
export function waveFigure(
  label: string,
  units: Units,
  meters: Value,
  seconds: Value,
  direction?: Value,
) {
  const period = seconds ? [`at ${formatMeasure("periodS", seconds, units)}`] : [];
  return detailed([label, ...from(direction)].join(" "), measure("waveM", meters, units), period);
}
