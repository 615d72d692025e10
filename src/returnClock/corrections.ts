import { spareBoatState, voyageState } from "@/services/storedStates";
import { BOAT_FIGURES } from "@/trips/boatForm";
import { saveEbbSide } from "@/trips/editing";
import { tripUnderWay } from "@/trips/underWay";
import type { Port } from "@core/chart";
import { typedMeasureSchema } from "@core/format/typedMeasure";
import { displayUnit, formatMeasure, type Quantity, type Units } from "@core/format/units";
import { boatSchema } from "@core/records/boat";
import type { EbbSide } from "@core/records/tripTiming";
import { spansOverlap } from "@core/time";
import { bindingSide, plannedSide } from "@core/trips/planner/ebbSide";
import { startLog, type WaysAroundEbb } from "@core/trips/returnClock";
import { tabulate } from "@core/util/collections";
import { z } from "zod";
import { changeVoyage, updateClock } from "./following";

/** What the clock asks of a skipper who has entered no boat. */
export const SPARE_FIGURES = ["cruiseKt", "tankL", "cruiseLPerHour", "trollLPerHour"] as const;
/** How far past the tank a reading may be, since the tank is shown rounded. */
const ROUNDING_L = 2;

const typed = (quantity: Quantity, units: Units) =>
  typedMeasureSchema(displayUnit(quantity, units));

/** The schema that parses the typed fuel and speed. A blank field changes nothing. */
export function correctionsSchema(units: Units, tankL = 0) {
  const fuel = z
    .number()
    .min(0, "Enter what is left in the tank")
    .max(tankL + ROUNDING_L, `The tank holds ${formatMeasure("fuelL", tankL, units)}`);
  return z.object({
    leftL: typed("fuelL", units).pipe(fuel.optional()).optional(),
    todayKt: typed("speedKt", units).pipe(boatSchema.shape.cruiseKt.optional()),
  });
}

export function spareBoatSchema(units: Units) {
  return z.object(
    tabulate(SPARE_FIGURES, (name) =>
      typed(BOAT_FIGURES[name].quantity, units).pipe(boatSchema.shape[name]),
    ),
  );
}

/** Takes the skipper's word for the fuel, which is counted afresh from here, and for today's speed. */
export function correctVoyage({ leftL, todayKt }: { leftL?: number; todayKt?: number }) {
  return changeVoyage({
    ...(leftL !== undefined && { log: startLog(leftL) }),
    ...(todayKt !== undefined && { todayKt }),
  });
}

export function setSpareBoat(boat: NonNullable<typeof spareBoatState.boat>) {
  spareBoatState.boat = boat;
  return updateClock();
}

export function chooseHarbor({ id }: Port) {
  return changeVoyage({ portId: id, isPortAssumed: false, ebbSide: undefined });
}

/** Sets the clock to one side of the ebb, and the trip under way too if it has the same choice. */
export function chooseEbbSide(ways: WaysAroundEbb, side: EbbSide) {
  const trip = tripUnderWay();
  const isTripsChoice =
    trip?.ebbChoice &&
    trip.originPortId === voyageState.voyage?.portId &&
    spansOverlap(trip.ebbChoice.avoid, ways.avoid);
  if (isTripsChoice) saveEbbSide(trip, side);
  return changeVoyage({
    ebbSide: bindingSide(side, ways[side]),
    chosenEbb: ways.avoid,
    // The change to the trip is this same choice, and must not come back to replace it.
    ...(isTripsChoice && { plannedEbbSide: plannedSide(tripUnderWay() ?? trip).ebbSide }),
  });
}

/** Stops the clock of a boat that the phone did not see come in. A fix at sea starts it again. */
export function endVoyage() {
  return changeVoyage({ isIn: true });
}
