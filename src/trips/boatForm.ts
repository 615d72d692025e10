import { typedMeasureSchema } from "@core/format/typedMeasure";
import { displayUnit, type Quantity, type Units } from "@core/format/units";
import { measuredText } from "@core/logbook";
import { type Boat, boatSchema } from "@core/records/boat";
import { keysOf, tabulate } from "@core/util/collections";
import { z } from "zod";

type Figure = Exclude<keyof Boat, "name">;

export const BOAT_FIGURES: Record<Figure, { label: string; quantity: Quantity; per?: string }> = {
  lengthM: { label: "Length", quantity: "boatLengthM" },
  cruiseKt: { label: "Cruise speed", quantity: "speedKt" },
  cruiseLPerHour: { label: "Cruising burn", quantity: "fuelL", per: "/h" },
  trollLPerHour: { label: "Trolling burn", quantity: "fuelL", per: "/h" },
  tankL: { label: "Tank", quantity: "fuelL" },
  windLimitKt: { label: "Wind limit", quantity: "speedKt" },
  seaLimitM: { label: "Sea limit", quantity: "waveM" },
  ebbLimitKt: { label: "Ebb limit", quantity: "currentKt" },
};

const unitOf = (figure: Figure, units: Units) => displayUnit(BOAT_FIGURES[figure].quantity, units);

export function symbolOf(figure: Figure, units: Units): string {
  return unitOf(figure, units).symbol + (BOAT_FIGURES[figure].per ?? "");
}

/** The form's text for a boat, in the user's units. */
export function boatText(boat: Partial<Boat> | null, units: Units) {
  return {
    name: boat?.name ?? "",
    ...tabulate(keysOf(BOAT_FIGURES), (figure) =>
      measuredText(unitOf(figure, units), boat?.[figure]),
    ),
  };
}

/** The schema that parses the form's text into a boat. */
export function boatTextSchema(units: Units) {
  const typed = (figure: Figure) => typedMeasureSchema(unitOf(figure, units));
  const { name, ebbLimitKt, ...required } = boatSchema.shape;
  return z.object({
    name,
    ...tabulate(keysOf(required), (figure) => typed(figure).pipe(required[figure])),
    ebbLimitKt: typed("ebbLimitKt").pipe(ebbLimitKt),
  });
}
