import { readLegalAreas } from "@/chart/legalAreas";
import { currentTime } from "@/services";
import { accountState } from "@/services/accountState";
import { steeringState, tripEditsState } from "@/services/storedStates";
import { readStore, useStore } from "@/services/useStore";
import { clearTarget } from "@/steering";
import { readRecord } from "@/sync";
import { showToast } from "@/ui/Toast";
import { distanceNm, type LatLon } from "@core/geo";
import type { Trip } from "@core/records";
import type { EbbSide } from "@core/records/tripTiming";
import { describeLaterReturn, type NamedPlace } from "@core/trips/planner";
import { routeThrough } from "@core/trips/planner/rerouting";
import {
  areSameStops,
  extendEdit,
  hasStop,
  placeOfStop,
  type Rerouting,
} from "@core/trips/planner/tripEdit";
import { minBy } from "es-toolkit/array";
import { debounce } from "es-toolkit/function";
import { range } from "es-toolkit/math";
import { randomUUID } from "expo-crypto";
import { ref } from "valtio";
import { sendEdits } from "./editSending";
import { readSharedDueBack } from "./sharedPlans";
import { readProgress } from "./underWay";
import { findUnsentEdit } from "./unsentEdits";

/** A run of taps goes to the server as one edit. */
const sendSoon = debounce(sendEdits, 1000);

/** The stops before and after each change since the app opened, the latest last. */
const undoState = accountState(() => ({
  steps: [] as { before: NamedPlace[]; after: LatLon[] }[],
}));

// Each action takes the trip as it is on screen. It returns false, and says why, if it is refused.

/** Adds a stop where it lengthens the route least, after any that the boat has reached. */
export function addStop(trip: Trip, place: NamedPlace): boolean {
  const places = trip.stops.map(placeOfStop);
  const { behind, atStop } = readProgress(trip);
  const reached = atStop ? [...behind, atStop] : behind;
  const first = places.map((stop) => hasStop(reached, stop)).lastIndexOf(true) + 1;
  const calls = [trip.route[0], ...places, trip.route[0]];
  const detourNm = (at: number) =>
    distanceNm(calls[at], place) +
    distanceNm(place, calls[at + 1]) -
    distanceNm(calls[at], calls[at + 1]);
  places.splice(minBy(range(first, places.length + 1).reverse(), detourNm)!, 0, place);
  return changeStops(trip, places);
}

export function moveStop(trip: Trip, index: number, place: NamedPlace): boolean {
  return changeStops(
    trip,
    trip.stops.map((stop, at) => (at === index ? place : placeOfStop(stop))),
  );
}

export function reorderStop(trip: Trip, from: number, to: number): boolean {
  const places = trip.stops.map(placeOfStop);
  places.splice(to, 0, ...places.splice(from, 1));
  return changeStops(trip, places);
}

export function removeStop(trip: Trip, index: number): boolean {
  return changeStops(trip, trip.stops.filter((_, at) => at !== index).map(placeOfStop));
}

export function saveEbbSide(trip: Trip, ebbSide: EbbSide): void {
  queueEdit(trip, { wanted: trip.stops.map(placeOfStop), ebbSide });
  const dueBack = trip.status === "charted" && trip.ebbChoice?.[ebbSide].dockTime;
  const delay = dueBack && describeLaterReturn(trip, dueBack, readSharedDueBack(trip));
  if (delay) showToast(delay);
}

/** Whether the stops are still as this phone's last change left them. */
export function useCanUndo({ stops }: Trip): boolean {
  return useStore(undoState, ({ steps }) => areSameStops(steps.at(-1)?.after ?? [], stops));
}

export function undoStopChange(trip: Trip): void {
  const step = readStore(undoState).steps.at(-1);
  if (step && saveStops(trip, step.before)) undoState.steps.pop();
}

function changeStops(trip: Trip, wanted: NamedPlace[]): boolean {
  const isSaved = saveStops(trip, wanted);
  if (isSaved) undoState.steps.push(ref({ before: trip.stops.map(placeOfStop), after: wanted }));
  return isSaved;
}

function saveStops(trip: Trip, wanted: readonly NamedPlace[]): boolean {
  const stored = readRecord("trips", trip.id) ?? trip;
  // A stop that is put back before the server has heard of its removal keeps its score.
  const known = { ...trip, stops: [...stored.stops, ...trip.stops] };
  const { rerouting, refusals } = routeThrough(known, wanted, readLegalAreas());
  if (!rerouting || refusals.length > 0) {
    showToast(refusals[0] ?? "A trip needs one stop at least.");
    return false;
  }

  queueEdit(trip, { wanted, rerouting });
  const { target } = steeringState;
  if (target && hasStop(trip.stops, target) && !hasStop(wanted, target)) clearTarget();
  return true;
}

interface Change {
  wanted: readonly NamedPlace[];
  rerouting?: Rerouting;
  ebbSide?: EbbSide;
}

function queueEdit(trip: Trip, { wanted, rerouting, ...choice }: Change): void {
  const unsent = findUnsentEdit(trip);
  const edit = extendEdit(unsent?.edit, { id: randomUUID(), shown: trip.stops, wanted });
  tripEditsState.byTripId[trip.id] = ref({
    edit: { ...edit, ...choice },
    rerouting: rerouting ?? unsent?.rerouting ?? null,
    madeAt: currentTime(),
  });
  sendSoon();
}
